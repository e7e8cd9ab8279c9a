import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';

function SkeletonRow({ cellCount }: { cellCount: number }): ReactElement {
  return (
    <View className="flex-row gap-2">
      {Array.from({ length: cellCount }, (_, index) => (
        <Skeleton key={index} className="h-12 flex-1 rounded-control" />
      ))}
    </View>
  );
}

export function SlotPickerSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-2">
      <Skeleton className="my-2 h-3.5 w-24 rounded-full" />
      <SkeletonRow cellCount={7} />
      <Skeleton className="my-2 h-3.5 w-40 rounded-full" />
      <SkeletonRow cellCount={3} />
      <SkeletonRow cellCount={3} />
    </View>
  );
}
