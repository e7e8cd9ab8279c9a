import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { BrandMark } from '@/components/ui/BrandMark';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useShareBookingLink } from '@/hooks/agenda/useShareBookingLink';

/** The empty state of a practice without appointments. The grid stays usable around it. */
export function WelcomeCard(): ReactElement {
  const { t } = useTranslation();
  const shareLink = useShareBookingLink();
  return (
    <Card className="border border-primary-light">
      <View className="flex-row items-center gap-3 px-4 py-3">
        <BrandMark size={44} />
        <View className="flex-1">
          <Text role="heading" aria-level={2} weight="semibold">
            {t('agenda.welcome.title')}
          </Text>
          <Text variant="secondary" color="muted">
            {t('agenda.welcome.message')}
          </Text>
        </View>
      </View>
      <Pressable
        role="button"
        onPress={() => shareLink()}
        className="min-h-11 flex-row items-center justify-center gap-2 bg-surface-tinted px-4 py-2 active:opacity-60"
      >
        <Icon name="share" size={16} color="primary-strong" />
        <Text variant="secondary" weight="semibold" color="primary-strong" className="shrink">
          {t('agenda.welcome.action')}
        </Text>
      </Pressable>
    </Card>
  );
}
