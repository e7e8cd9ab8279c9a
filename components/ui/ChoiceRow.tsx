import type { ReactElement } from 'react';

import { Choice } from '@/components/ui/Choice';
import { ROW_CLASSES, RowContent, type RowContentProps } from '@/components/ui/RowContent';
import { SelectionMark } from '@/components/ui/SelectionMark';

interface ChoiceRowProps extends RowContentProps {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role, isSelected, onPress, ...content }: ChoiceRowProps): ReactElement {
  return (
    <Choice
      role={role}
      isChecked={isSelected}
      onPress={onPress}
      className={`${ROW_CLASSES} active:bg-background`}
    >
      <RowContent {...content} />
      <SelectionMark isSelected={isSelected} shape={role} />
    </Choice>
  );
}
