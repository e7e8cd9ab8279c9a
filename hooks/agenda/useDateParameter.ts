import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { showAgendaDate } from '@/stores/agenda';
import { isAgendaDate } from '@/utils/agendaPeriods';

/** Shows the route's `date`, then clears it so that a second link to the same date works too. */
export function useDateParameter(): void {
  const { date } = useLocalSearchParams<{ date?: string }>();
  useFocusEffect(
    useCallback(() => {
      if (!date) return;
      if (isAgendaDate(date)) showAgendaDate(date);
      router.setParams({ date: undefined });
    }, [date]),
  );
}
