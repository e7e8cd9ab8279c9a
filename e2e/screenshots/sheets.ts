import type { Page } from '@playwright/test';

import { getBlock, liftBlock, moveToGridPoint } from '../support/agenda';
import { getNextWeekDate } from '../support/dates';
import { clickLast, fillField, loadPath, type Screens, type Step } from './capture';
import type { RecordIds, ScheduleExceptionIds } from './practices';

/** The path of a screen, then the steps that open the sheet. A button's name stands for its click. */
type SheetSteps = [path: string, ...steps: (RegExp | Step)[]];

async function dragFirstBlock(page: Page) {
  await liftBlock(page, getBlock(page, 'Marie-Alexandrine.*').first());
  await moveToGridPoint(page, getNextWeekDate(1), 13);
  await page.mouse.up();
}

function selectSearchResult(placeholder: string, text: string) {
  return async (page: Page) => {
    await page.getByPlaceholder(placeholder).fill(text);
    await clickLast(new RegExp(text), 'radio')(page);
  };
}

function waitForSheet(page: Page) {
  return page.getByRole('dialog').last().waitFor();
}

export function listSheets(ids: RecordIds & ScheduleExceptionIds): Screens {
  const sheets: Record<string, SheetSteps> = {
    move: [`/agenda?date=${getNextWeekDate(1)}`, dragFirstBlock],
    'discard-changes': ['/new-client', fillField('First name', 'Zoé'), 'Close'],
    repeat: [`/new-appointment?clientId=${ids.client}`, /Does not repeat/],
    'clients-menu': ['/clients', 'More options'],
    'client-reminder': [`/client/${ids.client}`, /^Reminder/],
    'delete-client': [`/client/${ids.client}`, /^Delete client/],
    'payment-settings': ['/payments', 'Payment settings'],
    'month-totals': ['/payments', /\d{4}, €/],
    refund: [`/payment/${ids.payment}`, /^Mark as refunded/],
    void: [`/payment/${ids.payment}`, /^Void this entry/],
    'excess-amount': [
      `/record-payment/${ids.unpaidAppointment}`,
      fillField('Amount', '2000'),
      'Save payment',
    ],
    'incomplete-receipt': [
      `/receipt-details?paymentId=${ids.payment}`,
      fillField('Registration number', ''),
      'Save and continue',
    ],
    'delete-service': [`/edit-service/${ids.service}`, /^Delete this service/],
    'service-in-use': [`/edit-service/${ids.service}`, /^Delete this service/, 'Delete'],
    'copy-hours': ['/edit-hours', 'Monday: copy to other days'],
    'minimum-notice': ['/availability', /^Minimum notice/],
    'booking-horizon': ['/availability', /^Booking horizon/],
    buffer: ['/availability', /^Buffer/],
    'cancellation-cut-off': ['/availability', /^Cancellation cut-off/],
    'reminder-email': ['/availability', /^Reminder email/],
    'delete-time-off': [`/edit-time-off/${ids.timeOff}`, /^Delete this time off/],
    'cancel-appointments': [`/time-off/${ids.timeOff}/appointments`, /^Cancel these/],
    'delete-extra-hours': [`/edit-extra-hours/${ids.extraHours}`, /^Delete these hours/],
    'replace-feed': ['/calendar-feed', 'Create the address', /^Replace the address/],
    'turn-feed-off': ['/calendar-feed', /^Turn the feed off/],
    language: ['/settings', /^Language/],
    'change-time-zone': [
      '/settings',
      /^Time zone/,
      selectSearchResult('City or country', 'Lisbon'),
    ],
    'change-currency': ['/settings', /^Currency/, selectSearchResult('Name or code', 'CHF')],
    'sign-out': ['/settings', /^Sign out/],
  };
  return Object.fromEntries(
    Object.entries(sheets).map(([name, [path, ...steps]]) => [
      name,
      [
        loadPath(path),
        ...steps.map((step) => (typeof step === 'function' ? step : clickLast(step))),
        waitForSheet,
      ],
    ]),
  );
}
