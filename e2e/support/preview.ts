import type { Page } from '@playwright/test';

import { PREVIEW_URL } from './addresses';
import type { Account } from './practice';

/** Opens the preview at `path` with the account's session stored, as after an earlier sign-in. */
export async function openSignedIn(page: Page, account: Pick<Account, 'tokens'>, path = '/agenda') {
  await page.addInitScript((tokensJson) => {
    // The script runs on each load, and must not undo a sign-out or a token refresh.
    if (window === window.top && localStorage.getItem('e2e.initial-tokens') !== tokensJson) {
      localStorage.setItem('e2e.initial-tokens', tokensJson);
      localStorage.setItem('secure.session-tokens', tokensJson);
      localStorage.setItem('secure.last-activity', String(Date.now()));
    }
  }, JSON.stringify(account.tokens));
  await page.goto(`${PREVIEW_URL}${path}`);
}

/** Confirms `value` (`YYYY-MM-DD` or `HH:MM`) in the open date or time picker. */
export async function confirmPickerValue(page: Page, value: string) {
  const picker = page.getByTestId('date-time-picker');
  await picker.fill(value);
  await picker.press('Enter');
  await picker.waitFor({ state: 'detached' });
}

/** The stand-in for a permission prompt, biometrics, the share sheet and the print dialog. */
export function getSystemDialog(page: Page) {
  return page.getByTestId('system-dialog');
}
