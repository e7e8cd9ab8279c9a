import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface IconLineProps {
  icon: IconName;
  text: string;
  color?: 'muted' | 'foreground';
}

export function IconLine({ icon, text, color = 'muted' }: IconLineProps): ReactElement {
  return (
    <View className="flex-row gap-2">
      <View className="pt-px">
        <Icon name={icon} size={15} color={color} />
      </View>
      <Text variant="secondary" color={color} className="flex-1">
        {text}
      </Text>
    </View>
  );
}
