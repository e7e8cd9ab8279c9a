import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsOffline } from '@/hooks/data/useSyncState';

/** Says why the buttons below it are disabled. Renders nothing online. */
export function OfflineReason({ message }: { message?: string }): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return (
    <View aria-live="polite" className="flex-row items-center justify-center gap-2">
      <Icon name="wifi-off" size={14} color="muted" />
      <Text variant="secondary" weight="medium" color="muted" className="shrink">
        {message ?? t('payments.offline')}
      </Text>
    </View>
  );
}
