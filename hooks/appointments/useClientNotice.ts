import { useState } from 'react';

import { useClients } from '@/hooks/data/useClients';
import type { Client } from '@/types/models';
import { isEmailShared } from '@/utils/clientNotice';

export interface ClientNotice {
  client: Client | undefined;
  isShared: boolean;
  /** The value for `notify_client`. */
  isOn: boolean;
  setIsOn: (isOn: boolean) => void;
}

/** The state of "Email the client". It starts off for an address that another client has too. */
export function useClientNotice(clientId: string | undefined): ClientNotice {
  const clients = useClients().data;
  const [choice, setChoice] = useState<{ clientId: string | undefined; isOn: boolean }>();
  const client = clients?.find(({ id }) => id === clientId);
  const isShared = client !== undefined && isEmailShared(client, clients ?? []);
  // Without the client list the switch can't be shown, so nothing is sent.
  const isOnByDefault = clients !== undefined && !isShared;
  return {
    client,
    isShared,
    isOn: choice && choice.clientId === clientId ? choice.isOn : isOnByDefault,
    setIsOn: (isOn) => setChoice({ clientId, isOn }),
  };
}
