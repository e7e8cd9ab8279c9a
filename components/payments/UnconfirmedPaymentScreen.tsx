import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OutcomeHeading } from '@/components/payments/OutcomeHeading';
import { ReceiptCard } from '@/components/payments/ReceiptCard';
import { ResolutionButtons } from '@/components/payments/ResolutionButtons';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';

/** Stands before any new payment of an appointment that has a pending one. */
export function UnconfirmedPaymentScreen(
  props: ComponentProps<typeof ResolutionButtons>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={<PageHeader title={t('payments.receipt.title')} dismissal="close" />}
      footer={<ResolutionButtons {...props} />}
    >
      <OutcomeHeading
        icon="help-circle"
        tone="primary"
        title={t('payments.unconfirmed.title')}
        message={t('payments.unconfirmed.message')}
      />
      <ReceiptCard payment={props.payment} />
    </Screen>
  );
}
