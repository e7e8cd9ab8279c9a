import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { openSignedIn } from './support/preview';

const SPREADSHEET = Buffer.from(
  [
    'Liste des patients;;;',
    'Nom;Prénom;Date de naissance;Téléphone;Sport',
    'Lefèvre;Zoé;03/04/1990;06 39 98 00 02;Rowing',
    'Dubois;Marie;;;',
    'Okafor;Tom;;12;',
  ].join('\r\n'),
  'latin1',
);

async function chooseFile(page: Page, name: string, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await fileChooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

test('a spreadsheet is previewed, and stored only once confirmed', async ({ page, practice }) => {
  await practice.createClient();
  await openSignedIn(page, practice, '/clients');
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: /Import from a file/ }).click();
  await chooseFile(page, 'patients.csv', SPREADSHEET);

  await expect(page.getByRole('radio', { name: 'Already there, 1' })).toBeVisible();
  await expect(page.getByText('Unreadable phone number left out: “12”')).toBeVisible();
  expect((await practice.api.get('/clients')).data.items).toHaveLength(1);

  await page.getByRole('button', { name: 'Add 2 clients' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('button', { name: /Zoé Lefèvre/ })).toBeVisible();
});

test('a changed column and date order apply to the import', async ({ page, practice }) => {
  await openSignedIn(page, practice, '/import-clients');
  await chooseFile(page, 'patients.csv', SPREADSHEET);
  await page.getByRole('button', { name: /Columns/ }).click();
  await page.getByRole('button', { name: /Sport/ }).click();
  await page.getByRole('radio', { name: 'Notes' }).click();
  await page.getByRole('button', { name: 'Update the preview' }).click();
  await page.getByRole('button', { name: /How dates are written/ }).click();
  await page.getByRole('radio', { name: /Month first/ }).click();
  await expect(page.getByText(/4 Mar 1990/)).toBeVisible();
  await page.getByRole('button', { name: 'Add 3 clients' }).click();

  await expect(page.getByRole('heading', { name: '3 clients added' })).toBeVisible();
  expect((await practice.api.get('/clients')).data.items).toContainEqual(
    expect.objectContaining({ first_name: 'Zoé', notes: 'Rowing', birth_date: '1990-03-04' }),
  );
});

test('a contacts file of known clients has nothing to add', async ({ page, practice }) => {
  await practice.createClient();
  await openSignedIn(page, practice, '/import-clients');
  const card =
    'BEGIN:VCARD\r\nVERSION:3.0\r\nN:Dubois;Marie;;;\r\nFN:Marie Dubois\r\nEND:VCARD\r\n';
  await chooseFile(page, 'contacts.vcf', Buffer.from(card));

  await expect(page.getByRole('radio', { name: 'Already there, 1' })).toBeChecked();
  await expect(page.getByRole('button', { name: 'Nothing to add' })).toBeDisabled();
});

test('a picture is refused with its cause', async ({ page, practice }) => {
  await openSignedIn(page, practice, '/import-clients');
  await chooseFile(page, 'list.png', await page.screenshot());
  await expect(page.getByRole('alert')).toContainText('This file is a picture.');
});
