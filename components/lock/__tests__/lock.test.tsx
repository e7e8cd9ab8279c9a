import { act, screen } from '@testing-library/react-native';
import { Keyboard, Modal, Platform, Text } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { showToast } from '@/stores/toast';
import { TEST_PASSWORD } from '@/test/fakeApi/FakeApi';
import { buildErrorResponse } from '@/test/fakeApi/types';
import { fillFields, pressButton } from '@/test/interactions';
import { renderPage } from '@/test/renderApp';
import { advanceTime, setAppState } from '@/test/testDevice';

const MINUTE_MS = 60_000;
const PRACTITIONER_NAME = 'Anna Moreau';

/** The system prompt fails until a test says otherwise. */
async function renderLockableApp({ url = '/practice', hasPasscode = true, routes = {} } = {}) {
  const biometrics = {
    isAvailable: jest.fn(async () => hasPasscode),
    authenticate: jest.fn(async () => false),
  };
  const app = await renderPage(url, {
    adapters: { biometrics },
    routes: { '(app)/(pages)/appointment/[id]': () => null, ...routes },
  });
  app.server.on('POST', '/auth/unlock', ({ body }) =>
    body.password === TEST_PASSWORD ? [204] : buildErrorResponse(403, 'invalid_password'),
  );
  return {
    ...app,
    biometrics,
    async unlock() {
      biometrics.authenticate.mockResolvedValueOnce(true);
      await pressButton('Unlock');
    },
  };
}

function shiftWallClock(minuteCount: number) {
  jest.setSystemTime(Date.now() + minuteCount * MINUTE_MS);
}

async function suspendApp(minuteCount: number) {
  await setAppState('background');
  shiftWallClock(minuteCount);
  await setAppState('active');
}

function isLocked() {
  return screen.queryByText('Calendula is locked') !== null;
}

describe('timing', () => {
  test.each([
    [14, false],
    [15, true],
    [-60, true],
  ])('after %i minutes in the background, locked is %s', async (minuteCount, expected) => {
    await renderLockableApp();
    await suspendApp(minuteCount);
    expect(isLocked()).toBe(expected);
  });

  test('time in the foreground does not count', async () => {
    await renderLockableApp();
    await advanceTime(20 * MINUTE_MS);
    await suspendApp(1);
    expect(isLocked()).toBe(false);
  });

  test('a wall clock set back to within the timeout does not prevent the lock', async () => {
    await renderLockableApp();
    await setAppState('background');
    await advanceTime(20 * MINUTE_MS);
    shiftWallClock(-19);
    await setAppState('active');
    expect(isLocked()).toBe(true);
  });
});

describe('after a restart', () => {
  test.each([
    [14, false],
    [15, true],
    [-60, true],
  ])('%i minutes after a kill in the foreground, locked is %s', async (minuteCount, expected) => {
    const app = await renderLockableApp();
    await advanceTime(20 * MINUTE_MS);
    await app.restart({ downtimeMs: minuteCount * MINUTE_MS });
    expect(isLocked()).toBe(expected);
  });

  test('time in the background before the kill counts', async () => {
    const app = await renderLockableApp();
    await setAppState('background');
    await advanceTime(10 * MINUTE_MS);
    await app.restart({ downtimeMs: 6 * MINUTE_MS });
    expect(isLocked()).toBe(true);
  });

  test('a lock stays, even with the clock set back to the last activity', async () => {
    const app = await renderLockableApp();
    await suspendApp(20);
    await app.restart({ downtimeMs: -19 * MINUTE_MS });
    expect(isLocked()).toBe(true);
  });

  test('the linked screen first renders after the unlock', async () => {
    const LinkedScreen = jest.fn(() => <Text>Private notes</Text>);
    const app = await renderLockableApp({ routes: { '(app)/(pages)/settings': LinkedScreen } });
    await app.restart({ url: '/settings', downtimeMs: 15 * MINUTE_MS });
    expect(LinkedScreen).not.toHaveBeenCalled();
    await app.unlock();
    expect(screen.getByText('Private notes')).toBeOnTheScreen();
  });
});

describe('unlocking', () => {
  test('the system prompt works offline', async () => {
    const app = await renderLockableApp();
    await app.setOffline(true);
    await suspendApp(15);
    await app.unlock();
    expect(screen.getByText(PRACTITIONER_NAME)).toBeOnTheScreen();
  });

  test('a dismissed prompt does not open again by itself', async () => {
    const app = await renderLockableApp();
    await suspendApp(15);
    await suspendApp(0);
    expect(app.biometrics.authenticate).toHaveBeenCalledTimes(1);
  });

  test('a prompt that succeeds in the background does not lock again', async () => {
    const app = await renderLockableApp();
    await suspendApp(15);
    await setAppState('background');
    await app.unlock();
    await setAppState('active');
    expect(screen.getByText(PRACTITIONER_NAME)).toBeOnTheScreen();
  });

  test.each([
    [TEST_PASSWORD, false],
    ['wrong', true],
  ])('after the password "%s", locked is %s', async (password, expected) => {
    await renderLockableApp();
    await suspendApp(15);
    await pressButton('Use my password');
    fillFields({ Password: password });
    await pressButton('Unlock');
    expect(isLocked()).toBe(expected);
  });

  test('without a passcode and offline, the screen says why it cannot unlock', async () => {
    const app = await renderLockableApp({ hasPasscode: false });
    await app.setOffline(true);
    await suspendApp(15);
    expect(screen.getByRole('button', { name: 'Unlock' })).toBeDisabled();
    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  });

  test('unsaved input survives', async () => {
    const app = await renderLockableApp({ url: '/edit-profile' });
    fillFields({ 'Your name': 'Anna Mor' });
    await suspendApp(15);
    await app.unlock();
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Anna Mor');
  });
});

describe('while locked', () => {
  test('the lock is in a native layer above modals', async () => {
    await renderLockableApp();
    await suspendApp(15);
    const layer = screen.UNSAFE_getByType(Platform.OS === 'ios' ? FullWindowOverlay : Modal);
    expect(layer.findAllByProps({ children: 'Calendula is locked' })).not.toEqual([]);
  });

  test('screen readers cannot reach the content', async () => {
    await renderLockableApp();
    await suspendApp(15);
    expect(screen.queryByText(PRACTITIONER_NAME)).toBeNull();
    expect(screen.getByText(PRACTITIONER_NAME, { includeHiddenElements: true })).toBeTruthy();
  });

  test('a toast waits', async () => {
    const app = await renderLockableApp();
    await suspendApp(15);
    act(() => showToast({ message: 'Idris booked' }));
    await advanceTime(MINUTE_MS);
    await app.unlock();
    expect(screen.getByText('Idris booked')).toBeOnTheScreen();
  });

  test('a deep link waits', async () => {
    const addEventListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
    const app = await renderLockableApp();
    await setAppState('background');
    shiftWallClock(15);
    void addEventListener.mock.lastCall[1]({ url: 'yourscheme://appointment/1' });
    await setAppState('active');
    expect(app.getPathname()).toBe('/practice');
    await app.unlock();
    expect(app.getPathname()).toBe('/appointment/1');
  });

  test('a tapped notification waits', async () => {
    const app = await renderLockableApp();
    await setAppState('background');
    shiftWallClock(15);
    app.adapters.notifications.emitTap({ appointment_id: '1' });
    await setAppState('active');
    expect(app.getPathname()).toBe('/practice');
    await app.unlock();
    expect(app.getPathname()).toBe('/appointment/1');
  });

  test('signing out leads to sign-in and drops a waiting toast', async () => {
    const app = await renderLockableApp();
    await suspendApp(15);
    act(() => showToast({ message: 'Idris booked' }));
    await pressButton('Sign out');
    await pressButton('Sign out');
    expect(app.getPathname()).toBe('/sign-in');
    expect(screen.queryByText('Idris booked')).toBeNull();
  });
});

describe('the privacy overlay', () => {
  test.each(['inactive', 'background'])('covers the content in the %s state', async (appState) => {
    await renderLockableApp();
    await setAppState(appState);
    expect(screen.getByRole('img', { name: 'Calendula' })).toBeOnTheScreen();
    expect(screen.queryByText(PRACTITIONER_NAME)).toBeNull();
  });

  test('dismisses the keyboard in the background', async () => {
    await renderLockableApp();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await setAppState('background');
    expect(dismissKeyboard).toHaveBeenCalled();
  });
});
