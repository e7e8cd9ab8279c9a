import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatWithMask } from 'react-native-mask-input';

import { DateTimeTrigger } from '@/components/ui/DateTimeTrigger';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { useToday } from '@/hooks/useToday';
import { formatTypedDate, getDateMask, MIN_BIRTH_DATE, parseTypedDate } from '@/utils/birthDates';
import type { ClientFields, ClientFormValues } from '@/utils/clientForm';

interface BirthDateFieldProps {
  control: Control<ClientFormValues, unknown, ClientFields>;
  datePattern: string;
  placeholder: string;
}

/** Eight digits are quicker to type than decades are to scroll, so the picker comes second. */
export function BirthDateField({
  control,
  datePattern,
  placeholder,
}: BirthDateFieldProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name: 'birth_date' });
  const label = t('clients.form.birthDate');

  return (
    <TextField
      ref={ref}
      label={label}
      placeholder={placeholder}
      inputMode="numeric"
      autoComplete="off"
      value={value}
      error={fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={(text) =>
        onChange(formatWithMask({ text, mask: getDateMask(datePattern) }).masked)
      }
      trailing={
        <DateTimeTrigger
          mode="date"
          title={label}
          value={parseTypedDate(value, datePattern) ?? today}
          minimum={MIN_BIRTH_DATE}
          maximum={today}
          onChange={(date) => onChange(formatTypedDate(date, datePattern))}
        >
          {(openPicker) => (
            <IconButton
              icon="calendar"
              variant="plain"
              label={t('clients.form.openCalendar')}
              onPress={openPicker}
            />
          )}
        </DateTimeTrigger>
      }
    />
  );
}
