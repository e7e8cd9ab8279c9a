import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DatedRecordsSection } from '@/components/availability/DatedRecordsSection';
import { RecordRow } from '@/components/practice/RecordRow';
import { useExtraHours } from '@/hooks/data/useAvailability';
import { useDateLabels } from '@/hooks/practice/useDateLabels';
import { useHoursFormatter } from '@/hooks/practice/useHoursFormatter';
import { useToday } from '@/hooks/useToday';

export function ExtraHoursSection(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDayTitle } = useDateLabels();
  const { formatHours } = useHoursFormatter();
  return (
    <DatedRecordsSection
      title={t('availability.extraHours.title')}
      emptyMessage={t('availability.extraHours.empty')}
      addLabel={t('availability.extraHours.add')}
      query={useExtraHours()}
      isUpcoming={({ date }) => date >= today}
      onAdd={() => router.push('/new-extra-hours')}
    >
      {(extraHours) => (
        <RecordRow
          key={extraHours.id}
          recordId={extraHours.id}
          icon="calendar"
          title={formatDayTitle(extraHours.date)}
          subtitle={formatHours(extraHours)}
          onPress={() => router.push(`/edit-extra-hours/${extraHours.id}`)}
        />
      )}
    </DatedRecordsSection>
  );
}
