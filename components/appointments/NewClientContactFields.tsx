import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormEmailField } from '@/components/form/FormEmailField';
import { FormPhoneField } from '@/components/form/FormPhoneField';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import type { ValidatedForm } from '@/hooks/useValidatedForm';
import type { NewAppointmentFields, NewAppointmentValues } from '@/utils/appointmentForm';

/** Neither takes the focus, and autofill is off since it would offer the practitioner's details. */
export function NewClientContactFields({
  form: { control, setFocus },
}: {
  form: ValidatedForm<NewAppointmentValues, NewAppointmentFields>;
}): ReactElement {
  const { t } = useTranslation();
  const { country } = usePractitioner();
  return (
    <>
      <FormPhoneField
        control={control}
        name="phone"
        label={t('common.optional', { label: t('appointments.form.clientPhone') })}
        country={country}
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormEmailField
        control={control}
        name="email"
        label={t('common.optional', { label: t('appointments.form.clientEmail') })}
        hint={t('appointments.form.emailHint')}
        autoComplete="off"
        enterKeyHint="done"
      />
    </>
  );
}
