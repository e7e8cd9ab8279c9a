import type { Page } from '@playwright/test';

import { getDateFromToday, getNextWeekDate, toInstant } from '../support/dates';
import {
  createPractice,
  createUniqueEmail,
  signIn,
  type Account,
  type Practice,
} from '../support/practice';
import { openSignedIn } from '../support/preview';

const LONG_NAME = { first_name: 'Marie-Alexandrine', last_name: 'de la Rochefoucauld-Li' };
const LONG_TEXT = 'Stiff neck since a fall from a bicycle, worse in the morning. '.repeat(6);

/** Captures only read the demo practice: with `E2E_PREVIEW_URL` it is the developer's own. */
export function signInToDemo() {
  return signIn({ email: 'anna@example.com', password: 'calendula-demo' });
}

export async function openApp(page: Page, account: Pick<Account, 'tokens'>) {
  await openSignedIn(page, account, '/practice');
  await page.getByRole('tab', { selected: true }).waitFor({ timeout: 60_000 });
}

/** The ids that the routes of an account with payments and a series need. */
export async function fetchRecordIds({ api }: Pick<Account, 'api'>) {
  const fetchData = async (path: string, params = {}) => (await api.get(path, { params })).data;
  const [payment] = (await fetchData('/payments')).items;
  const [unpaidSession] = (await fetchData('/payments/unpaid')).items;
  const [service] = await fetchData('/services');
  const agenda = await fetchData('/agenda', {
    from: toInstant(getDateFromToday(1), '00:00'),
    to: toInstant(getDateFromToday(30), '00:00'),
  });
  const occurrence = agenda.appointments.find(({ series_id }: { series_id: unknown }) => series_id);
  return {
    payment: payment.id,
    unpaidAppointment: unpaidSession.appointment_id,
    service: service.id,
    appointment: occurrence.id,
    series: occurrence.series_id,
    client: occurrence.client_id,
  };
}

export type RecordIds = Awaited<ReturnType<typeof fetchRecordIds>>;

/** Names of about 40 characters, long notes and four-digit prices. */
export async function createLongContentPractice() {
  const practice = await createPractice({
    display_name: 'Anne-Charlotte Delacroix-Montgolfier Roy',
    services: [
      {
        name: 'Extended assessment and treatment plan',
        duration_min: 90,
        price_cents: 125_050,
        colour: '#6B5BC4',
      },
    ],
  });
  const { api, service } = practice;
  await api.patch('/practitioner', {
    intro: LONG_TEXT,
    address: 'Résidence des Grands Peupliers, 128 boulevard de la Croix-Rousse\n69001 Lyon',
    phone: '+33465710142',
    registration_number: 'RPPS 10000000000',
    payment_account_id: 'fake-account',
  });
  const email = createUniqueEmail();
  const client = await practice.createClient({
    ...LONG_NAME,
    email,
    phone: '+33639980001',
    notes: LONG_TEXT,
  });
  const pastAppointment = await practice.createAppointment({
    client_id: client.id,
    starts_at: toInstant(getDateFromToday(-1), '10:00'),
    notes: LONG_TEXT,
  });
  await api.post('/payments', {
    appointment_id: pastAppointment.id,
    amount_cents: 100_000,
    method: 'cash',
  });
  await api.post('/series', {
    client_id: client.id,
    service_id: service.id,
    starts_at: toInstant(getNextWeekDate(1), '10:00'),
    interval_weeks: 1,
    count: 3,
  });
  await practice.bookOnline({ ...LONG_NAME, starts_at: toInstant(getNextWeekDate(1), '13:30') });
  return practice;
}

/** Time off over the appointments of `createLongContentPractice`, and extra hours after it. */
export async function createScheduleExceptions({ api }: Pick<Account, 'api'>) {
  const date = getNextWeekDate(1);
  const { data: timeOff } = await api.post('/time-off', {
    starts_at: toInstant(date, '09:00'),
    ends_at: toInstant(date, '18:00'),
  });
  const { data: extraHours } = await api.post('/extra-hours', {
    date,
    start_time: '19:00',
    end_time: '21:00',
  });
  return { timeOff: timeOff.id, extraHours: extraHours.id };
}

export type ScheduleExceptionIds = Awaited<ReturnType<typeof createScheduleExceptions>>;

/** Groups of two and three overlapping appointments, on the first days of next week. */
export async function createOverlaps(practice: Practice) {
  const startTimesByWeekday = [
    ['09:00', '09:00', '11:00', '11:30'],
    ['09:00', '09:00', '09:00', '11:00', '11:15', '11:45'],
  ];
  const firstNames = ['Camille', 'Hugo', 'Inès', 'Maya', 'William', 'Léa'];
  for (const [weekday, startTimes] of startTimesByWeekday.entries()) {
    for (const [index, startTime] of startTimes.entries()) {
      const client = await practice.createClient({ first_name: firstNames[index] });
      await practice.createAppointment({
        client_id: client.id,
        starts_at: toInstant(getNextWeekDate(weekday), startTime),
        allow_overlap: true,
      });
    }
  }
}
