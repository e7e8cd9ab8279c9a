import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '@/services/adapters/types';

const TEST_ID = 'date-time-picker';

export function TestDateTimePicker({ value, onConfirm, onCancel }: DateTimePickerProps) {
  return <TextInput testID={TEST_ID} value={value} onChangeText={onConfirm} onBlur={onCancel} />;
}

/** Confirms `value` (`YYYY-MM-DD` or `HH:MM`) in the open picker. */
export async function confirmPickerValue(value: string) {
  fireEvent.changeText(await screen.findByTestId(TEST_ID), value);
}
