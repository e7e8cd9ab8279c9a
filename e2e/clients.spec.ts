import type { Page } from '@playwright/test';

import { getDateFromToday, toInstant } from './support/dates';
import { expect, test } from './support/fixtures';
import { openSignedIn } from './support/preview';

async function fillField(page: Page, name: string, text: string) {
  await page.getByRole('textbox', { name }).fill(text);
}

test('a client is created, found by phone number and edited', async ({ page, practice }) => {
  await practice.createClient();
  await openSignedIn(page, practice, '/clients');
  await page.getByRole('button', { name: 'New client' }).click();
  await fillField(page, 'First name', 'Zoé');
  await fillField(page, 'Last name', 'Lefèvre');
  await page.getByRole('textbox', { name: 'Phone' }).pressSequentially('0639980002');
  await page.getByRole('textbox', { name: 'Date of birth' }).pressSequentially('03041990');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: 'Zoé Lefèvre' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('searchbox').fill('06 39 98');
  await expect(page.getByRole('button', { name: /Marie Dubois/ })).toBeHidden();
  await page.getByRole('button', { name: /Zoé Lefèvre/ }).click();

  await page.getByRole('button', { name: 'Edit client' }).click();
  await fillField(page, 'Last name', 'Martin');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: 'Zoé Martin' })).toBeVisible();
  await expect
    .poll(async () => (await practice.api.get('/clients')).data.items)
    .toContainEqual(
      expect.objectContaining({
        last_name: 'Martin',
        phone: '+33639980002',
        birth_date: '1990-04-03',
      }),
    );
});

test('a list of 5,000 clients narrows and widens as the search changes', async ({
  page,
  practice,
}) => {
  const lines = Array.from({ length: 5000 }, (_, index) => `Ana,Roux,ana${index}@example.com`);
  const file = ['First name,Last name,Email', ...lines].join('\n');
  await practice.api.post('/clients/import', Buffer.from(file), {
    headers: { 'Content-Type': 'application/octet-stream' },
  });
  await openSignedIn(page, practice, '/clients');

  await page.getByRole('searchbox').pressSequentially('ana4999@');
  await expect(page.getByRole('button', { name: /Ana Roux/ })).toHaveCount(1);
  await page.getByRole('button', { name: /Ana Roux/ }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Clear search' }).click();
  await expect(page.getByText('5,000 clients')).toBeVisible();
  await expect(page.getByRole('button', { name: /Ana Roux/ }).nth(5)).toBeVisible();
});

test('a client blocked from their record cannot book online', async ({ page, practice }) => {
  const { id, email } = await practice.createClient({ email: 'blocked@example.com' });
  await openSignedIn(page, practice, `/client/${id}`);
  const response = page.waitForResponse((candidate) => candidate.request().method() === 'PATCH');
  await page.getByRole('switch', { name: /Block online booking/ }).click();
  await response;

  const starts_at = toInstant(getDateFromToday(3), '10:00');
  await expect(practice.bookOnline({ starts_at, email })).rejects.toThrow('booking_closed');
});

test('a deleted client leaves the list, and their payment stays without a name', async ({
  page,
  practice,
}) => {
  const visit = await practice.createAppointment({
    starts_at: toInstant(getDateFromToday(-1), '10:00'),
  });
  await practice.api.post('/payments', {
    appointment_id: visit.id,
    amount_cents: 6000,
    method: 'cash',
  });
  await practice.createAppointment({
    client_id: visit.client_id,
    starts_at: toInstant(getDateFromToday(3), '10:00'),
  });
  await openSignedIn(page, practice, '/clients');

  await page.getByRole('button', { name: /Marie Dubois/ }).click();
  await page.getByRole('button', { name: 'Delete client' }).click();
  await expect(page.getByText('1 appointment will be cancelled')).toBeVisible();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page.getByRole('heading', { name: 'Add your first client' })).toBeVisible();

  await page.getByRole('tab', { name: 'Payments' }).click();
  await expect(page.getByRole('button', { name: /Deleted client/ })).toContainText('€60.00');
  await expect(page.getByText('Marie Dubois')).toHaveCount(0);
});

test('a list hidden by a client page does not mount all its rows', async ({ page, practice }) => {
  const lines = Array.from(
    { length: 500 },
    (_, index) => `Marie,${'ABCDEFGHIJKLMNOPQRST'[index % 20]} ${index}`,
  );
  await practice.api.post('/clients/import', ['First name,Last name', ...lines].join('\n'));
  await openSignedIn(page, practice, '/clients');
  const firstRow = page.getByRole('button', { name: /Marie A 0/ });

  await firstRow.click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(firstRow).toBeVisible();
  expect(await page.getByText(/^Marie \w \d+$/).count()).toBeLessThan(40);
});
