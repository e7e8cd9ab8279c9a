import { useFocusEffect } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PaymentDetails } from '@/components/payments/PaymentDetails';
import { ReceiptButtons } from '@/components/payments/ReceiptButtons';
import { ResolutionButtons } from '@/components/payments/ResolutionButtons';
import { Button } from '@/components/ui/Button';
import { PageHeader } from '@/components/ui/PageHeader';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { DetailSkeleton } from '@/components/ui/Skeleton';
import { useIsOffline } from '@/hooks/data/useSyncState';
import { usePayment } from '@/hooks/payments/usePayments';
import { useReceiptActions } from '@/hooks/payments/useReceipt';
import { suppressToasts } from '@/stores/toast';
import type { Payment } from '@/types/models';

export function PaymentScreen({ paymentId }: { paymentId: string }): ReactElement {
  const { t } = useTranslation();
  const query = usePayment(paymentId);
  const actions = useReceiptActions(paymentId);
  const isOffline = useIsOffline();
  useFocusEffect(suppressToasts);

  function renderFooter(payment: Payment): ReactNode {
    if (payment.status === 'pending') return <ResolutionButtons payment={payment} />;
    if (payment.status !== 'approved' && payment.receipt_number === null) return null;
    return (
      <ReceiptButtons actions={actions}>
        <Button
          variant="outline"
          icon="share"
          label={t('payments.receipt.share')}
          isDisabled={isOffline}
          isLoading={actions.activeDelivery === 'share'}
          onPress={() => actions.deliver('share')}
          className="min-w-[45%] grow"
        />
      </ReceiptButtons>
    );
  }

  return (
    <Screen
      header={<PageHeader title={t('payments.receipt.title')} />}
      footer={query.data && renderFooter(query.data)}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<DetailSkeleton />}>
        {(payment) => <PaymentDetails payment={payment} />}
      </QueryContent>
    </Screen>
  );
}
