import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportFooter } from '@/components/clientImport/ImportFooter';
import { PageHeader } from '@/components/ui/PageHeader';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';
import type { ClientImport } from '@/hooks/clientImport/useClientImport';

const SOURCES = [
  { key: 'spreadsheet', icon: 'grid' },
  { key: 'contacts', icon: 'smartphone' },
  { key: 'product', icon: 'repeat' },
] as const;

export function ImportFileStep({ clientImport }: { clientImport: ClientImport }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={<PageHeader title={t('clientImport.title')} dismissal="close" />}
      footer={
        <ImportFooter
          clientImport={clientImport}
          icon="folder"
          label={t('clientImport.start.choose')}
          onPress={clientImport.pickFile}
        />
      }
    >
      <StatusMessage
        icon="download"
        title={t('clientImport.start.title')}
        message={t('clientImport.start.message')}
      />
      <RowGroup>
        {SOURCES.map(({ key, icon }) => (
          <Row
            key={key}
            icon={icon}
            title={t(`clientImport.start.${key}`)}
            subtitle={t(`clientImport.start.${key}Hint`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
