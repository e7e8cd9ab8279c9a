import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { DateTimeRow } from '@/components/ui/DateTimeRow';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import type { SeriesPlan } from '@/hooks/series/useSeriesPlan';
import {
  DEFAULT_OCCURRENCE_COUNT,
  getLatestUntil,
  getOccurrenceDate,
  MAX_OCCURRENCE_COUNT,
  type LengthInput,
} from '@/utils/seriesLength';

const MODES = ['count', 'until'] as const;

export function SeriesLengthFields({ plan }: { plan: SeriesPlan }): ReactElement {
  const { t } = useTranslation();
  const { length, setLength, lengthError, recurrence, preview } = plan;
  const error = lengthError
    ? t(`series.length.error.${lengthError}`, { limit: MAX_OCCURRENCE_COUNT })
    : undefined;

  function selectMode(mode: LengthInput['mode']): void {
    if (mode === length.mode) return;
    const count = preview.data?.length ?? DEFAULT_OCCURRENCE_COUNT;
    setLength(
      mode === 'count'
        ? { mode, text: String(count) }
        : { mode, date: getOccurrenceDate(recurrence, count - 1) },
    );
  }

  return (
    <Section title={t('series.length.title')}>
      <SegmentedControl
        label={t('series.length.title')}
        options={MODES.map((value) => ({ value, label: t(`series.length.mode.${value}`) }))}
        value={length.mode}
        onChange={selectMode}
      />
      <View className="gap-2 pt-1">
        {length.mode === 'count' ? (
          <CountField
            text={length.text}
            error={error}
            onChange={(text) => setLength({ mode: 'count', text })}
          />
        ) : (
          <>
            <Card>
              <DateTimeRow
                mode="date"
                title={t('series.length.until')}
                value={length.date}
                minimum={recurrence.firstDate}
                maximum={getLatestUntil(recurrence)}
                onChange={(date) => setLength({ mode: 'until', date })}
              />
            </Card>
            <FieldError message={error} />
          </>
        )}
      </View>
    </Section>
  );
}

interface CountFieldProps {
  text: string;
  error: string | undefined;
  onChange: (text: string) => void;
}

function CountField({ text, error, onChange }: CountFieldProps): ReactElement {
  const { t } = useTranslation();
  const count = parseInt(text, 10) || 0;
  const setCount = (newCount: number): void =>
    onChange(String(Math.min(newCount, MAX_OCCURRENCE_COUNT)));
  return (
    <TextField
      label={t('series.length.count')}
      inputMode="numeric"
      selectTextOnFocus
      value={text}
      error={error}
      onChangeText={onChange}
      trailing={
        <View className="flex-row pr-1">
          <IconButton
            icon="minus"
            variant="plain"
            label={t('series.length.fewer')}
            isDisabled={count <= 1}
            onPress={() => setCount(count - 1)}
          />
          <IconButton
            icon="plus"
            variant="plain"
            label={t('series.length.more')}
            isDisabled={count >= MAX_OCCURRENCE_COUNT}
            onPress={() => setCount(count + 1)}
          />
        </View>
      }
    />
  );
}
