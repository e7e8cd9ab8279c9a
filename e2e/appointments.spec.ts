import type { Page } from '@playwright/test';

import { getBlock, tapGrid } from './support/agenda';
import { getNextWeekDate, getDateFromToday, toInstant } from './support/dates';
import { expect, test } from './support/fixtures';
import { waitForEmail } from './support/inbox';
import { createUniqueEmail, type Practice } from './support/practice';
import { confirmPickerValue, openSignedIn } from './support/preview';

const TUESDAY = getNextWeekDate(1);
const SERIES_DATES = [7, 14, 21, 28].map(getDateFromToday);

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function fetchAppointment(practice: Practice, id: string) {
  return (await practice.api.get(`/appointments/${id}`)).data;
}

async function fetchBookedStarts(practice: Practice, client_id: string) {
  const { data } = await practice.api.get('/appointments', { params: { client_id } });
  return data
    .filter(({ status }) => status === 'booked')
    .map(({ starts_at }) => starts_at)
    .sort();
}

/** Opens the detail of an appointment at 10:00 whose client has an email address. */
async function openAppointment(page: Page, practice: Practice) {
  const email = createUniqueEmail();
  const client = await practice.createClient({ email });
  const appointment = await practice.createAppointment({
    client_id: client.id,
    starts_at: toInstant(TUESDAY, '10:00'),
    notify_client: false,
  });
  await openSignedIn(page, practice, `/appointment/${appointment.id}`);
  return { email, fetchStored: () => fetchAppointment(practice, appointment.id) };
}

async function createWeeklySeries(practice: Practice, count: number) {
  const client = await practice.createClient();
  const { data } = await practice.api.post('/series', {
    client_id: client.id,
    service_id: practice.service.id,
    starts_at: toInstant(SERIES_DATES[0], '10:00'),
    interval_weeks: 1,
    count,
  });
  return data;
}

test('an appointment for a recent client takes three taps', async ({ page, practice }) => {
  const client = await practice.createClient();
  await openSignedIn(page, practice, `/agenda?date=${TUESDAY}`);
  await expect(getButton(page, /^Free, Tuesday/)).toBeVisible();

  await tapGrid(page, TUESDAY, 10);
  await getButton(page, /^Marie Dubois/).click();
  await getButton(page, 'Save').click();

  await expect(getBlock(page, 'Marie Dubois')).toHaveAccessibleName(/10:00 – 11:00/);
  await expect
    .poll(() => fetchBookedStarts(practice, client.id))
    .toEqual([toInstant(TUESDAY, '10:00')]);
});

test('an edit changes the end and the price', async ({ page, practice }) => {
  const { fetchStored } = await openAppointment(page, practice);

  await getButton(page, 'Edit').click();
  await getButton(page, /^End/).click();
  await confirmPickerValue(page, '11:30');
  await page.getByRole('textbox', { name: 'Price' }).fill('75,50');
  await getButton(page, 'Save').click();

  await expect(page.getByText('10:00 – 11:30').filter({ visible: true })).toBeVisible();
  await expect
    .poll(fetchStored)
    .toMatchObject({ ends_at: toInstant(TUESDAY, '11:30'), price_cents: 7550 });
});

test('a move keeps the duration and emails the client', async ({ page, practice }) => {
  const { email, fetchStored } = await openAppointment(page, practice);

  await getButton(page, 'Move').click();
  await page.getByRole('radio', { name: '15:00' }).click();
  await getButton(page, 'Move').click();

  await expect.poll(fetchStored).toMatchObject({
    starts_at: toInstant(TUESDAY, '15:00'),
    ends_at: toInstant(TUESDAY, '16:00'),
  });
  expect((await waitForEmail(email, /^Appointment moved/)).text).toContain('15:00');
});

test('a cancellation emails the client, without its reason', async ({ page, practice }) => {
  const { email } = await openAppointment(page, practice);

  await getButton(page, 'Cancel').click();
  await expect(page.getByRole('switch', { name: email })).toBeChecked();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Migraine');
  await getButton(page, 'Cancel this appointment').click();

  await expect(page.getByText('Reason: Migraine')).toBeVisible();
  expect((await waitForEmail(email, /^Appointment cancelled/)).text).not.toContain('Migraine');
});

test('a note edited offline shows the banner and syncs after reconnecting', async ({
  context,
  page,
  practice,
}) => {
  const { fetchStored } = await openAppointment(page, practice);
  const takePaymentButton = getButton(page, /^Take payment/);
  await expect(takePaymentButton).toBeEnabled();

  await context.setOffline(true);
  await getButton(page, 'Add a note').click();
  await page.getByRole('textbox', { name: 'Private notes' }).fill('Written without signal');
  await getButton(page, 'Save').click();

  await expect(page.getByText('You’re offline.')).toBeVisible();
  await expect(getButton(page, 'Written without signal')).toBeVisible();
  await expect(takePaymentButton).toBeDisabled();
  expect((await fetchStored()).notes).toBeNull();

  await context.setOffline(false);

  await expect.poll(fetchStored).toMatchObject({ notes: 'Written without signal' });
  await expect(page.getByText('You’re offline.')).toBeHidden();
});

test('a booking under another name becomes a separate client', async ({ page, practice }) => {
  const email = createUniqueEmail();
  const parent = await practice.createClient({ email });
  await practice.bookOnline({ starts_at: toInstant(TUESDAY, '10:00'), email });
  const [booking] = (await practice.api.get('/activity')).data;
  await openSignedIn(page, practice, `/appointment/${booking.id}`);

  await getButton(page, 'Make a separate client').click();
  await getButton(page, 'Create the client').click();

  await expect
    .poll(() => fetchAppointment(practice, booking.id))
    .toMatchObject({ client_name: 'Lucas Martin', booked_name: null });
  expect(await fetchBookedStarts(practice, parent.id)).toEqual([]);
});

test('a series skips its conflicting date and sends one email', async ({ page, practice }) => {
  const email = createUniqueEmail();
  const client = await practice.createClient({ first_name: 'Idris', email });
  const starts = SERIES_DATES.map((date) => toInstant(date, '10:00'));
  await practice.createAppointment({ starts_at: starts[1] });
  await openSignedIn(
    page,
    practice,
    `/new-appointment?clientId=${client.id}&startsAt=${starts[0]}`,
  );

  await getButton(page, /^Repeat/).click();
  await page.getByRole('radio', { name: 'Every week' }).click();
  await page.getByRole('textbox', { name: 'Number of dates' }).fill('4');
  await expect(page.getByRole('checkbox', { name: /^Skip .*Marie Dubois/ })).toBeChecked();
  await getButton(page, 'Save 3 appointments').click();

  await expect(getBlock(page, 'Idris Dubois')).toHaveAccessibleName(/Repeats/);
  expect(await fetchBookedStarts(practice, client.id)).toEqual([starts[0], starts[2], starts[3]]);
  await waitForEmail(email, /^3 appointments confirmed/);
});

test('"This and following" moves the rest of a series', async ({ page, practice }) => {
  const series = await createWeeklySeries(practice, 3);
  await openSignedIn(page, practice, `/move-appointment/${series.appointments[1].id}`);

  await page.getByRole('radio', { name: '15:00' }).click();
  await page.getByRole('radio', { name: 'This and following' }).click();
  await getButton(page, 'Move').click();

  await expect
    .poll(() => fetchBookedStarts(practice, series.client_id))
    .toEqual(
      ['10:00', '15:00', '15:00'].map((time, index) => toInstant(SERIES_DATES[index], time)),
    );
});

test('the agenda offers to extend a series that is ending', async ({ page, practice }) => {
  const series = await createWeeklySeries(practice, 2);
  await openSignedIn(page, practice);

  await getButton(page, /^Marie Dubois’s series/).click();
  await page.getByRole('textbox', { name: 'Number of dates' }).fill('2');
  await getButton(page, 'Save 2 appointments').click();

  await expect
    .poll(() => fetchBookedStarts(practice, series.client_id))
    .toEqual(SERIES_DATES.map((date) => toInstant(date, '10:00')));
});

test('a client added with an email address while offline gets the confirmation', async ({
  page,
  context,
  practice,
}) => {
  const email = createUniqueEmail();
  await openSignedIn(page, practice, `/new-appointment?date=${TUESDAY}`);
  await page.getByPlaceholder('Search or add a client').fill('Idris Benali');
  await page.getByRole('button', { name: /Add “Idris Benali”/ }).click();
  await context.setOffline(true);
  await page.getByRole('textbox', { name: 'Client’s email (optional)' }).fill(email);
  await getButton(page, 'Save').click();
  await expect(page.getByText(/^Saved: Idris Benali/)).toBeVisible();
  await context.setOffline(false);

  expect((await waitForEmail(email)).subject).toMatch(/^Appointment confirmed/);
});
