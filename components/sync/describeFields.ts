import { t } from 'i18next';

import { formatDateTime } from '@/components/sync/describeWrite';
import type { Appointment, Client, Payment, Practitioner, Service } from '@/types/models';
import type { Resource, UpdateFields } from '@/types/resources';
import { getTimezoneCity } from '@/utils/dates';
import type { Formatter } from '@/utils/formatter';
import { getFullName } from '@/utils/text';

type FieldName = { [R in Resource]: keyof UpdateFields[R] }[Resource];
type Status = (Appointment | Payment)['status'];

export interface FieldContext {
  formatter: Formatter;
  currency: string;
  clients: Client[];
  services: Service[];
}

export interface FieldDescription {
  label: string;
  value: string;
}

function describeValue(name: FieldName, value: unknown, context: FieldContext): string {
  const { formatter, currency, clients, services } = context;
  if (value === null || value === '') return t('sync.value.empty');
  if (typeof value === 'boolean') return t(value ? 'sync.value.on' : 'sync.value.off');
  const text = String(value);

  switch (name) {
    case 'starts_at':
    case 'ends_at':
      return formatDateTime(text, formatter);
    case 'date':
    case 'birth_date':
      return formatter.formatDate(text, 'shortWithYear');
    case 'start_time':
    case 'end_time':
      return formatter.formatLocalTime(text);
    case 'price_cents':
      return formatter.formatMoney(Number(value), currency);
    case 'timezone':
      return getTimezoneCity(text);
    case 'status':
      return t(`sync.status.${value as Status}`);
    case 'profession':
      return t(`common.profession.${value as Practitioner['profession']}`);
    case 'service_id':
      return services.find(({ id }) => id === value)?.name ?? t('sync.value.notSaved');
    case 'client_id': {
      const client = clients.find(({ id }) => id === value);
      return client ? getFullName(client) : t('sync.value.notSaved');
    }
    case 'colour':
    case 'country':
    case 'language':
    case 'payment_account_id':
      // Codes that mean nothing to a reader.
      return t('sync.value.chosen');
    default:
      return text;
  }
}

/** Request fields as a reader knows them. */
export function describeFields(
  fields: Record<string, unknown>,
  context: FieldContext,
): FieldDescription[] {
  return (Object.keys(fields) as FieldName[]).map((name) => ({
    label: t(`sync.field.${name}`),
    value: describeValue(name, fields[name], context),
  }));
}
