import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { memo, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ClientRow } from '@/components/clients/ClientRow';
import { CardSegment } from '@/components/ui/CardSegment';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { Section } from '@/components/ui/Section';
import type { Client } from '@/types/models';
import { flattenSections, type ClientListItem, type ClientSection } from '@/utils/clientListItems';

/** Clears the raised button of the tab bar. */
const BOTTOM_PADDING = 32;
/** FlashList would otherwise follow the first visible row from one search result to the next. */
const DISABLED_POSITION_TRACKING = { disabled: true };

interface ClientListProps {
  sections: ClientSection[];
  /** The list returns to its top when this changes. */
  searchText?: string;
  onRefresh: () => unknown;
}

function openClient({ id }: Client): void {
  router.push(`/client/${id}`);
}

function getItemKey({ key }: ClientListItem): string {
  return key;
}

function getItemType({ type }: ClientListItem): string {
  return type;
}

function renderItem({ item }: { item: ClientListItem }): ReactElement {
  return item.type === 'heading' ? (
    <View className="px-5 pb-2">
      <Section title={item.title} />
    </View>
  ) : (
    <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
      <ClientRow client={item.client} onPress={openClient} />
    </CardSegment>
  );
}

export const ClientList = memo(function ClientList({
  sections,
  searchText,
  onRefresh,
}: ClientListProps): ReactElement {
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<ClientListItem>>(null);
  const items = useMemo(() => flattenSections(sections), [sections]);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [searchText]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      maintainVisibleContentPosition={DISABLED_POSITION_TRACKING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={{ paddingTop: 8, paddingBottom: BOTTOM_PADDING + insets.bottom }}
    />
  );
});
