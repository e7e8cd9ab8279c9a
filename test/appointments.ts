import { fireEvent, screen } from '@testing-library/react-native';

import { confirmPickerValue } from '@/test/adapters/TestDateTimePicker';
import { pressButton } from '@/test/agenda';
import { renderApp } from '@/test/renderApp';
import { advanceTime } from '@/test/testDevice';
import type { Appointment } from '@/types/models';

type RenderOptions = Omit<Parameters<typeof renderApp>[0], 'url'>;
type App = Awaited<ReturnType<typeof renderApp>>;

/** Renders `url` over an empty agenda tab, which is faster. */
export function renderPage(url: string, options: RenderOptions = {}) {
  return renderApp({ url, routes: { '(app)/(tabs)/agenda': () => null }, ...options });
}

export async function pressControl(role: 'radio' | 'checkbox' | 'switch', name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Opens the picker of the button named `name`, and confirms `value`. */
export async function pickValue(name: RegExp, value: string) {
  await pressButton(name);
  await confirmPickerValue(value);
  await advanceTime();
}

export function getPatchBody(app: App, { id }: Appointment) {
  return app.server.getRequests('PATCH', `/appointments/${id}`).at(-1)?.body;
}
