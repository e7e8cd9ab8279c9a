import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { useGridContext } from '@/hooks/agenda/useGridContext';

const START_HOURS = [1, 4, 7, 9, 11, 14, 16, 19, 22];

export function ColumnSkeleton({ columnIndex }: { columnIndex: number }): ReactElement {
  const { t } = useTranslation();
  const { view, minuteHeight } = useGridContext();
  const hourHeight = 60 * minuteHeight;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      aria-hidden={columnIndex > 0}
      className="absolute inset-0"
    >
      {START_HOURS.map((hour) => (
        <View
          key={hour}
          className={`absolute inset-x-0 py-px ${view === 'day' ? 'pl-1.5 pr-3.5' : 'px-px'}`}
          style={{ top: (hour + (columnIndex % 3) / 2) * hourHeight, height: hourHeight }}
        >
          <Skeleton className="flex-1 rounded-lg" />
        </View>
      ))}
    </View>
  );
}
