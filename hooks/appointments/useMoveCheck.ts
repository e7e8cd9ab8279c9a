import { useOverlapCheck, type OverlapCheck } from '@/hooks/appointments/useOverlapCheck';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import type { SeriesScope } from '@/hooks/series/useSeriesScope';
import type { Appointment } from '@/types/models';
import { getMovedOccurrenceRange } from '@/utils/appointmentEffects';
import type { TimeRange } from '@/utils/appointmentFilter';
import { getAppointmentRange, getRangeMinutes, isSameRange } from '@/utils/appointmentTimes';
import { occupiesTime } from '@/utils/occupancy';

/** What `appointment` would overlap at `range`, with the occurrences that `scope` moves too. */
export function useMoveCheck(
  appointment: Appointment,
  range: TimeRange,
  { affected }: SeriesScope,
): OverlapCheck {
  const { timezone } = usePractitioner();
  const isMoved = !isSameRange(range, getAppointmentRange(appointment));
  return useOverlapCheck(range, {
    isEnabled: isMoved && occupiesTime(appointment) && getRangeMinutes(range) > 0,
    ignoredIds: [appointment, ...affected].map(({ id }) => id),
    laterRanges: affected.map((occurrence) =>
      getMovedOccurrenceRange(occurrence, appointment, range, timezone),
    ),
  });
}
