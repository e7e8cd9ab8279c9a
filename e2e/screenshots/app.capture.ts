import type { Page, Route } from '@playwright/test';

import { fontSizes } from '@/constants/tokens';

import { API_URL } from '../support/addresses';
import { getDateFromToday, getNextWeekDate } from '../support/dates';
import { test } from '../support/fixtures';
import { createUniqueEmail, PASSWORD } from '../support/practice';
import { captureScreens, LARGE_PHONE, PHONE, SMALL_PHONE, waitForText } from './capture';
import {
  listFormStates,
  listSignedInForms,
  REJECTED_WRITE_SCREENS,
  SIGNED_OUT_FORMS,
} from './forms';
import {
  createLongContentPractice,
  createOverlaps,
  createScheduleExceptions,
  fetchRecordIds,
  openApp,
  signInToDemo,
} from './practices';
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
import { listSheets } from './sheets';

const DOUBLE_TEXT_CSS = Object.entries(fontSizes)
  .map(
    ([variant, { size, lineHeight }]) =>
      `.text-${variant} { font-size: ${size * 2}px !important; line-height: ${lineHeight * 2}px !important }`,
  )
  .join('\n');

const UNAVAILABLE_DATA_HANDLERS: Record<string, (route: Route) => unknown> = {
  loading: () => {},
  error: (route) => route.fulfill({ status: 500, json: { code: 'internal_error' } }),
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
  const ids = await createScheduleExceptions(practice);
  await openApp(page, practice);
  await captureScreens(page, 'secondary', listSecondaryScreens(ids));
});

test('overlaps', async ({ page, practice }) => {
  await createOverlaps(practice);
  await openApp(page, practice);
  await captureScreens(page, 'overlaps', listCalendarScreens(getNextWeekDate(1)));
});

test('sheets', async ({ page }) => {
  const practice = await createLongContentPractice();
  const ids = {
    ...(await fetchRecordIds(practice)),
    ...(await createScheduleExceptions(practice)),
  };
  await openApp(page, practice);
  await captureScreens(page, 'sheets', listSheets(ids), [
    PHONE,
    { ...SMALL_PHONE, isExpanded: false },
  ]);
});

test('signed-out forms', async ({ page }) => {
  await captureScreens(page, 'forms', listFormStates(SIGNED_OUT_FORMS));
});

test('signed-in forms', async ({ page }) => {
  const practice = await createLongContentPractice();
  const ids = await fetchRecordIds(practice);
  await practice.api.post(`/payments/${ids.payment}/receipt`);
  await openApp(page, practice);
  await captureScreens(page, 'forms', {
    ...listFormStates(listSignedInForms(ids)),
    ...REJECTED_WRITE_SCREENS,
  });
});

test('German', async ({ page }) => {
  const practice = await createLongContentPractice();
  const ids = await fetchRecordIds(practice);
  await practice.api.patch('/practitioner', { language: 'de' });
  await openApp(page, practice);
  const screens = {
    ...LIST_SCREENS,
    ...SETTINGS_SCREENS,
    ...listDetailScreens(ids),
    ...listEditorScreens(ids),
  };
  await captureScreens(page, 'german', screens, [SMALL_PHONE]);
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
