import { screen } from '@testing-library/react-native';

import { pressControl, renderSite } from '@/test/renderSite';

const TOO_LATE_FIELDS = { can_cancel: false, can_reschedule: false };

const renderAppointment = (appointment) => renderSite({ url: '/booking/token', appointment });
const getWrites = (server) => server.requests.filter(({ method }) => method !== 'GET');

describe('cancelling', () => {
  test('sends nothing before the confirmation', async () => {
    const { server } = await renderAppointment();

    await pressControl('link', 'Cancel the appointment');
    await pressControl('button', 'Keep my appointment');

    expect(screen.getByText('Your appointment')).toBeVisible();
    expect(getWrites(server)).toEqual([]);
  });

  test('shows the result', async () => {
    await renderAppointment();

    await pressControl('link', 'Cancel the appointment');
    await pressControl('button', 'Yes, cancel it');

    expect(screen.getByText('Appointment cancelled')).toBeVisible();
  });

  test('past the cut-off, tells how to reach the practitioner instead', async () => {
    await renderAppointment(TOO_LATE_FIELDS);

    expect(screen.getByText(/too late to change or cancel/)).toBeVisible();
    expect(screen.getByRole('link', { name: /Call the practice/ })).toBeVisible();
    expect(screen.queryByRole('link', { name: 'Cancel the appointment' })).toBeNull();
  });

  test('is refused when the cut-off passes while the page is open', async () => {
    const { server, updateAppointment } = await renderSite({ url: '/booking/token/cancel' });
    updateAppointment(TOO_LATE_FIELDS);
    server.fail('POST', '/cancel/token', 409, 'cancel_cutoff_passed');

    await pressControl('button', 'Yes, cancel it');

    expect(screen.getByText(/contact Anna Moreau directly/)).toBeVisible();
  });
});

describe('rescheduling', () => {
  async function confirmTime(time) {
    await pressControl('link', 'Change the time');
    await pressControl('radio', time);
    await pressControl('button', 'Confirm');
  }

  test('shows the new time', async () => {
    await renderAppointment();

    await confirmTime('10:00');

    expect(screen.getByText(/has been moved/)).toBeVisible();
    expect(screen.getByText(/14 January, 10:00/)).toBeVisible();
  });

  test('keeps the old time when the new one is taken', async () => {
    const { server } = await renderAppointment();
    server.fail('POST', '/reschedule/token', 409, 'slot_taken');

    await confirmTime('10:00');

    expect(screen.getByText(/has just been taken/)).toBeVisible();
    expect(screen.getByText(/14 January, 09:00/)).toBeVisible();
  });

  test('to the current time sends nothing', async () => {
    const { server } = await renderAppointment();

    await confirmTime('09:00');

    expect(getWrites(server)).toEqual([]);
  });

  test('is not offered while booking is closed', async () => {
    await renderAppointment({ can_reschedule: false });

    expect(screen.queryByRole('link', { name: 'Change the time' })).toBeNull();
    expect(screen.getByRole('link', { name: 'Cancel the appointment' })).toBeVisible();
  });
});

test('a past appointment leads to the booking page', async () => {
  const { getPathname } = await renderAppointment({ ends_at: '2027-01-10T10:00:00Z' });

  await pressControl('button', 'Book another appointment');

  expect(getPathname()).toBe('/book/anna');
});

test('an unknown token gets the unknown link page', async () => {
  await renderSite({ url: '/booking/other' });

  expect(screen.getByText('This link doesn’t work')).toBeVisible();
});

test('the confirmation address leads to the appointment in another tab', async () => {
  const { getPathname } = await renderSite({ url: '/booking/token/confirmed' });

  expect(getPathname()).toBe('/booking/token');
});
