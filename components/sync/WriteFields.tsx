import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeFields, type FieldDescription } from '@/components/sync/describeFields';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useClients } from '@/hooks/data/useClients';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useServices } from '@/hooks/data/useServices';
import { useCurrentRecord } from '@/hooks/sync/useCurrentRecord';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import type { AvailabilityRule } from '@/types/models';
import type { RecordWrite } from '@/types/writes';
import { pickFields } from '@/utils/fieldChanges';
import { capitalize } from '@/utils/text';

/** The card's subtitle already shows these for a new appointment. */
const APPOINTMENT_SUBJECT_FIELDS = ['client_id', 'starts_at'];

interface FieldListProps {
  title: string;
  fields: FieldDescription[];
}

function FieldList({ title, fields }: FieldListProps): ReactElement | null {
  if (fields.length === 0) return null;
  return (
    <Section title={title}>
      <View className="gap-2 rounded-control bg-background p-3">
        {fields.map(({ label, value }) => (
          <View
            key={label + value}
            className="flex-row flex-wrap items-baseline justify-between gap-x-4"
          >
            <Text variant="secondary" color="muted">
              {label}
            </Text>
            <Text selectable className="shrink">
              {value}
            </Text>
          </View>
        ))}
      </View>
    </Section>
  );
}

function pickEnteredFields({ action, resource, fields }: RecordWrite): Record<string, unknown> {
  if (action !== 'create') return fields;
  const isInSubject = (name: string): boolean =>
    resource === 'appointments' && APPOINTMENT_SUBJECT_FIELDS.includes(name);
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) =>
        value !== null && value !== '' && typeof value !== 'boolean' && !isInSubject(name),
    ),
  );
}

interface RecordFieldsProps {
  write: RecordWrite;
  /** Also shows the stored values, which keeping this write would replace. */
  hasConflict: boolean;
}

export function RecordFields({ write, hasConflict }: RecordFieldsProps): ReactElement {
  const { t } = useTranslation();
  const practitioner = usePractitioner();
  const currentRecord = useCurrentRecord(write.record.id);
  const context = {
    formatter: usePracticeFormatter(),
    currency: 'currency' in write.record ? write.record.currency : practitioner.currency,
    clients: useClients().data ?? [],
    services: useServices().data ?? [],
  };
  const currentFields = hasConflict
    ? pickFields(currentRecord ?? {}, Object.keys(write.fields))
    : {};

  return (
    <>
      <FieldList
        title={t('sync.notSaved.entered')}
        fields={describeFields(pickEnteredFields(write), context)}
      />
      <FieldList
        title={t('sync.notSaved.current')}
        fields={describeFields(currentFields, context)}
      />
    </>
  );
}

export function WeeklyHoursFields({ rules }: { rules: AvailabilityRule[] }): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday, formatLocalTime } = usePracticeFormatter();
  const fields = rules.map((rule) => ({
    label: capitalize(formatWeekday(rule.weekday, 'weekday')),
    value: `${formatLocalTime(rule.start_time)} – ${formatLocalTime(rule.end_time)}`,
  }));
  return <FieldList title={t('sync.notSaved.entered')} fields={fields} />;
}
