import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/RowGroup';
import { ROW_CLASSES } from '@/components/ui/RowContent';

/** A placeholder shape; `className` gives its size and radius. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={`bg-surface-sunken ${className}`} />;
}

export function RowsSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className={ROW_CLASSES}>
            <Skeleton className="h-11 w-11 rounded-control" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-3.5 w-3/5 rounded-full" />
              <Skeleton className="h-3 w-2/5 rounded-full" />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

/** The cards of a page about one record. */
export function DetailSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-4">
      <Skeleton className="h-44 rounded-card" />
      <Skeleton className="h-14 rounded-control" />
      <Skeleton className="h-24 rounded-card" />
    </View>
  );
}
