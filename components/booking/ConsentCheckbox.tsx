import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Choice } from '@/components/ui/Choice';
import { FieldError } from '@/components/ui/FieldError';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Text } from '@/components/ui/Text';

interface ConsentCheckboxProps {
  label: string;
  isChecked: boolean;
  error: string | undefined;
  onChange: (isChecked: boolean) => void;
}

export function ConsentCheckbox({
  label,
  isChecked,
  error,
  onChange,
}: ConsentCheckboxProps): ReactElement {
  return (
    <View className="gap-1">
      <Choice
        role="checkbox"
        isChecked={isChecked}
        aria-invalid={error !== undefined}
        onPress={() => onChange(!isChecked)}
        className="min-h-11 flex-row items-center gap-3 rounded-tile active:opacity-70"
      >
        <SelectionMark shape="checkbox" isSelected={isChecked} />
        <Text variant="secondary" weight="medium" className="flex-1">
          {label}
        </Text>
      </Choice>
      <FieldError message={error} />
    </View>
  );
}
