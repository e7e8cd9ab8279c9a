import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue } from 'react-native-reanimated';

import { GridPage } from '@/components/agenda/GridPage';
import { HourLines } from '@/components/agenda/HourLines';
import { MoveLayer } from '@/components/agenda/MoveLayer';
import { Pager } from '@/components/agenda/Pager';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { GRID_BOTTOM_PADDING, GRID_TOP_PADDING } from '@/constants/agenda';
import { useDefaultTopMinute } from '@/hooks/agenda/useDefaultTopMinute';
import { useGridContext } from '@/hooks/agenda/useGridContext';
import { useGridDrag } from '@/hooks/agenda/useGridDrag';
import { useGridScroll } from '@/hooks/agenda/useGridScroll';
import { getPeriodStart } from '@/utils/agendaPeriods';
import type { LocalDate } from '@/utils/dates';

interface TimeGridProps {
  periodIndex: number;
  position: SharedValue<number>;
  today: LocalDate;
  onPeriodChange: (periodIndex: number) => void;
  onRefresh: () => unknown;
}

/** One scroll view holds the hours and every page, so a swipe keeps the scroll offset. */
export function TimeGrid({
  periodIndex,
  position,
  today,
  onPeriodChange,
  onRefresh,
}: TimeGridProps): ReactElement {
  const { view, gutterWidth, columnWidth, columnCount } = useGridContext();
  const { viewport, scrollProps } = useGridScroll(useDefaultTopMinute(periodIndex));
  const { scrollRef, offset } = viewport;
  const drag = useGridDrag(viewport);

  return (
    <Animated.ScrollView
      {...scrollProps}
      ref={scrollRef}
      testID="time-grid"
      showsVerticalScrollIndicator={false}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={{ paddingTop: GRID_TOP_PADDING, paddingBottom: GRID_BOTTOM_PADDING }}
    >
      <View>
        <HourLines />
        <View style={{ marginLeft: gutterWidth }}>
          <Pager
            testID="grid-pager"
            index={periodIndex}
            position={position}
            width={columnWidth * columnCount}
            onIndexChange={onPeriodChange}
            renderPage={(pageIndex) => (
              <GridPage periodIndex={pageIndex} today={today} drag={drag} />
            )}
          />
        </View>
        <MoveLayer
          target={drag.target}
          scrollOffset={offset}
          firstDate={getPeriodStart(view, periodIndex)}
        />
      </View>
    </Animated.ScrollView>
  );
}
