import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DueBadge } from '@/components/clients/DueBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { useVisitSummary } from '@/hooks/clients/useVisitSummary';
import type { Client } from '@/types/models';
import { getFullName, joinDetails } from '@/utils/text';

interface ClientRowProps {
  client: Client;
  onPress: (client: Client) => void;
  /** Replaces the amount due and the chevron. */
  trailing?: ReactNode;
}

export const ClientRow = memo(function ClientRow({
  client,
  onPress,
  trailing,
}: ClientRowProps): ReactElement {
  const { t } = useTranslation();
  const visitSummary = useVisitSummary(client);
  const name = getFullName(client);
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      subtitle={joinDetails(client.archived && t('clients.archivedMark'), visitSummary)}
      trailing={
        trailing ?? (client.due_cents > 0 ? <DueBadge dueCents={client.due_cents} /> : null)
      }
      onPress={() => onPress(client)}
    />
  );
});
