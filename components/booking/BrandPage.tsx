import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PageFrame } from '@/components/booking/PageFrame';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/utils/text';

interface BrandPageProps {
  title: string;
  children: ReactNode;
}

/** A public page that belongs to no known practice. */
export function BrandPage({ title, children }: BrandPageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PageFrame documentTitle={joinDetails(title, t('common.appName'))}>
      <View className="h-[190px] items-center bg-primary pt-8">
        <Text role="heading" aria-level={1} variant="title">
          {t('common.appName')}
        </Text>
      </View>
      <View className="-mt-[94px] w-full max-w-[500px] self-center px-5">
        <Card className="gap-4 p-6">{children}</Card>
      </View>
    </PageFrame>
  );
}
