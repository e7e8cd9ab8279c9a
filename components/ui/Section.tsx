import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface SectionProps {
  title: string;
  icon?: IconName;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, icon, trailing, children }: SectionProps): ReactElement {
  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between gap-3">
        <View className="shrink flex-row items-center gap-1.5">
          <Text
            role="heading"
            aria-level={2}
            variant="secondary"
            weight="semibold"
            color="muted"
            className="shrink"
          >
            {title}
          </Text>
          {icon && <Icon name={icon} size={13} color="muted" />}
        </View>
        {trailing}
      </View>
      {children}
    </View>
  );
}
