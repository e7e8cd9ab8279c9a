import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandMark } from '@/components/ui/BrandMark';

/** What the app switcher shows in place of the current screen. */
export function PrivacyCover(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.appName')}
      className="flex-1 items-center justify-center"
    >
      <BrandMark size={120} />
    </View>
  );
}
