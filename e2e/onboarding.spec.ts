import { getNextWeekDate } from './support/dates';
import { expect, test } from './support/fixtures';
import { createUniqueEmail, PASSWORD } from './support/practice';
import { getSlots } from './support/practicePages';

test('a new account gets an empty agenda and a page with its Monday slots', async ({
  page,
  context,
}) => {
  await page.goto('/sign-up');
  await page.getByLabel('Email address').fill(createUniqueEmail('practitioner'));
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Create account' }).click();

  await page.getByLabel('Your name').fill('Claire Fontaine');
  await page.getByRole('radio', { name: 'Osteopath' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await page.getByLabel('Duration').fill('60');
  await page.getByRole('button', { name: 'Continue' }).click();

  for (const name of ['Tuesday', 'Wednesday', 'Thursday', 'Friday']) {
    await page.getByRole('checkbox', { name }).uncheck();
  }
  await page.getByRole('button', { name: 'Monday: remove 14:00 – 18:00' }).click();
  await page.getByRole('button', { name: 'Create my practice' }).click();

  const link = await page.getByText(/\/book\/claire-fontaine/).innerText();
  await page.getByRole('button', { name: 'Open my agenda' }).click();
  await expect(page.getByRole('heading', { name: 'Your agenda is ready' })).toBeVisible();

  const publicPage = await context.newPage();
  await publicPage.goto(`http://${link}?date=${getNextWeekDate(0)}`);
  await expect(getSlots(publicPage)).toHaveText(['09:00', '10:00', '11:00']);
});
