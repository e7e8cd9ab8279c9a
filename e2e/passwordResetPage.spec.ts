import type { Page } from '@playwright/test';

import { expectNoAxeViolation, getHeading } from './support/bookingPage';
import { expect, test } from './support/fixtures';
import { waitForEmail } from './support/inbox';
import { createAccount, publicApi } from './support/practice';

const NEW_PASSWORD = 'a-brand-new-password';

async function requestResetUrl(email: string) {
  await publicApi.post('/auth/reset', { email });
  return /http\S+\/reset-password\/[\w-]+/.exec((await waitForEmail(email)).text)![0];
}

async function submitPassword(page: Page, resetUrl: string) {
  await page.goto(resetUrl);
  await page.getByRole('textbox', { name: 'New password' }).fill(NEW_PASSWORD);
  await page.keyboard.press('Enter');
}

test('the emailed link sets a new password', async ({ page }) => {
  const { email } = await createAccount();

  await submitPassword(page, await requestResetUrl(email));

  await expect(getHeading(page, 'Password changed')).toBeVisible();
  await expectNoAxeViolation(page);
  const response = await publicApi.post('/auth/login', { email, password: NEW_PASSWORD });
  expect(response.status).toBe(200);
});

test('a used link is refused', async ({ page }) => {
  const resetUrl = await requestResetUrl((await createAccount()).email);
  await submitPassword(page, resetUrl);
  await expect(getHeading(page, 'Password changed')).toBeVisible();

  await submitPassword(page, resetUrl);

  await expect(getHeading(page, 'This link is no longer valid')).toBeVisible();
  await expectNoAxeViolation(page);
});
