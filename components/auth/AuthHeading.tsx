import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BrandMark } from '@/components/ui/BrandMark';
import { Text } from '@/components/ui/Text';

export function AuthHeading({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View className="gap-1 pb-1">
      <View className="mb-3 h-[72px] w-[72px] items-center justify-center rounded-full bg-primary-subtle">
        <BrandMark size={48} />
      </View>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="muted">{message}</Text>
    </View>
  );
}
