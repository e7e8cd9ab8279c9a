import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useSyncState } from '@/hooks/data/useSyncState';
import { useSyncErrorToasts } from '@/hooks/sync/useSyncErrorToasts';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const NOT_SAVED_PATH = '/not-saved';
const BAR_CLASSES = 'flex-row items-center gap-3 rounded-control px-3.5 py-2.5';

/** Sits above the navigator, as its sibling, so that showing it remounts no screen. */
export function ConnectionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isOffline, pendingCount, notSavedCount } = useSyncState();
  const isNotSavedPage = usePathname() === NOT_SAVED_PATH;
  const hasNotSavedLink = notSavedCount > 0 && !isNotSavedPage;
  useSyncErrorToasts();
  useAnnouncement(isOffline ? t('sync.banner.offline') : undefined);

  if (!isOffline && !hasNotSavedLink) return null;
  return (
    <View className="gap-1.5 bg-background px-5" style={{ paddingTop: insets.top + 8 }}>
      {isOffline && (
        <View
          accessible
          role="status"
          aria-live="polite"
          className={`${BAR_CLASSES} bg-foreground`}
        >
          <Icon name="wifi-off" size={16} color="primary" />
          <View className="flex-1 flex-row flex-wrap gap-x-1">
            <Text variant="secondary" weight="semibold" color="surface">
              {t('sync.banner.offline')}
            </Text>
            <Text variant="secondary" color="surface" className="shrink">
              {pendingCount > 0
                ? t('sync.banner.pendingCount', { count: pendingCount })
                : t('sync.banner.nothingPending')}
            </Text>
          </View>
        </View>
      )}
      {hasNotSavedLink && (
        <Pressable
          role="button"
          onPress={() => router.navigate(NOT_SAVED_PATH)}
          className={`${BAR_CLASSES} min-h-11 bg-danger-subtle active:opacity-70`}
        >
          <Icon name="alert-circle" size={16} color="danger" />
          <Text variant="secondary" weight="semibold" color="danger" className="flex-1">
            {t('sync.banner.notSavedCount', { count: notSavedCount })}
          </Text>
          <Icon name="chevron-right" size={16} color="danger" />
        </Pressable>
      )}
    </View>
  );
}
