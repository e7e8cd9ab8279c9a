import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Text } from '@/components/ui/Text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  className?: string;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
  className = '',
}: ChipProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      className={`min-h-11 items-center justify-center rounded-control border px-4 py-2 active:opacity-70 ${isSelected ? 'border-primary-strong bg-primary' : 'border-border-strong/40 bg-surface'} ${className}`}
    >
      <Text variant="secondary" weight="semibold" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
