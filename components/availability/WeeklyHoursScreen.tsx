import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WeeklyHoursField } from '@/components/availability/WeeklyHoursField';
import { EditorLoader } from '@/components/form/EditorLoader';
import { EditorScreen } from '@/components/practice/EditorScreen';
import { useAvailability } from '@/hooks/data/useAvailability';
import { useWrites } from '@/hooks/data/useWrites';
import { useEditorForm } from '@/hooks/practice/useEditorForm';
import {
  showHoursErrorInFooter,
  useWeeklyHoursSchema,
} from '@/hooks/practice/useWeeklyHoursSchema';
import type { AvailabilityRule } from '@/types/models';
import type { WeeklyHoursValues } from '@/utils/weeklyHours';

export function WeeklyHoursScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <EditorLoader
      title={t('availability.hours.title')}
      query={useAvailability()}
      select={(rules) => rules}
    >
      {(rules) => <WeeklyHoursEditor rules={rules} />}
    </EditorLoader>
  );
}

function WeeklyHoursEditor({ rules }: { rules: AvailabilityRule[] }): ReactElement {
  const { t } = useTranslation();
  const { replaceAvailability } = useWrites();
  const form = useEditorForm<WeeklyHoursValues>({
    schema: useWeeklyHoursSchema(),
    defaultValues: { availability: rules },
    onSave: ({ availability }) => replaceAvailability(availability),
  });
  return (
    <EditorScreen title={t('availability.hours.title')} form={showHoursErrorInFooter(form)}>
      <WeeklyHoursField control={form.control} />
    </EditorScreen>
  );
}
