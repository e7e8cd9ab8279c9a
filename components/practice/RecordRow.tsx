import type { ReactElement } from 'react';

import { PendingBadge } from '@/components/sync/PendingBadge';
import { Row } from '@/components/ui/Row';
import type { RowContentProps } from '@/components/ui/RowContent';
import { useIsPending } from '@/hooks/data/useSyncState';

interface RecordRowProps extends RowContentProps {
  recordId: string;
  onPress: () => void;
}

/** A row whose chevron gives way to a badge while a write to its record awaits the connection. */
export function RecordRow({ recordId, ...rowProps }: RecordRowProps): ReactElement {
  const isPending = useIsPending(recordId);
  return (
    <Row {...rowProps} trailing={isPending ? <PendingBadge recordId={recordId} /> : undefined} />
  );
}
