import type { ReactElement, Ref } from 'react';
import { Platform, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { fontSizes } from '@/constants/tokens';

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
  ref?: Ref<NativeText>;
}

/** Size, weight and color are props; `className` is for layout and alignment. */
export function Text({
  variant = 'body',
  weight = DEFAULT_WEIGHTS[variant],
  color = 'foreground',
  className = '',
  style,
  ...textProps
}: TextProps): ReactElement {
  // iOS shrinks text to 4 pt when rounding leaves its frame shorter than a fixed line height.
  const hasNaturalLineHeight = Platform.OS === 'ios' && textProps.adjustsFontSizeToFit;
  return (
    <NativeText
      style={hasNaturalLineHeight ? [{ fontSize: fontSizes[variant].size }, style] : style}
      className={`${hasNaturalLineHeight ? '' : SIZE_CLASSES[variant]} ${WEIGHT_CLASSES[weight]} ${COLOR_CLASSES[color]} ${className}`}
      {...textProps}
    />
  );
}
