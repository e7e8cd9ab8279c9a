import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DatedRecordsSection } from '@/components/availability/DatedRecordsSection';
import { RecordRow } from '@/components/practice/RecordRow';
import { useTimeOff } from '@/hooks/data/useAvailability';
import { useDateLabels } from '@/hooks/practice/useDateLabels';
import { useNow } from '@/hooks/useNow';

export function TimeOffSection(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { formatTimeOff } = useDateLabels();
  return (
    <DatedRecordsSection
      title={t('availability.timeOff.title')}
      emptyMessage={t('availability.timeOff.empty')}
      addLabel={t('availability.timeOff.add')}
      query={useTimeOff()}
      isUpcoming={(timeOff) => Date.parse(timeOff.ends_at) > now.getTime()}
      onAdd={() => router.push('/new-time-off')}
    >
      {(timeOff) => (
        <RecordRow
          key={timeOff.id}
          recordId={timeOff.id}
          icon="sun"
          title={formatTimeOff(timeOff)}
          subtitle={timeOff.label ?? undefined}
          onPress={() => router.push(`/edit-time-off/${timeOff.id}`)}
        />
      )}
    </DatedRecordsSection>
  );
}
