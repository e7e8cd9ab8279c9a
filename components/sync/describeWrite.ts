import { t } from 'i18next';

import type { IconName } from '@/components/ui/Icon';
import type { RecordWrite, Write } from '@/types/writes';
import type { Formatter } from '@/utils/formatter';
import { getFullName, joinDetails } from '@/utils/text';

export const WRITE_ICONS: Record<Write['resource'], IconName> = {
  practitioner: 'briefcase',
  services: 'tag',
  clients: 'user',
  appointments: 'calendar',
  availability: 'clock',
  'time-off': 'sun',
  'extra-hours': 'clock',
  payments: 'credit-card',
  activity: 'bell',
};

export function formatDateTime(instant: string, formatter: Formatter): string {
  return `${formatter.formatInstantDate(instant, 'medium')}, ${formatter.formatTime(instant)}`;
}

function describeAppointmentAction({ action, fields }: RecordWrite): string {
  if (action === 'create') return t('sync.write.appointments.create');
  if (fields.status === 'cancelled') return t('sync.write.appointments.cancel');
  return t(`sync.write.appointments.${'starts_at' in fields ? 'move' : 'update'}`);
}

/** What the user did: "Appointment move". */
export function describeWriteAction(write: Write): string {
  switch (write.resource) {
    case 'appointments':
      return describeAppointmentAction(write);
    case 'practitioner':
    case 'payments':
    case 'availability':
    case 'activity':
      return t(`sync.write.${write.resource}`);
    default:
      return t(`sync.write.${write.resource}.${write.action}`);
  }
}

/** Which record it was done to: "Camille Roux · Tue 12 Jan, 14:00". */
export function describeWriteSubject(write: Write, formatter: Formatter): string | undefined {
  switch (write.resource) {
    case 'appointments':
      return joinDetails(
        write.record.client_name,
        formatDateTime(write.record.starts_at, formatter),
      );
    case 'clients':
      return getFullName(write.record);
    case 'services':
      return write.record.name;
    case 'time-off':
      return joinDetails(write.record.label, formatDateTime(write.record.starts_at, formatter));
    case 'extra-hours':
      return formatter.formatDate(write.record.date, 'long');
    case 'payments': {
      const { client_name, amount_cents, currency } = write.record;
      return joinDetails(client_name, formatter.formatMoney(amount_cents, currency));
    }
    default:
      return undefined;
  }
}
