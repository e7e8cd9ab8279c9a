import { fireEvent, screen } from '@testing-library/react-native';

import { confirmPickerValue } from '@/test/adapters/TestDateTimePicker';
import { advanceTime } from '@/test/testDevice';

type AccessibleName = string | RegExp;

/** Presses the last match, which belongs to the topmost sheet or screen. */
export async function pressControl(role: string, name: AccessibleName) {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await advanceTime();
}

export function pressButton(name: AccessibleName) {
  return pressControl('button', name);
}

export async function typeText(label: AccessibleName, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

/** Opens the date or time picker of the button `name`, and confirms `value`. */
export async function pickValue(name: AccessibleName, value: string) {
  await pressButton(name);
  await confirmPickerValue(value);
  await advanceTime();
}
