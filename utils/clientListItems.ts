import type { Client } from '@/types/models';
import { getIndexEntry } from '@/utils/clientSearch';

export interface ClientSection {
  /** Null for a card without a heading. */
  title: string | null;
  clients: Client[];
}

export type ClientListItem =
  | { type: 'heading'; key: string; title: string }
  | { type: 'client'; key: string; client: Client; isFirst: boolean; isLast: boolean };

/** `clients` must be in the order of the search index. */
export function groupByInitial(clients: readonly Client[]): ClientSection[] {
  const sections: ClientSection[] = [];
  for (const client of clients) {
    const { initial } = getIndexEntry(client);
    const lastSection = sections.at(-1);
    if (lastSection?.title === initial) lastSection.clients.push(client);
    else sections.push({ title: initial, clients: [client] });
  }
  return sections;
}

/** Leaves out the sections that have no client. */
export function flattenSections(sections: readonly ClientSection[]): ClientListItem[] {
  const items: ClientListItem[] = [];
  for (const { title, clients } of sections) {
    if (title !== null && clients.length > 0) items.push({ type: 'heading', key: title, title });
    clients.forEach((client, index) => {
      const isLast = index === clients.length - 1;
      items.push({ type: 'client', key: client.id, client, isFirst: index === 0, isLast });
    });
  }
  return items;
}
