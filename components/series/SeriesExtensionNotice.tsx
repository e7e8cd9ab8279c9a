import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MAX_HEADER_FONT_SCALE } from '@/constants/navigation';
import { useClients } from '@/hooks/data/useClients';
import { useIsOffline } from '@/hooks/data/useSyncState';
import { useActiveSeries } from '@/hooks/series/seriesQueries';
import { useDeclineExtension } from '@/hooks/series/useDeclineExtension';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import { getFullName } from '@/utils/text';

/** Offers to extend the series that ends soonest, among those that are due. */
export function SeriesExtensionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = usePracticeFormatter();
  const isOffline = useIsOffline();
  const decline = useDeclineExtension();
  const series = useActiveSeries().data?.find(({ needs_extension }) => needs_extension);
  const client = useClients().data?.find(({ id }) => id === series?.client_id);
  if (isOffline || !series?.last_date || !client) return null;

  return (
    <View className="flex-row items-center rounded-control bg-primary-subtle">
      <Pressable
        role="button"
        onPress={() => router.push(`/extend-series/${series.id}`)}
        className="min-h-11 flex-1 flex-row items-center gap-2.5 py-1.5 pl-3.5 active:opacity-60"
      >
        <Icon name="repeat" size={16} color="primary-strong" />
        <View className="flex-1 flex-row flex-wrap justify-between gap-x-2.5">
          <Text
            variant="secondary"
            color="primary-strong"
            numberOfLines={4}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            className="shrink"
          >
            {t('series.extension.offer', {
              name: getFullName(client),
              date: formatDate(series.last_date, 'short'),
            })}
          </Text>
          <Text
            variant="secondary"
            weight="semibold"
            color="primary-strong"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            className="underline"
          >
            {t('series.extension.action')}
          </Text>
        </View>
      </Pressable>
      <IconButton
        icon="x"
        variant="plain"
        label={t('series.extension.decline')}
        isDisabled={decline.isRunning}
        onPress={() => decline.run(series.id)}
      />
    </View>
  );
}
