import { getNextWeekDate, toInstant } from './support/dates';
import { expect, test } from './support/fixtures';
import { waitForEmail } from './support/inbox';
import { createUniqueEmail } from './support/practice';

test('the worker delivers a confirmation with the cancel link', async ({ practice }) => {
  const email = createUniqueEmail();

  const booking = await practice.bookOnline({
    email,
    starts_at: toInstant(getNextWeekDate(0), '09:00'),
  });

  expect((await waitForEmail(email)).text).toContain(`/booking/${booking.cancel_token}`);
});
