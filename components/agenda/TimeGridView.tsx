import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { DateStrip } from '@/components/agenda/DateStrip';
import { Pager } from '@/components/agenda/Pager';
import { TimeGrid } from '@/components/agenda/TimeGrid';
import { WeekDates } from '@/components/agenda/WeekDates';
import { WelcomeCard } from '@/components/agenda/WelcomeCard';
import { LoadError } from '@/components/ui/LoadError';
import type { AgendaPeriod } from '@/hooks/agenda/useAgendaPeriod';
import { GridContext } from '@/hooks/agenda/useGridContext';
import { useGridContextValue } from '@/hooks/agenda/useGridContextValue';
import { usePagerPosition } from '@/hooks/agenda/usePagerPosition';
import type { GridView } from '@/utils/agendaPeriods';
import type { LocalDate } from '@/utils/dates';

interface TimeGridViewProps {
  view: GridView;
  period: AgendaPeriod;
  onOpenDate: (date: LocalDate) => void;
}

/** The day view or the week view. Remount it when `view` changes. */
export function TimeGridView({ view, period, onOpenDate }: TimeGridViewProps): ReactElement {
  const { date, today, index, selectPeriod, appointments, isPracticeEmpty } = period;
  const grid = useGridContextValue(view);
  const position = usePagerPosition(index);

  return (
    <GridContext value={grid}>
      {view === 'day' ? (
        <DateStrip date={date} today={today} onOpenDate={onOpenDate} />
      ) : (
        <View style={{ marginLeft: grid.gutterWidth }}>
          <Pager
            testID="heading-pager"
            index={index}
            position={position}
            width={grid.columnWidth * grid.columnCount}
            onIndexChange={selectPeriod}
            renderPage={(weekIndex) => (
              <WeekDates
                weekIndex={weekIndex}
                selectedDate={today}
                today={today}
                onOpenDate={onOpenDate}
              />
            )}
          />
        </View>
      )}
      <View className="mt-2 flex-1 overflow-hidden rounded-t-card border-t border-border bg-surface">
        {appointments.error ? (
          <ScrollView contentContainerClassName="grow px-5 pb-10">
            <LoadError error={appointments.error} onRetry={appointments.refetch} />
          </ScrollView>
        ) : (
          <TimeGrid
            periodIndex={index}
            position={position}
            today={today}
            onPeriodChange={selectPeriod}
            onRefresh={appointments.refetch}
          />
        )}
        {isPracticeEmpty && (
          <ScrollView
            className="absolute inset-x-3 bottom-11 max-h-[50%]"
            alwaysBounceVertical={false}
          >
            <WelcomeCard />
          </ScrollView>
        )}
      </View>
    </GridContext>
  );
}
