import { selectView } from '../support/agenda';
import {
  chooseImportFile,
  clickLast,
  fillField,
  loadPath,
  waitForText,
  type Screens,
} from './capture';
import type { RecordIds, ScheduleExceptionIds } from './practices';

const IMPORT_CSV = 'First name,Last name,Phone\nZoé,Lefèvre,0639980011\nHugo,Bernard,12\n';

/** Screens that have a loading, an empty and an error state. */
export const LIST_SCREENS: Screens = {
  agenda: '/agenda',
  activity: '/activity',
  clients: '/clients',
  'archived-clients': '/archived-clients',
  payments: '/payments',
  unpaid: '/unpaid',
  services: '/services',
  availability: '/availability',
  'new-appointment': '/new-appointment',
};

export const SETTINGS_SCREENS: Screens = Object.fromEntries(
  [
    ...['practice', 'welcome', 'booking-page', 'calendar-feed', 'settings', 'not-saved'],
    ...['new-client', 'import-clients', 'new-service', 'edit-hours', 'new-time-off'],
    ...['new-extra-hours', 'edit-link-name', 'edit-introduction', 'edit-practice-contact'],
    ...['edit-profile', 'receipt-details', 'change-email', 'change-password', 'export-payments'],
    ...['export-practice', 'delete-account', 'unknown-page'],
  ].map((name) => [name, `/${name}`]),
);

export function listCalendarScreens(date: string): Screens {
  return {
    'agenda-week': [`/agenda?date=${date}`, (page) => selectView(page, 'Week')],
    'agenda-month': (page) => selectView(page, 'Month'),
    'agenda-day': (page) => selectView(page, 'Day'),
  };
}

export function listDetailScreens(ids: RecordIds): Screens {
  return {
    appointment: `/appointment/${ids.appointment}`,
    'unpaid-appointment': `/appointment/${ids.unpaidAppointment}`,
    client: `/client/${ids.client}`,
    payment: `/payment/${ids.payment}`,
  };
}

export function listEditorScreens(ids: RecordIds): Screens {
  return {
    'edit-appointment': `/edit-appointment/${ids.appointment}`,
    'appointment-notes': `/edit-appointment-notes/${ids.unpaidAppointment}`,
    'move-appointment': `/move-appointment/${ids.appointment}`,
    'cancel-appointment': `/cancel-appointment/${ids.appointment}`,
    'extend-series': `/extend-series/${ids.series}`,
    'edit-client': `/edit-client/${ids.client}`,
    'client-notes': `/client-notes/${ids.client}`,
    'edit-service': `/edit-service/${ids.service}`,
    'record-payment': `/record-payment/${ids.unpaidAppointment}`,
    'email-receipt': `/email-receipt/${ids.payment}`,
  };
}

export function listCardPaymentScreens(ids: RecordIds): Screens {
  return {
    blocked: [`/take-payment/${ids.unpaidAppointment}`, waitForText('Your location is needed')],
    amount: [clickLast('Allow location'), clickLast('Allow'), waitForText('Start card payment')],
    ready: [clickLast('Start card payment'), waitForText('Ready to tap')],
    unconfirmed: [(page) => page.reload(), waitForText('Was the card charged?')],
    confirmation: [clickLast('The card was not charged'), waitForText('Drop this payment')],
    processing: [
      clickLast('Drop the payment'),
      clickLast('Start card payment'),
      clickLast('Stall'),
    ],
    declined: [clickLast('Decline'), waitForText('Payment declined')],
    cancelled: [clickLast('Try again'), clickLast('Time out'), waitForText('Payment cancelled')],
    approved: [clickLast('Try again'), clickLast('Approve'), waitForText('fully paid')],
    receipt: clickLast('Print'),
  };
}

export function listSecondaryScreens(ids: ScheduleExceptionIds): Screens {
  return {
    'edit-time-off': `/edit-time-off/${ids.timeOff}`,
    'time-off-appointments': `/time-off/${ids.timeOff}/appointments`,
    'edit-extra-hours': `/edit-extra-hours/${ids.extraHours}`,
    'import-preview': [
      '/import-clients',
      chooseImportFile(IMPORT_CSV),
      waitForText('Add 2 clients'),
    ],
    'import-columns': clickLast(/^Columns/),
    'import-column-sheet': clickLast(/^Phone/),
    'time-zone': [loadPath('/settings'), clickLast(/^Time zone/)],
    lock: [
      (page) => page.addInitScript(() => localStorage.removeItem('secure.last-activity')),
      (page) => page.reload(),
      clickLast('Other face'),
    ],
    'lock-password': clickLast('Use my password'),
  };
}

export function listAccountScreens(email: string, password: string): Screens {
  return {
    'sign-in': waitForText('Forgot your password?'),
    'forgot-password': clickLast('Forgot your password?'),
    'sign-up': '/sign-up',
    'onboarding-profile': [
      fillField('Email address', email),
      fillField('Password', password),
      clickLast('Create account'),
      waitForText('Your name'),
    ],
    'onboarding-profile-invalid': clickLast('Continue'),
    'onboarding-services': [
      fillField('Your name', 'Claire Fontaine'),
      clickLast('Osteopath', 'radio'),
      clickLast('Continue'),
    ],
    'onboarding-hours': clickLast('Continue'),
    'onboarding-sign-out': [loadPath('/onboarding'), clickLast('Sign out')],
  };
}
