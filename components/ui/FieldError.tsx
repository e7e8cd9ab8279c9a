import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function FieldError({
  message,
  id,
}: {
  message?: string;
  id?: string;
}): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text id={id} role="alert" aria-live="polite" variant="secondary" color="danger">
      {message}
    </Text>
  );
}
