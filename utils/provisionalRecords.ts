import type { CreatableResource, CreateFields, Records, WriteOptions } from '@/types/resources';
import type { PracticeSnapshot } from '@/types/writes';
import { addMinutes } from '@/utils/dates';
import { getFullName } from '@/utils/text';

type RecordBuilders = {
  [R in CreatableResource]: (
    fields: CreateFields[R] & { id: string },
    snapshot: PracticeSnapshot,
    options: WriteOptions,
  ) => Records[R];
};

/** How a created record looks until the server's answer replaces it. */
export const provisionalRecordBuilders: RecordBuilders = {
  services: (fields, { now }) => ({
    online_bookable: true,
    archived: false,
    location: null,
    created_at: now.toISOString(),
    ...fields,
  }),
  clients: (fields, { now }) => ({
    last_name: '',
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
    created_at: now.toISOString(),
    last_visit_at: null,
    next_visit_at: null,
    last_service_id: null,
    visit_count: 0,
    due_cents: 0,
    ...fields,
  }),
  appointments: (fields, { now, practitioner, services, clients }, options) => {
    const service = services.find(({ id }) => id === fields.service_id);
    if (!service) throw new Error(`Unknown service: service_id=${fields.service_id}`);
    const client = clients.find(({ id }) => id === fields.client_id);
    return {
      status: 'booked',
      source: 'app',
      notes: null,
      cancel_reason: null,
      currency: practitioner.currency,
      client_name: client ? getFullName(client) : '',
      client_deleted: false,
      booked_name: null,
      booked_phone: null,
      series_id: null,
      reminder_enabled: options.notify_client ?? true,
      reminder_sent_at: null,
      email_failed: false,
      has_late_fee: false,
      unseen_change: null,
      paid_cents: 0,
      price_cents: service.price_cents,
      payment_state: service.price_cents === 0 ? 'paid' : 'unpaid',
      created_at: now.toISOString(),
      updated_at: now.toISOString(),
      ...fields,
      ends_at: fields.ends_at ?? addMinutes(fields.starts_at, service.duration_min),
    };
  },
  'time-off': (fields) => ({ label: null, ...fields }),
  'extra-hours': (fields) => fields,
};
