import { randomUUID } from 'node:crypto';

import moment from 'moment-timezone';

import { getNextWeekDate, toInstant } from '../support/dates';
import { expect, test } from '../support/fixtures';
import { waitForEmail } from '../support/inbox';
import { createUniqueEmail, publicApi } from '../support/practice';
import { capturePage, PHONE, SMALL_PHONE } from './capture';

const REMINDER_LEAD_HOURS = 24;
/** The worker looks for due reminders every 30 seconds. */
const REMINDER_TIMEOUT_MS = 3 * 60_000;

const getStart = (time: string) => toInstant(getNextWeekDate(2), time);

test('emails and receipt', async ({ page, practice }) => {
  const { api, service } = practice;
  const email = createUniqueEmail();

  async function captureHtml(name: string, html: string) {
    await page.setContent(html);
    await capturePage(page, `emails/${name}`, [PHONE, SMALL_PHONE]);
  }

  async function captureEmail(name: string, subjectPattern: RegExp, address = email) {
    await captureHtml(name, (await waitForEmail(address, subjectPattern)).html);
  }

  await api.patch('/practitioner', {
    address: '14 rue des Capucins\n69001 Lyon',
    phone: '+33465710142',
    registration_number: 'RPPS 10000000000',
    reminder_lead_h: REMINDER_LEAD_HOURS,
  });
  const client = await practice.createClient({ email });
  const remindedAppointment = await practice.createAppointment({
    client_id: client.id,
    starts_at: moment
      .utc()
      .add({ hours: REMINDER_LEAD_HOURS, seconds: 70 })
      .startOf('minute')
      .format(),
    notify_client: false,
  });
  await api.patch(`/appointments/${remindedAppointment.id}`, { reminder_enabled: true });

  const booking = await practice.bookOnline({
    email,
    first_name: client.first_name,
    last_name: client.last_name,
    starts_at: getStart('10:00'),
  });
  await captureEmail('booked', /^Appointment confirmed/);
  await captureEmail('notice-booked', /^New booking/, practice.email);
  await publicApi.post(`/reschedule/${booking.cancel_token}`, { starts_at: getStart('11:00') });
  await captureEmail('moved', /^Appointment moved/);
  await captureEmail('notice-moved', /^Booking rescheduled/, practice.email);
  await publicApi.post(`/cancel/${booking.cancel_token}`);
  await captureEmail('cancelled', /^Appointment cancelled/);
  await captureEmail('notice-cancelled', /^Booking cancelled/, practice.email);

  const { data: series } = await api.post('/series', {
    client_id: client.id,
    service_id: service.id,
    starts_at: getStart('14:00'),
    interval_weeks: 1,
    count: 4,
    notify_client: true,
  });
  const updateSeries = (changes: object) =>
    api.patch(`/appointments/${series.appointments[0].id}`, {
      scope: 'following',
      notify_client: true,
      ...changes,
    });
  await captureEmail('series-booked', /appointments confirmed/);
  await updateSeries({ starts_at: getStart('15:00'), ends_at: getStart('16:00') });
  await captureEmail('series-moved', /appointments moved/);
  await updateSeries({ status: 'cancelled' });
  await captureEmail('series-cancelled', /appointments cancelled/);

  await publicApi.post('/auth/reset', { email: practice.email });
  await captureEmail('password-reset', /^Reset/, practice.email);

  await expect(() => captureEmail('reminder', /^Reminder/)).toPass({
    timeout: REMINDER_TIMEOUT_MS,
  });

  const { data: payment } = await api.post('/payments', {
    appointment_id: remindedAppointment.id,
    amount_cents: 6000,
    method: 'cash',
  });
  await api.post(`/payments/${payment.id}/receipt/email`, { id: randomUUID(), email });
  await captureEmail('receipt', /^Your receipt/);
  await captureHtml(
    'printed-receipt',
    (await api.get(`/payments/${payment.id}/receipt`)).data.html,
  );
});
