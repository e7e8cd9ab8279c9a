import { useOpeningSchedule } from '@/hooks/agenda/useOpeningSchedule';
import { useAgendaRange } from '@/hooks/data/useAgenda';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import type { Appointment } from '@/types/models';
import { intersectsRange, type TimeRange } from '@/utils/appointmentFilter';
import { addDays, toLocalDate, type Instant } from '@/utils/dates';
import { findNextFreeTime, findOverlaps } from '@/utils/occupancy';

export const FREE_TIME_SEARCH_DAYS = 14;

export interface OverlapCheck {
  range: TimeRange;
  /** The start of the last of the checked ranges. */
  lastStartsAt: Instant;
  overlaps: Appointment[];
  isDuringTimeOff: boolean;
  /** Set only when `range` itself has an overlap. */
  nextFreeTime: Instant | null;
  /** True while the agenda loads. If it can't be loaded, the check is left to the server. */
  isLoading: boolean;
}

interface OverlapOptions {
  /** The appointments being moved, which leave their current times. */
  ignoredIds?: string[];
  /** The new times of the later occurrences that move too, earliest first. */
  laterRanges?: TimeRange[];
  isEnabled?: boolean;
}

export function useOverlapCheck(
  range: TimeRange,
  { ignoredIds = [], laterRanges = [], isEnabled = true }: OverlapOptions = {},
): OverlapCheck {
  const { timezone } = usePractitioner();
  const schedule = useOpeningSchedule();
  const firstDate = toLocalDate(range.from, timezone);
  const lastDate = addDays(firstDate, FREE_TIME_SEARCH_DAYS);
  const lastRange = laterRanges.at(-1);
  const nearAgenda = useAgendaRange(firstDate, lastDate);
  const laterAgenda = useAgendaRange(
    firstDate,
    lastRange ? toLocalDate(lastRange.to, timezone) : firstDate,
  );

  const listCandidates = (appointments: Appointment[] = []): Appointment[] =>
    isEnabled ? appointments.filter(({ id }) => !ignoredIds.includes(id)) : [];
  const appointments = listCandidates(nearAgenda.data);
  const laterAppointments = listCandidates(laterAgenda.data);
  const ownOverlaps = findOverlaps(appointments, range);
  const laterOverlaps = laterRanges.flatMap((later) => findOverlaps(laterAppointments, later));
  const timeOff = isEnabled ? (schedule?.timeOff ?? []) : [];

  return {
    range,
    lastStartsAt: (lastRange ?? range).from,
    overlaps: [...ownOverlaps, ...laterOverlaps],
    isDuringTimeOff: timeOff.some((period) => intersectsRange(period, range)),
    nextFreeTime:
      schedule && ownOverlaps.length > 0
        ? findNextFreeTime({ range, lastDate, appointments, schedule })
        : null,
    isLoading: isEnabled && [nearAgenda, laterAgenda].some(({ data, error }) => !data && !error),
  };
}
