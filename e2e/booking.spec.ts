import moment from 'moment-timezone';

import {
  confirmBooking,
  fetchAppointments,
  fillDetails,
  findTimezoneAtHour,
  getHeading,
  getSlot,
  pickTime,
} from './support/bookingPage';
import { getNextWeekDate, toInstant } from './support/dates';
import { expect, test } from './support/fixtures';
import { waitForEmail } from './support/inbox';
import { createPractice, createUniqueEmail } from './support/practice';

const DATE = getNextWeekDate(2);

test('a booking is confirmed on the page and by email', async ({ page, practice }) => {
  await pickTime(page, practice, DATE, '10:00');
  const email = await fillDetails(page);
  await confirmBooking(page);

  await expect(page.getByText(`A confirmation is on its way to ${email}.`)).toBeVisible();
  const cancelPath = await page
    .getByRole('link', { name: 'Change or cancel' })
    .getAttribute('href');
  const message = await waitForEmail(email);
  expect(message.text).toContain(cancelPath);
  expect(message.attachments).toMatchObject([{ contentType: 'text/calendar' }]);
});

test('Add to calendar downloads a calendar file', async ({ page, practice }) => {
  await pickTime(page, practice, DATE, '10:00');
  await fillDetails(page);
  await confirmBooking(page);

  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Add to calendar' }).click();

  expect((await download).suggestedFilename()).toMatch(/\.ics$/);
});

test('of two browsers that submit one slot, one sees that it is taken', async ({
  browser,
  page,
  practice,
}) => {
  const otherContext = await browser.newContext();
  const pages = [page, await otherContext.newPage()];
  for (const visitorPage of pages) {
    await pickTime(visitorPage, practice, DATE, '09:00');
    await fillDetails(visitorPage);
  }

  await Promise.all(pages.map(confirmBooking));

  const outcomes = await Promise.all(
    pages.map((visitorPage) =>
      getHeading(visitorPage, 'You’re booked')
        .or(visitorPage.getByRole('alert').getByText(/taken/))
        .innerText(),
    ),
  );
  expect(outcomes.sort()).toEqual([
    'This slot has just been taken. Please pick another time.',
    'You’re booked',
  ]);
  expect(await fetchAppointments(practice, DATE)).toHaveLength(1);
  await otherContext.close();
});

test('a taken slot disappears and the contact details stay', async ({ page, practice }) => {
  await pickTime(page, practice, DATE, '09:00');
  const email = await fillDetails(page);
  await practice.bookOnline({ starts_at: toInstant(DATE, '09:00') });
  await confirmBooking(page);

  await getSlot(page, '10:00').click();
  await expect(getSlot(page, '09:00')).toBeHidden();
  await page.getByRole('button', { name: 'Continue' }).click();
  await confirmBooking(page);

  await expect(page.getByText(email)).toBeVisible();
});

test('with 120 minutes of notice, 09:00 is not offered from 08:00', async ({ page }) => {
  const timezone = findTimezoneAtHour(8);
  const practice = await createPractice({ timezone });
  await practice.api.patch('/practitioner', { min_notice_min: 120 });

  await page.goto(practice.bookingUrl);

  await expect(getHeading(page, moment.tz(timezone).format('D MMMM'))).toBeVisible();
  await expect(getSlot(page, '12:00')).toBeVisible();
  await expect(getSlot(page, '09:00')).toBeHidden();
});

test('a retry after a lost response and a reload books once', async ({ page, practice }) => {
  await pickTime(page, practice, DATE, '09:00');
  await fillDetails(page);
  await page.route(
    '**/public/*/book',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await confirmBooking(page);
  await expect(page.getByRole('alert')).toContainText('can’t be reached');

  await page.reload();
  await confirmBooking(page);

  await expect(getHeading(page, 'You’re booked')).toBeVisible();
  expect(await fetchAppointments(practice, DATE)).toHaveLength(1);
});

test('Back and Forward keep the time and the contact details', async ({ page, practice }) => {
  await pickTime(page, practice, DATE, '11:00');
  const email = await fillDetails(page);

  await page.goBack();
  await expect(getSlot(page, '11:00')).toBeChecked();
  await page.goForward();

  await expect(page.getByLabel('Your email')).toHaveValue(email);
});

test('the confirmation survives a reload', async ({ page, practice }) => {
  await pickTime(page, practice, DATE, '11:00');
  const email = await fillDetails(page);
  await confirmBooking(page);
  await expect(getHeading(page, 'You’re booked')).toBeVisible();

  await page.reload();

  await expect(page.getByText(email)).toBeVisible();
});

test('a booking is made by keyboard alone', async ({ page, practice }) => {
  const pressKeys = async (...keys: string[]) => {
    for (const key of keys) await page.keyboard.press(key);
  };
  await page.goto(`${practice.bookingUrl}?date=${getNextWeekDate(1)}`);
  await expect(getSlot(page, '09:00')).toBeVisible();

  // The service, the two week buttons, then the day.
  await pressKeys('Tab', 'Tab', 'Tab', 'Tab', 'ArrowRight');
  await expect(page.getByRole('radio', { name: /Wednesday/ })).toBeChecked();
  await pressKeys('Tab', 'Space', 'ArrowRight');
  await expect(getSlot(page, '10:00')).toBeChecked();
  await expect(getSlot(page, '10:00')).toHaveCSS('outline-style', 'solid');
  await pressKeys('Tab', 'Enter');

  await expect(page.getByLabel('First name')).toBeVisible();
  // "Change service or time", then the recipient.
  await pressKeys('Tab', 'Tab');
  for (const text of ['Lucas', 'Martin', createUniqueEmail(), '0612345678']) {
    await pressKeys('Tab');
    await page.keyboard.type(text);
  }
  await pressKeys('Tab', 'Space', 'Shift+Tab', 'Enter');

  await expect(getHeading(page, 'You’re booked')).toBeVisible();
  expect(await fetchAppointments(practice, DATE)).toMatchObject([
    { starts_at: toInstant(DATE, '10:00'), client_name: 'Lucas Martin' },
  ]);
});

test('slots form three columns on a phone 320 pixels wide', async ({ page, practice }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto(`${practice.bookingUrl}?date=${DATE}`);

  const [first, third, fourth] = await Promise.all(
    ['09:00', '11:00', '12:00'].map((time) => getSlot(page, time).boundingBox()),
  );

  expect(third.y).toBe(first.y);
  expect(third.x + third.width).toBeLessThan(320);
  expect(fourth.x).toBe(first.x);
});

test.describe('for a French speaker in Montreal', () => {
  test.use({ locale: 'fr-FR', timezoneId: 'America/Toronto' });

  test('the document has their language and a title', async ({ page, practice }) => {
    await page.goto(practice.bookingUrl);

    await expect(page).toHaveTitle('Prendre rendez-vous · Claire Fontaine');
    await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
  });

  test('the chosen time is also shown in their timezone', async ({ page, practice }) => {
    await page.goto(`${practice.bookingUrl}?date=${DATE}`);
    await getSlot(page, '15:00').click();

    const time = moment.tz(toInstant(DATE, '15:00'), 'America/Toronto').format('HH:mm');
    await expect(page.getByText(`${time} (Toronto)`)).toBeVisible();
  });
});
