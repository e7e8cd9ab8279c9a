import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useWrites } from '@/hooks/data/useWrites';
import { useInlineAction } from '@/hooks/payments/useInlineAction';
import { useNow } from '@/hooks/useNow';
import type { Appointment } from '@/types/models';
import { getElapsedMinutes } from '@/utils/dates';

/** Offered for an appointment that was still booked when it was paid, once it has started. */
export function MarkCompletedRow({
  appointment,
}: {
  appointment: Appointment;
}): ReactElement | null {
  const { t } = useTranslation();
  const { updateRecord } = useWrites();
  const [initialStatus] = useState(appointment.status);
  const hasStarted = getElapsedMinutes(appointment.starts_at, useNow()) >= 0;
  const { submit, submitError } = useInlineAction((isCompleted: boolean) =>
    updateRecord('appointments', appointment, { status: isCompleted ? 'completed' : 'booked' }),
  );
  if (initialStatus !== 'booked' || !hasStarted) return null;

  return (
    <>
      <Card>
        <SwitchRow
          title={t('payments.success.markCompleted')}
          isOn={appointment.status === 'completed'}
          onChange={submit}
        />
      </Card>
      {submitError !== null && <Notice tone="error" message={submitError} />}
    </>
  );
}
