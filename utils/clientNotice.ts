import type { Client } from '@/types/models';

/** Why a client can't be emailed, or null when they can. */
export function getEmailBlocker(client: Client): 'noEmail' | 'emailsOff' | null {
  if (client.email === null) return 'noEmail';
  return client.emails_enabled ? null : 'emailsOff';
}

/** Whether another of `clients` has the address of `client`, in any letter case. */
export function isEmailShared(client: Client, clients: Client[]): boolean {
  const email = client.email?.toLowerCase();
  if (email === undefined) return false;
  return clients.some((other) => other.id !== client.id && other.email?.toLowerCase() === email);
}
