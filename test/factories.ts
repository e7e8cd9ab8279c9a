import { randomUUID } from 'expo-crypto';

import type {
  Appointment,
  AvailabilityRule,
  Client,
  ExtraHours,
  Payment,
  Practitioner,
  Service,
  TimeOff,
} from '@/types/models';
import { addMinutes } from '@/utils/dates';
import { getFullName } from '@/utils/text';

/** Tuesday 12 January 2027, 11:20 in Paris. */
export const TEST_NOW = '2027-01-12T10:20:00Z';
export const ACCOUNT_ID = '00000000-0000-4000-8000-000000000001';
export const DEFAULT_SERVICE_ID = '00000000-0000-4000-8000-000000000002';
const CREATED_AT = '2026-09-01T08:00:00Z';

export function buildPractitioner(overrides: Partial<Practitioner> = {}): Practitioner {
  return {
    id: ACCOUNT_ID,
    email: 'anna@example.com',
    display_name: 'Anna Moreau',
    profession: 'osteopathy',
    slug: 'anna-moreau',
    intro: '',
    timezone: 'Europe/Paris',
    currency: 'EUR',
    language: 'en',
    country: 'FR',
    address: null,
    phone: null,
    registration_number: null,
    receipt_footer: null,
    booking_enabled: true,
    min_notice_min: 120,
    horizon_days: 60,
    cancel_cutoff_h: 24,
    buffer_min: 0,
    reminder_lead_h: 48,
    notify_by_email: true,
    notify_by_push: true,
    payment_account_id: null,
    booking_url: 'https://calendula.test/book/anna-moreau',
    calendar_feed_url: null,
    push_available: false,
    created_at: CREATED_AT,
    ...overrides,
  };
}

export function buildService(overrides: Partial<Service> = {}): Service {
  return {
    id: randomUUID(),
    name: 'Consultation',
    duration_min: 60,
    price_cents: 6000,
    colour: '#2F7D6B',
    online_bookable: true,
    archived: false,
    location: null,
    created_at: CREATED_AT,
    ...overrides,
  };
}

export function buildClient(overrides: Partial<Client> = {}): Client {
  return {
    id: randomUUID(),
    first_name: 'Camille',
    last_name: 'Roux',
    email: null,
    phone: null,
    birth_date: null,
    notes: '',
    archived: false,
    emails_enabled: true,
    booking_blocked: false,
    reminders_enabled: true,
    reminder_lead_h: null,
    consent_at: null,
    created_at: CREATED_AT,
    last_visit_at: null,
    next_visit_at: null,
    last_service_id: null,
    visit_count: 0,
    due_cents: 0,
    ...overrides,
  };
}

type AppointmentOverrides = Partial<Appointment> & { client?: Client; service?: Service };

/** By default 14:00 to 15:00 in Paris on the day of `TEST_NOW`, for the default service. */
export function buildAppointment({
  client = buildClient(),
  service = buildService({ id: DEFAULT_SERVICE_ID }),
  starts_at = '2027-01-12T13:00:00Z',
  ...overrides
}: AppointmentOverrides = {}): Appointment {
  return {
    id: randomUUID(),
    client_id: client.id,
    client_name: getFullName(client),
    client_deleted: false,
    service_id: service.id,
    series_id: null,
    starts_at,
    ends_at: addMinutes(starts_at, service.duration_min),
    status: 'booked',
    source: 'app',
    notes: null,
    cancel_reason: null,
    price_cents: service.price_cents,
    currency: 'EUR',
    paid_cents: 0,
    payment_state: 'unpaid',
    booked_name: null,
    booked_phone: null,
    reminder_enabled: true,
    reminder_sent_at: null,
    email_failed: false,
    has_late_fee: false,
    unseen_change: null,
    created_at: CREATED_AT,
    updated_at: CREATED_AT,
    ...overrides,
  };
}

export function buildAvailabilityRule(overrides: Partial<AvailabilityRule> = {}): AvailabilityRule {
  return { weekday: 0, start_time: '09:00', end_time: '18:00', ...overrides };
}

export function buildTimeOff(overrides: Partial<TimeOff> = {}): TimeOff {
  return {
    id: randomUUID(),
    starts_at: '2027-01-13T13:00:00Z',
    ends_at: '2027-01-13T17:00:00Z',
    label: null,
    ...overrides,
  };
}

export function buildExtraHours(overrides: Partial<ExtraHours> = {}): ExtraHours {
  return {
    id: randomUUID(),
    date: '2027-01-16',
    start_time: '09:00',
    end_time: '12:00',
    ...overrides,
  };
}

type PaymentOverrides = Partial<Payment> & { appointment?: Appointment };

export function buildPayment({
  appointment = buildAppointment(),
  ...overrides
}: PaymentOverrides = {}): Payment {
  return {
    id: randomUUID(),
    appointment_id: appointment.id,
    client_id: appointment.client_id,
    client_name: appointment.client_name,
    amount_cents: appointment.price_cents,
    currency: appointment.currency,
    method: 'cash',
    method_detail: null,
    status: 'approved',
    provider_ref: null,
    card_brand: null,
    last4: null,
    receipt_number: '2027-0001',
    paid_at: TEST_NOW,
    created_at: TEST_NOW,
    ...overrides,
  };
}
