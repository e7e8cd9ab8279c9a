import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PaymentAccountRow } from '@/components/payments/PaymentAccountRow';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useAdapters } from '@/hooks/useAdapters';

export function PaymentSettingsButton(): ReactElement {
  const { t } = useTranslation();
  const { cardPayments } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);

  function openReceiptDetails(): void {
    setIsOpen(false);
    router.navigate('/receipt-details');
  }

  return (
    <>
      <IconButton
        icon="sliders"
        label={t('payments.tab.settings')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('payments.tab.settings')} onClose={() => setIsOpen(false)}>
          <RowGroup>
            <Row
              icon="file-text"
              title={t('payments.details.title')}
              subtitle={t('payments.details.hint')}
              onPress={openReceiptDetails}
            />
            {cardPayments && <PaymentAccountRow />}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
