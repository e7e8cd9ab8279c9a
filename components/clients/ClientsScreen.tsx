import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClientList } from '@/components/clients/ClientList';
import { ClientsEmptyState } from '@/components/clients/ClientsEmptyState';
import { ClientsMenuButton } from '@/components/clients/ClientsMenuButton';
import { IconButton } from '@/components/ui/IconButton';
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
  const { data: allClients = [] } = useClients();
  const query = useClientSearch(searchText);
  const { data: matches } = query;
  const isSearching = searchText !== '';
  const archivedCount = allClients.filter(({ archived }) => archived).length;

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
    if (allClients.length === 0) return t('clients.list.none');
    return t('clients.list.count', { count: shownCount });
  }

  const header = (
    <>
      <TitleHeader
        title={t('common.tabs.clients')}
        subtitle={matches && describeCount()}
        actions={
          <>
            {allClients.length > 0 && <ClientsMenuButton archivedCount={archivedCount} />}
            <IconButton
              icon="plus"
              label={t('clients.form.newTitle')}
              onPress={() => router.push('/new-client')}
            />
          </>
        }
      />
      {(allClients.length > 0 || typedText !== '') && (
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

  return (
    <Screen header={header} isScrollable={shownCount === 0} onRefresh={query.refetch}>
      <QueryContent query={query} skeleton={<RowsSkeleton rowCount={7} />}>
        {() =>
          shownCount > 0 ? (
            <ClientList sections={sections} searchText={searchText} onRefresh={query.refetch} />
          ) : (
            <ClientsEmptyState searchText={searchText} hasArchivedClients={archivedCount > 0} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
