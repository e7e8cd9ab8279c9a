import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CancellationsRow } from '@/components/availability/CancellationsRow';
import { TimeOffPeriodFields } from '@/components/availability/TimeOffPeriodFields';
import { FormTextField } from '@/components/form/FormTextField';
import { DeleteRow } from '@/components/practice/DeleteRow';
import { EditorScreen } from '@/components/practice/EditorScreen';
import { FieldError } from '@/components/ui/FieldError';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useWrites } from '@/hooks/data/useWrites';
import { useCoveredAppointments } from '@/hooks/practice/useCoveredAppointments';
import { useEditorForm } from '@/hooks/practice/useEditorForm';
import { useFormInput } from '@/hooks/practice/useFormInput';
import { useToday } from '@/hooks/useToday';
import type { TimeOff } from '@/types/models';
import {
  buildNewTimeOffInput,
  buildTimeOffSchema,
  toTimeOffInput,
  toTimeOffRange,
  type TimeOffInput,
  type TimeOffValues,
} from '@/utils/timeOff';

/** Edits `timeOff`, or creates one. */
export function TimeOffEditor({ timeOff }: { timeOff?: TimeOff }): ReactElement {
  const { t } = useTranslation();
  const { timezone } = usePractitioner();
  const today = useToday();
  const { createRecord, updateRecord, deleteRecord } = useWrites();
  const form = useEditorForm<TimeOffInput, TimeOffValues>({
    schema: buildTimeOffSchema(timezone, t('errors.field.end_before_start')),
    defaultValues: timeOff ? toTimeOffInput(timeOff, timezone) : buildNewTimeOffInput(today),
    onSave: saveTimeOff,
  });
  const [input, changeInput] = useFormInput(form);
  const coveredCount = useCoveredAppointments(toTimeOffRange(input, timezone)).data?.length;

  async function saveTimeOff(values: TimeOffValues): Promise<string | void> {
    const { from, to } = toTimeOffRange(values, timezone);
    const fields = { starts_at: from, ends_at: to, label: values.label };
    if (timeOff) await updateRecord('time-off', timeOff, fields);
    const { id } = timeOff ?? (await createRecord('time-off', fields));
    // An unknown count leads to the list too, which then loads or says why it can't.
    if (coveredCount !== 0) return `/time-off/${id}/appointments`;
  }

  return (
    <EditorScreen
      title={t(timeOff ? 'availability.timeOff.editTitle' : 'availability.timeOff.newTitle')}
      form={form}
    >
      {timeOff && <CancellationsRow timeOff={timeOff} />}
      <TimeOffPeriodFields input={input} onChange={changeInput} />
      <FieldError message={form.formState.errors.lastDate?.message} />
      {coveredCount ? (
        <Notice
          tone="warning"
          title={t('availability.covered.count', { count: coveredCount })}
          message={t('availability.covered.afterSave')}
        />
      ) : null}
      <FormTextField
        control={form.control}
        name="label"
        label={t('common.optional', { label: t('availability.timeOff.label') })}
        placeholder={t('availability.timeOff.labelPlaceholder')}
        hint={t('availability.timeOff.labelHint')}
      />
      {timeOff && (
        <RowGroup>
          <DeleteRow
            title={t('availability.timeOff.delete')}
            confirmation={{
              title: t('availability.timeOff.deleteTitle'),
              message: t('availability.timeOff.deleteMessage'),
              confirmLabel: t('common.delete'),
            }}
            onDelete={() => deleteRecord('time-off', timeOff).then(form.close)}
          />
        </RowGroup>
      )}
    </EditorScreen>
  );
}
