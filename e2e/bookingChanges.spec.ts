import moment from 'moment-timezone';

import { fetchAppointments, getAppointmentUrl, getHeading, getSlot } from './support/bookingPage';
import { getNextWeekDate, toInstant } from './support/dates';
import { expect, test } from './support/fixtures';
import { createPractice } from './support/practice';

const DATE = getNextWeekDate(2);
const STARTS_AT = toInstant(DATE, '09:00');

test('a client cancels after a confirmation', async ({ page, practice }) => {
  await page.goto(getAppointmentUrl(await practice.bookOnline({ starts_at: STARTS_AT })));

  await page.getByRole('link', { name: 'Cancel the appointment' }).click();
  await expect(getHeading(page, 'Cancel this appointment?')).toBeVisible();
  expect(await fetchAppointments(practice, DATE)).toMatchObject([{ status: 'booked' }]);
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();

  await expect(getHeading(page, 'Appointment cancelled')).toBeVisible();
  expect(await fetchAppointments(practice, DATE)).toMatchObject([{ status: 'cancelled' }]);
});

test('with a 24-hour cut-off, cancelling 3 hours before is refused', async ({ page }) => {
  const practice = await createPractice({
    availability: [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
      weekday,
      start_time: '00:00',
      end_time: '00:00',
    })),
  });
  await practice.api.patch('/practitioner', {
    cancel_cutoff_h: 24,
    min_notice_min: 0,
    phone: '+33612345678',
  });
  const startsAt = moment.utc().startOf('hour').add(3, 'hours').format();

  await page.goto(getAppointmentUrl(await practice.bookOnline({ starts_at: startsAt })));

  await expect(page.getByText('It’s too late to change or cancel online')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Cancel the appointment' })).toBeHidden();
  await expect(page.getByRole('link', { name: '06 12 34 56 78' })).toHaveAttribute(
    'href',
    'tel:+33612345678',
  );
});

test('a client moves an appointment', async ({ page, practice }) => {
  const booking = await practice.bookOnline({ starts_at: STARTS_AT });
  await page.goto(getAppointmentUrl(booking));

  await page.getByRole('link', { name: 'Change the time' }).click();
  await getSlot(page, '14:00').click();
  await page.getByRole('button', { name: 'Confirm' }).click();

  await expect(page.getByText('Your appointment has been moved')).toBeVisible();
  expect(await fetchAppointments(practice, DATE)).toMatchObject([
    { starts_at: toInstant(DATE, '14:00') },
  ]);
});

test('an appointment keeps its time when the new one is taken', async ({ page, practice }) => {
  await page.goto(getAppointmentUrl(await practice.bookOnline({ starts_at: STARTS_AT })));
  await page.getByRole('link', { name: 'Change the time' }).click();
  await getSlot(page, '14:00').click();
  await practice.bookOnline({ starts_at: toInstant(DATE, '14:00') });

  await page.getByRole('button', { name: 'Confirm' }).click();

  await expect(page.getByRole('alert')).toContainText('This slot has just been taken');
  await expect(getSlot(page, '14:00')).toBeHidden();
  expect((await fetchAppointments(practice, DATE))[0].starts_at).toBe(STARTS_AT);
});
