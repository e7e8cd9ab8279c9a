import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';

import type { FreeDaysQuery } from '@/hooks/booking/publicQueries';
import type { FreeDaysResponse } from '@/types/booking';
import type { Instant, LocalDate } from '@/utils/dates';
import type { FreeDay } from '@/utils/freeDays';

interface FreeDays {
  /** The days up to the first range that is still missing, so that they have no gap. */
  days: FreeDay[];
  isPending: boolean;
  error: Error | null;
  refetch: () => void;
}

export interface SlotSelection {
  freeDays: FreeDays;
  /** The whole horizon has loaded and has no free slot. */
  isEmpty: boolean;
  /** The chosen day, otherwise the next free one. */
  day: FreeDay | undefined;
  /** The chosen slot, while it is free. */
  slot: Instant | undefined;
  selectDate: (date: LocalDate) => void;
  selectSlot: (slot: Instant) => void;
}

function combineRanges(results: UseQueryResult<FreeDaysResponse>[]): FreeDays {
  const missingResult = results.find(({ data }) => data === undefined);
  const loadedResults = missingResult ? results.slice(0, results.indexOf(missingResult)) : results;
  return {
    days: loadedResults.flatMap(({ data }) => data?.days ?? []),
    isPending: missingResult !== undefined,
    error: missingResult?.error ?? null,
    refetch: () => results.forEach((result) => void result.refetch()),
  };
}

/** The choice is kept in the URL, so that Back and a reload restore it. */
export function useSlotSelection(queries: FreeDaysQuery[]): SlotSelection {
  const { date = '', time } = useLocalSearchParams<{ date?: LocalDate; time?: Instant }>();
  const freeDays = useQueries({ queries, combine: combineRanges });
  const day =
    freeDays.days.find((freeDay) => freeDay.date >= date) ??
    (freeDays.isPending ? undefined : freeDays.days.at(-1));
  return {
    freeDays,
    isEmpty: !freeDays.isPending && !day,
    day,
    slot: day?.slots.find((slot) => slot === time),
    selectDate: (nextDate) => router.setParams({ date: nextDate, time: undefined }),
    selectSlot: (slot) => router.setParams({ date: day?.date, time: slot, refusal: undefined }),
  };
}
