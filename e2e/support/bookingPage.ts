import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import moment from 'moment-timezone';

import { SITE_URL } from './addresses';
import { createUniqueEmail, type Practice } from './practice';

export function getAppointmentUrl(booking: { cancel_token: string }) {
  return `${SITE_URL}/booking/${booking.cancel_token}`;
}

/** `time` is `HH:MM`. */
export function getSlot(page: Page, time: string) {
  return page.getByRole('radio', { name: time, exact: true });
}

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name });
}

/** Opens the booking page on `date` and continues with the slot at `time`. */
export async function pickTime(page: Page, practice: Practice, date: string, time: string) {
  await page.goto(`${practice.bookingUrl}?date=${date}`);
  await getSlot(page, time).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByLabel('First name')).toBeVisible();
}

/** Returns the email address that was typed. */
export async function fillDetails(page: Page, { firstName = 'Lucas', lastName = 'Martin' } = {}) {
  const email = createUniqueEmail();
  await page.getByLabel('First name').fill(firstName);
  await page.getByLabel('Last name').fill(lastName);
  await page.getByLabel('Your email').fill(email);
  await page.getByRole('checkbox').check();
  return email;
}

export async function confirmBooking(page: Page) {
  await page.getByRole('button', { name: 'Confirm booking' }).click();
}

/** The appointments around the local `date`, cancelled ones included. */
export async function fetchAppointments(practice: Practice, date: string) {
  const getBound = (dayCount: number) => moment.utc(date).add(dayCount, 'days').format();
  const params = { from: getBound(-1), to: getBound(2) };
  return (await practice.api.get('/agenda', { params })).data.appointments;
}

export async function expectNoAxeViolation(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const summaries = violations.map(({ id, nodes }) => ({
    id,
    html: nodes.map(({ html }) => html),
  }));
  expect(summaries).toEqual([]);
}

/** A timezone whose clocks show `hour` now, for rules that depend on the server's time of day. */
export function findTimezoneAtHour(hour: number) {
  const offset = ((hour - new Date().getUTCHours() + 35) % 24) - 11;
  // The sign of these zones is inverted.
  return `Etc/GMT${offset > 0 ? '-' : '+'}${Math.abs(offset)}`;
}
