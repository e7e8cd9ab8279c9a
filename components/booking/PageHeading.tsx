import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

export function PageHeading({ title, message }: { title: string; message?: string }): ReactElement {
  return (
    <View className="gap-1">
      <Text role="heading" aria-level={2} variant="subtitle">
        {title}
      </Text>
      {message ? <Text color="muted">{message}</Text> : null}
    </View>
  );
}
