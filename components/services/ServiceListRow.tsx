import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RecordRow } from '@/components/practice/RecordRow';
import { Icon } from '@/components/ui/Icon';
import { colors } from '@/constants/tokens';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import type { Service } from '@/types/models';
import { tintColor } from '@/utils/color';
import { joinDetails } from '@/utils/text';

export function ServiceListRow({ service }: { service: Service }): ReactElement {
  const { t } = useTranslation();
  const { currency } = usePractitioner();
  const { formatPrice } = usePracticeFormatter();
  const color = service.archived ? colors.muted : service.colour;
  const activeIcon = service.online_bookable ? 'globe' : 'eye-off';
  return (
    <RecordRow
      recordId={service.id}
      leading={
        <View
          className="h-11 w-11 flex-row items-center overflow-hidden rounded-tile"
          style={{ backgroundColor: tintColor(color) }}
        >
          <View className="h-full w-1" style={{ backgroundColor: color }} />
          <View className="flex-1 items-center">
            <Icon name={service.archived ? 'archive' : activeIcon} color={{ value: color }} />
          </View>
        </View>
      }
      title={service.name}
      subtitle={joinDetails(
        t('common.minutes', { minutes: service.duration_min }),
        formatPrice(service.price_cents, currency),
        service.location,
      )}
      subtitleLineCount={2}
      onPress={() => router.push(`/edit-service/${service.id}`)}
    />
  );
}
