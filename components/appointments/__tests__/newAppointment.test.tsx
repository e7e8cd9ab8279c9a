import { screen } from '@testing-library/react-native';

import { FORM_URL, getCreateBody, SEARCH_LABEL, THURSDAY_AT_TEN } from '@/test/appointments';
import { buildAppointment, buildClient, buildService, buildTimeOff } from '@/test/factories';
import { pickValue, pressButton, pressControl, typeText } from '@/test/interactions';
import { renderPage } from '@/test/renderApp';

function renderFormFor(client, data = {}) {
  return renderPage(`${FORM_URL}&clientId=${client.id}`, { data: { clients: [client], ...data } });
}

describe('the client', () => {
  test('a recent client and Save complete the form', async () => {
    const client = buildClient();
    const app = await renderPage(FORM_URL, { data: { clients: [client] } });

    await pressButton(/Camille Roux/);
    await pressButton('Save');

    expect(app.server.data.appointments).toMatchObject([
      {
        client_id: client.id,
        starts_at: THURSDAY_AT_TEN,
        ends_at: '2027-01-14T10:00:00.000Z',
        notes: null,
      },
    ]);
    expect(app.getPathname()).toBe('/agenda');
  });

  test('the search lists only matching clients', async () => {
    const clients = [buildClient(), buildClient({ first_name: 'Zoé', last_name: 'Petit' })];
    await renderPage(FORM_URL, { data: { clients } });

    await typeText(SEARCH_LABEL, 'zoe');

    expect(screen.getByText('Zoé Petit')).toBeOnTheScreen();
    expect(screen.queryByText('Camille Roux')).toBeNull();
  });

  test('a new client is created from a name', async () => {
    const app = await renderPage(FORM_URL);

    await typeText(SEARCH_LABEL, 'Idris Ben Ali');
    await pressButton(/Add “Idris Ben Ali”/);
    await pressButton('Save');

    const { clients, appointments } = app.server.data;
    expect(clients).toMatchObject([{ first_name: 'Idris', last_name: 'Ben Ali' }]);
    expect(appointments).toMatchObject([{ client_id: clients[0].id }]);
  });

  test('"Email the client" is not carried over to a client with the same name', async () => {
    const clients = ['first', 'second'].map((name) =>
      buildClient({ email: `${name}@example.com` }),
    );
    const app = await renderFormFor(clients[0], { clients });
    await pressControl('switch', /first@example.com/);
    await pressButton(/Camille Roux/);
    await typeText(SEARCH_LABEL, 'second@');
    await pressButton(/Camille Roux/);

    await pressButton('Save');

    expect(getCreateBody(app)).toMatchObject({ client_id: clients[1].id, notify_client: true });
  });

  test('a discarded form creates no client', async () => {
    const app = await renderPage(FORM_URL);
    await typeText(SEARCH_LABEL, 'Idris');
    await pressButton(/Add “Idris”/);

    await pressButton('Close');
    await pressButton('Discard');

    expect(app.getPathname()).toBe('/agenda');
    expect(app.server.data.clients).toEqual([]);
  });

  test('saving without a client shows an error', async () => {
    const app = await renderPage(FORM_URL);

    await pressButton('Save');

    expect(screen.getByText(/^Choose a client/)).toBeOnTheScreen();
    expect(getCreateBody(app)).toBeUndefined();
  });
});

describe('the service', () => {
  const services = [
    buildService(),
    buildService({ name: 'Follow-up', duration_min: 45 }),
    buildService({ name: 'Short session', duration_min: 30 }),
  ];
  const data = { services, clients: [buildClient({ last_service_id: services[1].id })] };

  test("the client's last service is preselected, with its duration", async () => {
    await renderPage(FORM_URL, { data });

    await pressButton(/Camille Roux/);

    expect(screen.getByRole('radio', { name: /Follow-up/ })).toBeChecked();
    expect(screen.getByRole('button', { name: 'End, 10:45' })).toBeOnTheScreen();
  });

  test('a service chosen before the client stays selected', async () => {
    await renderPage(FORM_URL, { data });
    await pressControl('radio', /Short session/);

    await pressButton(/Camille Roux/);

    expect(screen.getByRole('radio', { name: /Short session/ })).toBeChecked();
  });

  test('without an active service, the form offers to add one', async () => {
    await renderPage(FORM_URL, { data: { services: [buildService({ archived: true })] } });

    expect(screen.getByRole('button', { name: 'Add a service' })).toBeOnTheScreen();
  });
});

describe('the time', () => {
  const other = buildAppointment({
    client: buildClient({ first_name: 'Yann', last_name: 'Petit' }),
    starts_at: THURSDAY_AT_TEN,
  });

  test('the end can be overridden', async () => {
    const app = await renderFormFor(buildClient());

    await pickValue(/^End/, '11:30');
    await pressButton('Save');

    expect(getCreateBody(app).ends_at).toBe('2027-01-14T10:30:00.000Z');
  });

  test('an end before the start shows an error and keeps the input', async () => {
    await renderFormFor(buildClient());

    await pickValue(/^End/, '09:00');

    expect(screen.getByText('The end must be after the start.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'End, 09:00' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('an overlap is named and can be saved anyway', async () => {
    const app = await renderFormFor(buildClient(), { appointments: [other] });
    expect(screen.getByText('Overlaps Yann Petit, 10:00 – 11:00.')).toBeOnTheScreen();

    await pressButton('Save anyway');

    expect(app.server.data.appointments).toHaveLength(2);
  });

  test('the next free time resolves an overlap', async () => {
    const app = await renderFormFor(buildClient(), { appointments: [other] });

    await pressButton('Next free time: 11:00');
    await pressButton('Save');

    expect(getCreateBody(app)).toMatchObject({
      starts_at: '2027-01-14T10:00:00.000Z',
      allow_overlap: false,
    });
  });

  test('a time during time off is pointed out', async () => {
    const timeOff = buildTimeOff({ starts_at: THURSDAY_AT_TEN, ends_at: '2027-01-14T17:00:00Z' });
    await renderFormFor(buildClient(), { timeOff: [timeOff] });

    expect(screen.getByText('This is during your time off.')).toBeOnTheScreen();
  });

  test.each([
    ['no parameter', '', 'Start, 11:30'],
    ['a date', '?date=2027-01-14', 'Start, 09:00'],
    ['malformed parameters', '?date=2027-13-45&startsAt=soon', 'Start, 11:30'],
  ])('with %s, the form opens on the first free time', async (_name, query, expectedLabel) => {
    await renderPage(`/new-appointment${query}`);

    expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });
});

describe('"Email the client"', () => {
  const client = buildClient({ email: 'roux@example.com' });

  test('starts on and shows the address', async () => {
    await renderFormFor(client);

    expect(screen.getByRole('switch', { name: /roux@example.com/ })).toBeChecked();
  });

  test('starts off when another client has the address', async () => {
    const relative = buildClient({ first_name: 'Lou', email: 'Roux@Example.com' });
    const app = await renderFormFor(client, { clients: [client, relative] });
    expect(
      screen.getByRole('switch', { name: /Another client has this address/ }),
    ).not.toBeChecked();

    await pressButton('Save');

    expect(getCreateBody(app).notify_client).toBe(false);
  });

  test('is replaced by a reason when emails are off for the client', async () => {
    await renderFormFor({ ...client, emails_enabled: false });

    expect(screen.getByText('Emails are turned off for this client.')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });

  test('is not offered for a past time', async () => {
    await renderFormFor(client);

    await pickValue(/14 January/, '2027-01-11');

    expect(screen.queryByRole('switch')).toBeNull();
  });
});

describe('a note typed before the app is killed', () => {
  const clients = [buildClient(), buildClient({ first_name: 'Yann' })];

  async function typeNoteAndRestart() {
    const app = await renderFormFor(clients[0], { clients });
    await typeText('Notes', 'Left knee');
    await app.restart({ url: FORM_URL });
  }

  test('is restored for the same client', async () => {
    await typeNoteAndRestart();

    await pressButton(/Camille Roux/);

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Left knee');
  });

  test('is not restored for another client', async () => {
    await typeNoteAndRestart();

    await pressButton(/Yann Roux/);

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
  });
});
