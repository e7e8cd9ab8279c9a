import Joi from 'joi';

import type { Client } from '@/types/models';
import { formatTypedDate, parseTypedDate } from '@/utils/birthDates';
import type { ClientIdentity } from '@/utils/clientDuplicates';
import type { LocalDate } from '@/utils/dates';
import { allowNotes } from '@/utils/notesSchema';
import { formatPhoneNumber, parsePhoneNumber } from '@/utils/phone';
import {
  allowEmail,
  allowPhone,
  allowText,
  MAX_CLIENT_NAME_LENGTH,
  requireText,
} from '@/utils/validation';

export type ClientFields = ClientIdentity & Pick<Client, 'notes'>;
export type ClientFormValues = Record<keyof ClientFields, string>;

/** How the practitioner types phone numbers and dates. */
export interface InputFormats {
  country: string | null;
  datePattern: string;
}

const EMPTY_VALUES: ClientFormValues = {
  first_name: '',
  last_name: '',
  phone: '',
  email: '',
  birth_date: '',
  notes: '',
};

export function buildClientSchema(
  { country, datePattern }: InputFormats,
  today: LocalDate,
  messages: { 'date.invalid': string; 'date.future': string },
): Joi.ObjectSchema {
  return Joi.object({
    first_name: requireText(MAX_CLIENT_NAME_LENGTH),
    last_name: allowText(MAX_CLIENT_NAME_LENGTH).default(''),
    phone: allowPhone(country),
    email: allowEmail(),
    birth_date: allowText(datePattern.length)
      .custom((text: string, helpers) => {
        const date = parseTypedDate(text, datePattern);
        if (date === null) return helpers.error('date.invalid');
        return date > today ? helpers.error('date.future') : date;
      })
      .messages(messages),
    notes: allowNotes(),
  });
}

export function convertClientToValues(client: Client, formats: InputFormats): ClientFormValues {
  return {
    first_name: client.first_name,
    last_name: client.last_name,
    phone: client.phone ? formatPhoneNumber(client.phone, formats.country) : '',
    email: client.email ?? '',
    birth_date: client.birth_date ? formatTypedDate(client.birth_date, formats.datePattern) : '',
    notes: client.notes,
  };
}

/** Puts a search that found nobody in the field that it resembles. */
export function convertSearchToValues(searchText: string): ClientFormValues {
  const text = searchText.trim();
  if (text.includes('@')) return { ...EMPTY_VALUES, email: text };
  if (/^[+(\d]/.test(text)) return { ...EMPTY_VALUES, phone: text };
  const [firstName = '', ...otherNames] = text.split(/\s+/);
  return { ...EMPTY_VALUES, first_name: firstName, last_name: otherNames.join(' ') };
}

/** What is typed so far. An incomplete phone number or date counts as none. */
export function parseIdentity(
  {
    first_name = '',
    last_name = '',
    email = '',
    phone = '',
    birth_date = '',
  }: Partial<ClientFormValues>,
  { country, datePattern }: InputFormats,
): ClientIdentity {
  return {
    first_name,
    last_name,
    email: email.trim() || null,
    phone: parsePhoneNumber(phone, country),
    birth_date: parseTypedDate(birth_date, datePattern),
  };
}

export function getClientNotesDraftKey(clientId: string): string {
  return `client-notes/${clientId}`;
}
