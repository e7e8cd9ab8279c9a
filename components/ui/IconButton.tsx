import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { shadows } from '@/constants/tokens';

const VARIANTS = {
  raised: { className: 'bg-surface', color: 'foreground', style: { boxShadow: shadows.card } },
  tinted: { className: 'bg-primary-subtle', color: 'primary-strong', style: undefined },
  inverse: { className: 'bg-inverse-raised', color: 'surface', style: undefined },
  plain: { className: '', color: 'foreground', style: undefined },
} as const;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { className, color, style } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full ${className} ${isDisabled ? 'opacity-30' : 'active:opacity-60'}`}
      style={style}
    >
      <Icon name={icon} size={20} color={color} />
    </Pressable>
  );
}
