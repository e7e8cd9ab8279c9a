import type { Page, Route } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { PASSWORD } from '../support/practice';
import { clickLast, fillField, loadPath, waitForText, type Screens } from './capture';
import type { RecordIds } from './practices';

const EMAIL = 'claire@example.com';

type ValuesByLabel = Record<string, string>;

interface Form {
  path: string;
  submitLabel?: string;
  invalidValues?: ValuesByLabel;
  /** Only for a form that waits for the server. The others queue their write and close at once. */
  validValues?: ValuesByLabel;
}

export const SIGNED_OUT_FORMS: Form[] = [
  {
    path: '/sign-in',
    submitLabel: 'Sign in',
    validValues: { 'Email address': EMAIL, Password: PASSWORD },
  },
  {
    path: '/sign-up',
    submitLabel: 'Create account',
    invalidValues: { 'Email address': 'claire@', Password: 'short' },
    validValues: { 'Email address': EMAIL, Password: PASSWORD },
  },
  {
    path: '/forgot-password',
    submitLabel: 'Send the link',
    validValues: { 'Email address': EMAIL },
  },
];

export function listSignedInForms(ids: RecordIds): Form[] {
  return [
    { path: '/new-appointment' },
    { path: '/new-client', invalidValues: { Phone: '12', Email: 'zoe@' } },
    { path: '/new-service' },
    { path: '/edit-profile', invalidValues: { 'Your name': '' } },
    { path: '/edit-practice-contact', invalidValues: { 'Practice phone': '12' } },
    {
      path: '/edit-link-name',
      invalidValues: { 'Link name': 'a' },
      validValues: { 'Link name': 'anne-roy' },
    },
    {
      path: `/record-payment/${ids.unpaidAppointment}`,
      submitLabel: 'Save payment',
      invalidValues: { Amount: '0' },
      validValues: { Amount: '50' },
    },
    {
      path: `/email-receipt/${ids.payment}`,
      submitLabel: 'Send the receipt',
      invalidValues: { 'Email address': 'marie@' },
      validValues: { 'Email address': EMAIL },
    },
    { path: '/change-email', validValues: { 'New email address': EMAIL, Password: PASSWORD } },
    {
      path: '/change-password',
      validValues: { 'Current password': PASSWORD, 'New password': `new-${PASSWORD}` },
    },
    { path: '/export-practice', submitLabel: 'Export', validValues: { 'Your password': PASSWORD } },
    {
      path: '/delete-account',
      submitLabel: 'Delete my account',
      validValues: { 'Type DELETE to confirm': 'DELETE', Password: PASSWORD },
    },
  ];
}

/** Resolves with the next request that changes data, and leaves it unanswered. */
function interceptNextWrite(page: Page) {
  return new Promise<Route>((resolve) => {
    void page.route(`${API_URL}/**`, (route) =>
      route.request().method() === 'GET' ? route.fallback() : resolve(route),
    );
  });
}

async function answerWithError(page: Page, route: Route, status: number, code: string) {
  await route.fulfill({ status, json: { code } });
  await page.unrouteAll();
}

function listStates({ path, submitLabel = 'Save', invalidValues = {}, validValues }: Form) {
  const name = path.split('/')[1];
  const listSubmitSteps = (values: ValuesByLabel) => [
    ...Object.entries(values).map(([label, value]) => fillField(label, value)),
    clickLast(submitLabel),
  ];
  const states: Screens = {
    [`${name}-invalid`]: [loadPath(path), ...listSubmitSteps(invalidValues)],
  };
  if (!validValues) return states;

  let pendingWrite: Promise<Route>;
  states[`${name}-saving`] = [
    async (page) => {
      pendingWrite = interceptNextWrite(page);
    },
    ...listSubmitSteps(validValues),
  ];
  states[`${name}-failed`] = async (page) =>
    answerWithError(page, await pendingWrite, 500, 'internal_error');
  return states;
}

/** Each form with its validation errors, then while it saves, then after the save has failed. */
export function listFormStates(forms: Form[]): Screens {
  return Object.assign({}, ...forms.map(listStates));
}

async function saveRejectedClient(page: Page) {
  const pendingWrite = interceptNextWrite(page);
  await clickLast('Save')(page);
  await answerWithError(page, await pendingWrite, 422, 'validation_failed');
}

/** The failed save of a form that queues its write. */
export const REJECTED_WRITE_SCREENS: Screens = {
  'write-rejected': [
    loadPath('/new-client'),
    fillField('First name', 'Zoé'),
    saveRejectedClient,
    waitForText('1 change not saved'),
  ],
  'not-saved': clickLast(/1 change not saved/),
  'not-saved-discard': clickLast('Discard'),
};
