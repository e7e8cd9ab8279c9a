import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

interface TitleHeaderProps {
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

/** The large header of a tab. */
export function TitleHeader({ title, subtitle, actions }: TitleHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2 px-5 pb-2 pt-3">
      <View className="flex-1">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}
