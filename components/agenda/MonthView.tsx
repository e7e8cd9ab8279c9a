import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { MonthPage } from '@/components/agenda/MonthPage';
import { NextUp } from '@/components/agenda/NextUp';
import { Pager } from '@/components/agenda/Pager';
import { WelcomeCard } from '@/components/agenda/WelcomeCard';
import { Notice } from '@/components/ui/Notice';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import type { AgendaPeriod } from '@/hooks/agenda/useAgendaPeriod';
import { usePagerPosition } from '@/hooks/agenda/usePagerPosition';
import { describeError } from '@/translation/describeError';
import type { LocalDate } from '@/utils/dates';

interface MonthViewProps {
  period: AgendaPeriod;
  onOpenDate: (date: LocalDate) => void;
}

export function MonthView({ period, onOpenDate }: MonthViewProps): ReactElement {
  const { today, index, selectPeriod, appointments, isPracticeEmpty } = period;
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const position = usePagerPosition(index);

  return (
    <ScrollView
      contentContainerClassName="pb-14"
      refreshControl={<PullToRefresh onRefresh={appointments.refetch} />}
    >
      {appointments.error && (
        <View className="px-5 pb-3">
          <Notice
            tone="error"
            title={t('errors.loadFailed')}
            message={describeError(appointments.error)}
            action={{ label: t('common.retry'), onPress: appointments.refetch }}
          />
        </View>
      )}
      <Pager
        testID="month-pager"
        index={index}
        position={position}
        width={width}
        onIndexChange={selectPeriod}
        renderPage={(monthIndex) => (
          <MonthPage monthIndex={monthIndex} today={today} onOpenDate={onOpenDate} />
        )}
      />
      <View className="px-5">{isPracticeEmpty ? <WelcomeCard /> : <NextUp />}</View>
    </ScrollView>
  );
}
