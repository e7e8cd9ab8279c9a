import { expect, type Page } from '@playwright/test';

import { SITE_URL } from './addresses';
import {
  confirmBooking,
  fillDetails,
  getAppointmentUrl,
  getHeading,
  getSlot,
  pickTime,
} from './bookingPage';
import { getNextWeekDate, toInstant } from './dates';
import type { Practice } from './practice';

const DATE = getNextWeekDate(2);
const STARTS_AT = toInstant(DATE, '10:00');

async function openAppointment(page: Page, practice: Practice, path = '') {
  await page.goto(getAppointmentUrl(await practice.bookOnline({ starts_at: STARTS_AT })) + path);
}

async function waitForText(page: Page, text: string) {
  await expect(page.getByText(text).first()).toBeVisible();
}

/** How to reach each state of the public pages, starting from a new practice. */
export const PUBLIC_PAGE_STATES: Record<string, (page: Page, practice: Practice) => Promise<void>> =
  {
    async picker(page, practice) {
      await page.goto(`${practice.bookingUrl}?date=${DATE}`);
      await getSlot(page, '10:00').click();
    },
    async loading(page) {
      await page.route('**/cancel/*', () => {});
      await page.goto(`${SITE_URL}/booking/token`);
      await expect(page.getByRole('progressbar')).toBeVisible();
    },
    async noFreeSlot(page, practice) {
      await practice.api.put('/availability', []);
      await page.goto(practice.bookingUrl);
      await waitForText(page, 'No times available');
    },
    async closed(page, practice) {
      await practice.api.patch('/practitioner', { booking_enabled: false, phone: '+33612345678' });
      await page.goto(practice.bookingUrl);
      await waitForText(page, 'Online booking is closed');
    },
    async unknownLink(page) {
      await page.goto(`${SITE_URL}/book/nobody-has-this-slug`);
      await waitForText(page, 'This link doesn’t work');
    },
    async unreachable(page) {
      await page.route('**/cancel/*', (route) => route.abort());
      await page.goto(`${SITE_URL}/booking/token`);
      await waitForText(page, 'can’t be reached');
    },
    async details(page, practice) {
      await pickTime(page, practice, DATE, '10:00');
    },
    async invalidDetails(page, practice) {
      await pickTime(page, practice, DATE, '10:00');
      await confirmBooking(page);
      await waitForText(page, 'Please agree to continue.');
    },
    async slotTaken(page, practice) {
      await pickTime(page, practice, DATE, '10:00');
      await fillDetails(page);
      await practice.bookOnline({ starts_at: STARTS_AT });
      await confirmBooking(page);
      await expect(getSlot(page, '11:00')).toBeVisible();
    },
    async confirmation(page, practice) {
      await pickTime(page, practice, DATE, '10:00');
      await fillDetails(page);
      await confirmBooking(page);
      await expect(getHeading(page, 'You’re booked')).toBeVisible();
    },
    async appointment(page, practice) {
      await openAppointment(page, practice);
      await waitForText(page, 'Change the time');
    },
    async tooLate(page, practice) {
      await practice.api.patch('/practitioner', { cancel_cutoff_h: 720, phone: '+33612345678' });
      await openAppointment(page, practice);
      await waitForText(page, 'It’s too late');
    },
    async cancel(page, practice) {
      await openAppointment(page, practice, '/cancel');
      await waitForText(page, 'Yes, cancel it');
    },
    async cancelled(page, practice) {
      await openAppointment(page, practice, '/cancel');
      await page.getByRole('button', { name: 'Yes, cancel it' }).click();
      await waitForText(page, 'Appointment cancelled');
    },
    async reschedule(page, practice) {
      await openAppointment(page, practice, `/reschedule?date=${DATE}`);
      await getSlot(page, '14:00').click();
    },
    async passwordReset(page) {
      await page.goto(`${SITE_URL}/reset-password/token`);
      await page.getByRole('button', { name: 'Save password' }).click();
      await waitForText(page, 'This field is required.');
    },
    async unknownPage(page) {
      await page.goto(`${SITE_URL}/book/nobody/nothing`);
      await waitForText(page, 'This link doesn’t work');
    },
  };
