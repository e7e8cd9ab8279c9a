import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandMark } from '@/components/ui/BrandMark';
import { Text } from '@/components/ui/Text';

/** The name and the promise of the app, beside a large mark that the panel crops. */
export function BrandHero(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="max-h-[320px] min-h-[176px] grow justify-end overflow-hidden rounded-sheet bg-primary p-5">
      <View className="absolute -right-24 -top-28 h-[340px] w-[340px] items-center justify-center rounded-full bg-primary-light/40">
        <View className="h-[256px] w-[256px] items-center justify-center rounded-full bg-primary-light/70">
          <View className="h-[172px] w-[172px] rounded-full bg-primary-subtle" />
        </View>
      </View>
      <View className="absolute right-[18px] top-[6px]">
        <BrandMark size={112} />
      </View>
      <View className="gap-1 pt-20">
        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {t('common.appName')}
        </Text>
        <Text weight="medium" className="max-w-[280px]">
          {t('auth.tagline')}
        </Text>
      </View>
    </View>
  );
}
