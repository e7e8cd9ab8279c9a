import { useWatch, type FieldValues, type UseFormReturn } from 'react-hook-form';

/**
 * The whole input of `form` as state, for pickers whose values depend on each other. As with a
 * text field, a change validates again once the form has been submitted.
 */
export function useFormInput<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
): [input: Input, changeInput: (changes: Partial<Input>) => void] {
  const input = useWatch({ control: form.control, compute: (values: Input) => values });
  const { isSubmitted } = form.formState;

  function changeInput(changes: Partial<Input>): void {
    form.setValues(changes, { shouldDirty: true });
    if (isSubmitted) void form.trigger();
  }

  return [input, changeInput];
}
