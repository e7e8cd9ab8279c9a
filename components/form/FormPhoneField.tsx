import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { formatWithMask } from 'react-native-mask-input';

import type { FormFieldProps } from '@/components/form/FormTextField';
import { TextField } from '@/components/ui/TextField';
import { getPhoneMask } from '@/utils/phone';

export function FormPhoneField<Input extends FieldValues, Output>({
  control,
  name,
  country,
  ...fieldProps
}: FormFieldProps<Input, Output> & { country: string | null }): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      inputMode="tel"
      autoComplete="tel"
      {...fieldProps}
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={(text) =>
        onChange(formatWithMask({ text, mask: getPhoneMask(text, country) }).masked)
      }
    />
  );
}
