import type { Client } from '@/types/models';
import { normalizeWords } from '@/utils/clientNames';
import { parsePhonePrefix } from '@/utils/phone';
import { getFullName } from '@/utils/text';

/** A shorter term must start a word, or "ma" would find every address at gmail.com. */
const MIN_INFIX_LENGTH = 4;
const PHONE_TOKEN = /^[\d+()./-]+$/;
const NON_LETTER_INITIAL = '#';

export interface ClientIndexEntry {
  client: Client;
  /** The first letter of the last name, or of the first name without one; otherwise `#`. */
  initial: string;
  sortKey: string;
  /** The name's words in alphabetical order, so that it is equal for swapped names. */
  nameKey: string;
  /** The words of the name and of the email's local part, each after a space. */
  words: string;
  /** `words` and the whole email address. */
  fullText: string;
}

// A client keeps its identity until it is edited, so an edit normalizes one client again.
const entriesByClient = new WeakMap<Client, ClientIndexEntry>();

export function buildNameKey(name: string): string {
  return normalizeWords(name).split(' ').sort().join(' ');
}

function buildIndexEntry(client: Client): ClientIndexEntry {
  const sortName = normalizeWords(`${client.last_name} ${client.first_name}`);
  const firstCharacter = sortName.charAt(0);
  const isLetter = firstCharacter.toUpperCase() !== firstCharacter;
  const email = normalizeWords(client.email ?? '');
  // "obrien" finds O'Brien.
  const joinedLastName = normalizeWords(client.last_name).replaceAll(' ', '');
  const words = ` ${normalizeWords(getFullName(client))} ${joinedLastName} ${email.split('@')[0]}`;
  return {
    client,
    initial: isLetter ? firstCharacter.toUpperCase() : NON_LETTER_INITIAL,
    sortKey: `${isLetter ? 0 : 1}${sortName} ${client.id}`,
    nameKey: buildNameKey(sortName),
    words,
    fullText: `${words} ${email}`,
  };
}

export function getIndexEntry(client: Client): ClientIndexEntry {
  const cachedEntry = entriesByClient.get(client);
  if (cachedEntry) return cachedEntry;
  const entry = buildIndexEntry(client);
  entriesByClient.set(client, entry);
  return entry;
}

/** Sorted by last name, then by first name. */
export function buildClientIndex(clients: readonly Client[]): ClientIndexEntry[] {
  return clients.map(getIndexEntry).sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1));
}

type Matcher = (entry: ClientIndexEntry) => boolean;

function createWordMatcher(term: string): Matcher {
  if (term.length >= MIN_INFIX_LENGTH || term.includes('@')) {
    return ({ fullText }) => fullText.includes(term);
  }
  const wordPrefix = ` ${term}`;
  return ({ words }) => words.includes(wordPrefix);
}

/** Converts the search text once, since parsing every stored number would take seconds. */
function createPhoneMatcher(text: string, country: string | null): Matcher {
  const digits = text.replace(/\D/g, '');
  const e164Prefix = parsePhonePrefix(text, country);
  // Without its trunk prefix, a foreign number in national form is part of its E.164 form.
  const significantDigits = digits.replace(/^0+/, '');
  const infix = significantDigits.length > MIN_INFIX_LENGTH ? significantDigits : digits;
  return ({ client: { phone }, words }) =>
    words.includes(digits) ||
    (phone !== null &&
      (phone.includes(infix) || (e164Prefix !== null && phone.startsWith(e164Prefix))));
}

/**
 * The clients that match every word of `searchText`, in the order of `index`. `country` completes
 * a phone number in national form.
 */
export function searchClients(
  index: readonly ClientIndexEntry[],
  searchText: string,
  country: string | null,
): Client[] {
  const tokens = searchText.trim().split(/\s+/);
  const phoneText = tokens.filter((token) => PHONE_TOKEN.test(token)).join('');
  const matchers = tokens
    .filter((token) => !PHONE_TOKEN.test(token))
    .map((token) => createWordMatcher(normalizeWords(token)));
  if (phoneText !== '') matchers.push(createPhoneMatcher(phoneText, country));
  return index
    .filter((entry) => matchers.every((isMatch) => isMatch(entry)))
    .map(({ client }) => client);
}
