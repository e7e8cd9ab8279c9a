import { joiResolver } from '@hookform/resolvers/joi';
import type { ObjectSchema } from 'joi';
import { useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';

import { useAction } from '@/hooks/useAction';
import { ApiError } from '@/services/api/http';
import { describeError, describeFieldError } from '@/translation/describeError';
import { getValidationMessages } from '@/translation/validationMessages';

interface FormOptions<Input extends FieldValues, Output> {
  /** Turns what was typed (`Input`) into what is saved (`Output`). */
  schema: ObjectSchema;
  defaultValues: Input & DefaultValues<Input>;
  onSubmit: (values: Output) => Promise<unknown>;
  /** The field under which an API error code is shown, such as `{ email_taken: 'email' }`. */
  errorFields?: Record<string, Path<Input>>;
}

export interface ValidatedForm<Input extends FieldValues, Output> extends UseFormReturn<
  Input,
  unknown,
  Output
> {
  submit: () => Promise<void>;
  isSubmitting: boolean;
  /** The translated failure of the last submission, when it belongs to no field. */
  submitError: string | null;
}

/** A form that keeps its input on any failure, shows errors by field and submits once at a time. */
export function useValidatedForm<Input extends FieldValues, Output = Input>({
  schema,
  defaultValues,
  onSubmit,
  errorFields = {},
}: FormOptions<Input, Output>): ValidatedForm<Input, Output> {
  const [submitError, setSubmitError] = useState<string | null>(null);
  // The resolver's type cannot express that `schema` converts values.
  const resolver = joiResolver(schema, {
    allowUnknown: true,
    messages: getValidationMessages(),
  }) as Resolver<Input, unknown, Input & Output>;
  const form = useForm<Input, unknown, Output>({ defaultValues, resolver });

  function getFieldMessages(error: unknown): [Path<Input>, string][] {
    if (!(error instanceof ApiError)) return [];
    const errorField = errorFields[error.code];
    if (errorField) return [[errorField, describeError(error)]];
    return Object.entries(error.fields)
      .filter(([name]) => name in defaultValues)
      .map(([name, code]) => [name as Path<Input>, describeFieldError(code)]);
  }

  function showError(error: unknown): void {
    const fieldMessages = getFieldMessages(error);
    if (fieldMessages.length === 0) setSubmitError(describeError(error));
    for (const [name, message] of fieldMessages) {
      form.setError(name, { message }, { shouldFocus: true });
    }
  }

  const { run: submit, isRunning: isSubmitting } = useAction(() => {
    setSubmitError(null);
    return form.handleSubmit(onSubmit)();
  }, showError);

  return { ...form, submit, isSubmitting, submitError };
}
