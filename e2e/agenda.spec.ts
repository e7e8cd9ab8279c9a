import {
  getBlock,
  getBlockHour,
  getDragLabel,
  liftBlock,
  moveToGridPoint,
  selectView,
  tapGrid,
} from './support/agenda';
import { confirmBooking, fillDetails, getHeading, getSlot, pickTime } from './support/bookingPage';
import { getNextWeekDate, toInstant } from './support/dates';
import { expect, test } from './support/fixtures';
import { openSignedIn } from './support/preview';

const TUESDAY = getNextWeekDate(1);
const CLIENT_NAME = 'Marie Dubois';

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
