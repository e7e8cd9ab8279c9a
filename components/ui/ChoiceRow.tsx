import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { ROW_CLASSES, RowContent, type RowContentProps } from '@/components/ui/RowContent';
import { SelectionMark } from '@/components/ui/SelectionMark';

interface ChoiceRowProps extends RowContentProps {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role, isSelected, onPress, ...content }: ChoiceRowProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      className={`${ROW_CLASSES} active:bg-background`}
    >
      <RowContent {...content} />
      <SelectionMark isSelected={isSelected} shape={role} />
    </Pressable>
  );
}
