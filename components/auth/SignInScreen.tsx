import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandHero } from '@/components/auth/BrandHero';
import { FormEmailField } from '@/components/form/FormEmailField';
import { FormPasswordField } from '@/components/form/FormPasswordField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSessionActions } from '@/hooks/session/useSessionActions';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { useSessionStore } from '@/stores/session';
import { signInSchema } from '@/utils/accountSchemas';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { signIn } = useSessionActions();
  const isExpired = useSessionStore((state) => state.isExpired);
  const form = useValidatedForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: signIn,
  });

  function openWithEmail(pathname: '/sign-up' | '/forgot-password'): void {
    router.push({ pathname, params: { email: form.getValues('email') } });
  }

  return (
    <Screen
      footer={
        <>
          <SubmitButton form={form} label={t('auth.signIn.submit')} />
          <Button
            variant="plain"
            label={t('auth.signIn.openSignUp')}
            onPress={() => openWithEmail('/sign-up')}
          />
        </>
      }
    >
      <BrandHero />
      {isExpired ? (
        <Notice
          tone="warning"
          icon="clock"
          title={t('auth.signIn.expired')}
          message={t('auth.signIn.expiredHint')}
        />
      ) : (
        <Text role="heading" variant="subtitle" className="pt-2">
          {t('auth.signIn.title')}
        </Text>
      )}
      <FormEmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <View>
        <FormPasswordField
          control={form.control}
          name="password"
          label={t('auth.password')}
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
        <Button
          variant="link"
          className="-mr-4 mt-1 self-end"
          label={t('auth.signIn.forgotPassword')}
          onPress={() => openWithEmail('/forgot-password')}
        />
      </View>
    </Screen>
  );
}
