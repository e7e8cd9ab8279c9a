import Joi from 'joi';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormPasswordField } from '@/components/form/FormPasswordField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { requireNewPassword } from '@/utils/validation';

const SCHEMA = Joi.object({ password: requireNewPassword() });

export function NewPasswordForm({
  onSubmit,
}: {
  onSubmit: (password: string) => Promise<void>;
}): ReactElement {
  const { t } = useTranslation();
  const form = useValidatedForm<{ password: string }>({
    schema: SCHEMA,
    defaultValues: { password: '' },
    onSubmit: ({ password }) => onSubmit(password),
  });
  return (
    <View role="form" aria-label={t('booking.reset.title')} className="gap-4">
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('booking.reset.password')}
        hint={t('booking.reset.passwordHint')}
        autoComplete="new-password"
        blurOnSubmit={false}
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('booking.reset.submit')} />
    </View>
  );
}
