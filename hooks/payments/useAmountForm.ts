import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@/hooks/data/useSyncState';
import { useHasQueuedApproval } from '@/hooks/payments/usePayments';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import { useValidatedForm, type ValidatedForm } from '@/hooks/useValidatedForm';
import { askConfirmation } from '@/stores/confirmation';
import type { Appointment } from '@/types/models';
import { formatAmountInput } from '@/utils/money';
import { getDueCents } from '@/utils/payments';
import { buildPaymentSchema } from '@/utils/paymentSchemas';

export type AmountForm = ValidatedForm<{ amount_cents: string }, { amount_cents: number }>;

interface AmountFormState {
  form: AmountForm;
  isDisabled: boolean;
  leaveScreen: (navigate?: () => void) => void;
}

/** Starts from `initialText` or else the amount due, and asks before it submits more than is due. */
export function useAmountForm(
  appointment: Appointment,
  onSubmit: (amountCents: number) => Promise<void>,
  initialText?: string,
): AmountFormState {
  const { t } = useTranslation();
  const { formatMoney, locale } = usePracticeFormatter();
  const isOffline = useIsOffline();
  const hasQueuedApproval = useHasQueuedApproval(appointment.id);
  const { currency } = appointment;
  const dueCents = getDueCents(appointment);

  function confirmExcess(amountCents: number): Promise<boolean> {
    const amount = formatMoney(amountCents, currency);
    return askConfirmation({
      title: t('payments.form.excessTitle'),
      message: t('payments.form.excessMessage', { amount, due: formatMoney(dueCents, currency) }),
      confirmLabel: t('payments.form.excessConfirm', { amount }),
      cancelLabel: t('payments.form.changeAmount'),
    });
  }

  const form: AmountForm = useValidatedForm({
    schema: buildPaymentSchema(currency, locale),
    defaultValues: {
      amount_cents:
        initialText ?? (dueCents > 0 ? formatAmountInput(dueCents, currency, locale) : ''),
    },
    onSubmit: async ({ amount_cents }: { amount_cents: number }) => {
      if (amount_cents <= dueCents || (await confirmExcess(amount_cents))) {
        await onSubmit(amount_cents);
      }
    },
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  return { form, isDisabled: isOffline || hasQueuedApproval, leaveScreen };
}
