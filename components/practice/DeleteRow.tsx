import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { useAction } from '@/hooks/useAction';
import { askConfirmation, type ConfirmationRequest } from '@/stores/confirmation';

interface DeleteRowProps {
  title: string;
  confirmation: Omit<ConfirmationRequest, 'isDestructive'>;
  /** Disables the row, and says why. */
  disabledReason?: string;
  onDelete: () => Promise<void>;
}

export function DeleteRow({
  title,
  confirmation,
  disabledReason,
  onDelete,
}: DeleteRowProps): ReactElement {
  const { run } = useAction(async () => {
    if (await askConfirmation({ ...confirmation, isDestructive: true })) await onDelete();
  });
  return (
    <Row
      icon="trash-2"
      isDestructive
      title={title}
      subtitle={disabledReason}
      isDisabled={disabledReason !== undefined}
      onPress={() => run()}
    />
  );
}
