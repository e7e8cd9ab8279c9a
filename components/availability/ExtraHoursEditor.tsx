import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HoursRows } from '@/components/availability/HoursRows';
import { DeleteRow } from '@/components/practice/DeleteRow';
import { EditorScreen } from '@/components/practice/EditorScreen';
import { DateTimeRow } from '@/components/ui/DateTimeRow';
import { FieldError } from '@/components/ui/FieldError';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useOpeningSchedule } from '@/hooks/agenda/useOpeningSchedule';
import { useWrites } from '@/hooks/data/useWrites';
import { useEditorForm } from '@/hooks/practice/useEditorForm';
import { useFormInput } from '@/hooks/practice/useFormInput';
import { useToday } from '@/hooks/useToday';
import type { ExtraHours } from '@/types/models';
import {
  buildExtraHoursSchema,
  buildNewExtraHours,
  isDuringTimeOff,
  type ExtraHoursValues,
} from '@/utils/extraHours';

/** Edits `extraHours`, or creates some. */
export function ExtraHoursEditor({ extraHours }: { extraHours?: ExtraHours }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const schedule = useOpeningSchedule();
  const { createRecord, updateRecord, deleteRecord } = useWrites();
  const form = useEditorForm<ExtraHoursValues>({
    schema: buildExtraHoursSchema(
      schedule?.extraHours.filter(({ id }) => id !== extraHours?.id) ?? [],
      (error) => t(`availability.extraHours.${error}`),
    ),
    defaultValues: extraHours ?? buildNewExtraHours(today),
    onSave: async (values) => {
      if (extraHours) await updateRecord('extra-hours', extraHours, values);
      else await createRecord('extra-hours', values);
    },
  });
  const [input, changeInput] = useFormInput(form);

  return (
    <EditorScreen title={t('availability.extraHours.title')} form={form}>
      <Text color="muted">{t('availability.extraHours.explanation')}</Text>
      <RowGroup>
        <DateTimeRow
          mode="date"
          title={t('availability.field.date')}
          value={input.date}
          minimum={today}
          onChange={(date) => changeInput({ date })}
        />
      </RowGroup>
      <HoursRows range={input} onChange={(fieldName, time) => changeInput({ [fieldName]: time })} />
      <FieldError message={form.formState.errors.end_time?.message} />
      {schedule && isDuringTimeOff(input, schedule) && (
        <Notice tone="warning" message={t('availability.extraHours.duringTimeOff')} />
      )}
      {extraHours && (
        <RowGroup>
          <DeleteRow
            title={t('availability.extraHours.delete')}
            confirmation={{
              title: t('availability.extraHours.deleteTitle'),
              message: t('availability.extraHours.deleteMessage'),
              confirmLabel: t('common.delete'),
            }}
            onDelete={() => deleteRecord('extra-hours', extraHours).then(form.close)}
          />
        </RowGroup>
      )}
    </EditorScreen>
  );
}
