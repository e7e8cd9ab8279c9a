import { API_URL, SITE_URL } from './support/addresses';
import { confirmBooking, fillDetails, getHeading, getSlot, pickTime } from './support/bookingPage';
import { getNextWeekDate } from './support/dates';
import { expect, test } from './support/fixtures';

const DATE = getNextWeekDate(2);

test.skip(SITE_URL !== API_URL, 'Metro serves the site without the HTML shell.');

test('the name shows before the bundle has loaded', async ({ page, practice }) => {
  await page.route('**/*.js', (route) => route.abort());

  await page.goto(practice.bookingUrl);

  await expect(getHeading(page, 'Claire Fontaine')).toBeVisible();
});

test('the first slots need no API request, form code or other language', async ({
  page,
  practice,
}) => {
  const urls: string[] = [];
  page.on('request', (request) => urls.push(request.url()));

  await page.goto(`${practice.bookingUrl}?date=${DATE}`);
  await expect(getSlot(page, '09:00')).toBeVisible();

  expect(urls.filter((url) => /\/public\/|deferredModule|__common|\/fr-|\.ttf/.test(url))).toEqual(
    [],
  );
});

test('a booking breaks no rule of the content security policy', async ({ page, practice }) => {
  const errors: string[] = [];
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

  await pickTime(page, practice, DATE, '09:00');
  await fillDetails(page);
  await confirmBooking(page);

  await expect(getHeading(page, 'You’re booked')).toBeVisible();
  expect(errors).toEqual([]);
});

test('a failed download of the form can be retried', async ({ page, practice }) => {
  await page.route('**/deferredModule-*', (route) => route.abort());
  await page.goto(`${practice.bookingUrl}?date=${DATE}`);
  await getSlot(page, '09:00').click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByLabel('First name')).toBeVisible();
});
