import { fireEvent, screen } from '@testing-library/react-native';

import { confirmPickerValue } from '@/test/adapters/TestDateTimePicker';
import { renderApp } from '@/test/renderApp';
import { advanceTime, type TestDeviceOptions } from '@/test/testDevice';

type AccessibleName = string | RegExp;

/** Renders `url` over an empty agenda tab, which is faster. */
export function renderPracticePage(url: string, options: TestDeviceOptions = {}) {
  return renderApp({ url, routes: { '(app)/(tabs)/agenda': () => null }, ...options });
}

/** Presses the last match, which is in the open sheet if there is one. */
export async function pressRole(role: string, name: AccessibleName) {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await advanceTime();
}

export function pressButton(name: AccessibleName) {
  return pressRole('button', name);
}

export async function fillField(label: AccessibleName, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Opens the date or time picker of the button `name`, and confirms `value`. */
export async function pickValue(name: AccessibleName, value: string) {
  await pressButton(name);
  await confirmPickerValue(value);
  await advanceTime();
}
