import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { askConfirmation } from '@/stores/confirmation';
import { showToast } from '@/stores/toast';
import { renderApp } from '@/test/renderApp';
import { advanceTime } from '@/test/testDevice';

const routes = {
  '(app)/(tabs)/agenda': () => null,
  '(app)/(pages)/activity': () => null,
  '(app)/(modals)/new-client': () => null,
};

async function openRoutes(paths) {
  await renderApp({ url: '/agenda', routes });
  for (const path of paths) {
    act(() => router.push(path));
    await advanceTime();
  }
}

describe.each([
  ['a tab', []],
  ['a page', ['/activity']],
  ['a modal', ['/activity', '/new-client']],
  ['a page above a modal', ['/new-client', '/activity']],
])('on %s', (_location, paths) => {
  test('a confirmation is shown once', async () => {
    await openRoutes(paths);

    act(() => void askConfirmation({ title: 'Delete?', confirmLabel: 'Delete' }));

    expect(screen.getAllByRole('heading', { name: 'Delete?' })).toHaveLength(1);
  });

  test('a toast is shown once', async () => {
    await openRoutes(paths);

    act(() => showToast({ message: 'Saved' }));

    expect(screen.getAllByText('Saved')).toHaveLength(1);
  });
});
