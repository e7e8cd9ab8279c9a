import { screen } from '@testing-library/react-native';

import { buildClient } from '@/test/factories';
import { pressButton, typeText } from '@/test/interactions';
import { renderPage } from '@/test/renderApp';
import * as textUtils from '@/utils/text';

const SEARCH_LABEL = 'Name, phone or email';
const hugo = buildClient({
  first_name: 'Hugo',
  last_name: 'Bernard',
  phone: '+33639980002',
  last_visit_at: '2027-01-11T15:00:00Z',
  due_cents: 6000,
});
const maya = buildClient({
  first_name: 'Maya',
  last_name: 'Chen',
  next_visit_at: '2027-01-13T09:00:00Z',
});
const paul = buildClient({ first_name: 'Paul', last_name: 'Costa', archived: true });

function renderList(clients = [maya, paul, hugo], options = {}) {
  return renderPage('/clients', { data: { clients }, ...options });
}

test('lists clients by last name under their initial, without archived ones', async () => {
  await renderList();
  const texts = screen.getAllByText(/^([A-Z]|Hugo Bernard|Maya Chen|Paul Costa)$/);
  expect(texts.map(({ children }) => children[0])).toEqual(['B', 'Hugo Bernard', 'C', 'Maya Chen']);
});

test('a row shows the last visit and the amount due', async () => {
  await renderList();
  expect(screen.getByRole('button', { name: /Hugo/ })).toHaveTextContent(
    /Last visit yesterday.*€60 due/,
  );
});

test('a row without a visit shows the next one', async () => {
  await renderList();
  expect(screen.getByText('No recorded visit · next on 13 Jan')).toBeOnTheScreen();
});

test('a visit from long ago shows its year', async () => {
  await renderList([buildClient({ last_visit_at: '2025-11-03T09:00:00Z' })]);
  expect(screen.getByText('Last visit 3 Nov 2025')).toBeOnTheScreen();
});

test('searches offline by a phone number in national form', async () => {
  const app = await renderList();
  await app.setOffline(true);
  await typeText(SEARCH_LABEL, '06 39');
  expect(screen.getByText('Hugo Bernard')).toBeOnTheScreen();
  expect(screen.queryByText('Maya Chen')).toBeNull();
});

test('a search also finds archived clients, under their own heading', async () => {
  await renderList();
  await typeText(SEARCH_LABEL, 'costa');
  expect(screen.getByText('Archived')).toBeOnTheScreen();
  expect(screen.getByText('Paul Costa')).toBeOnTheScreen();
});

test('a search without a match starts a new client with that name', async () => {
  await renderList();
  await typeText(SEARCH_LABEL, 'Idris Benali');
  await pressButton('Add a client');
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Idris');
  expect(screen.getByLabelText('Last name')).toHaveDisplayValue('Benali');
});

test('the clients return when a search without a match is cleared', async () => {
  await renderList();
  await typeText(SEARCH_LABEL, 'Idris');
  await typeText(SEARCH_LABEL, '');
  expect(screen.getByText('Hugo Bernard')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add a client' })).toBeNull();
});

test('a keystroke does not render the rows that stay among the matches', async () => {
  const lastNames = ['Marais', 'Marchand', 'Marcy', 'Mathieu'];
  await renderList(lastNames.map((last_name) => buildClient({ first_name: 'Léa', last_name })));
  await typeText(SEARCH_LABEL, 'ma');
  // Each render of a row computes the initials of its avatar.
  const getInitials = jest.spyOn(textUtils, 'getInitials');

  await typeText(SEARCH_LABEL, 'mar');

  // This row becomes the last one, with rounded corners.
  expect(getInitials.mock.calls).toEqual([['Léa Marcy']]);
});

test('the menu leads to the archived clients', async () => {
  await renderList();
  await pressButton('More options');
  await pressButton(/Archived clients/);
  expect(screen.getByText('Paul Costa')).toBeOnTheScreen();
  expect(screen.queryByText('Maya Chen')).toBeNull();
});

test('the empty state leads to the import', async () => {
  const app = await renderList([]);
  await pressButton('Import from a file');
  expect(app.getPathname()).toBe('/import-clients');
});

test('a failed load can be tried again', async () => {
  let restoreRoute;
  await renderList([hugo], {
    configureServer: (server) => {
      restoreRoute = server.fail('GET', '/clients', 400, 'bad_request');
    },
  });
  restoreRoute();
  await pressButton('Try again');
  expect(screen.getByText('Hugo Bernard')).toBeOnTheScreen();
});

test('renders only the rows near the screen', async () => {
  await renderList(Array.from({ length: 400 }, () => buildClient()));
  expect(screen.getByText('400 clients')).toBeOnTheScreen();
  expect(screen.getAllByText('Camille Roux').length).toBeLessThan(40);
});
