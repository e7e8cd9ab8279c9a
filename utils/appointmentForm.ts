import Joi from 'joi';

import type { Client, Service } from '@/types/models';
import { allowNotes } from '@/utils/notesSchema';
import {
  allowEmail,
  allowPhone,
  allowText,
  MAX_CLIENT_NAME_LENGTH,
  requireAmount,
} from '@/utils/validation';

const MAX_REASON_LENGTH = 1000;
const RECENT_CLIENT_COUNT = 5;

const optionalNotesSchema = Joi.object({ notes: allowNotes().empty('').default(null) });
export const cancellationSchema = Joi.object({ cancel_reason: allowText(MAX_REASON_LENGTH) });

/** What the appointment form asks of a client whom it creates. */
export type ContactFields = Pick<Client, 'phone' | 'email'>;
export type NewAppointmentFields = ContactFields & { notes: string | null };
export type NewAppointmentValues = Record<keyof NewAppointmentFields, string>;

export function createNewAppointmentSchema(country: string | null): Joi.ObjectSchema {
  return optionalNotesSchema.keys({ phone: allowPhone(country), email: allowEmail() });
}

export function createEditSchema(currency: string, locale: string): Joi.ObjectSchema {
  return optionalNotesSchema
    .concat(cancellationSchema)
    .keys({ price_cents: requireAmount(currency, locale, { allowZero: true }) });
}

/** Shared by the notes editor and the edit form, so that either restores the other's draft. */
export function getNotesDraftKey(appointmentId: string): string {
  return `appointment-notes/${appointmentId}`;
}

/** The first word is the first name, and the rest is the last name. */
export function splitFullName(name: string): Pick<Client, 'first_name' | 'last_name'> {
  const [firstName = '', ...otherWords] = name.trim().split(/\s+/);
  return { first_name: firstName, last_name: otherWords.join(' ') };
}

/** Whether search text can name a new client. A phone number or an email address can't. */
export function classifyClientName(text: string): 'valid' | 'tooLong' | 'notAName' {
  if (!/[^\d\s+()./-]/.test(text) || text.includes('@')) return 'notAName';
  const parts = Object.values(splitFullName(text));
  return parts.some((part) => part.length > MAX_CLIENT_NAME_LENGTH) ? 'tooLong' : 'valid';
}

/** The clients seen most recently. One without a visit counts from the day they were added. */
export function listRecentClients(clients: Client[]): Client[] {
  return clients
    .filter(({ archived }) => !archived)
    .map((client) => ({ client, seenAt: Date.parse(client.last_visit_at ?? client.created_at) }))
    .sort((first, second) => second.seenAt - first.seenAt)
    .slice(0, RECENT_CLIENT_COUNT)
    .map(({ client }) => client);
}

export function findActiveService(
  services: Service[],
  serviceId?: string | null,
): Service | undefined {
  return services.find(({ id, archived }) => id === serviceId && !archived);
}
