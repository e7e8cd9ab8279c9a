import { API_URL } from './support/addresses';
import { getDateFromToday, toInstant } from './support/dates';
import { expect, test } from './support/fixtures';
import { openSignedIn } from './support/preview';

const API_PORT = new URL(API_URL).port;

test('a cold start without the server shows the cached agenda, then catches up', async ({
  page,
  practice,
}) => {
  const date = getDateFromToday(3);
  await practice.createAppointment({ starts_at: toInstant(date, '10:00') });
  await openSignedIn(page, practice, `/agenda?date=${date}`);
  await expect(page.getByRole('button', { name: /Marie Dubois/ })).toBeVisible();
  // The eleven UTC months that cover ten months in Paris, and the unseen activity.
  await page.waitForFunction(
    () =>
      Object.keys(localStorage).filter((key) => /cache\/\["appointments".*\]$/.test(key)).length ===
      12,
  );

  await page.route(
    ({ port }) => port === API_PORT,
    (route) => route.abort(),
  );
  await page.goto(new URL(`/agenda?date=${date}`, page.url()).href);

  await expect(page.getByText('You’re offline.')).toBeVisible();
  await expect(page.getByRole('button', { name: /Marie Dubois/ })).toBeVisible();

  await practice.bookOnline({ starts_at: toInstant(date, '11:00') });
  await page.unrouteAll();

  await expect(page.getByRole('button', { name: /Lucas Martin/ })).toBeVisible();
  await expect(page.getByText('You’re offline.')).toBeHidden();
});
