import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClientList } from '@/components/clients/ClientList';
import { ClientsActions } from '@/components/clients/ClientsActions';
import { ClientsEmptyState } from '@/components/clients/ClientsEmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { TitleHeader } from '@/components/ui/TitleHeader';
import { useClientSearch } from '@/hooks/clients/useClientSearch';
import { useClients } from '@/hooks/data/useClients';
import { groupByInitial } from '@/utils/clientListItems';

export function ClientsScreen(): ReactElement {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  // Not deferred: FlashList stores its props while rendering, so an interrupted render breaks it.
  const searchText = typedText.trim();
  const { data: allClients } = useClients();
  const query = useClientSearch(searchText);
  const { data: matches } = query;
  const isSearching = searchText !== '';
  const hasClients = Boolean(allClients?.length);
  const archivedCount = useMemo(
    () => allClients?.filter(({ archived }) => archived).length ?? 0,
    [allClients],
  );

  const sections = useMemo(() => {
    if (!matches) return [];
    const activeClients = matches.filter(({ archived }) => !archived);
    if (!isSearching) return groupByInitial(activeClients);
    return [
      { title: null, clients: activeClients },
      { title: t('clients.archive.section'), clients: matches.filter(({ archived }) => archived) },
    ];
  }, [matches, isSearching, t]);
  const shownCount = sections.reduce((count, { clients }) => count + clients.length, 0);

  function describeCount(): string {
    if (isSearching) return t('clients.list.matchCount', { count: shownCount });
    if (!hasClients) return t('clients.list.none');
    return t('clients.list.count', { count: shownCount });
  }

  const header = (
    <>
      <TitleHeader
        title={t('common.tabs.clients')}
        subtitle={matches && describeCount()}
        actions={<ClientsActions hasClients={hasClients} archivedCount={archivedCount} />}
      />
      {(hasClients || typedText !== '') && (
        <View className="px-5 pb-2 pt-1">
          <SearchField
            placeholder={t('clients.list.search')}
            value={typedText}
            onChangeText={setTypedText}
          />
        </View>
      )}
    </>
  );

  const emptyState =
    shownCount === 0 ? (
      <ClientsEmptyState searchText={searchText} hasArchivedClients={archivedCount > 0} />
    ) : undefined;
  // A search without a match keeps the list mounted, since mounting it takes several layout passes.
  const hasList = matches !== undefined && (isSearching || shownCount > 0);

  return (
    <Screen header={header} isScrollable={!hasList} onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={<RowsSkeleton rowCount={7} />}>
        {() =>
          hasList ? (
            <ClientList
              sections={sections}
              searchText={searchText}
              emptyState={emptyState}
              onRefresh={query.refetch}
            />
          ) : (
            emptyState
          )
        }
      </QueryContent>
    </Screen>
  );
}
