import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormEmailField } from '@/components/form/FormEmailField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { OfflineReason } from '@/components/payments/OfflineReason';
import { ReceiptCard } from '@/components/payments/ReceiptCard';
import { Card } from '@/components/ui/Card';
import { ModalLoader } from '@/components/ui/ModalLoader';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useClients } from '@/hooks/data/useClients';
import { useServerCache } from '@/hooks/data/useServerCache';
import { useIsOffline } from '@/hooks/data/useSyncState';
import { useWrites } from '@/hooks/data/useWrites';
import { usePayment } from '@/hooks/payments/usePayments';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { api } from '@/services/api/client';
import { receiptEmails } from '@/services/payments/paymentEvents';
import { suppressToasts } from '@/stores/toast';
import type { Client, Payment } from '@/types/models';
import { receiptEmailSchema } from '@/utils/paymentSchemas';

export function EmailReceiptScreen({ paymentId }: { paymentId: string }): ReactElement {
  const { t } = useTranslation();
  const title = t('payments.receipt.email');
  const paymentQuery = usePayment(paymentId);
  const clientsQuery = useClients();
  useEffect(() => suppressToasts(), []);
  return (
    <ModalLoader title={title} query={paymentQuery}>
      {(payment) => (
        <ModalLoader title={title} query={clientsQuery}>
          {(clients) => (
            <ReceiptEmailForm
              payment={payment}
              client={clients.find(({ id }) => id === payment.client_id)}
            />
          )}
        </ModalLoader>
      )}
    </ModalLoader>
  );
}

interface ReceiptEmailFormProps {
  payment: Payment;
  /** Undefined once the client is deleted. */
  client: Client | undefined;
}

function ReceiptEmailForm({ payment, client }: ReceiptEmailFormProps): ReactElement {
  const { t } = useTranslation();
  const { updateRecord } = useWrites();
  const { flushWrites } = useServerCache();
  const isOffline = useIsOffline();
  const [isAddressMissing] = useState(client?.email === null);
  const [isAddressSaved, setIsAddressSaved] = useState(false);
  // A retry to the same address repeats the id, so that a lost response sends no second email.
  const requestRef = useRef<{ id: string; email: string } | null>(null);

  async function sendReceipt({ email }: { email: string }): Promise<void> {
    if (requestRef.current?.email !== email) requestRef.current = { id: randomUUID(), email };
    // First, because a change of address drops the client's queued emails.
    if (client && isAddressSaved) {
      await updateRecord('clients', client, { email });
      await flushWrites();
    }
    await api.post(`/payments/${payment.id}/receipt/email`, requestRef.current);
    receiptEmails.emit({ paymentId: payment.id, email });
    leaveScreen();
  }

  const form = useValidatedForm({
    schema: receiptEmailSchema,
    defaultValues: { email: client?.email ?? '' },
    onSubmit: sendReceipt,
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  return (
    <Screen
      header={<PageHeader title={t('payments.receipt.email')} dismissal="close" />}
      footer={
        <>
          <OfflineReason message={t('payments.receipt.offline')} />
          <SubmitButton
            form={form}
            icon="send"
            label={t('payments.email.send')}
            isDisabled={isOffline}
          />
        </>
      }
    >
      <FormEmailField
        control={form.control}
        name="email"
        label={t('payments.email.address')}
        hint={isAddressMissing ? t('payments.email.missingAddress') : undefined}
        autoComplete="off"
        autoFocus={isAddressMissing}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      {isAddressMissing && (
        <Card>
          <SwitchRow
            title={t('payments.email.saveAddress')}
            subtitle={t('payments.email.saveAddressHint')}
            isOn={isAddressSaved}
            onChange={setIsAddressSaved}
          />
        </Card>
      )}
      <ReceiptCard payment={payment} />
    </Screen>
  );
}
