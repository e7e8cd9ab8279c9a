import type { ReactElement } from 'react';

import { Choice } from '@/components/ui/Choice';
import { Text } from '@/components/ui/Text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  /** -1 leaves the chip to the arrow keys of its radio group. */
  tabIndex?: 0 | -1;
  className?: string;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  tabIndex,
  className = '',
}: ChipProps): ReactElement {
  return (
    <Choice
      role={role}
      isChecked={isSelected}
      tabIndex={tabIndex}
      onPress={onPress}
      className={`min-h-11 items-center justify-center rounded-control border px-4 py-2 active:opacity-70 ${isSelected ? 'border-primary-strong bg-primary' : 'border-border-strong/40 bg-surface'} ${className}`}
    >
      <Text variant="secondary" weight="semibold" className="text-center">
        {label}
      </Text>
    </Choice>
  );
}
