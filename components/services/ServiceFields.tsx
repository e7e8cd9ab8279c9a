import type { ReactElement } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormAmountField } from '@/components/form/FormAmountField';
import { FormTextField } from '@/components/form/FormTextField';
import { ColorField } from '@/components/services/ColorField';
import { Text } from '@/components/ui/Text';
import type { ServiceInput } from '@/utils/serviceForm';

interface ServiceFieldsProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  /** Locates a field in the form, which may hold several services. */
  getPath: (fieldName: keyof ServiceInput) => Path<Input>;
  currency: string;
}

/** The name, duration, price and color of one service. */
export function ServiceFields<Input extends FieldValues, Output>({
  control,
  getPath,
  currency,
}: ServiceFieldsProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-4">
      <FormTextField
        control={control}
        name={getPath('name')}
        label={t('services.field.name')}
        placeholder={t('services.field.namePlaceholder')}
      />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <FormTextField
            control={control}
            name={getPath('duration_min')}
            label={t('services.field.duration')}
            inputMode="numeric"
            selectTextOnFocus
            trailing={
              <Text variant="secondary" weight="medium" color="muted" className="pr-3.5">
                {t('services.field.durationUnit')}
              </Text>
            }
          />
        </View>
        <View className="flex-1">
          <FormAmountField
            control={control}
            name={getPath('price_cents')}
            label={t('services.field.price')}
            currency={currency}
          />
        </View>
      </View>
      <ColorField control={control} name={getPath('colour')} />
    </View>
  );
}
