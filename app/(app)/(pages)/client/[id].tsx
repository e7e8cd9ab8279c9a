import type { ReactElement } from 'react';

import { ClientLoader } from '@/components/clients/ClientLoader';
import { ClientScreen } from '@/components/clients/ClientScreen';

export default function ClientRoute(): ReactElement {
  return (
    <ClientLoader dismissal="back">{(client) => <ClientScreen client={client} />}</ClientLoader>
  );
}
