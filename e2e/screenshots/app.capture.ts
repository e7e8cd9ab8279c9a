import type { Page, Route } from '@playwright/test';

import { fontSizes } from '@/constants/tokens';

import { API_URL } from '../support/addresses';
import { getDateFromToday, getNextWeekDate, toInstant } from '../support/dates';
import { test } from '../support/fixtures';
import { createUniqueEmail, PASSWORD } from '../support/practice';
import { captureScreens, LARGE_PHONE, waitForText } from './capture';
import { createLongContentPractice, fetchRecordIds, openApp, signInToDemo } from './practices';
import {
  LIST_SCREENS,
  listAccountScreens,
  listCalendarScreens,
  listCardPaymentScreens,
  listDetailScreens,
  listEditorScreens,
  listSecondaryScreens,
  SETTINGS_SCREENS,
} from './screens';

const DOUBLE_TEXT_CSS = Object.entries(fontSizes)
  .map(
    ([variant, { size, lineHeight }]) =>
      `.text-${variant} { font-size: ${size * 2}px !important; line-height: ${lineHeight * 2}px !important }`,
  )
  .join('\n');

const UNAVAILABLE_DATA_HANDLERS: Record<string, (route: Route) => unknown> = {
  loading: () => {},
  error: (route) => route.fulfill({ status: 500, json: {} }),
};

/** The app needs these to start and to count as online. */
function isDataRequest({ port, pathname }: URL) {
  return port === new URL(API_URL).port && !/^\/(auth|practitioner|events|health)/.test(pathname);
}

async function openDemo(page: Page) {
  const demo = await signInToDemo();
  await openApp(page, demo);
  return fetchRecordIds(demo);
}

test('account', async ({ page }) => {
  await page.goto('/sign-in');
  await captureScreens(page, 'account', listAccountScreens(createUniqueEmail(), PASSWORD));
});

test('demo records', async ({ page }) => {
  const ids = await openDemo(page);
  await captureScreens(page, 'demo', {
    ...LIST_SCREENS,
    ...listCalendarScreens(getDateFromToday(1)),
    ...listDetailScreens(ids),
    ...listEditorScreens(ids),
  });
});

test('demo settings', async ({ page }) => {
  await openDemo(page);
  await captureScreens(page, 'settings', SETTINGS_SCREENS);
});

test('empty', async ({ page, practice }) => {
  await practice.api.put('/availability', []);
  await openApp(page, practice);
  await captureScreens(page, 'empty', LIST_SCREENS);
});

for (const [group, handleRoute] of Object.entries(UNAVAILABLE_DATA_HANDLERS)) {
  test(group, async ({ page }) => {
    // A request timeout would replace a skeleton with an error in mid-group.
    await page.addInitScript(() => {
      Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set: () => {} });
    });
    await page.route(isDataRequest, handleRoute);
    const ids = await openDemo(page);
    await captureScreens(page, group, { ...LIST_SCREENS, ...listDetailScreens(ids) });
  });
}

test('offline', async ({ page, context }) => {
  const ids = await openDemo(page);
  await captureScreens(page, 'offline', {
    practice: [
      '/clients',
      waitForText('Alice Bonnet'),
      '/practice',
      () => context.setOffline(true),
      waitForText('You’re offline.'),
    ],
    ...LIST_SCREENS,
    ...listDetailScreens(ids),
  });
});

test('long content', async ({ page }) => {
  const practice = await createLongContentPractice();
  const ids = await fetchRecordIds(practice);
  await openApp(page, practice);
  await captureScreens(page, 'long', {
    practice: '/practice',
    'booking-page': '/booking-page',
    ...LIST_SCREENS,
    ...listCalendarScreens(getNextWeekDate(1)),
    ...listDetailScreens(ids),
  });
});

test('card payment', async ({ page }) => {
  const practice = await createLongContentPractice();
  await openApp(page, practice);
  await captureScreens(page, 'card', listCardPaymentScreens(await fetchRecordIds(practice)));
});

test('secondary screens', async ({ page }) => {
  const practice = await createLongContentPractice();
  const date = getNextWeekDate(1);
  const { data: timeOff } = await practice.api.post('/time-off', {
    starts_at: toInstant(date, '09:00'),
    ends_at: toInstant(date, '18:00'),
  });
  const { data: extraHours } = await practice.api.post('/extra-hours', {
    date,
    start_time: '19:00',
    end_time: '21:00',
  });
  await openApp(page, practice);
  await captureScreens(page, 'secondary', listSecondaryScreens(timeOff.id, extraHours.id));
});

test('large phone and text', async ({ page }) => {
  const ids = await openDemo(page);
  await captureScreens(page, 'large-phone', listCalendarScreens(getDateFromToday(1)), [
    LARGE_PHONE,
  ]);

  await page.addStyleTag({ content: DOUBLE_TEXT_CSS });
  // The agenda sizes its grid from `fontScale`, which CSS does not change.
  const listScreens = Object.entries(LIST_SCREENS).filter(([name]) => name !== 'agenda');
  const screens = { ...Object.fromEntries(listScreens), ...listDetailScreens(ids) };
  await captureScreens(page, 'large-text', screens, [LARGE_PHONE]);
});
