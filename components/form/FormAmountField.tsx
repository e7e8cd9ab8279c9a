import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormFieldProps } from '@/components/form/FormTextField';
import { Text } from '@/components/ui/Text';

export function FormAmountField<Input extends FieldValues, Output>({
  currency,
  ...fieldProps
}: FormFieldProps<Input, Output> & { currency: string }): ReactElement {
  return (
    <FormTextField
      inputMode="decimal"
      selectTextOnFocus
      trailing={
        <Text variant="secondary" weight="medium" color="muted" className="pr-3.5">
          {currency}
        </Text>
      }
      {...fieldProps}
    />
  );
}
