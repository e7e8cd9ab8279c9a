import { screen } from '@testing-library/react-native';

import { buildAppointment, buildClient } from '@/test/factories';
import { pressButton, typeText } from '@/test/interactions';
import { renderPage } from '@/test/renderApp';

const DRAFT = 'Half a sen';
const client = buildClient({ notes: 'First' });
const appointment = buildAppointment({ client });
const data = { clients: [client], appointments: [appointment] };

describe.each([
  ['client-notes', client.id, 'Private notes', 'clients'],
  ['edit-client', client.id, 'Private notes', 'clients'],
  ['edit-appointment-notes', appointment.id, 'Private notes', 'appointments'],
  ['edit-appointment', appointment.id, 'Notes', 'appointments'],
])('a draft in /%s', (route, id, label, resource) => {
  test('can be saved after a kill', async () => {
    const app = await renderPage(`/${route}/${id}`, { data });
    await typeText(label, DRAFT);

    await app.restart();
    await pressButton('Save');

    expect(app.server.data[resource][0].notes).toBe(DRAFT);
  });

  test('conflicts with notes that another device saved meanwhile', async () => {
    const app = await renderPage(`/${route}/${id}`, { data });
    await typeText(label, DRAFT);
    app.server.data[resource][0].notes = 'From the tablet';
    await app.emitEvent('data.changed', resource, id);

    await app.restart();
    await pressButton('Save');
    await app.restart({ url: '/not-saved' });

    expect(app.server.data[resource][0].notes).toBe('From the tablet');
    expect(screen.getByText(DRAFT)).toBeOnTheScreen();
  });
});

async function addClientInline(name) {
  await typeText('Search or add a client', name);
  await pressButton(new RegExp(`Add “${name}”`));
}

describe.each([
  ['new-appointment', 'Notes', addClientInline],
  ['new-client', 'Private notes', (name) => typeText('First name', name)],
])('a draft about a new client in /%s', (route, label, enterName) => {
  test.each([
    ['is restored for the same name', 'Idris', DRAFT],
    ['is not shown for another name', 'Marie', ''],
  ])('%s', async (_title, name, expectedNotes) => {
    const app = await renderPage(`/${route}`);
    await enterName('Idris');
    await typeText(label, DRAFT);

    await app.restart();
    await enterName(name);

    expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedNotes);
  });
});

test("a new client's notes stay when the name is typed after them", async () => {
  const app = await renderPage('/new-client');
  await typeText('Private notes', DRAFT);
  await typeText('First name', 'Idris');

  await pressButton('Save');

  expect(app.server.data.clients).toMatchObject([{ first_name: 'Idris', notes: DRAFT }]);
});

test('sign-out warns about a draft', async () => {
  const app = await renderPage(`/client-notes/${client.id}`, { data });
  await typeText('Private notes', DRAFT);

  await app.restart({ url: '/settings' });
  await pressButton(/Sign out/);

  expect(screen.getByText('1 change will be lost')).toBeOnTheScreen();
});
