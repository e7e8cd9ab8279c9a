import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { useWatch, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServerCache } from '@/hooks/data/useServerCache';
import {
  showHoursErrorInFooter,
  useWeeklyHoursSchema,
} from '@/hooks/practice/useWeeklyHoursSchema';
import { useFormatter } from '@/hooks/useFormatter';
import { useValidatedForm, type ValidatedForm } from '@/hooks/useValidatedForm';
import { api } from '@/services/api/client';
import { toApiError, type FieldErrors } from '@/services/api/http';
import { describeFieldError } from '@/translation/describeError';
import { resolveLanguage } from '@/translation/languages';
import type { Practitioner, Schemas } from '@/types/models';
import { getDeviceRegion } from '@/utils/deviceRegion';
import {
  buildFirstServiceInput,
  buildServiceListSchema,
  getFieldStep,
  ONBOARDING_STEPS,
  type OnboardingStep,
  type ProfileInput,
  type ProfileValues,
  type ServiceListInput,
  type ServiceListValues,
} from '@/utils/onboarding';
import { profileSchema } from '@/utils/profileSchema';
import { buildDefaultWeek, type WeeklyHoursValues } from '@/utils/weeklyHours';

interface Onboarding {
  step: OnboardingStep;
  /** Undefined on the first step. */
  goBack: (() => void) | undefined;
  currency: string;
  forms: {
    profile: ValidatedForm<ProfileInput, ProfileValues>;
    services: ValidatedForm<ServiceListInput, ServiceListValues>;
    hours: ValidatedForm<WeeklyHoursValues, WeeklyHoursValues>;
  };
}

function showFieldErrors<Input extends FieldValues, Output>(
  form: ValidatedForm<Input, Output>,
  step: OnboardingStep,
  fieldErrors: FieldErrors,
): void {
  for (const [fieldPath, code] of Object.entries(fieldErrors)) {
    if (getFieldStep(fieldPath) !== step) continue;
    form.setError(fieldPath as Path<Input>, { message: describeFieldError(code) });
  }
}

/** One form per step. All three stay alive, so going back or failing loses no input. */
export function useOnboarding(): Onboarding {
  const { t, i18n } = useTranslation();
  const { locale } = useFormatter('UTC');
  const { storeRecord } = useServerCache();
  const [deviceRegion] = useState(getDeviceRegion);
  const [step, setStep] = useState<OnboardingStep>('profile');
  const [profileValues, setProfileValues] = useState<ProfileValues>();
  const [serviceValues, setServiceValues] = useState<ServiceListValues>();

  const profile = useValidatedForm<ProfileInput, ProfileValues>({
    schema: profileSchema,
    defaultValues: { display_name: '', profession: null, ...deviceRegion },
    onSubmit: async (values) => {
      setProfileValues(values);
      setStep('services');
    },
  });
  const currency = useWatch({ control: profile.control, name: 'currency' });

  const services = useValidatedForm<ServiceListInput, ServiceListValues>({
    schema: buildServiceListSchema(currency, locale),
    defaultValues: {
      services: [buildFirstServiceInput(t('onboarding.services.defaultName'), currency)],
    },
    onSubmit: async (values) => {
      setServiceValues(values);
      setStep('hours');
    },
  });

  const hours = useValidatedForm<WeeklyHoursValues>({
    schema: useWeeklyHoursSchema(),
    defaultValues: { availability: buildDefaultWeek() },
    onSubmit: createPractice,
  });

  async function createPractice({ availability }: WeeklyHoursValues): Promise<void> {
    if (!profileValues || !serviceValues) {
      throw new Error('createPractice requires the profile and services steps to be submitted.');
    }
    const body: Schemas['OnboardingRequest'] = {
      ...profileValues,
      ...serviceValues,
      availability,
      language: resolveLanguage(i18n.language),
    };
    try {
      const { data } = await api.post<Practitioner>('/onboarding', body);
      void notificationAsync(NotificationFeedbackType.Success);
      storeRecord('practitioner', data);
    } catch (error) {
      const { fields } = toApiError(error);
      const invalidSteps = Object.keys(fields).map(getFieldStep);
      const firstInvalidStep = ONBOARDING_STEPS.find((name) => invalidSteps.includes(name));
      // The current step shows any failure that belongs to no earlier one.
      if (firstInvalidStep === undefined || firstInvalidStep === 'hours') throw error;
      showFieldErrors(profile, 'profile', fields);
      showFieldErrors(services, 'services', fields);
      setStep(firstInvalidStep);
    }
  }

  const previousStep = ONBOARDING_STEPS[ONBOARDING_STEPS.indexOf(step) - 1];
  return {
    step,
    goBack: previousStep && (() => setStep(previousStep)),
    currency,
    forms: { profile, services, hours: showHoursErrorInFooter(hours) },
  };
}
