import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form/FormTextField';
import { CountryRow } from '@/components/settings/CountryRow';
import { CurrencyRow } from '@/components/settings/CurrencyRow';
import { ProfessionPicker } from '@/components/settings/ProfessionPicker';
import { TimezoneRow } from '@/components/settings/TimezoneRow';
import { FieldError } from '@/components/ui/FieldError';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import type { ProfileInput, ProfileValues } from '@/utils/onboarding';

interface ProfileStepProps {
  control: Control<ProfileInput, unknown, ProfileValues>;
}

export function ProfileStep({ control }: ProfileStepProps): ReactElement {
  const { t } = useTranslation();
  const profession = useController({ control, name: 'profession' });
  const timezone = useController({ control, name: 'timezone' });
  const currency = useController({ control, name: 'currency' });
  const country = useController({ control, name: 'country' });
  const regionFields = [
    { label: t('settings.region.timezone'), error: timezone.fieldState.error },
    { label: t('settings.region.currency'), error: currency.fieldState.error },
    { label: t('settings.region.country'), error: country.fieldState.error },
  ];

  return (
    <>
      <FormTextField
        control={control}
        name="display_name"
        label={t('settings.profile.name')}
        hint={t('settings.profile.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <ProfessionPicker
        value={profession.field.value}
        error={profession.fieldState.error && t('onboarding.profile.professionRequired')}
        onChange={profession.field.onChange}
      />
      <Section title={t('onboarding.profile.region')}>
        {regionFields.map(
          ({ label, error }) =>
            error && (
              <FieldError key={label} message={t('onboarding.profile.unsupported', { label })} />
            ),
        )}
        <RowGroup>
          <TimezoneRow value={timezone.field.value} onChange={timezone.field.onChange} />
          <CurrencyRow value={currency.field.value} onChange={currency.field.onChange} />
          <CountryRow value={country.field.value} onChange={country.field.onChange} />
        </RowGroup>
      </Section>
    </>
  );
}
