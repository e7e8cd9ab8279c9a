import { screen } from '@testing-library/react-native';

import { confirmPickerValue } from '@/test/adapters/TestDateTimePicker';
import { buildClient } from '@/test/factories';
import { pressButton, typeText } from '@/test/interactions';
import { renderPage } from '@/test/renderApp';

const zoe = buildClient({
  first_name: 'Zoé',
  last_name: 'Lefèvre',
  email: 'family@example.com',
  phone: '+33639980002',
  birth_date: '1990-04-03',
  notes: 'Left-handed',
});

function renderForm(url = '/new-client', clients = []) {
  return renderPage(url, { data: { clients } });
}

test('a first name is enough, and the new record opens', async () => {
  const app = await renderForm();
  await typeText('First name', ' Idris ');
  await pressButton('Save');
  const [client] = app.server.data.clients;
  expect(client).toMatchObject({ first_name: 'Idris', last_name: '', email: null, phone: null });
  expect(app.getPathname()).toBe(`/client/${client.id}`);
});

test('masks the phone number and the birth date', async () => {
  await renderForm();
  await typeText('Phone', '0639980002');
  await typeText('Date of birth', '03041990');
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('06 39 98 00 02');
  expect(screen.getByLabelText('Date of birth')).toHaveDisplayValue('03/04/1990');
});

test('saves the phone number as E.164 and the birth date as ISO 8601', async () => {
  const app = await renderForm();
  await typeText('First name', 'Zoé');
  await typeText('Phone', '0639980002');
  await typeText('Date of birth', '03041990');
  await pressButton('Save');
  expect(app.server.data.clients).toMatchObject([
    { phone: '+33639980002', birth_date: '1990-04-03' },
  ]);
});

test('the calendar fills the birth date in', async () => {
  await renderForm();
  await pressButton('Open the calendar');
  await confirmPickerValue('1984-03-25');
  expect(screen.getByLabelText('Date of birth')).toHaveDisplayValue('25/03/1984');
});

test.each([
  ['First name', ' ', 'This field is required.'],
  ['Phone', '06 39', /^Enter a complete phone number/],
  ['Email', 'zoe@', /^Enter an email address/],
  ['Date of birth', '13/01/2027', 'This date can’t be in the future.'],
  ['Date of birth', '31/02/1990', 'Enter a real date, as DD/MM/YYYY.'],
])('refuses %s "%s" at the field and keeps it', async (label, text, expectedMessage) => {
  const app = await renderForm();
  await typeText('First name', 'Zoé');
  await typeText(label, text);
  await pressButton('Save');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  expect(app.server.data.clients).toEqual([]);
});

test('warns about a likely duplicate and leads to that record', async () => {
  const app = await renderForm('/new-client', [zoe]);
  await typeText('First name', 'zoe');
  await typeText('Last name', 'LEFEVRE');
  expect(screen.getByText('You already have a client named Zoé Lefèvre.')).toBeOnTheScreen();
  await pressButton('Open that record');
  await pressButton('Discard');
  expect(app.getPathname()).toBe(`/client/${zoe.id}`);
});

test('a family member with the same email can be saved', async () => {
  const app = await renderForm('/new-client', [zoe]);
  await typeText('First name', 'Lou');
  await typeText('Email', zoe.email);
  expect(screen.getByText(/Zoé Lefèvre has the same email/)).toBeOnTheScreen();
  await pressButton('Save');
  expect(app.server.data.clients).toHaveLength(2);
});

test('an edit does not warn about a relative who already shared the email', async () => {
  await renderForm(`/edit-client/${zoe.id}`, [zoe, buildClient({ email: zoe.email })]);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(zoe.email);
  expect(screen.queryByRole('button', { name: 'Open that record' })).toBeNull();
});

test('an edit sends only what was typed, and keeps a change from another device', async () => {
  const app = await renderForm(`/edit-client/${zoe.id}`, [zoe]);
  app.server.data.clients[0].notes = 'Changed elsewhere';
  await app.emitEvent('data.changed', 'clients', zoe.id);
  await typeText('Last name', 'Martin');
  await pressButton('Save');
  expect(app.server.getRequests('PATCH', `/clients/${zoe.id}`).map(({ body }) => body)).toEqual([
    { last_name: 'Martin', expected: { last_name: 'Lefèvre' } },
  ]);
});

test('asks before it discards what was typed', async () => {
  await renderForm('/clients');
  await pressButton('New client');
  await typeText('First name', 'Idris');
  await pressButton('Close');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Idris');
});

test('a client created offline is sent on reconnection', async () => {
  const app = await renderForm();
  await app.setOffline(true);
  await typeText('First name', 'Idris');
  await pressButton('Save');
  expect(screen.getByText('Pending')).toBeOnTheScreen();
  await app.setOffline(false);
  expect(app.server.data.clients).toMatchObject([{ first_name: 'Idris' }]);
});
