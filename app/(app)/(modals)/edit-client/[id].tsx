import type { ReactElement } from 'react';

import { ClientFormScreen } from '@/components/clients/ClientFormScreen';
import { ClientLoader } from '@/components/clients/ClientLoader';

export default function EditClientRoute(): ReactElement {
  return (
    <ClientLoader dismissal="close">
      {(client) => <ClientFormScreen client={client} />}
    </ClientLoader>
  );
}
