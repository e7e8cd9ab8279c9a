import type { ReactElement } from 'react';

import { ClientLoader } from '@/components/clients/ClientLoader';
import { ClientNotesScreen } from '@/components/clients/ClientNotesScreen';

export default function ClientNotesRoute(): ReactElement {
  return (
    <ClientLoader dismissal="close">
      {(client) => <ClientNotesScreen client={client} />}
    </ClientLoader>
  );
}
