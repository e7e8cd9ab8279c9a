import type { Page } from '@playwright/test';

import { PREVIEW_URL } from './support/addresses';
import { expect, test } from './support/fixtures';
import { waitForEmail } from './support/inbox';
import { createPractice, createUniqueEmail, PASSWORD, publicApi } from './support/practice';
import { getSystemDialog, openSignedIn } from './support/preview';

const NEW_PASSWORD = 'a-brand-new-password';
const LOCK_TIMEOUT_MS = 15 * 60_000;

function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** The last match belongs to the topmost sheet or screen. */
function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name }).last().click();
}

async function signIn(page: Page, email: string, password: string) {
  await getField(page, 'Email address').fill(email);
  await getField(page, 'Password').fill(password);
  await clickButton(page, 'Sign in');
}

async function getLoginStatus(email: string, password: string) {
  const credentials = { email, password };
  return (await publicApi.post('/auth/login', credentials, { validateStatus: null })).status;
}

function setVisibility(page: Page, visibilityState: 'hidden' | 'visible') {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

async function suspendUntilLocked(page: Page) {
  await setVisibility(page, 'hidden');
  await page.clock.setSystemTime(Date.now() + LOCK_TIMEOUT_MS + 1000);
  await setVisibility(page, 'visible');
  await getSystemDialog(page).getByRole('button', { name: 'Other face' }).click();
}

test('signing up leads to onboarding', async ({ page }) => {
  await page.goto(PREVIEW_URL);
  await clickButton(page, 'Create an account');
  await expect(page.getByRole('heading', { name: 'Create your account' })).toBeVisible();

  await getField(page, 'Email address').fill(createUniqueEmail('practitioner'));
  await getField(page, 'Password').fill(PASSWORD);
  await clickButton(page, 'Create account');

  await expect(page).toHaveURL(/\/onboarding/);
});

test('a wrong password is refused, and the right one opens the agenda', async ({
  page,
  practice,
}) => {
  await page.goto(PREVIEW_URL);

  await signIn(page, practice.email, 'not-the-password');
  await expect(page.getByText('The email address or password is incorrect.')).toBeVisible();

  await signIn(page, practice.email, practice.password);
  await expect(page).toHaveURL(/\/agenda/);
});

test('a forgotten password is reset through the inbox', async ({ page, context, practice }) => {
  await page.goto(PREVIEW_URL);
  await getField(page, 'Email address').fill(practice.email);
  await clickButton(page, 'Forgot your password?');
  await clickButton(page, 'Send the link');

  const { text } = await waitForEmail(practice.email);
  const resetPage = await context.newPage();
  await resetPage.goto(/http\S+\/reset-password\/[\w-]+/.exec(text)![0]);
  await getField(resetPage, 'New password').fill(NEW_PASSWORD);
  await resetPage.keyboard.press('Enter');
  await expect(resetPage.getByRole('heading', { name: 'Password changed' })).toBeVisible();

  await clickButton(page, 'Back to sign in');
  await signIn(page, practice.email, NEW_PASSWORD);
  await expect(page).toHaveURL(/\/agenda/);
});

test('a changed password replaces the old one', async ({ page, practice }) => {
  await openSignedIn(page, practice, '/settings');
  await clickButton(page, 'Change password');

  await getField(page, 'Current password').fill(practice.password);
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await clickButton(page, 'Save');

  await expect(page).toHaveURL(/\/settings/);
  expect(await getLoginStatus(practice.email, practice.password)).toBe(403);
  expect(await getLoginStatus(practice.email, NEW_PASSWORD)).toBe(200);
});

test('a chosen language applies and is stored', async ({ page, practice }) => {
  await openSignedIn(page, practice, '/settings');

  await clickButton(page, 'Language');
  await page.getByRole('radio', { name: 'Français' }).click();

  await expect(page.getByRole('heading', { name: 'Réglages' })).toBeVisible();
  await expect.poll(async () => (await practice.api.get('/practitioner')).data.language).toBe('fr');
});

test('signing out revokes the session and erases stored data', async ({ page, practice }) => {
  await openSignedIn(page, practice, '/settings');

  await clickButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page).toHaveURL(/\/sign-in/);
  expect((await practice.api.get('/practitioner', { validateStatus: null })).status).toBe(401);
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .not.toMatch(/calendula\/|storage-key|session-tokens/);
});

test('the password lifts the lock, and unsaved input is still there', async ({
  page,
  practice,
}) => {
  await page.clock.install();
  await openSignedIn(page, practice, '/edit-profile');
  await getField(page, 'Your name').fill('Claire Font');

  await suspendUntilLocked(page);
  await expect(getField(page, 'Your name')).toHaveCount(0);
  await clickButton(page, 'Use my password');
  await getField(page, 'Password').fill(practice.password);
  await clickButton(page, 'Unlock');

  await expect(getField(page, 'Your name')).toHaveValue('Claire Font');
});

test('the lock outlasts a reload, and biometrics lift it', async ({ page, practice }) => {
  await page.clock.install();
  await openSignedIn(page, practice, '/practice');
  const practitionerName = page.getByText(practice.practitioner.display_name);
  await expect(practitionerName).toBeVisible();
  await suspendUntilLocked(page);

  await page.reload();
  await expect(getSystemDialog(page)).toBeVisible();
  await expect(practitionerName).toHaveCount(0);
  await clickButton(page, 'Matching face');

  await expect(practitionerName).toBeVisible();
});

test('a deleted account can no longer sign in or be booked', async ({ page }) => {
  // Deletion frees the slug, which a parallel test with the default name would then take.
  const practice = await createPractice({ display_name: 'Odile Vasseur' });
  await openSignedIn(page, practice, '/settings');
  await clickButton(page, 'Delete account');

  await getField(page, 'Type DELETE to confirm').fill('DELETE');
  await getField(page, 'Password').fill(practice.password);
  await clickButton(page, 'Delete my account');

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  expect(await getLoginStatus(practice.email, practice.password)).toBe(403);
  const profileUrl = `/public/${practice.practitioner.slug}`;
  expect((await publicApi.get(profileUrl, { validateStatus: null })).status).toBe(404);
});
