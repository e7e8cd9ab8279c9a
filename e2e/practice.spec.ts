import { getDateFromToday, getNextWeekDate, toInstant } from './support/dates';
import { expect, test } from './support/fixtures';
import { waitForEmail } from './support/inbox';
import { createPractice, createUniqueEmail, publicApi } from './support/practice';
import { clickButton, fetchSlotTimes } from './support/practicePages';
import { confirmPickerValue, openSignedIn } from './support/preview';

const MONDAY = getNextWeekDate(0);
const MONDAY_MORNING = { availability: [{ weekday: 0, start_time: '09:00', end_time: '12:30' }] };

async function fetchPublicServiceNames({ practitioner }) {
  const { data } = await publicApi.get(`/public/${practitioner.slug}`);
  return data.services.map(({ name }) => name);
}

test('a new service is offered online', async ({ page, practice }) => {
  await openSignedIn(page, practice, '/services');
  await clickButton(page, 'Add a service');
  await page.getByLabel('Service name').fill('Follow-up');
  await page.getByLabel('Price').fill('45');
  await clickButton(page, 'Save');

  await expect(page.getByRole('button', { name: /Follow-up 60 min · €45/ })).toBeVisible();
  await expect.poll(() => fetchPublicServiceNames(practice)).toEqual(['Consultation', 'Follow-up']);
});

test('a service with appointments is archived instead of deleted', async ({ page, practice }) => {
  await practice.createAppointment({ starts_at: toInstant(getDateFromToday(-400), '10:00') });
  await openSignedIn(page, practice, '/services');
  await clickButton(page, /Consultation/);
  await clickButton(page, /Delete this service/);
  await clickButton(page, 'Delete');
  await clickButton(page, 'Archive it');

  await expect(page.getByRole('heading', { name: 'Archived' })).toBeVisible();
  await expect.poll(() => fetchPublicServiceNames(practice)).toEqual([]);
});

test('a day off cancels its appointments and names who to call', async ({ page, practice }) => {
  const email = createUniqueEmail();
  const emailedClient = await practice.createClient({ email });
  const calledClient = await practice.createClient({ first_name: 'Paul', phone: '+33612345678' });
  for (const [client, time] of [
    [emailedClient, '09:00'],
    [calledClient, '10:00'],
    [emailedClient, '11:00'],
  ]) {
    await practice.createAppointment({ client_id: client.id, starts_at: toInstant(MONDAY, time) });
  }
  await openSignedIn(page, practice, '/availability');
  await clickButton(page, 'Add time off');
  await clickButton(page, /First day/);
  await confirmPickerValue(page, MONDAY);
  await clickButton(page, 'Save');
  await clickButton(page, 'Cancel these and tell the clients');
  await clickButton(page, 'Yes, cancel');

  await expect(page.getByRole('heading', { name: '3 appointments cancelled' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Call / })).toHaveAccessibleName(/Paul Dubois/);
  await waitForEmail(email, /^2 appointments cancelled/);
  expect(await fetchSlotTimes(practice, MONDAY)).toEqual([]);
});

test('extra hours open one Saturday morning', async ({ page }) => {
  const practice = await createPractice(MONDAY_MORNING);
  const saturday = getNextWeekDate(5);
  await openSignedIn(page, practice, '/availability');
  await clickButton(page, 'Add extra hours');
  await clickButton(page, /Date$/);
  await confirmPickerValue(page, saturday);
  await clickButton(page, 'Save');

  await expect.poll(() => fetchSlotTimes(practice, saturday)).toEqual(['09:00', '10:00', '11:00']);
});

test('a buffer spaces the slots', async ({ page }) => {
  const practice = await createPractice(MONDAY_MORNING);
  await openSignedIn(page, practice, '/availability');
  await clickButton(page, /Buffer/);
  await page.getByRole('radio', { name: '15 minutes between sessions' }).click();

  await expect.poll(() => fetchSlotTimes(practice, MONDAY)).toEqual(['09:00', '10:15', '11:30']);
});

test('the calendar feed serves times only, until it is turned off', async ({ page, practice }) => {
  await practice.createAppointment({ starts_at: toInstant(MONDAY, '10:00') });
  await openSignedIn(page, practice, '/practice');
  await clickButton(page, /Calendar feed/);
  await clickButton(page, 'Create the address');
  const feedUrl = await page.getByText(/\/feeds\/.+\.ics/).innerText();
  const feedPath = new URL(feedUrl).pathname;

  const { data: feed } = await publicApi.get(feedPath);
  expect(feed).toContain('BEGIN:VEVENT');
  expect(feed).not.toMatch(/Dubois|Consultation/);

  await clickButton(page, /Turn the feed off/);
  await clickButton(page, 'Turn off');
  await expect(page.getByRole('button', { name: 'Create the address' })).toBeVisible();
  await expect(publicApi.get(feedPath)).rejects.toMatchObject({ status: 404 });
});
