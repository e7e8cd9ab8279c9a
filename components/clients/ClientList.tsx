import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ClientListCell } from '@/components/clients/ClientListCell';
import { ListActivity } from '@/components/shell/ListActivity';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { Section } from '@/components/ui/Section';
import { useClientSubtitle } from '@/hooks/clients/useClientSubtitle';
import { flattenSections, type ClientListItem, type ClientSection } from '@/utils/clientListItems';

/** Clears the raised button of the tab bar. */
const BOTTOM_PADDING = 32;
/** FlashList would otherwise follow the first visible row from one search result to the next. */
const DISABLED_POSITION_TRACKING = { disabled: true };
/** FlashList renders twice this many points off screen, and a keystroke can replace every row. */
const DRAW_DISTANCE = 150;

interface ClientListProps {
  sections: ClientSection[];
  /** The list returns to its top when this changes. */
  searchText?: string;
  /** Shown while `sections` holds no client. */
  emptyState?: ReactElement;
  onRefresh: () => unknown;
}

function getItemKey({ key }: ClientListItem): string {
  return key;
}

function getItemType({ type }: ClientListItem): string {
  return type;
}

export const ClientList = memo(function ClientList({
  sections,
  searchText,
  emptyState,
  onRefresh,
}: ClientListProps): ReactElement {
  const insets = useSafeAreaInsets();
  const getSubtitle = useClientSubtitle();
  const listRef = useRef<FlashListRef<ClientListItem>>(null);

  // With every prop memoized, FlashList skips a keystroke that leaves `sections` unchanged.
  const items = useMemo(() => flattenSections(sections), [sections]);
  const refreshControl = useMemo(() => <PullToRefresh onRefresh={onRefresh} />, [onRefresh]);
  const contentStyle = useMemo(
    () => ({ paddingTop: 8, paddingBottom: BOTTOM_PADDING + insets.bottom }),
    [insets.bottom],
  );
  const renderItem = useCallback(
    ({ item }: { item: ClientListItem }) =>
      item.type === 'heading' ? (
        <View className="px-5 pb-2">
          <Section title={item.title} />
        </View>
      ) : (
        <ClientListCell
          client={item.client}
          isFirst={item.isFirst}
          isLast={item.isLast}
          getSubtitle={getSubtitle}
        />
      ),
    [getSubtitle],
  );

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [searchText]);

  return (
    <ListActivity>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        ListEmptyComponent={emptyState}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={DISABLED_POSITION_TRACKING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={contentStyle}
      />
    </ListActivity>
  );
});
