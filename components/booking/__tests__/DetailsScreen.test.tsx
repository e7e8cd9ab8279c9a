import { fireEvent, screen } from '@testing-library/react-native';

import { createNetworkError } from '@/test/fakeApi/FakeApi';
import { buildFreeDay, pressControl, PROFILE, renderSite } from '@/test/renderSite';

const BOOK_PATH = '/public/anna/book';

function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function continueWithTime(time) {
  await pressControl('radio', time);
  await pressControl('button', 'Continue');
}

async function renderFilledForm(options) {
  const site = await renderSite(options);
  await continueWithTime('09:00');
  typeText('First name', 'Lucas');
  typeText('Last name', 'Martin');
  typeText('Your email', 'lucas@example.com');
  await pressControl('checkbox', /I agree/);
  const getBodies = () => site.server.getRequests('POST', BOOK_PATH).map(({ body }) => body);
  return { ...site, getBodies };
}

async function submitWithLostResponse(server) {
  const restoreRoute = server.on('POST', BOOK_PATH, () => {
    throw createNetworkError();
  });
  await submitForm();
  restoreRoute();
}

const submitForm = () => pressControl('button', 'Confirm booking');

test('sends the booking with the phone number in E.164', async () => {
  const { getBodies } = await renderFilledForm();
  typeText('Your phone (optional)', '07400123456');

  await submitForm();

  expect(getBodies()).toEqual([
    {
      id: expect.any(String),
      service_id: 'first',
      starts_at: '2027-01-14T09:00:00Z',
      first_name: 'Lucas',
      last_name: 'Martin',
      email: 'lucas@example.com',
      phone: '+447400123456',
      consent: true,
      for_other_person: false,
      language: 'en',
    },
  ]);
});

test('books for someone else', async () => {
  const { getBodies } = await renderFilledForm();
  await pressControl('radio', 'For someone else');
  typeText('Their first name', 'Zoé');

  await submitForm();

  expect(getBodies()).toMatchObject([{ first_name: 'Zoé', for_other_person: true }]);
});

test('sends nothing without consent', async () => {
  const { getBodies } = await renderFilledForm();
  await pressControl('checkbox', /I agree/);

  await submitForm();

  expect(screen.getByText('Please agree to continue.')).toBeVisible();
  expect(getBodies()).toEqual([]);
});

test.each([
  ['First name', ' ', 'This field is required.'],
  ['Your email', 'lucas@', /Enter an email address/],
  ['Your phone (optional)', '07', /Enter a complete phone number/],
])('refuses %s "%s"', async (label, text, message) => {
  await renderFilledForm();
  typeText(label, text);

  await submitForm();

  expect(screen.getByText(message)).toBeVisible();
});

test('the confirmation repeats the email address and gives the place and the links', async () => {
  await renderFilledForm();

  await submitForm();

  expect(screen.getByText(/on its way to lucas@example.com/)).toBeVisible();
  expect(screen.getByText('12 Linden Road')).toBeVisible();
  expect(screen.getByRole('link', { name: 'Add to calendar' })).toBeVisible();
  expect(screen.getByRole('link', { name: 'Change or cancel' })).toBeVisible();
});

test('a taken slot leads to refreshed slots, then to the same details', async () => {
  const { server } = await renderFilledForm();
  server.fail('POST', BOOK_PATH, 409, 'slot_taken');
  server.on('GET', '/public/anna/days', () => [
    200,
    { days: [buildFreeDay('2027-01-14', ['10:00'])] },
  ]);

  await submitForm();

  expect(screen.getByText(/has just been taken/)).toBeVisible();
  expect(screen.queryByRole('radio', { name: '09:00' })).toBeNull();
  await continueWithTime('10:00');
  expect(screen.getByLabelText('Your email')).toHaveDisplayValue('lucas@example.com');
});

test('a retry after a lost response repeats the id', async () => {
  const { server, getBodies } = await renderFilledForm();
  await submitWithLostResponse(server);

  await submitForm();

  const [first, second] = getBodies();
  expect(second.id).toBe(first.id);
});

test('a retry with another email address gets a new id', async () => {
  const { server, getBodies } = await renderFilledForm();
  await submitWithLostResponse(server);
  typeText('Your email', 'other@example.com');

  await submitForm();

  const [first, second] = getBodies();
  expect(second.id).not.toBe(first.id);
});

test('says so when the server replays a booking for another time', async () => {
  await renderFilledForm({ appointment: { starts_at: '2027-01-14T08:00:00Z' } });

  await submitForm();

  expect(screen.getByText(/Nothing was booked twice/)).toBeVisible();
});

test('a blocked client gets the closed page', async () => {
  const { server } = await renderFilledForm();
  server.fail('POST', BOOK_PATH, 409, 'booking_closed');

  await submitForm();

  expect(screen.getByText('Online booking is closed')).toBeVisible();
});

test.each([
  [0, /until the appointment starts/],
  [24, /until 24 hours before/],
  [96, /too soon to change or cancel/],
])('states a cut-off of %i hours', async (cancel_cutoff_h, message) => {
  await renderFilledForm({ profile: { cancel_cutoff_h } });

  expect(screen.getByText(message)).toBeVisible();
});

test('a video call replaces the address', async () => {
  await renderFilledForm({
    profile: { services: [{ ...PROFILE.services[0], is_video_call: true }] },
  });

  expect(screen.getByText(/The link comes by email/)).toBeVisible();
  expect(screen.queryByText('12 Linden Road')).toBeNull();
});

test.each(['service=first&time=soon', 'service=withdrawn&time=2027-01-14T09:00:00Z'])(
  'the query %s leads back to the picker',
  async (query) => {
    const { getPathname } = await renderSite({ url: `/book/anna/details?${query}` });

    expect(getPathname()).toBe('/book/anna');
  },
);
