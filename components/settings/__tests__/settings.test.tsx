import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { TEST_PASSWORD } from '@/test/fakeApi/FakeApi';
import { fillFields, pressButton, pressControl } from '@/test/interactions';
import { renderPage } from '@/test/renderApp';
import { advanceTime } from '@/test/testDevice';

function renderSettings() {
  return renderPage('/settings');
}

async function pickOption(rowName: RegExp, searchText: string, optionName: RegExp) {
  await pressButton(rowName);
  fireEvent.changeText(screen.getByRole('searchbox'), searchText);
  await advanceTime();
  await pressControl('radio', optionName);
}

describe('preferences', () => {
  test('the profile saves a name and a profession', async () => {
    const app = await renderSettings();
    await pressButton(/Anna Moreau/);
    fillFields({ 'Your name': 'Anna Roux' });
    await pressControl('radio', 'Dietitian');
    await pressButton('Save');
    expect(app.server.data.practitioner).toMatchObject({
      display_name: 'Anna Roux',
      profession: 'dietetics',
    });
  });

  test('a language applies at once, offline too', async () => {
    const app = await renderSettings();
    await app.setOffline(true);
    await pressButton(/Language/);
    await pressControl('radio', 'Français');
    expect(screen.getByRole('heading', { name: 'Réglages' })).toBeOnTheScreen();
  });

  test('a timezone is found by its country and saved after confirmation', async () => {
    const app = await renderSettings();
    await pickOption(/Time zone/, 'portugal', /Lisbon/);
    expect(app.server.data.practitioner.timezone).toBe('Europe/Paris');
    await pressButton('Change time zone');
    expect(app.server.data.practitioner.timezone).toBe('Europe/Lisbon');
  });

  test('a currency change shows what a price becomes before it is saved', async () => {
    const app = await renderSettings();
    await pickOption(/Currency/, 'yen', /JPY/);
    expect(screen.getByText(/keep their currency.*€60 becomes JP¥6,000/)).toBeOnTheScreen();
    await pressButton('Change currency');
    expect(app.server.data.practitioner.currency).toBe('JPY');
  });

  test('a country is saved', async () => {
    const app = await renderSettings();
    await pickOption(/Country/, 'belg', /Belgium/);
    expect(app.server.data.practitioner.country).toBe('BE');
  });

  test('email notices can be turned off', async () => {
    const app = await renderSettings();
    await pressControl('switch', /Email me/);
    expect(app.server.data.practitioner.notify_by_email).toBe(false);
  });
});

test.each(['Change email', 'Change password', 'Export all data', 'Delete account'])(
  'offline, "%s" is disabled with the reason',
  async (title) => {
    const app = await renderSettings();
    await app.setOffline(true);
    const row = screen.getByRole('button', { name: new RegExp(title) });
    expect(row).toBeDisabled();
    expect(row).toHaveTextContent(/Needs a connection/);
  },
);

describe('credentials', () => {
  test('a wrong current password is shown and the input is kept', async () => {
    const app = await renderPage('/change-password');
    app.server.fail('POST', '/auth/password', 403, 'invalid_password');
    fillFields({ 'Current password': 'wrong', 'New password': 'a new password' });
    await pressButton('Save');
    expect(screen.getByText('This password is incorrect.')).toBeOnTheScreen();
    expect(screen.getByLabelText('New password')).toHaveDisplayValue('a new password');
  });

  test('a changed email shows in the settings', async () => {
    const app = await renderSettings();
    app.server.on('POST', '/auth/email', ({ body }) => {
      app.server.data.practitioner.email = body.email;
      return [204];
    });
    await pressButton(/Change email/);
    fillFields({ 'New email address': 'new@example.com', Password: TEST_PASSWORD });
    await pressButton('Save');
    expect(screen.getByRole('button', { name: /Change email/ })).toHaveTextContent(
      /new@example.com/,
    );
  });
});

describe('sign-out', () => {
  test('revokes the session and erases local data', async () => {
    const app = await renderSettings();
    await pressButton(/Sign out/);
    await pressButton('Sign out');
    expect(app.getPathname()).toBe('/sign-in');
    expect(app.server.getRequests('POST', '/auth/logout')).toHaveLength(1);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('warns about a queued write', async () => {
    const app = await renderSettings();
    await app.setOffline(true);
    await pressControl('switch', /Email me/);
    await pressButton(/Sign out/);
    expect(screen.getByText('1 change will be lost')).toBeOnTheScreen();
  });

  test('warns about a rejected write', async () => {
    const app = await renderSettings();
    app.server.fail('PATCH', '/practitioner', 409, 'edit_conflict');
    await pressControl('switch', /Email me/);
    await pressButton(/Sign out/);
    expect(screen.getByText('1 change will be lost')).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  async function submitDeletion(confirmation: string) {
    fillFields({ 'Type DELETE to confirm': confirmation, Password: TEST_PASSWORD });
    await pressButton('Delete my account');
  }

  test('offers the export first', async () => {
    const app = await renderPage('/delete-account');
    await pressButton(/Export your data first/);
    expect(app.getPathname()).toBe('/export-practice');
  });

  test('needs the typed word', async () => {
    const app = await renderPage('/delete-account');
    await submitDeletion('yes');
    expect(screen.getByText('Type the word DELETE.')).toBeOnTheScreen();
    expect(app.server.getRequests('DELETE', '/practitioner')).toEqual([]);
  });

  test('keeps the session after a wrong password', async () => {
    const app = await renderPage('/delete-account');
    app.server.fail('DELETE', '/practitioner', 403, 'invalid_password');
    await submitDeletion('DELETE');
    expect(screen.getByText('This password is incorrect.')).toBeOnTheScreen();
  });

  test('erases local data and says that the account is deleted', async () => {
    const app = await renderPage('/delete-account');
    app.server.on('DELETE', '/practitioner', () => {
      app.server.revokeSession();
      return [204];
    });
    await submitDeletion('delete ');
    expect(screen.getByText('Your account has been deleted')).toBeOnTheScreen();
    expect(screen.queryByText('Your session has ended')).toBeNull();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
