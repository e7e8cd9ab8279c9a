import { useState, type ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form/FormTextField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { ProfessionPicker } from '@/components/settings/ProfessionPicker';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useWrites } from '@/hooks/data/useWrites';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { profileSchema } from '@/utils/profileSchema';

export function ProfileEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const [initialPractitioner] = useState(usePractitioner());
  const { display_name, profession } = initialPractitioner;
  const { updateRecord } = useWrites();
  const form = useValidatedForm({
    schema: profileSchema,
    defaultValues: { display_name, profession },
    onSubmit: async (fields): Promise<void> => {
      await updateRecord('practitioner', initialPractitioner, fields);
      leaveScreen();
    },
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  return (
    <Screen
      header={<PageHeader title={t('settings.profile.title')} dismissal="close" />}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <FormTextField
        control={form.control}
        name="display_name"
        label={t('settings.profile.name')}
        hint={t('settings.profile.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <Controller
        control={form.control}
        name="profession"
        render={({ field }) => <ProfessionPicker value={field.value} onChange={field.onChange} />}
      />
    </Screen>
  );
}
