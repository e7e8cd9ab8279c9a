import type { Page } from '@playwright/test';

import {
  dropAndConfirm,
  getBlock,
  getBlockHour,
  getDragLabel,
  liftBlock,
  moveToGridPoint,
  selectView,
  tapGrid,
} from './support/agenda';
import {
  confirmBooking,
  fetchAppointments,
  fillDetails,
  getHeading,
  getSlot,
  pickTime,
} from './support/bookingPage';
import { getNextWeekDate, toInstant } from './support/dates';
import { expect, test } from './support/fixtures';
import { openSignedIn } from './support/preview';

const TUESDAY = getNextWeekDate(1);
const CLIENT_NAME = 'Marie Dubois';

async function saveWithNewClient(page: Page) {
  await page.getByPlaceholder('Search or add a client').fill(CLIENT_NAME);
  await page.getByRole('button', { name: `Add “${CLIENT_NAME}”` }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
}

test('tapping Tuesday 10:00 and saving a new client shows a block in all three views', async ({
  page,
  practice,
}) => {
  await openSignedIn(page, practice, `/agenda?date=${TUESDAY}`);
  await expect(page.getByRole('button', { name: /^Free, Tuesday/ })).toBeVisible();

  await tapGrid(page, TUESDAY, 10);
  await saveWithNewClient(page);

  const block = getBlock(page, CLIENT_NAME);
  await expect(block).toHaveAccessibleName(/Tuesday.*10:00 – 11:00/);
  await selectView(page, 'Week');
  await expect(block).toBeInViewport();
  await selectView(page, 'Month');
  await expect(page.getByRole('button', { name: /^Tuesday.*, 1 appointment$/ })).toBeVisible();
  await expect
    .poll(() => fetchAppointments(practice, TUESDAY))
    .toMatchObject([{ starts_at: toInstant(TUESDAY, '10:00'), client_name: CLIENT_NAME }]);
});

test('after saving, the agenda shows the day and the hour of the new appointment', async ({
  page,
  practice,
}) => {
  await openSignedIn(page, practice, `/new-appointment?startsAt=${toInstant(TUESDAY, '02:00')}`);

  await saveWithNewClient(page);

  await expect(getBlock(page, CLIENT_NAME)).toBeInViewport({ ratio: 1 });
});

test('a booking on the public page reaches the open agenda and leaves the page', async ({
  browser,
  page,
  practice,
}) => {
  await openSignedIn(page, practice, `/agenda?date=${TUESDAY}`);
  await expect(page.getByRole('button', { name: /^Free/ })).toBeVisible();
  const clientPage = await browser.newPage();
  await pickTime(clientPage, practice, TUESDAY, '09:00');
  await fillDetails(clientPage);

  await confirmBooking(clientPage);

  await expect(page.getByText(/^New booking: Lucas Martin/)).toBeVisible({ timeout: 5000 });
  await expect(getBlock(page, 'Lucas Martin')).toHaveAccessibleName(/09:00 – 10:00.*Booked online/);
  await expect(getHeading(clientPage, 'You’re booked')).toBeVisible();
  await clientPage.goto(`${practice.bookingUrl}?date=${TUESDAY}`);
  await expect(getSlot(clientPage, '10:00')).toBeVisible();
  await expect(getSlot(clientPage, '09:00')).toBeHidden();
  await clientPage.close();
});

test('a booking made while the app was closed waits behind the badge', async ({
  page,
  practice,
}) => {
  await practice.bookOnline({ starts_at: toInstant(TUESDAY, '09:00') });
  await openSignedIn(page, practice);

  await page.getByRole('button', { name: '1 new online change' }).click();
  await expect(page.getByRole('button', { name: /Lucas Martin.*New booking/ })).toBeVisible();
  await page.getByRole('button', { name: 'Mark all as seen' }).click();

  await expect.poll(async () => (await practice.api.get('/activity')).data).toEqual([]);
});

test('a swipe shows the next day and opens no form', async ({ page, practice }) => {
  await openSignedIn(page, practice, `/agenda?date=${TUESDAY}`);
  await expect(page.getByRole('button', { name: /^Free, Tuesday/ })).toBeVisible();

  await page.mouse.move(340, 400);
  await page.mouse.down();
  await page.mouse.move(100, 400, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: /^Free, Wednesday/ })).toBeVisible();
  await expect(page).toHaveURL(/\/agenda/);
});

test('a block held at the bottom edge scrolls the grid to the end of the day', async ({
  page,
  practice,
}) => {
  await practice.createAppointment({ starts_at: toInstant(TUESDAY, '10:00') });
  await openSignedIn(page, practice, `/agenda?date=${TUESDAY}`);
  await liftBlock(page, getBlock(page, CLIENT_NAME));

  await page.mouse.move(200, 790, { steps: 5 });

  await expect(getDragLabel(page)).toHaveText('23:45 – 00:45');
});

test('dragging an appointment to 14:00 and confirming keeps its duration', async ({
  page,
  practice,
}) => {
  await practice.createAppointment({
    starts_at: toInstant(TUESDAY, '10:00'),
    ends_at: toInstant(TUESDAY, '10:45'),
  });
  await openSignedIn(page, practice, `/agenda?date=${TUESDAY}`);

  await liftBlock(page, getBlock(page, CLIENT_NAME));
  await moveToGridPoint(page, TUESDAY, 14);
  await dropAndConfirm(page);

  await expect(getBlock(page, CLIENT_NAME)).toHaveAccessibleName(/14:00 – 14:45/);
  await expect
    .poll(() => fetchAppointments(practice, TUESDAY))
    .toMatchObject([
      { starts_at: toInstant(TUESDAY, '14:00'), ends_at: toInstant(TUESDAY, '14:45') },
    ]);
});

test.describe('with the phone in Los Angeles and the practice in Paris', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  // A week that holds today opens at the current hour, which can leave the blocks off screen.
  test.beforeEach(({ page }) => page.clock.setSystemTime('2027-01-04T12:00:00Z'));

  for (const { saturday, sunday, expectedStart } of [
    { saturday: '2027-03-27', sunday: '2027-03-28', expectedStart: '2027-03-28T12:00:00Z' },
    { saturday: '2027-10-30', sunday: '2027-10-31', expectedStart: '2027-10-31T13:00:00Z' },
  ]) {
    test(`09:00 blocks sit on the 09:00 row on both sides of ${sunday}`, async ({
      page,
      practice,
    }) => {
      for (const date of [saturday, sunday]) {
        await practice.createAppointment({ starts_at: toInstant(date, '09:00') });
      }
      await openSignedIn(page, practice, `/agenda?date=${sunday}`);
      await selectView(page, 'Week');

      const blocks = getBlock(page, CLIENT_NAME);
      await expect(blocks).toHaveCount(2);
      expect(await getBlockHour(page, blocks.first(), saturday)).toBe(9);
      expect(await getBlockHour(page, blocks.last(), sunday)).toBe(9);
    });

    test(`a drag onto ${sunday} saves the time that it showed`, async ({ page, practice }) => {
      await practice.createAppointment({ starts_at: toInstant(saturday, '11:00') });
      await openSignedIn(page, practice, `/agenda?date=${sunday}`);
      await selectView(page, 'Week');

      await liftBlock(page, getBlock(page, CLIENT_NAME));
      await moveToGridPoint(page, sunday, 14);
      await expect(getDragLabel(page)).toHaveText(/^Sun.* 14:00 – 15:00$/);
      await dropAndConfirm(page);

      await expect
        .poll(() => fetchAppointments(practice, sunday))
        .toMatchObject([{ starts_at: expectedStart }]);
    });
  }
});
