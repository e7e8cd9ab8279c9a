import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { BrandMark } from '@/components/ui/BrandMark';
import { Text } from '@/components/ui/Text';

/** In a shorter window the full panel would push the form out of view. */
const MIN_FULL_PANEL_WINDOW_HEIGHT = 760;

export function BrandHero(): ReactElement {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();

  if (height / fontScale < MIN_FULL_PANEL_WINDOW_HEIGHT) {
    return (
      <View className="flex-row items-center gap-3 rounded-sheet bg-primary p-4">
        <View className="h-16 w-16 items-center justify-center rounded-full bg-primary-subtle">
          <BrandMark size={46} />
        </View>
        <View className="flex-1">
          <Text variant="title">{t('common.appName')}</Text>
          <Text variant="secondary" weight="medium">
            {t('auth.tagline')}
          </Text>
        </View>
      </View>
    );
  }

  return (
    <View className="grow justify-end overflow-hidden rounded-sheet bg-primary p-5">
      <View className="absolute -right-[68px] -top-[68px] h-80 w-80 items-center justify-center rounded-full bg-primary-light/30">
        <View className="h-56 w-56 items-center justify-center rounded-full bg-primary-light/50">
          <View className="h-36 w-36 items-center justify-center rounded-full bg-primary-subtle">
            <BrandMark size={100} />
          </View>
        </View>
      </View>
      <View className="pt-36">
        <Text variant="display">{t('common.appName')}</Text>
        <Text weight="medium" className="max-w-[280px]">
          {t('auth.tagline')}
        </Text>
      </View>
    </View>
  );
}
