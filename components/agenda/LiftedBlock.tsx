import { selectionAsync } from 'expo-haptics';
import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { BlockFace } from '@/components/agenda/BlockFace';
import { GridText } from '@/components/agenda/GridText';
import { GRID_TOP_PADDING } from '@/constants/agenda';
import { useBlockDetails } from '@/hooks/agenda/useBlockDetails';
import { useBlockFrame } from '@/hooks/agenda/useBlockFrame';
import { useGridContext } from '@/hooks/agenda/useGridContext';
import { setBlockMove, useAgendaStore, type BlockMove } from '@/stores/agenda';
import { convertPositionToInstant, type GridPosition } from '@/utils/agendaDrag';
import { addMinutes, getElapsedMinutes, type LocalDate } from '@/utils/dates';
import { SLOT_MINUTES } from '@/utils/minuteRanges';
import { capitalize, joinDetails } from '@/utils/text';

const SNAP_TRANSITION = { duration: 90 };
const LIFT_SHADOW = '0 8px 20px rgba(0, 0, 0, 0.25)';
/** From the top of the time label to the top of the block. */
const LABEL_OFFSET = 36;

interface LiftedBlockProps {
  move: BlockMove;
  target: SharedValue<GridPosition>;
  scrollOffset: SharedValue<number>;
  firstDate: LocalDate;
}

/** The dragged block and its new time. It moves on the UI thread and renders once per snap. */
export function LiftedBlock({
  move,
  target,
  scrollOffset,
  firstDate,
}: LiftedBlockProps): ReactElement {
  const { view, minuteHeight, columnWidth, gutterWidth, fontScale, formatter } = useGridContext();
  const { appointment, startsAt } = move;
  const durationMin = getElapsedMinutes(appointment.starts_at, appointment.ends_at);
  const endsAt = addMinutes(startsAt, durationMin);
  const details = useBlockDetails(appointment);
  const end = Math.max(durationMin, SLOT_MINUTES);
  const { frame, size } = useBlockFrame({ start: 0, end, left: 0, width: 1 });

  const showPosition = useCallback(
    (position: GridPosition) => {
      const current = useAgendaStore.getState().move;
      const instant = convertPositionToInstant(position, firstDate, formatter.timezone);
      if (!current || current.isDropped || getElapsedMinutes(current.startsAt, instant) === 0)
        return;
      void selectionAsync();
      setBlockMove({ ...current, startsAt: instant });
    },
    [firstDate, formatter.timezone],
  );
  useAnimatedReaction(
    () => target.get(),
    (position) => scheduleOnRN(showPosition, position),
  );

  const x = useDerivedValue(() =>
    withTiming(target.get().columnIndex * columnWidth, SNAP_TRANSITION),
  );
  const y = useDerivedValue(() => withTiming(target.get().minute * minuteHeight, SNAP_TRANSITION));
  const blockStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.get() },
      { translateY: y.get() },
      { scale: view === 'day' ? 1.02 : 1.1 },
    ],
  }));
  const labelStyle = useAnimatedStyle(() => {
    const viewportTop = scrollOffset.get() - GRID_TOP_PADDING + 4;
    return {
      transform: [{ translateY: Math.max(y.get() - LABEL_OFFSET * fontScale, viewportTop) }],
    };
  });

  return (
    <View
      aria-hidden
      className="absolute inset-0"
      style={{ left: gutterWidth, pointerEvents: 'none' }}
    >
      <Animated.View
        style={[
          { position: 'absolute', borderRadius: 8, boxShadow: LIFT_SHADOW, ...frame },
          blockStyle,
        ]}
      >
        <BlockFace
          appointment={{ ...appointment, starts_at: startsAt, ends_at: endsAt }}
          details={details}
          size={size}
        />
      </Animated.View>
      <Animated.View style={[{ alignSelf: 'center' }, labelStyle]}>
        <View className="rounded-full bg-foreground px-3 py-1">
          <GridText testID="drag-time" variant="secondary" weight="semibold" color="surface">
            {joinDetails(
              view === 'week' && capitalize(formatter.formatInstantDate(startsAt, 'medium')),
              formatter.formatTimeRange(startsAt, endsAt),
            )}
          </GridText>
        </View>
      </Animated.View>
    </View>
  );
}
