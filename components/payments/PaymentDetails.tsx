import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PaymentCorrections } from '@/components/payments/PaymentCorrections';
import { ReceiptCard } from '@/components/payments/ReceiptCard';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useAppointment } from '@/hooks/data/useAppointments';
import { useIssuedReceipt } from '@/hooks/payments/useReceipt';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import type { Payment } from '@/types/models';
import { capitalize, joinDetails } from '@/utils/text';

export function PaymentDetails({ payment }: { payment: Payment }): ReactElement {
  const { t } = useTranslation();
  const receipt = useIssuedReceipt(payment);
  const serviceName = receipt?.is_missed_appointment
    ? t('payments.missedAppointmentFee')
    : receipt?.service_name;
  return (
    <>
      {payment.status === 'pending' && (
        <Notice
          tone="warning"
          title={t('payments.unconfirmed.title')}
          message={t('payments.unconfirmed.message')}
        />
      )}
      <ReceiptCard payment={payment} serviceName={serviceName} hasReference />
      {payment.appointment_id !== null && (
        <AppointmentLink appointmentId={payment.appointment_id} />
      )}
      {payment.status === 'approved' && <PaymentCorrections payment={payment} />}
    </>
  );
}

function AppointmentLink({ appointmentId }: { appointmentId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatInstantDate, formatTime } = usePracticeFormatter();
  const startsAt = useAppointment(appointmentId).data?.starts_at;
  return (
    <Card>
      <Row
        icon="calendar"
        title={t('payments.receipt.openAppointment')}
        subtitle={
          startsAt &&
          joinDetails(capitalize(formatInstantDate(startsAt, 'long')), formatTime(startsAt))
        }
        onPress={() => router.navigate(`/appointment/${appointmentId}`)}
      />
    </Card>
  );
}
