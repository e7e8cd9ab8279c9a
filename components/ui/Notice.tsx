import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const TONES = {
  info: { className: 'bg-surface-sunken', color: 'foreground', icon: 'info' },
  warning: { className: 'bg-primary-subtle', color: 'primary-strong', icon: 'alert-triangle' },
  error: { className: 'bg-danger-subtle', color: 'danger', icon: 'alert-circle' },
  success: { className: 'bg-success-subtle', color: 'success', icon: 'check-circle' },
} as const;

interface NoticeProps {
  tone?: keyof typeof TONES;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function Notice({ tone = 'info', icon, title, message, action }: NoticeProps): ReactElement {
  const { className, color, icon: defaultIcon } = TONES[tone];
  useAnnouncement(tone === 'error' ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      className={`flex-row items-center gap-3 rounded-control px-4 py-3 ${className}`}
    >
      <Icon name={icon ?? defaultIcon} color={color} />
      <View className="flex-1">
        {title ? (
          <Text variant="secondary" weight="semibold" color={color}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="secondary" color={color}>
            {message}
          </Text>
        ) : null}
        {action && (
          <Pressable
            role="button"
            hitSlop={12}
            onPress={action.onPress}
            className="self-start pt-1 active:opacity-60"
          >
            <Text variant="secondary" weight="semibold" color={color} className="underline">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}
