import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { StatusMessage } from '@/components/ui/StatusMessage';

export default function UnknownRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="main" className="flex-1 bg-background px-5">
      <StatusMessage title={t('common.notFound.title')} message={t('common.notFound.message')}>
        <Button label={t('common.notFound.openAgenda')} onPress={() => router.replace('/')} />
      </StatusMessage>
    </View>
  );
}
