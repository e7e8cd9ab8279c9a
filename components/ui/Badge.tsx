import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

const TONES = {
  neutral: { className: 'border-surface-sunken bg-surface', color: 'muted' },
  warning: { className: 'border-primary-subtle bg-primary-subtle', color: 'primary-strong' },
  success: { className: 'border-success-subtle bg-success-subtle', color: 'success' },
  danger: { className: 'border-danger-subtle bg-danger-subtle', color: 'danger' },
} as const;

export type BadgeTone = keyof typeof TONES;

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { className, color } = TONES[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-full border px-2 py-px ${className}`}
    >
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text variant="caption" weight="semibold" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
}
