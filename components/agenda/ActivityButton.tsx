import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MAX_HEADER_FONT_SCALE } from '@/constants/navigation';
import { useUnseenAppointments } from '@/hooks/data/useAppointments';

/** The count of unseen online changes. Absent while there is none. */
export function ActivityButton(): ReactElement | null {
  const { t } = useTranslation();
  const count = useUnseenAppointments().data?.length;
  if (!count) return null;
  return (
    <Pressable
      role="button"
      aria-label={t('agenda.activity.unseenCount', { count })}
      hitSlop={4}
      onPress={() => router.push('/activity')}
      className="min-h-10 flex-row items-center gap-1 rounded-full bg-primary px-3 active:opacity-70"
    >
      <Icon name="bell" size={16} />
      <Text variant="secondary" weight="bold" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        {count}
      </Text>
    </Pressable>
  );
}
