import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';

import { ClientRowView } from '@/components/clients/ClientRow';
import { CardSegment } from '@/components/ui/CardSegment';
import type { Client } from '@/types/models';

interface ClientListCellProps {
  client: Client;
  isFirst: boolean;
  isLast: boolean;
  getSubtitle: (client: Client) => string;
}

function openClient({ id }: Client): void {
  router.push(`/client/${id}`);
}

/** Memoized, so that a client who stays among the matches of a search does not render again. */
export const ClientListCell = memo(function ClientListCell({
  client,
  isFirst,
  isLast,
  getSubtitle,
}: ClientListCellProps): ReactElement {
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ClientRowView client={client} subtitle={getSubtitle(client)} onPress={openClient} />
    </CardSegment>
  );
});
