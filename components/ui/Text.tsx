import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const SIZE_CLASSES = {
  display: 'text-display',
  title: 'text-title',
  subtitle: 'text-subtitle',
  heading: 'text-heading',
  body: 'text-body',
  secondary: 'text-secondary',
  caption: 'text-caption',
} as const;

const WEIGHT_CLASSES = {
  regular: 'font-poppins-regular',
  medium: 'font-poppins-medium',
  semibold: 'font-poppins-semibold',
  bold: 'font-poppins-bold',
} as const;

const COLOR_CLASSES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  surface: 'text-surface',
  'inverse-muted': 'text-inverse-muted',
  primary: 'text-primary',
  'primary-strong': 'text-primary-strong',
  success: 'text-success',
  danger: 'text-danger',
} as const;

type TextVariant = keyof typeof SIZE_CLASSES;
type TextWeight = keyof typeof WEIGHT_CLASSES;
export type TextColor = keyof typeof COLOR_CLASSES;

const DEFAULT_WEIGHTS: Record<TextVariant, TextWeight> = {
  display: 'bold',
  title: 'bold',
  subtitle: 'semibold',
  heading: 'semibold',
  body: 'regular',
  secondary: 'regular',
  caption: 'regular',
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: TextWeight;
  color?: TextColor;
}

/** Size, weight and color are props; `className` is for layout and alignment. */
export function Text({
  variant = 'body',
  weight = DEFAULT_WEIGHTS[variant],
  color = 'foreground',
  className = '',
  ...textProps
}: TextProps): ReactElement {
  return (
    <NativeText
      className={`${SIZE_CLASSES[variant]} ${WEIGHT_CLASSES[weight]} ${COLOR_CLASSES[color]} ${className}`}
      {...textProps}
    />
  );
}
