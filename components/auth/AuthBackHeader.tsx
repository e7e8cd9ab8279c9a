import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';

export function AuthBackHeader(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="px-5 pb-2 pt-3">
      <IconButton
        icon="chevron-left"
        label={t('common.back')}
        onPress={() => router.dismissTo('/sign-in')}
      />
    </View>
  );
}
