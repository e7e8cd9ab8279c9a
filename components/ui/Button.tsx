import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text, type TextColor } from '@/components/ui/Text';
import { colors } from '@/constants/tokens';

const VARIANTS = {
  primary: { className: 'min-h-[54px] bg-primary', color: 'foreground' },
  outline: { className: 'min-h-[54px] border border-foreground bg-surface', color: 'foreground' },
  danger: { className: 'min-h-[54px] bg-danger', color: 'surface' },
  inverse: { className: 'min-h-[54px] bg-inverse-raised', color: 'surface' },
  plain: { className: 'min-h-11', color: 'foreground' },
  link: { className: 'min-h-11', color: 'primary-strong' },
  plainDanger: { className: 'min-h-11', color: 'danger' },
} as const satisfies Record<string, { className: string; color: TextColor }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** A Feather name, or an element for a symbol that Feather lacks. */
  icon?: IconName | ReactElement;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  className = '',
}: ButtonProps): ReactElement {
  const { className: variantClassName, color } = VARIANTS[variant];
  const iconElement = typeof icon === 'string' ? <Icon name={icon} color={color} /> : icon;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 rounded-full px-4 py-2 ${variantClassName} ${isDisabled ? 'opacity-40' : 'active:opacity-70'} ${className}`}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={colors[color]} /> : iconElement}
      <Text weight="semibold" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
