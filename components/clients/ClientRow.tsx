import type { ReactElement, ReactNode } from 'react';

import { DueBadge } from '@/components/clients/DueBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { useClientSubtitle } from '@/hooks/clients/useClientSubtitle';
import type { Client } from '@/types/models';
import { getFullName } from '@/utils/text';

interface ClientRowProps {
  client: Client;
  onPress: (client: Client) => void;
  /** Replaces the amount due and the chevron. */
  trailing?: ReactNode;
}

export function ClientRow(props: ClientRowProps): ReactElement {
  const getSubtitle = useClientSubtitle();
  return <ClientRowView {...props} subtitle={getSubtitle(props.client)} />;
}

/** For a long list, which calls `useClientSubtitle` once for all its rows. */
export function ClientRowView({
  client,
  subtitle,
  onPress,
  trailing,
}: ClientRowProps & { subtitle: string }): ReactElement {
  const name = getFullName(client);
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      subtitle={subtitle}
      trailing={
        trailing ?? (client.due_cents > 0 ? <DueBadge dueCents={client.due_cents} /> : null)
      }
      onPress={() => onPress(client)}
    />
  );
}
