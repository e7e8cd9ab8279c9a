import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OfflineReason } from '@/components/payments/OfflineReason';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useIsOffline } from '@/hooks/data/useSyncState';
import type { ReceiptActions } from '@/hooks/payments/useReceipt';

interface ReceiptButtonsProps {
  actions: ReceiptActions;
  /** The button beside Print. */
  children: ReactNode;
}

export function ReceiptButtons({ actions, children }: ReceiptButtonsProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { deliver, activeDelivery, error, recipient } = actions;
  return (
    <>
      <OfflineReason message={t('payments.receipt.offline')} />
      {error !== null && <Notice tone="error" message={error} />}
      {error === null && recipient !== null && (
        <Notice tone="success" message={t('payments.receipt.sent', { email: recipient })} />
      )}
      <Button
        icon="mail"
        label={t('payments.receipt.email')}
        isDisabled={isOffline}
        isLoading={activeDelivery === 'email'}
        onPress={() => deliver('email')}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          icon="printer"
          label={t('payments.receipt.print')}
          isDisabled={isOffline}
          isLoading={activeDelivery === 'print'}
          onPress={() => deliver('print')}
          className="min-w-[45%] grow"
        />
        {children}
      </View>
    </>
  );
}
