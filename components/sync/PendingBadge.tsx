import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { useIsPending } from '@/hooks/data/useSyncState';

export function PendingBadge({ recordId }: { recordId: string }): ReactElement | null {
  const { t } = useTranslation();
  const isPending = useIsPending(recordId);
  if (!isPending) return null;
  return <Badge label={t('sync.pending')} icon="upload-cloud" tone="warning" />;
}
