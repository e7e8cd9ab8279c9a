import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { buildPractitioner } from '@/test/factories';
import { pressButton } from '@/test/interactions';
import { renderPage } from '@/test/renderApp';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

const OLD_URL = 'https://api.calendula.test/feeds/old.ics';
const NEW_URL = 'https://api.calendula.test/feeds/new.ics';

async function openFeed(calendar_feed_url) {
  const data = { practitioner: buildPractitioner({ calendar_feed_url }) };
  const app = await renderPage('/practice', { data });
  const { practitioner } = app.server.data;
  app.server.on('POST', '/calendar-feed', () => {
    practitioner.calendar_feed_url = NEW_URL;
    return [201, { calendar_feed_url: NEW_URL }];
  });
  app.server.on('DELETE', '/calendar-feed', () => {
    practitioner.calendar_feed_url = null;
    return [204];
  });
  await pressButton(/Calendar feed/);
  return app;
}

test('says what the feed holds before it is created', async () => {
  await openFeed(null);

  expect(screen.getByText(/holds times only/)).toBeVisible();
});

test('creates the address', async () => {
  await openFeed(null);
  await pressButton('Create the address');

  expect(screen.getByText(NEW_URL)).toBeVisible();
});

test('needs a connection to create the address', async () => {
  const app = await openFeed(null);
  await app.setOffline(true);

  expect(screen.getByRole('button', { name: 'Create the address' })).toBeDisabled();
});

if (Platform.OS === 'ios') {
  test('subscribes through a webcal address', async () => {
    await openFeed(OLD_URL);
    await pressButton('Subscribe');

    expect(openURL).toHaveBeenCalledWith('webcal://api.calendula.test/feeds/old.ics');
  });
} else {
  test('shares the address, to paste on a calendar website', async () => {
    const app = await openFeed(OLD_URL);
    await pressButton('Share');

    expect(app.adapters.share.shareText).toHaveBeenCalledWith(OLD_URL);
  });
}

test('replaces the address after a confirmation', async () => {
  await openFeed(OLD_URL);
  await pressButton(/Replace the address/);
  await pressButton('Replace');

  expect(screen.getByText(NEW_URL)).toBeVisible();
});

test('revokes the address after a confirmation', async () => {
  await openFeed(OLD_URL);
  await pressButton(/Turn the feed off/);
  await pressButton('Turn off');

  expect(screen.getByRole('button', { name: 'Create the address' })).toBeVisible();
});
