import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';

import { buildPractitioner, buildService } from '@/test/factories';
import { pressButton, pressControl, typeText } from '@/test/interactions';
import { renderPage } from '@/test/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

const { booking_url: BOOKING_URL } = buildPractitioner();

function renderBookingPage(data = {}) {
  return renderPage('/booking-page', { data });
}

async function saveLinkName(slug) {
  await pressButton(/Link name/);
  await typeText('Link name', slug);
  await pressButton('Save');
}

test('shows the link and its QR code', async () => {
  await renderBookingPage();

  expect(screen.getByText('calendula.test/book/anna-moreau')).toBeVisible();
  expect(screen.getByLabelText('QR code of your booking link')).toBeVisible();
});

test('copies the full link', async () => {
  await renderBookingPage();
  await pressButton('Copy');

  expect(setStringAsync).toHaveBeenCalledWith(BOOKING_URL);
  expect(screen.getByText('Link copied')).toBeVisible();
});

test('shares the full link', async () => {
  const app = await renderBookingPage();
  await pressButton('Share');

  expect(app.adapters.share.shareText).toHaveBeenCalledWith(BOOKING_URL);
});

test('opens the page', async () => {
  await renderBookingPage();
  await pressButton('Open the booking page');

  expect(openURL).toHaveBeenCalledWith(BOOKING_URL);
});

test('closes online booking', async () => {
  const app = await renderBookingPage();
  await pressControl('switch', /Online booking/);

  expect(app.server.data.practitioner.booking_enabled).toBe(false);
});

test('warns when no service can be booked online', async () => {
  await renderBookingPage({ services: [buildService({ online_bookable: false })] });

  expect(screen.getByText('None of your services can be booked online.')).toBeVisible();
});

test('saves a link name in lower case', async () => {
  await renderBookingPage();
  await saveLinkName('Anna-Osteo');

  expect(screen.getByText('anna-osteo')).toBeVisible();
});

test.each(['an', 'anna moreau', 'léa'])('refuses the link name "%s"', async (slug) => {
  const app = await renderBookingPage();
  await saveLinkName(slug);

  expect(screen.getByText(/Use 3 to 50 lower-case letters/)).toBeVisible();
  expect(app.server.getRequests('PATCH', '/practitioner')).toEqual([]);
});

test('says at the field that a link name is taken', async () => {
  const app = await renderBookingPage();
  app.server.fail('PATCH', '/practitioner', 409, 'slug_taken');
  await saveLinkName('anna');

  expect(screen.getByText('This link name is taken. Try another.')).toBeVisible();
  expect(screen.getByDisplayValue('anna')).toHaveProp('aria-invalid', true);
});

test('disables the link name offline', async () => {
  const app = await renderBookingPage();
  await app.setOffline(true);

  expect(screen.getByRole('button', { name: /Link name/ })).toBeDisabled();
});

test('saves the introduction', async () => {
  const app = await renderBookingPage();
  await pressButton(/Introduction/);
  await typeText('About you and your practice', 'Gentle care for adults.');
  await pressButton('Save');

  expect(app.server.data.practitioner.intro).toBe('Gentle care for adults.');
});

test('saves the address, and the phone in E.164 form', async () => {
  const app = await renderBookingPage();
  await pressButton(/Address and phone/);
  await typeText('Practice address', '4 rue des Lilas\nLyon');
  await typeText('Practice phone', '0612345678');
  await pressButton('Save');

  expect(app.server.data.practitioner).toMatchObject({
    address: '4 rue des Lilas\nLyon',
    phone: '+33612345678',
  });
});

test('prints a poster in which typed text stays text', async () => {
  const practitioner = buildPractitioner({ display_name: '<b>Anna</b>', address: '<img src=x>' });
  const app = await renderBookingPage({ practitioner });
  await pressButton(/Print a poster/);

  const [html] = app.adapters.print.printHtml.mock.lastCall;
  expect(html).toContain('<h1>&#60;b&#62;Anna&#60;/b&#62;</h1>');
  expect(html).not.toMatch(/<b>|<img/);
});
