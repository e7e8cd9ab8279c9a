import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Choice } from '@/components/ui/Choice';
import { Text } from '@/components/ui/Text';
import { MAX_HEADER_FONT_SCALE } from '@/constants/navigation';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  // An equal share of the width cannot hold the longest label at a large text size.
  const widthClassName = useWindowDimensions().fontScale > 1 ? 'flex-auto' : 'flex-1';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-full bg-surface-sunken p-[3px]"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Choice
            key={option.value}
            role="radio"
            isChecked={isSelected}
            hitSlop={{ top: 5, bottom: 5 }}
            onPress={() => onChange(option.value)}
            className={`min-h-[34px] ${widthClassName} items-center justify-center rounded-full px-2 py-1 active:opacity-70 ${isSelected ? 'bg-surface' : ''}`}
          >
            <Text
              variant="secondary"
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'foreground' : 'muted'}
              className="text-center"
            >
              {option.label}
            </Text>
          </Choice>
        );
      })}
    </View>
  );
}
