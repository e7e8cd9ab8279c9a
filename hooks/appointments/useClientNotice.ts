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

/** A new client is matched by name, since they get an id during a save that can fail. */
function isSameRecipient(previous: Recipient, current: Recipient): boolean {
  return previous.id ? previous.id === current.id : getFullName(previous) === getFullName(current);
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
  const [choice, setChoice] = useState<{ client: Recipient; isOn: boolean }>();
  const client = clients?.find(({ id }) => id === clientId) ?? newRecipient;
  const isShared = client !== undefined && isEmailShared(client, clients ?? []);
  // Without the client list the switch can't be shown, so nothing is sent.
  const isOnByDefault = clients !== undefined && !isShared;
  return {
    client,
    isShared,
    isOn: choice && client && isSameRecipient(choice.client, client) ? choice.isOn : isOnByDefault,
    setIsOn: (isOn) => setChoice(client && { client, isOn }),
  };
}
