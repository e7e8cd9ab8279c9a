import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactlessIcon } from '@/components/payments/ContactlessIcon';
import { OfflineReason } from '@/components/payments/OfflineReason';
import { Button } from '@/components/ui/Button';
import { useIsOffline } from '@/hooks/data/useSyncState';
import { useHasQueuedApproval, useUnconfirmedPayment } from '@/hooks/payments/usePayments';
import { useAdapters } from '@/hooks/useAdapters';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import type { Appointment } from '@/types/models';
import { getDueCents, isPriceOwed } from '@/utils/payments';

/** The footer buttons of an appointment. Renders nothing once it is paid. */
export function AppointmentPaymentActions({
  appointment,
}: {
  appointment: Appointment;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = usePracticeFormatter();
  const { cardPayments } = useAdapters();
  const isOffline = useIsOffline();
  const isDisabled = useHasQueuedApproval(appointment.id) || isOffline;
  const unconfirmedPayment = useUnconfirmedPayment(appointment.id);
  const dueCents = getDueCents(appointment);
  const amount = formatMoney(dueCents, appointment.currency);
  if (dueCents === 0 && !unconfirmedPayment) return null;

  const openRecordPayment = (): void => router.navigate(`/record-payment/${appointment.id}`);
  const openTakePayment = (): void => router.navigate(`/take-payment/${appointment.id}`);
  const mainProps = { isDisabled, onPress: cardPayments ? openTakePayment : openRecordPayment };

  function renderButtons(): ReactElement {
    if (unconfirmedPayment) {
      return <Button icon="help-circle" label={t('payments.action.resolve')} {...mainProps} />;
    }
    if (!isPriceOwed(appointment)) {
      return <Button variant="plain" label={t('payments.action.chargeFee')} {...mainProps} />;
    }
    if (!cardPayments) {
      return <Button label={t('payments.action.record', { amount })} {...mainProps} />;
    }
    return (
      <>
        <Button
          icon={<ContactlessIcon />}
          label={t('payments.action.take', { amount })}
          {...mainProps}
        />
        <Button
          variant="plain"
          label={t('payments.action.recordOther')}
          isDisabled={isDisabled}
          onPress={openRecordPayment}
        />
      </>
    );
  }

  return (
    <>
      <OfflineReason />
      {renderButtons()}
    </>
  );
}
