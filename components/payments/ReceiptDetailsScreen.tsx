import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form/FormTextField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { OfflineReason } from '@/components/payments/OfflineReason';
import { Notice } from '@/components/ui/Notice';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useServerCache } from '@/hooks/data/useServerCache';
import { useIsOffline } from '@/hooks/data/useSyncState';
import { useWrites } from '@/hooks/data/useWrites';
import { useReceiptOutput, type Receipt, type ReceiptDelivery } from '@/hooks/payments/useReceipt';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { api } from '@/services/api/client';
import { askConfirmation } from '@/stores/confirmation';
import { suppressToasts } from '@/stores/toast';
import type { Practitioner } from '@/types/models';
import { receiptDetailsSchema } from '@/utils/paymentSchemas';

type ReceiptDetails = Pick<Practitioner, 'address' | 'registration_number' | 'receipt_footer'>;

interface ReceiptDetailsScreenProps {
  /** The payment whose receipt awaits these details. Without it, the screen only edits them. */
  paymentId?: string;
  delivery?: ReceiptDelivery;
}

export function ReceiptDetailsScreen({
  paymentId,
  delivery = 'email',
}: ReceiptDetailsScreenProps): ReactElement {
  const { t } = useTranslation();
  const [practitioner] = useState(usePractitioner());
  const { updateRecord } = useWrites();
  const { flushWrites, storeRecord, refreshRecord } = useServerCache();
  const outputReceipt = useReceiptOutput();
  const isOffline = useIsOffline();
  const isIssuing = paymentId !== undefined;
  useEffect(() => suppressToasts(), []);

  async function saveDetails(details: ReceiptDetails): Promise<void> {
    await updateRecord('practitioner', practitioner, details);
    leaveScreen();
  }

  function confirmIncompleteDetails(): Promise<boolean> {
    return askConfirmation({
      title: t('payments.details.incompleteTitle'),
      message: t('payments.details.incompleteMessage'),
      confirmLabel: t('payments.details.incompleteConfirm'),
      cancelLabel: t('common.discard.cancel'),
    });
  }

  /** Not queued: the receipt is final, so the server must have accepted the details first. */
  async function issueReceipt(details: ReceiptDetails): Promise<void> {
    const isComplete = details.address !== null && details.registration_number !== null;
    if (!isComplete && !(await confirmIncompleteDetails())) return;
    await flushWrites();
    storeRecord('practitioner', (await api.patch<Practitioner>('/practitioner', details)).data);
    const { data: receipt } = await api.post<Receipt>(`/payments/${paymentId}/receipt`);
    void refreshRecord('payments', null);
    if (delivery === 'email') {
      return leaveScreen(() => router.replace(`/email-receipt/${paymentId}`));
    }
    // Before leaving, since iOS presents no dialog from a modal that is closing.
    await outputReceipt(receipt, delivery);
    leaveScreen();
  }

  const form = useValidatedForm<Record<keyof ReceiptDetails, string>, ReceiptDetails>({
    schema: receiptDetailsSchema,
    defaultValues: {
      address: practitioner.address ?? '',
      registration_number: practitioner.registration_number ?? '',
      receipt_footer: practitioner.receipt_footer ?? '',
    },
    onSubmit: isIssuing ? issueReceipt : saveDetails,
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  return (
    <Screen
      header={<PageHeader title={t('payments.details.title')} dismissal="close" />}
      footer={
        <>
          {isIssuing && <OfflineReason message={t('payments.receipt.offline')} />}
          <SubmitButton
            form={form}
            label={t(isIssuing ? 'payments.details.saveAndContinue' : 'common.save')}
            isDisabled={isIssuing && isOffline}
          />
        </>
      }
    >
      <Notice
        title={isIssuing ? t('payments.details.firstTitle') : undefined}
        message={t(isIssuing ? 'payments.details.firstMessage' : 'payments.details.editMessage')}
      />
      <FormTextField
        control={form.control}
        name="address"
        label={t('payments.details.address')}
        hint={t('payments.details.addressHint')}
        autoComplete="street-address"
        multiline
      />
      <FormTextField
        control={form.control}
        name="registration_number"
        label={t('payments.details.registrationNumber')}
        hint={t('payments.details.registrationHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        control={form.control}
        name="receipt_footer"
        label={t('common.optional', { label: t('payments.details.footer') })}
        hint={t('payments.details.footerHint')}
        multiline
      />
    </Screen>
  );
}
