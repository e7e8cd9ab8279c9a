import { expect, test } from './support/fixtures';
import { openSignedIn } from './support/preview';

test('a stored session opens the practice after a reload', async ({ page, practice }) => {
  await openSignedIn(page, practice, '/practice');
  await expect(page.getByText(practice.practitioner.display_name)).toBeVisible();

  await page.reload();

  await expect(page.getByText(practice.practitioner.display_name)).toBeVisible();
});
