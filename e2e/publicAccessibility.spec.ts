import { expectNoAxeViolation } from './support/bookingPage';
import { test } from './support/fixtures';
import { PUBLIC_PAGE_STATES } from './support/publicPageStates';

const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

for (const [stateName, openState] of Object.entries(PUBLIC_PAGE_STATES)) {
  test(`axe finds no violation on phone or desktop: ${stateName}`, async ({ page, practice }) => {
    await openState(page, practice);
    await expectNoAxeViolation(page);

    await page.setViewportSize(DESKTOP_VIEWPORT);
    await expectNoAxeViolation(page);
  });
}
