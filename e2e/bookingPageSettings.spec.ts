import { readFile } from 'node:fs/promises';

import { getHeading } from './support/bookingPage';
import { expect, test } from './support/fixtures';
import { createPractice, publicApi } from './support/practice';
import { clickButton, decodeQrCode } from './support/practicePages';
import { getSystemDialog, openSignedIn } from './support/preview';

test('the QR code opens the booking page', async ({ page, practice }) => {
  await openSignedIn(page, practice, '/booking-page');
  await expect(page.getByText(`/book/${practice.practitioner.slug}`)).toBeVisible();

  const qrCode = page.getByRole('img', { name: 'QR code of your booking link' });
  await page.goto(decodeQrCode(await qrCode.screenshot())!);

  await expect(getHeading(page, 'Claire Fontaine')).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`/book/${practice.practitioner.slug}\\b`));
});

test('the shared image holds the booking link', async ({ page, practice }) => {
  await openSignedIn(page, practice, '/booking-page');

  const download = page.waitForEvent('download');
  await clickButton(page, /Share the QR code/);

  const pngBytes = await readFile(await (await download).path());
  expect(decodeQrCode(pngBytes)).toBe(practice.practitioner.booking_url);
});

test('the poster holds the name as typed and the booking link', async ({ page }) => {
  const practice = await createPractice({ display_name: 'Claire <b>& Co' });
  await openSignedIn(page, practice, '/booking-page');
  await clickButton(page, /Print a poster/);

  const html = await getSystemDialog(page).locator('iframe').getAttribute('srcdoc');
  const poster = await page.context().newPage();
  await poster.setContent(html!);

  await expect(getHeading(poster, 'Claire <b>& Co')).toBeVisible();
  const pngBytes = await poster.locator('svg').screenshot();
  expect(decodeQrCode(pngBytes)).toBe(practice.practitioner.booking_url);
});

test('a taken link name is refused, and the old link outlives a free one', async ({
  page,
  practice,
}) => {
  const otherPractice = await createPractice();
  const newSlug = `osteo-${practice.practitioner.id}`;
  await openSignedIn(page, practice, '/booking-page');
  await clickButton(page, /Link name/);

  await page.getByLabel('Link name').fill(otherPractice.practitioner.slug);
  await clickButton(page, 'Save');
  await expect(page.getByText('This link name is taken. Try another.')).toBeVisible();

  await page.getByLabel('Link name').fill(newSlug);
  await clickButton(page, 'Save');
  await expect(page.getByRole('button', { name: newSlug })).toBeVisible();
  expect((await publicApi.get(`/public/${practice.practitioner.slug}`)).status).toBe(200);
});
