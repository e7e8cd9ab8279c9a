import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useIsClientNoticePending } from '@/hooks/data/useSyncState';

/** Shown until the appointment's move or cancellation has reached the server. */
export function ClientNotToldNotice({
  appointmentId,
}: {
  appointmentId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsClientNoticePending(appointmentId)) return null;
  return (
    <Notice
      tone="warning"
      icon="upload-cloud"
      title={t('sync.clientNotTold.title')}
      message={t('sync.clientNotTold.message')}
    />
  );
}
