import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useTimeOffCancellations } from '@/hooks/practice/useTimeOffCancellations';
import type { TimeOff } from '@/types/models';

/** Leads back to the clients to call. Renders nothing if no appointment was cancelled. */
export function CancellationsRow({ timeOff }: { timeOff: TimeOff }): ReactElement | null {
  const { t } = useTranslation();
  const { cancellations } = useTimeOffCancellations(timeOff);
  if (cancellations.length === 0) return null;
  const hasCalls = cancellations.some(({ isEmailed }) => !isEmailed);
  return (
    <RowGroup>
      <Row
        icon={hasCalls ? 'phone' : 'mail'}
        title={t('availability.cancelled.title', { count: cancellations.length })}
        subtitle={hasCalls ? t('availability.cancelled.callHint') : undefined}
        onPress={() => router.replace(`/time-off/${timeOff.id}/appointments`)}
      />
    </RowGroup>
  );
}
