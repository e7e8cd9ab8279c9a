import { useOpeningSchedule } from '@/hooks/agenda/useOpeningSchedule';
import { FREE_TIME_SEARCH_DAYS } from '@/hooks/appointments/useOverlapCheck';
import { useAgendaRange } from '@/hooks/data/useAgenda';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useNow } from '@/hooks/useNow';
import { isAgendaDate } from '@/utils/agendaPeriods';
import { buildRange, getNextSlotStart } from '@/utils/appointmentTimes';
import { addDays, toInstant, toLocalDate, type Instant } from '@/utils/dates';
import { findNextFreeTime } from '@/utils/occupancy';

/** For a date that has no free working hours. */
const FALLBACK_TIME = '09:00';

/** Route parameters, which a link can fill with anything. */
export interface StartParameters {
  startsAt?: string;
  date?: string;
}

/** `startsAt`; otherwise the first free time on `date`; otherwise the next free time from now. */
export function useDefaultStart(parameters: StartParameters, durationMin: number): Instant {
  const { timezone } = usePractitioner();
  const schedule = useOpeningSchedule();
  const nextSlotStart = getNextSlotStart(useNow());
  const today = toLocalDate(nextSlotStart, timezone);
  const { startsAt = '', date: requestedDate = '' } = parameters;
  const hasDate = isAgendaDate(requestedDate);
  const date = hasDate ? requestedDate : today;
  const lastDate = hasDate ? date : addDays(today, FREE_TIME_SEARCH_DAYS);
  const appointments = useAgendaRange(date, lastDate).data ?? [];

  if (isAgendaDate(toLocalDate(startsAt, timezone))) return new Date(startsAt).toISOString();

  const from = date === today ? nextSlotStart : toInstant(date, '00:00', timezone);
  const range = buildRange(from, durationMin);
  const freeStart = schedule && findNextFreeTime({ range, lastDate, appointments, schedule });
  return freeStart ?? (date === today ? nextSlotStart : toInstant(date, FALLBACK_TIME, timezone));
}
