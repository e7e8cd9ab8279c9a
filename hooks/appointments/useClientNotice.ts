import { useState } from 'react';

import { useClients } from '@/hooks/data/useClients';
import { isEmailShared, type Recipient } from '@/utils/clientNotice';
import { getFullName } from '@/utils/text';

export interface ClientNotice {
  client: Recipient | undefined;
  isShared: boolean;
  /** The value for `notify_client`. */
  isOn: boolean;
  setIsOn: (isOn: boolean) => void;
}

/**
 * The state of "Email the client". It starts off for an address that another client has too.
 * `newRecipient` stands for a client who is not stored yet.
 */
export function useClientNotice(
  clientId: string | undefined,
  newRecipient?: Recipient,
): ClientNotice {
  const clients = useClients().data;
  const [choice, setChoice] = useState<{ name: string | undefined; isOn: boolean }>();
  const client = clients?.find(({ id }) => id === clientId) ?? newRecipient;
  // The choice follows the name, since a new client gets an id during a save that can fail.
  const name = client && getFullName(client);
  const isShared = client !== undefined && isEmailShared(client, clients ?? []);
  // Without the client list the switch can't be shown, so nothing is sent.
  const isOnByDefault = clients !== undefined && !isShared;
  return {
    client,
    isShared,
    isOn: choice && choice.name === name ? choice.isOn : isOnByDefault,
    setIsOn: (isOn) => setChoice({ name, isOn }),
  };
}
