import type { ObjectSchema } from 'joi';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';
import type { ValidatedForm } from '@/hooks/useValidatedForm';
import { buildWeeklyHoursSchema, type WeeklyHoursValues } from '@/utils/weeklyHours';

type WeeklyHoursForm = ValidatedForm<WeeklyHoursValues, WeeklyHoursValues>;

export function useWeeklyHoursSchema(): ObjectSchema {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatter('UTC');
  return buildWeeklyHoursSchema((weekday) =>
    t('availability.hours.invalidDay', { day: formatWeekday(weekday, 'weekday') }),
  );
}

/** The invalid day may be scrolled out of view, so the submit button names it. */
export function showHoursErrorInFooter(form: WeeklyHoursForm): WeeklyHoursForm {
  return { ...form, submitError: form.formState.errors.availability?.message ?? form.submitError };
}
