import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Row } from '@/components/ui/Row';
import { colors } from '@/constants/tokens';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useIsOffline } from '@/hooks/data/useSyncState';
import { useConnectAccount } from '@/hooks/payments/useConnectAccount';
import { useAction } from '@/hooks/useAction';
import { showToast } from '@/stores/toast';

export function PaymentAccountRow(): ReactElement {
  const { t } = useTranslation();
  const isConnected = usePractitioner().payment_account_id !== null;
  const isOffline = useIsOffline();
  const connectAccount = useConnectAccount();
  const { run, isRunning } = useAction(async () => {
    if (await connectAccount()) {
      showToast({ tone: 'success', message: t('payments.account.connectedToast') });
    }
  });
  const hint = t(isConnected ? 'payments.account.connected' : 'payments.account.connectHint');
  return (
    <Row
      icon="link"
      title={t(isConnected ? 'payments.account.title' : 'payments.account.connect')}
      subtitle={isOffline ? t('common.needsConnection') : hint}
      trailing={isRunning ? <ActivityIndicator color={colors['primary-strong']} /> : undefined}
      isDisabled={isOffline}
      onPress={run}
    />
  );
}
