import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteClientSheet } from '@/components/clients/DeleteClientSheet';
import { ClientExportRow } from '@/components/dataExport/ClientExportRow';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useClientArchiving } from '@/hooks/clients/useClientArchiving';
import type { Client } from '@/types/models';

export function ClientRecordActions({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const toggleArchived = useClientArchiving(client);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  return (
    <Section title={t('clients.detail.record')}>
      <RowGroup>
        <ClientExportRow clientId={client.id} />
        <Row
          icon={client.archived ? 'rotate-ccw' : 'archive'}
          title={t(client.archived ? 'clients.archive.restore' : 'clients.archive.archive')}
          subtitle={client.archived ? undefined : t('clients.archive.archiveHint')}
          onPress={() => toggleArchived()}
        />
        <Row
          icon="trash-2"
          isDestructive
          title={t('clients.deletion.action')}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </RowGroup>
      {isConfirmingDeletion && (
        <DeleteClientSheet client={client} onClose={() => setIsConfirmingDeletion(false)} />
      )}
    </Section>
  );
}
