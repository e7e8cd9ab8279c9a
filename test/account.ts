import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '@/test/renderApp';
import { advanceTime } from '@/test/testDevice';

/** `renderApp` with an empty agenda tab, which would otherwise mount under every page. */
export function renderWithoutAgenda(options: Parameters<typeof renderApp>[0]) {
  return renderApp({
    ...options,
    routes: { '(app)/(tabs)/agenda': () => null, ...options.routes },
  });
}

/** Presses the last match, which belongs to the topmost sheet or screen. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await advanceTime();
}

export function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}
