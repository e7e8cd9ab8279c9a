import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showSuccess } from '@/hooks/appointments/showSuccess';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useServerCache } from '@/hooks/data/useServerCache';
import { useIsOffline } from '@/hooks/data/useSyncState';
import type { Series } from '@/hooks/series/seriesQueries';
import { api } from '@/services/api/client';
import { toApiError } from '@/services/api/http';
import { queryKeyPrefixes } from '@/services/cache/queryKeys';
import { showAgendaTime } from '@/stores/agenda';
import type { Schemas } from '@/types/models';
import type { Instant } from '@/utils/dates';
import {
  DEFAULT_OCCURRENCE_COUNT,
  getLengthError,
  type LengthError,
  type LengthInput,
  type Recurrence,
} from '@/utils/seriesLength';

export type Occurrence = Schemas['OccurrencePreview'];

interface SeriesPlanOptions {
  /** Creates or extends the series. Its preview is at `${url}/preview`. */
  url: string;
  /** Sent with both the preview and the save. */
  fields?: object;
  recurrence: Recurrence;
  isEnabled?: boolean;
}

export interface SeriesPlan {
  recurrence: Recurrence;
  length: LengthInput;
  setLength: (length: LengthInput) => void;
  lengthError: LengthError | null;
  preview: UseQueryResult<Occurrence[]>;
  conflicts: Occurrence[];
  keptOccurrences: Occurrence[];
  toggleSkip: (conflict: Occurrence) => void;
  /** Whether the dates on screen are those that `save` would store. */
  canSave: boolean;
  save: (otherFields: object) => Promise<void>;
}

/** The dates of a new or extended series. A date with a conflict is skipped unless it is kept. */
export function useSeriesPlan({
  url,
  fields,
  recurrence,
  isEnabled = true,
}: SeriesPlanOptions): SeriesPlan {
  const { t } = useTranslation();
  const { timezone } = usePractitioner();
  const isOffline = useIsOffline();
  const { flushWrites, refreshRecord } = useServerCache();
  // One id for every attempt, so that a retry after a lost response stores nothing twice.
  const [id] = useState(() => randomUUID());
  const [length, setLength] = useState<LengthInput>({
    mode: 'count',
    text: String(DEFAULT_OCCURRENCE_COUNT),
  });
  const [keptConflictStarts, setKeptConflictStarts] = useState<Instant[]>([]);
  const lengthError = getLengthError(length, recurrence);
  const lengthFields =
    length.mode === 'count' ? { count: Number(length.text) } : { until: length.date };
  const body = { ...fields, ...lengthFields };
  const isValid = isEnabled && lengthError === null;

  const preview = useQuery({
    queryKey: [...queryKeyPrefixes.series, 'preview', url, body],
    queryFn: async () => (await api.post<Occurrence[]>(`${url}/preview`, body)).data,
    enabled: isValid,
    placeholderData: keepPreviousData,
  });
  const occurrences = isValid ? (preview.data ?? []) : [];
  const conflicts = occurrences.filter(
    ({ appointments, time_off }) => appointments.length + time_off.length > 0,
  );
  const skipped = conflicts.filter(({ starts_at }) => !keptConflictStarts.includes(starts_at));
  const keptOccurrences = occurrences.filter((occurrence) => !skipped.includes(occurrence));

  async function postSeries(otherFields: object): Promise<Series> {
    try {
      const response = await api.post<Series>(url, {
        ...body,
        ...otherFields,
        id,
        skipped_dates: skipped.map(({ date }) => date),
        allow_overlap: keptOccurrences.some(({ appointments }) => appointments.length > 0),
      });
      return response.data;
    } catch (error) {
      // A date was taken since the preview, which must now list it.
      if (toApiError(error).code === 'overlap') await preview.refetch();
      throw error;
    }
  }

  async function save(otherFields: object): Promise<void> {
    await flushWrites();
    const series = await postSeries(otherFields);
    void refreshRecord('series', series.id);
    if (keptOccurrences[0]) showAgendaTime(keptOccurrences[0].starts_at, timezone);
    showSuccess(t('series.plan.saved', { count: keptOccurrences.length }));
  }

  return {
    recurrence,
    length,
    setLength,
    lengthError,
    preview,
    conflicts,
    keptOccurrences,
    toggleSkip: ({ starts_at }) =>
      setKeptConflictStarts((starts) =>
        starts.includes(starts_at)
          ? starts.filter((start) => start !== starts_at)
          : [...starts, starts_at],
      ),
    canSave: keptOccurrences.length > 0 && !preview.isPlaceholderData && !isOffline,
    save,
  };
}
