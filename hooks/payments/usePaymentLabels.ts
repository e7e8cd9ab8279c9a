import { useTranslation } from 'react-i18next';

import { useDayFormatter } from '@/hooks/appointments/useDayFormatter';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import { useToday } from '@/hooks/useToday';
import type { Payment } from '@/types/models';
import { addDays, toLocalDate, type Instant } from '@/utils/dates';
import { getMethodName, isBackdated } from '@/utils/payments';
import { capitalize } from '@/utils/text';

interface PaymentLabels {
  /** "Cash", or "Visa •••• 4242". */
  describeMethod: (payment: Payment) => string;
  /** "Today", "Yesterday", "Thu 14 Jan", or the date with its year when that is another. */
  describeDate: (instant: Instant) => string;
  describeTime: (payment: Payment) => string | null;
  /** "Today, 11:02". */
  describeDateTime: (payment: Payment) => string;
}

export function usePaymentLabels(): PaymentLabels {
  const { t } = useTranslation();
  const { formatTime, timezone } = usePracticeFormatter();
  const { formatMediumDay } = useDayFormatter();
  const today = useToday();

  function describeMethod(payment: Payment): string {
    const name = t(`payments.method.${getMethodName(payment)}`);
    return payment.last4 ? `${capitalize(payment.card_brand ?? name)} •••• ${payment.last4}` : name;
  }

  function describeDate(instant: Instant): string {
    const date = toLocalDate(instant, timezone);
    if (date === today) return t('common.today');
    if (date === addDays(today, -1)) return t('common.yesterday');
    return capitalize(formatMediumDay(instant));
  }

  function describeTime(payment: Payment): string | null {
    return isBackdated(payment, timezone) ? null : formatTime(payment.paid_at);
  }

  function describeDateTime(payment: Payment): string {
    return [describeDate(payment.paid_at), describeTime(payment)].filter(Boolean).join(', ');
  }

  return { describeMethod, describeDate, describeTime, describeDateTime };
}
