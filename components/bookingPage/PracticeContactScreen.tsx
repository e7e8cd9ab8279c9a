import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormPhoneField } from '@/components/form/FormPhoneField';
import { FormTextField } from '@/components/form/FormTextField';
import { EditorScreen } from '@/components/practice/EditorScreen';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useWrites } from '@/hooks/data/useWrites';
import { useEditorForm } from '@/hooks/practice/useEditorForm';
import type { Practitioner } from '@/types/models';
import { buildPracticeContactSchema } from '@/utils/bookingPageForms';
import { formatPhoneNumber } from '@/utils/phone';

type ContactValues = Pick<Practitioner, 'address' | 'phone'>;

export function PracticeContactScreen(): ReactElement {
  const { t } = useTranslation();
  const [practitioner] = useState(usePractitioner());
  const { address, phone, country } = practitioner;
  const { updateRecord } = useWrites();
  const form = useEditorForm<Record<keyof ContactValues, string>, ContactValues>({
    schema: buildPracticeContactSchema(country),
    defaultValues: {
      address: address ?? '',
      phone: phone ? formatPhoneNumber(phone, country) : '',
    },
    onSave: (values) => updateRecord('practitioner', practitioner, values),
  });
  return (
    <EditorScreen title={t('bookingPage.contact.title')} form={form}>
      <FormTextField
        control={form.control}
        name="address"
        label={t('bookingPage.contact.address')}
        hint={t('bookingPage.contact.addressHint')}
        autoComplete="street-address"
        multiline
      />
      <FormPhoneField
        control={form.control}
        name="phone"
        country={country}
        label={t('bookingPage.contact.phone')}
        hint={t('bookingPage.contact.phoneHint')}
      />
    </EditorScreen>
  );
}
