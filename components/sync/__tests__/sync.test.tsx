import { screen } from '@testing-library/react-native';

import { ClientNotToldNotice } from '@/components/sync/ClientNotToldNotice';
import { PendingBadge } from '@/components/sync/PendingBadge';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useAppointment } from '@/hooks/data/useAppointments';
import { useWrites } from '@/hooks/data/useWrites';
import { buildAppointment, buildClient, DEFAULT_SERVICE_ID } from '@/test/factories';
import { pressButton } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

const FREE_START = '2027-01-14T09:00:00Z';
const client = buildClient();
const appointment = buildAppointment({ client, notes: 'Stiff neck' });

function EditorScreen() {
  const { createRecord, updateRecord } = useWrites();
  const { data: record } = useAppointment(appointment.id);
  const update = (fields) => () => updateRecord('appointments', record, fields);
  const book = (clientId) =>
    createRecord('appointments', {
      client_id: clientId,
      service_id: DEFAULT_SERVICE_ID,
      starts_at: FREE_START,
      notes: 'Bring the scan',
    });
  const bookNewClient = async () =>
    book((await createRecord('clients', { first_name: 'Idris' })).id);
  return (
    <>
      <Text>{record?.notes}</Text>
      <PendingBadge recordId={appointment.id} />
      <ClientNotToldNotice appointmentId={appointment.id} />
      <Button label="Edit notes" onPress={update({ notes: 'Much looser' })} />
      <Button label="Cancel it" onPress={update({ status: 'cancelled' })} />
      <Button label="Book" onPress={() => book(client.id)} />
      <Button label="Book a new client" onPress={bookNewClient} />
    </>
  );
}

function renderEditor() {
  return renderApp({
    url: '/agenda',
    data: { clients: [client], appointments: [appointment] },
    routes: { '(app)/(tabs)/agenda': EditorScreen },
  });
}

async function renderConflict() {
  const app = await renderEditor();
  app.server.data.appointments[0].notes = 'From the tablet';
  await pressButton('Edit notes');
  return app;
}

describe('offline', () => {
  test('an edit of notes shows at once with the banner, and syncs after reconnecting', async () => {
    const app = await renderEditor();
    await app.setOffline(true);
    expect(screen.getByRole('status')).toHaveTextContent(/You’re offline.*Changes will sync later/);

    await pressButton('Edit notes');
    expect(screen.getByText('Much looser')).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
    expect(screen.getByRole('status')).toHaveTextContent(
      /You’re offline.*1 change will sync later/,
    );

    await app.setOffline(false);
    expect(app.server.data.appointments[0].notes).toBe('Much looser');
    expect(screen.queryByText(/offline|Pending/)).toBeNull();
  });

  test('a cancellation says that the client has not been told until it syncs', async () => {
    const app = await renderEditor();
    await app.setOffline(true);
    await pressButton('Edit notes');
    expect(screen.queryByText('The client has not been told yet')).toBeNull();

    await pressButton('Cancel it');
    expect(screen.getByText('The client has not been told yet')).toBeOnTheScreen();

    await app.setOffline(false);
    expect(screen.queryByText('The client has not been told yet')).toBeNull();
  });
});

describe('Not saved', () => {
  test('an appointment whose slot was booked online meanwhile can be kept as an overlap', async () => {
    const app = await renderEditor();
    await app.setOffline(true);
    await pressButton('Book');
    app.server.data.appointments.push(
      buildAppointment({ starts_at: FREE_START, source: 'online' }),
    );
    await app.setOffline(false);

    await pressButton('1 change not saved');
    expect(screen.getByText('Camille Roux · Thu 14 Jan, 10:00')).toBeOnTheScreen();
    expect(screen.getByText('Bring the scan')).toBeOnTheScreen();

    await pressButton('Keep as an overlap');
    expect(app.server.data.appointments[2]).toMatchObject({ notes: 'Bring the scan' });
    expect(screen.getByText('Everything is saved')).toBeOnTheScreen();
  });

  test('a rejection shows a toast that opens the list', async () => {
    const app = await renderConflict();
    await pressButton('Not saved. This was changed elsewhere in the meantime.');
    expect(app.getPathname()).toBe('/not-saved');
  });

  test('a conflict shows both versions, and keeping mine overwrites the other', async () => {
    const app = await renderConflict();
    await pressButton('1 change not saved');
    expect(screen.getByText('Much looser')).toBeOnTheScreen();
    expect(screen.getByText('From the tablet')).toBeOnTheScreen();

    await pressButton('Keep my version');
    expect(app.server.data.appointments[0].notes).toBe('Much looser');
  });

  test('discarding asks first, and leaves the stored record alone', async () => {
    const app = await renderConflict();
    await pressButton('1 change not saved');
    await pressButton('Discard');
    expect(screen.getByText('Much looser')).toBeOnTheScreen();

    await pressButton('Discard the change');
    expect(screen.getByText('Everything is saved')).toBeOnTheScreen();
    expect(app.server.data.appointments[0].notes).toBe('From the tablet');
  });

  test('a dependent change names what it waits for and has no retry of its own', async () => {
    const app = await renderEditor();
    await app.setOffline(true);
    await pressButton('Book a new client');
    app.server.fail('POST', '/clients', 422, 'validation_failed');
    await app.setOffline(false);

    await pressButton('2 changes not saved');
    expect(
      screen.getByText(/waits for an earlier change in this list: New client/),
    ).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: 'Try again' })).toHaveLength(1);
  });
});
