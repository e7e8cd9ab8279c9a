import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientList } from '@/components/clients/ClientList';
import { Button } from '@/components/ui/Button';
import { PageHeader } from '@/components/ui/PageHeader';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useClientSearch } from '@/hooks/clients/useClientSearch';
import { navigateBack } from '@/services/navigation';
import { groupByInitial } from '@/utils/clientListItems';

export function ArchivedClientsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useClientSearch('');
  const sections = useMemo(
    () => groupByInitial(query.data?.filter(({ archived }) => archived) ?? []),
    [query.data],
  );
  return (
    <Screen
      header={<PageHeader title={t('clients.archive.title')} />}
      isScrollable={sections.length === 0}
    >
      <QueryContent query={query}>
        {() =>
          sections.length > 0 ? (
            <ClientList sections={sections} onRefresh={query.refetch} />
          ) : (
            <StatusMessage
              icon="archive"
              title={t('clients.archive.emptyTitle')}
              message={t('clients.archive.emptyMessage')}
            >
              <Button label={t('clients.archive.backToList')} onPress={navigateBack} />
            </StatusMessage>
          )
        }
      </QueryContent>
    </Screen>
  );
}
