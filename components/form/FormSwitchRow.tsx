import type { ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';

import type { RowContentProps } from '@/components/ui/RowContent';
import { SwitchRow } from '@/components/ui/SwitchRow';

interface FormSwitchRowProps<Input extends FieldValues, Output> extends RowContentProps {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
}

export function FormSwitchRow<Input extends FieldValues, Output>({
  control,
  name,
  ...content
}: FormSwitchRowProps<Input, Output>): ReactElement {
  const { field } = useController({ control, name });
  return <SwitchRow {...content} isOn={field.value} onChange={field.onChange} />;
}
