import { screen } from '@testing-library/react-native';

import { buildService } from '@/test/factories';
import { pressButton, pressControl, typeText } from '@/test/interactions';
import { renderPage } from '@/test/renderApp';

const service = buildService();

async function openEditor(overrides = {}) {
  const data = { services: [{ ...service, ...overrides }] };
  const app = await renderPage('/services', { data });
  await pressButton(/Consultation/);
  return app;
}

async function deleteService() {
  await pressButton(/Delete this service/);
  await pressButton('Delete');
}

test('creates a service and lists it', async () => {
  const app = await renderPage('/services');
  await pressButton('Add a service');
  await typeText('Service name', 'Video follow-up');
  await typeText('Duration', '45');
  await typeText('Price', '52,50');
  await typeText(/Location or video link/, 'https://video.example.com/anna');
  await pressControl('radio', 'Blue');
  await pressControl('switch', /Bookable online/);
  await pressButton('Save');

  expect(app.server.data.services[1]).toMatchObject({
    name: 'Video follow-up',
    duration_min: 45,
    price_cents: 5250,
    colour: '#2F6FB0',
    online_bookable: false,
    location: 'https://video.example.com/anna',
  });
  expect(screen.getByText(/45 min · €52.50/)).toBeVisible();
});

test.each([
  ['Service name', 'x'.repeat(61), 'Use at most 60 characters.'],
  ['Duration', '4', 'Enter 5 or more.'],
  ['Duration', '481', 'Enter 480 or less.'],
  ['Price', 'free', 'Enter an amount such as 60 or 60.50.'],
])('refuses %s "%s" and keeps it', async (label, text, message) => {
  const app = await openEditor();
  await typeText(label, text);
  await pressButton('Save');

  expect(screen.getByText(message)).toBeVisible();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  expect(app.server.data.services).toEqual([service]);
});

test('sends only the changed field', async () => {
  const app = await openEditor();
  await typeText('Price', '65');
  await pressButton('Save');

  const [request] = app.server.getRequests('PATCH', `/services/${service.id}`);
  expect(request.body).toEqual({ price_cents: 6500, expected: { price_cents: 6000 } });
});

test('asks before it discards an edit', async () => {
  await openEditor();
  await typeText('Price', '65');
  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

test('archives a service with its unsaved edits', async () => {
  const app = await openEditor();
  await typeText('Price', '65');
  await pressButton(/Archive this service/);

  expect(app.server.data.services).toMatchObject([{ archived: true, price_cents: 6500 }]);
  expect(screen.getByText('Archived')).toBeVisible();
});

test('restores an archived service', async () => {
  const app = await openEditor({ archived: true });
  await pressButton(/Restore this service/);

  expect(app.server.data.services).toMatchObject([{ archived: false }]);
});

test('deletes the last service and invites to add one', async () => {
  const app = await openEditor();
  await deleteService();

  expect(app.server.data.services).toEqual([]);
  expect(screen.getByText('Add what you offer')).toBeVisible();
});

test('offers to archive a service that has appointments', async () => {
  const app = await openEditor();
  app.server.fail('DELETE', '/services/:id', 409, 'service_in_use');
  await deleteService();
  await pressButton('Archive it');

  expect(app.server.data.services).toMatchObject([{ archived: true }]);
});

test('disables deletion offline', async () => {
  const app = await openEditor();
  await app.setOffline(true);

  expect(screen.getByRole('button', { name: /Delete this service/ })).toBeDisabled();
});

test('marks an offline edit as pending', async () => {
  const app = await openEditor();
  await app.setOffline(true);
  await typeText('Service name', 'First visit');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /First visit/ })).toHaveTextContent(/Pending/);
});

test('says so when the service no longer exists', async () => {
  await renderPage('/edit-service/unknown');

  expect(screen.getByText(/This no longer exists/)).toBeVisible();
});
