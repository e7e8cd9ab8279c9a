import { SITE_URL } from '../support/addresses';
import { test } from '../support/fixtures';
import { getSlots } from '../support/practicePages';
import { PUBLIC_PAGE_STATES } from '../support/publicPageStates';
import { capturePage, DESKTOP, PHONE, SMALL_PHONE } from './capture';
import { createLongContentPractice } from './practices';

const VIEWPORTS = [PHONE, SMALL_PHONE, DESKTOP];

for (const [name, openState] of Object.entries(PUBLIC_PAGE_STATES)) {
  test(`site: ${name}`, async ({ page, practice }) => {
    await openState(page, practice);
    await capturePage(page, `site/${name}`, VIEWPORTS);
  });
}

const BOOKING_URL_GETTERS = {
  demo: async () => `${SITE_URL}/book/anna-moreau`,
  long: async () => (await createLongContentPractice()).bookingUrl,
};

for (const [name, getBookingUrl] of Object.entries(BOOKING_URL_GETTERS)) {
  test(`site: ${name}`, async ({ page }) => {
    await page.goto(await getBookingUrl());
    await getSlots(page).first().click();
    await capturePage(page, `site/${name}`, VIEWPORTS);
  });
}
