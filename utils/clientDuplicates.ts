import type { Client } from '@/types/models';
import { buildNameKey, getIndexEntry } from '@/utils/clientSearch';
import { getFullName } from '@/utils/text';

export type ClientIdentity = Pick<
  Client,
  'first_name' | 'last_name' | 'email' | 'phone' | 'birth_date'
>;

export interface LikelyDuplicate {
  client: Client;
  /** The strongest of the fields that match. */
  matchedField: 'name' | 'email' | 'phone';
}

/**
 * The `clients` who may be the person in `identity`, name matches first. Another birth date rules a
 * client out, since it tells namesakes and family members apart.
 */
export function findLikelyDuplicates(
  clients: readonly Client[],
  identity: ClientIdentity,
): LikelyDuplicate[] {
  const nameKey = buildNameKey(getFullName(identity));
  const email = identity.email?.toLowerCase();

  function findMatchedField(client: Client): LikelyDuplicate['matchedField'] | null {
    if (client.birth_date && identity.birth_date && client.birth_date !== identity.birth_date) {
      return null;
    }
    if (nameKey !== '' && getIndexEntry(client).nameKey === nameKey) return 'name';
    if (email && client.email?.toLowerCase() === email) return 'email';
    return identity.phone && client.phone === identity.phone ? 'phone' : null;
  }

  const duplicates: LikelyDuplicate[] = [];
  for (const client of clients) {
    const matchedField = findMatchedField(client);
    if (matchedField === 'name') duplicates.unshift({ client, matchedField });
    else if (matchedField) duplicates.push({ client, matchedField });
  }
  return duplicates;
}
