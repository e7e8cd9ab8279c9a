import { useEffect, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConsentCheckbox } from '@/components/booking/ConsentCheckbox';
import { CutoffNote } from '@/components/booking/CutoffNote';
import { IconLine } from '@/components/booking/IconLine';
import { RecipientPicker } from '@/components/booking/RecipientPicker';
import { FormEmailField } from '@/components/form/FormEmailField';
import { FormPhoneField } from '@/components/form/FormPhoneField';
import { FormTextField } from '@/components/form/FormTextField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useIsWideLayout } from '@/hooks/booking/useIsWideLayout';
import {
  useSubmitBooking,
  type BookingOptions,
  type ContactDetails,
} from '@/hooks/booking/useSubmitBooking';
import { useNow } from '@/hooks/useNow';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import {
  saveContactDraft,
  useBookingSessionStore,
  type ContactDraft,
} from '@/stores/bookingSession';
import { buildContactSchema } from '@/utils/contactSchema';
import { getElapsedMinutes } from '@/utils/dates';

const EMPTY_DRAFT: ContactDraft = {
  for_other_person: false,
  first_name: '',
  last_name: '',
  email: '',
  phone: '',
  consent: false,
};

export function ContactForm(options: BookingOptions): ReactElement {
  const { slug, profile, startsAt } = options;
  const { t } = useTranslation();
  const now = useNow();
  const isWide = useIsWideLayout();
  const form = useValidatedForm<ContactDraft, ContactDetails>({
    schema: buildContactSchema(profile.country, t('errors.field.consent_required')),
    defaultValues: useBookingSessionStore.getState().draftBySlug[slug] ?? EMPTY_DRAFT,
    onSubmit: useSubmitBooking(options),
  });
  const { control, subscribe } = form;
  const { field: forOtherPerson } = useController({ control, name: 'for_other_person' });
  const { field: consent, fieldState: consentState } = useController({ control, name: 'consent' });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => saveContactDraft(slug, values),
      }),
    [slug, subscribe],
  );

  const isForOther = forOtherPerson.value;
  const fieldProps = { control, blurOnSubmit: false, onSubmitEditing: form.submit };
  const rowClassName = isWide ? 'flex-row gap-4' : 'gap-4';
  const cellClassName = isWide ? 'flex-1' : '';
  return (
    <View role="form" aria-label={t('booking.details.title')} className="gap-4">
      <RecipientPicker isForOther={isForOther} onChange={forOtherPerson.onChange} />
      <View className={rowClassName}>
        <View className={cellClassName}>
          <FormTextField
            {...fieldProps}
            name="first_name"
            label={t(isForOther ? 'booking.details.otherFirstName' : 'booking.details.firstName')}
            autoComplete={isForOther ? 'off' : 'given-name'}
            autoCapitalize="words"
            autoCorrect={false}
          />
        </View>
        <View className={cellClassName}>
          <FormTextField
            {...fieldProps}
            name="last_name"
            label={t(isForOther ? 'booking.details.otherLastName' : 'booking.details.lastName')}
            autoComplete={isForOther ? 'off' : 'family-name'}
            autoCapitalize="words"
            autoCorrect={false}
          />
        </View>
      </View>
      <View className={rowClassName}>
        <View className={cellClassName}>
          <FormEmailField
            {...fieldProps}
            name="email"
            label={t('booking.details.email')}
            hint={t('booking.details.emailHint')}
          />
        </View>
        <View className={cellClassName}>
          <FormPhoneField
            {...fieldProps}
            name="phone"
            country={profile.country}
            label={t('common.optional', { label: t('booking.details.phone') })}
          />
        </View>
      </View>
      <ConsentCheckbox
        label={t('booking.details.consent', { name: profile.display_name })}
        isChecked={consent.value}
        error={consentState.error?.message}
        onChange={consent.onChange}
      />
      <View className="gap-2">
        <CutoffNote
          cutoffHours={profile.cancel_cutoff_h}
          hasPassed={getElapsedMinutes(now, startsAt) < profile.cancel_cutoff_h * 60}
        />
        <IconLine icon="lock" text={t('booking.details.privacy')} />
      </View>
      <SubmitButton form={form} label={t('booking.details.submit')} />
    </View>
  );
}
