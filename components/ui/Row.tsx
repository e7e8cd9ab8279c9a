import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ROW_CLASSES, RowContent, type RowContentProps } from '@/components/ui/RowContent';

interface RowProps extends RowContentProps {
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function Row({ trailing, onPress, isDisabled = false, ...content }: RowProps): ReactElement {
  if (!onPress) {
    return (
      <View className={ROW_CLASSES}>
        <RowContent {...content} trailing={trailing} />
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={onPress}
      className={`${ROW_CLASSES} active:bg-background`}
    >
      <RowContent {...content} trailing={trailing} />
      {trailing == null && (
        <View className="-ml-2 -mr-1">
          <Icon name={isDisabled ? 'slash' : 'chevron-right'} color="muted" />
        </View>
      )}
    </Pressable>
  );
}
