import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ServiceFields } from '@/components/services/ServiceFields';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { ValidatedForm } from '@/hooks/useValidatedForm';
import type { ServiceListInput, ServiceListValues } from '@/utils/onboarding';
import { buildNewServiceInput } from '@/utils/serviceForm';

const MAX_SERVICE_COUNT = 50;

interface ServicesStepProps {
  form: ValidatedForm<ServiceListInput, ServiceListValues>;
  currency: string;
}

export function ServicesStep({ form, currency }: ServicesStepProps): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'services' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <View key={id} className={index > 0 ? 'border-t border-border pt-2' : ''}>
          {fields.length > 1 && (
            <View className="flex-row items-center">
              <Text role="heading" aria-level={2} variant="heading" className="flex-1">
                {t('onboarding.services.heading', { number: index + 1 })}
              </Text>
              <IconButton
                variant="plain"
                icon="trash-2"
                label={t('onboarding.services.remove', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            </View>
          )}
          <ServiceFields
            control={form.control}
            getPath={(name) => `services.${index}.${name}`}
            currency={currency}
          />
        </View>
      ))}
      {fields.length < MAX_SERVICE_COUNT && (
        <Button
          variant="link"
          icon="plus"
          label={t('onboarding.services.add')}
          onPress={() => append(buildNewServiceInput(form.getValues('services')))}
        />
      )}
    </>
  );
}
