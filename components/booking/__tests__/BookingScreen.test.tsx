import { screen } from '@testing-library/react-native';

import { advanceTime } from '@/test/testDevice';
import { buildFreeDay, pressControl, PROFILE, renderSite } from '@/test/renderSite';

const RETRY_DELAY_MS = 1000;

const getRadio = (name) => screen.getByRole('radio', { name });

test('opens on the first free day', async () => {
  await renderSite();

  expect(getRadio(/Thursday,? 14 January/)).toBeChecked();
  expect(getRadio(/Wednesday,? 13 January/)).toBeDisabled();
});

test('finds a first free day that is months ahead', async () => {
  await renderSite({
    profile: { last_bookable_date: '2028-01-11' },
    days: [buildFreeDay('2027-11-04')],
  });

  expect(getRadio(/4 November/)).toBeChecked();
});

test('the next week button skips a week without a free day', async () => {
  await renderSite();

  await pressControl('button', 'Next week');

  expect(getRadio(/27 January/)).toBeChecked();
  expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();
});

test('Continue needs a time', async () => {
  await renderSite();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();

  await pressControl('radio', '10:00');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

test('another service shows its own slots and price', async () => {
  const { server } = await renderSite();
  server.on('GET', '/public/anna/days', () => [
    200,
    { days: [buildFreeDay('2027-01-14', ['09:45'])] },
  ]);

  await pressControl('radio', /Follow-up/);

  expect(server.requests.at(-1).params.service).toBe('follow-up');
  expect(getRadio('09:45')).toBeVisible();
  expect(screen.getByText('€60, paid at your visit')).toBeVisible();
});

test('a visitor in another timezone also sees their own time', async () => {
  await renderSite({ profile: { timezone: 'America/New_York' } });

  await pressControl('radio', '04:00');

  expect(screen.getByText('New York time')).toBeVisible();
  expect(screen.getByText(/Your time: .*09:00 \(London\)/)).toBeVisible();
});

test('a visitor whose clock agrees with the practice sees one time', async () => {
  await renderSite({ profile: { timezone: 'Europe/Lisbon' } });

  await pressControl('radio', '09:00');

  expect(screen.queryByText(/Your time/)).toBeNull();
});

test('a long introduction expands on request', async () => {
  await renderSite({ profile: { intro: 'Gentle care. '.repeat(40) } });
  expect(screen.getByText(/Gentle care/)).toHaveProp('numberOfLines', 4);

  await pressControl('button', 'Read more');

  expect(screen.getByText(/Gentle care/)).not.toHaveProp('numberOfLines');
});

test('embedded data is shown without a request', async () => {
  const first_days = { days: [buildFreeDay('2027-01-12', ['16:00'])] };
  const { server } = await renderSite({
    initialData: { slug: 'anna', profile: PROFILE, first_days },
  });

  expect(getRadio('16:00')).toBeVisible();
  expect(server.requests).toEqual([]);
});

test('without a free slot it offers to call the practice', async () => {
  await renderSite({ days: [] });

  expect(screen.getByText('No times available')).toBeVisible();
  expect(screen.getByRole('link', { name: /020 7946 0958/ })).toBeVisible();
});

test.each([{ booking_enabled: false }, { services: [] }])('is closed with %j', async (profile) => {
  await renderSite({ profile });

  expect(screen.getByText('Online booking is closed')).toBeVisible();
});

test('an unknown slug gets the unknown link page', async () => {
  await renderSite({ url: '/book/nobody' });

  expect(screen.getByText('This link doesn’t work')).toBeVisible();
});

test.each(['/public/anna', '/public/anna/days'])('a failure of %s can be retried', async (path) => {
  let restoreRoute;
  await renderSite({
    configureServer: (server) =>
      (restoreRoute = server.fail('GET', path, 503, 'service_unavailable')),
  });
  await advanceTime(RETRY_DELAY_MS);

  restoreRoute();
  await pressControl('button', 'Try again');

  expect(getRadio('09:00')).toBeVisible();
});
