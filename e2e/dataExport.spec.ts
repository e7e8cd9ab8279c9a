import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { getDateFromToday, toInstant } from './support/dates';
import { expect, test } from './support/fixtures';
import { openSignedIn } from './support/preview';

/** The preview's share sheet is a download. */
async function exportFile(page: Page, buttonName: string | RegExp = 'Export') {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  const download = await downloadEvent;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

test('payments are exported as CSV, with names only on request', async ({ page, practice }) => {
  const visit = await practice.createAppointment({
    starts_at: toInstant(getDateFromToday(-1), '10:00'),
  });
  await practice.api.post('/payments', {
    appointment_id: visit.id,
    amount_cents: 6000,
    method: 'cash',
  });
  await openSignedIn(page, practice, '/export-payments');
  await page.getByRole('radio', { name: 'This month' }).click();

  const anonymousFile = await exportFile(page);
  expect(anonymousFile.name).toMatch(/^payments-.*\.csv$/);
  expect(anonymousFile.text).toMatch(/^\uFEFF.*Consultation/s);
  expect(anonymousFile.text).not.toContain('Dubois');

  await page.getByRole('switch', { name: /Include client names/ }).click();
  expect((await exportFile(page)).text).toContain('Marie Dubois');
});

test('a client record is exported with the note just typed', async ({ page, practice }) => {
  const { id } = await practice.createClient();
  await openSignedIn(page, practice, `/client/${id}`);
  await page.getByRole('button', { name: 'Add a note' }).click();
  await page.getByRole('textbox', { name: 'Private notes' }).fill('Stiff neck');
  await page.getByRole('button', { name: 'Save' }).click();

  const { name, text } = await exportFile(page, /Export this record/);
  expect(name).toMatch(/\.html$/);
  expect(text).toContain('Stiff neck');
});

test('the whole practice is exported only with the password', async ({ page, practice }) => {
  await openSignedIn(page, practice, '/export-practice');
  await page.getByLabel('Your password').fill('wrong password');
  await page.getByRole('button', { name: 'Export', exact: true }).click();
  await expect(page.getByText('This password is incorrect.')).toBeVisible();

  await page.getByLabel('Your password').fill(practice.password);
  const { name, text } = await exportFile(page);
  expect(name).toMatch(/\.zip$/);
  expect(text).toMatch(/^PK.*clients\.csv/s);
});
