import { router, type Href } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';

export function ClientsMenuButton({ archivedCount }: { archivedCount: number }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function openRoute(href: Href): void {
    setIsOpen(false);
    router.push(href);
  }

  return (
    <>
      <IconButton
        icon="more-horizontal"
        label={t('clients.list.more')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('common.tabs.clients')} onClose={() => setIsOpen(false)}>
          <RowGroup>
            <Row
              icon="download"
              title={t('clients.list.import')}
              subtitle={t('clients.list.importHint')}
              onPress={() => openRoute('/import-clients')}
            />
            <Row
              icon="archive"
              title={t('clients.archive.title')}
              subtitle={t('clients.list.count', { count: archivedCount })}
              onPress={() => openRoute('/archived-clients')}
            />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
