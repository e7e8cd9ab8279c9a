import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CardSegment } from '@/components/ui/CardSegment';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { searchOptions, type SearchOption } from '@/utils/regionOptions';

interface OptionSearchScreenProps {
  title: string;
  searchPlaceholder: string;
  listOptions: () => SearchOption[];
  selectedValue: string | null;
  onSelect: (value: string) => void;
  onClose: () => void;
}

export function OptionSearchScreen({
  title,
  searchPlaceholder,
  listOptions,
  selectedValue,
  onSelect,
  onClose,
}: OptionSearchScreenProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [options] = useState(listOptions);
  const [searchText, setSearchText] = useState('');
  const matches = searchOptions(options, searchText, selectedValue);

  return (
    <Screen
      isScrollable={false}
      header={<PageHeader title={title} dismissal="close" onDismiss={onClose} />}
    >
      <View className="px-5 pb-3 pt-2">
        <SearchField
          placeholder={searchPlaceholder}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <View role="radiogroup" aria-label={title} className="flex-1">
        <FlashList
          // Each search starts at the top of its results.
          key={searchText}
          data={matches}
          keyExtractor={(option) => option.value}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: insets.bottom }}
          ListEmptyComponent={
            <StatusMessage
              icon="search"
              title={t('settings.region.noMatch')}
              message={t('settings.region.noMatchHint')}
            />
          }
          renderItem={({ item, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === matches.length - 1}>
              <ChoiceRow
                role="radio"
                title={item.label}
                subtitle={item.detail}
                isSelected={item.value === selectedValue}
                onPress={() => onSelect(item.value)}
              />
            </CardSegment>
          )}
        />
      </View>
    </Screen>
  );
}
