import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandMark } from '@/components/ui/BrandMark';

/** Continues the splash screen while the session and the cache are read. */
export function LaunchScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="flex-1 items-center justify-center bg-background"
    >
      <BrandMark size={120} />
    </View>
  );
}
