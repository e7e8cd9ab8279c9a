import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';

export function FieldError({
  message,
  id,
}: {
  message?: string;
  id?: string;
}): ReactElement | null {
  if (!message) return null;
  return (
    <Text id={id} role="alert" aria-live="polite" variant="secondary" color="danger">
      {message}
    </Text>
  );
}
