import type { Client } from '@/types/models';
import { splitFullName } from '@/utils/appointmentForm';
import { allowEmail } from '@/utils/validation';

/** A client as "Email the client" needs them. One who is not stored yet has no `id`. */
export type Recipient = Pick<
  Client,
  'first_name' | 'last_name' | 'email' | 'phone' | 'emails_enabled'
> & { id?: string };

/** Undefined until `emailText` is a complete address. */
export function buildNewRecipient(name: string, emailText: string): Recipient | undefined {
  const email = emailText.trim();
  if (email === '' || allowEmail().validate(email).error) return undefined;
  return { ...splitFullName(name), email, phone: null, emails_enabled: true };
}

/** Why a client can't be emailed, or null when they can. */
export function getEmailBlocker(client: Recipient): 'noEmail' | 'emailsOff' | null {
  if (client.email === null) return 'noEmail';
  return client.emails_enabled ? null : 'emailsOff';
}

/** Whether another of `clients` has the address of `client`, in any letter case. */
export function isEmailShared(client: Recipient, clients: Client[]): boolean {
  const email = client.email?.toLowerCase();
  if (email === undefined) return false;
  return clients.some((other) => other.id !== client.id && other.email?.toLowerCase() === email);
}
