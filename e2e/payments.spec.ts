import type { Page } from '@playwright/test';

import { getDateFromToday, toInstant } from './support/dates';
import { expect, test } from './support/fixtures';
import { waitForEmail } from './support/inbox';
import { createUniqueEmail, type Practice } from './support/practice';
import { getSystemDialog, openSignedIn } from './support/preview';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const getText = (page: Page, text: string) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).last();

/** Opens yesterday's €60 appointment, in a practice that is ready to take cards. */
async function openAppointment(page: Page, practice: Practice, clientFields = {}) {
  await practice.api.patch('/practitioner', { payment_account_id: 'fake-account' });
  await page.addInitScript(() => {
    if (window === window.top) localStorage.setItem('permission.location', 'granted');
  });
  const appointment = await practice.createAppointment({
    client_id: (await practice.createClient(clientFields)).id,
    starts_at: toInstant(getDateFromToday(-1), '10:00'),
  });
  await openSignedIn(page, practice, `/appointment/${appointment.id}`);
  return appointment;
}

async function startCardPayment(page: Page) {
  await getButton(page, 'Take payment · €60.00').click();
  await getButton(page, 'Start card payment').click();
  await expect(getText(page, 'Ready to tap')).toBeVisible();
}

async function fetchStatuses(practice: Practice) {
  const { items } = (await practice.api.get('/payments')).data;
  return items.map((payment: { status: string }) => payment.status);
}

test('an approved card payment shows Paid and its receipt is emailed', async ({
  page,
  practice,
}) => {
  const email = createUniqueEmail();
  await openAppointment(page, practice, { email });
  await startCardPayment(page);
  await getButton(page, 'Approve').click();
  await expect(getText(page, 'This appointment is now fully paid.')).toBeVisible();
  expect(await fetchStatuses(practice)).toEqual(['approved']);

  await getButton(page, 'Email the receipt').click();
  await page.getByLabel('Practice address').fill('12 rue des Lilas, Lyon');
  await page.getByLabel('Registration number').fill('10101010101');
  await getButton(page, 'Save and continue').click();
  await getButton(page, 'Send the receipt').click();
  await expect(getText(page, `The receipt is on its way to ${email}.`)).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(page.getByRole('button', { name: /Visa •••• 4242/ })).toBeVisible();
  await expect(getText(page, 'Paid')).toBeVisible();

  const { text } = await waitForEmail(email, /Receipt|receipt/);
  expect(text).toContain('10101010101');
  expect(text).toContain('€60.00');
});

for (const { command, expectedTitle, expectedStatus } of [
  { command: 'Decline', expectedTitle: 'Payment declined', expectedStatus: 'declined' },
  { command: 'Time out', expectedTitle: 'Payment cancelled', expectedStatus: 'cancelled' },
]) {
  test(`a ${expectedStatus} card payment leaves the badge Unpaid`, async ({ page, practice }) => {
    await openAppointment(page, practice);
    await startCardPayment(page);
    await getButton(page, command).click();
    await expect(getText(page, expectedTitle)).toBeVisible();
    await getButton(page, 'Close').click();

    await expect(getText(page, 'Unpaid')).toBeVisible();
    await expect.poll(() => fetchStatuses(practice)).toEqual([expectedStatus]);
  });
}

test('Take payment is disabled while offline', async ({ page, context, practice }) => {
  await openAppointment(page, practice);
  const button = getButton(page, 'Take payment · €60.00');
  await expect(button).toBeEnabled();

  await context.setOffline(true);
  await expect(button).toBeDisabled();
  await expect(getText(page, 'Payments need a connection.')).toBeVisible();
  await expect(getText(page, 'Unpaid')).toBeVisible();

  await context.setOffline(false);
  await expect(button).toBeEnabled();
});

test('an approval reaches the server after a restart', async ({ page, practice }) => {
  const appointment = await openAppointment(page, practice);
  await startCardPayment(page);
  await page.route('**/payments/*', (route) => route.abort());
  await getButton(page, 'Approve').click();
  await expect(getText(page, 'Payment approved')).toBeVisible();
  await page.goto(`/appointment/${appointment.id}`);
  await expect(page.getByText(/approved card payment is saved on this phone/)).toBeVisible();
  expect(await fetchStatuses(practice)).toEqual(['pending']);

  await page.unrouteAll();
  await expect(getText(page, 'Paid')).toBeVisible();
  expect(await fetchStatuses(practice)).toEqual(['approved']);
});

test('an approval that follows the timeout is recorded', async ({ page, practice }) => {
  await page.clock.install();
  await openAppointment(page, practice);
  await startCardPayment(page);
  await getButton(page, 'Stall').click();
  await page.clock.fastForward('01:01');
  await expect.poll(() => fetchStatuses(practice)).toEqual(['cancelled']);

  await getButton(page, 'Approve').click();
  await expect(getText(page, 'This appointment is now fully paid.')).toBeVisible();
  expect(await fetchStatuses(practice)).toEqual(['approved']);
});

test('€20 and €40 with the €40 refunded shows Partly paid', async ({ page, practice }) => {
  await openAppointment(page, practice);
  for (const amount of ['20', '40,00']) {
    await getButton(page, 'Record cash or other payment').click();
    await page.getByRole('textbox', { name: 'Amount' }).fill(amount);
    await getButton(page, 'Save payment').click();
    await getButton(page, 'Done').click();
  }
  await page.getByRole('button', { name: /Cash.*€40\.00/ }).click();
  await page.getByRole('button', { name: /Mark as refunded/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Mark as refunded' }).click();
  await expect(getText(page, 'Refunded')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getText(page, 'Partly paid')).toBeVisible();
});

test('the Payments tab pages back to an old payment and prints its receipt', async ({
  page,
  practice,
}) => {
  await practice.api.patch('/practitioner', { address: 'Lyon', registration_number: '1010' });
  for (let dayCount = 0; dayCount <= 55; dayCount += 1) {
    const paid_at = toInstant(getDateFromToday(-dayCount), '00:00');
    await practice.api.post('/payments', { method: 'cash', amount_cents: 100 + dayCount, paid_at });
  }
  await openSignedIn(page, practice, '/payments');
  await page.getByRole('button', { name: /Cash.*€1\.00/ }).hover();

  const oldestRow = page.getByRole('button', { name: /Cash.*€1\.55/ });
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(oldestRow).toBeInViewport({ timeout: 500 });
  }).toPass();
  await oldestRow.click();
  await getButton(page, 'Print').click();
  await expect(getSystemDialog(page).frameLocator('iframe').getByText('€1.55')).toBeVisible();
});
