import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';

interface SelectionMarkProps {
  isSelected: boolean;
  shape: 'radio' | 'checkbox';
}

export function SelectionMark({ isSelected, shape }: SelectionMarkProps): ReactElement {
  return (
    <View
      className={`h-6 w-6 items-center justify-center ${shape === 'radio' ? 'rounded-full' : 'rounded-[7px]'} ${isSelected ? 'bg-foreground' : 'border border-border-strong bg-surface'}`}
    >
      {isSelected && <Icon name="check" size={15} color="surface" />}
    </View>
  );
}
