import { fireEvent, screen } from '@testing-library/react-native';

import { buildAppointment, buildClient, buildPayment } from '@/test/factories';
import { pressButton } from '@/test/interactions';
import { renderPage } from '@/test/renderApp';
import { advanceTime } from '@/test/testDevice';

const client = buildClient();
const pastAppointment = buildAppointment({ client, starts_at: '2027-01-05T09:00:00Z' });

/** Anonymises the client's records, as the server does. */
function addDeletionRoute(server) {
  server.on('DELETE', '/clients/:id', (_request, next) => {
    for (const record of [...server.data.appointments, ...server.data.payments]) {
      record.client_name = 'Deleted client';
    }
    return next();
  });
}

async function openConfirmation(data = {}) {
  const app = await renderPage('/clients', {
    data: { clients: [client], ...data },
    configureServer: addDeletionRoute,
  });
  await pressButton(/Camille Roux/);
  await pressButton('Delete client');
  return app;
}

async function openPaymentsTab() {
  fireEvent.press(screen.getByRole('tab', { name: 'Payments' }));
  await advanceTime();
}

test('a deleted client leaves the list, and their payment stays without a name', async () => {
  await openConfirmation({
    appointments: [pastAppointment],
    payments: [buildPayment({ appointment: pastAppointment })],
  });
  await pressButton('Delete for good');
  expect(screen.getByText('Add your first client')).toBeOnTheScreen();

  await openPaymentsTab();
  expect(screen.getByRole('button', { name: /Deleted client/ })).toHaveTextContent(/€60\.00/);
});

test('the confirmation lists exactly the appointments that it cancels', async () => {
  await openConfirmation({
    appointments: [
      pastAppointment,
      buildAppointment({ client, starts_at: '2027-01-14T09:00:00Z' }),
      buildAppointment({ client, starts_at: '2027-01-15T09:00:00Z', status: 'cancelled' }),
      buildAppointment({ client, starts_at: '2028-01-20T09:00:00Z' }),
    ],
  });
  expect(screen.getByText('2 appointments will be cancelled')).toBeOnTheScreen();
  expect(screen.getByText('Thu 14 Jan, 10:00 20 Jan 2028, 10:00')).toBeOnTheScreen();
});

test('the confirmation offers archiving, which erases nothing', async () => {
  const app = await openConfirmation();
  await pressButton('Archive instead');
  expect(app.server.data.clients).toEqual([{ ...client, archived: true }]);
  expect(screen.getByText('This client is archived')).toBeOnTheScreen();
});

test('cancelling the confirmation changes nothing', async () => {
  const app = await openConfirmation();
  await pressButton('Cancel');
  expect(screen.queryByText('Delete for good')).toBeNull();
  expect(app.server.data.clients).toEqual([client]);
});

test('an archived client can be restored', async () => {
  const app = await renderPage(`/client/${client.id}`, {
    data: { clients: [{ ...client, archived: true }] },
  });
  fireEvent.press(screen.getAllByRole('button', { name: 'Restore to your list' })[0]);
  await advanceTime();
  expect(app.server.data.clients[0].archived).toBe(false);
});
