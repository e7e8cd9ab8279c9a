import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BrandMark } from '@/components/ui/BrandMark';
import { Icon } from '@/components/ui/Icon';

export function LockEmblem(): ReactElement {
  return (
    <View className="h-36 w-36 items-center justify-center rounded-full bg-primary-subtle">
      <BrandMark size={88} />
      <View className="absolute bottom-0 right-0 h-12 w-12 items-center justify-center rounded-full border-4 border-background bg-foreground">
        <Icon name="lock" color="primary" />
      </View>
    </View>
  );
}
