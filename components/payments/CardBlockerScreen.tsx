import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/form/SubmitButton';
import { OfflineReason } from '@/components/payments/OfflineReason';
import { RecordInsteadButton } from '@/components/payments/RecordInsteadButton';
import type { IconName } from '@/components/ui/Icon';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useIsOffline } from '@/hooks/data/useSyncState';
import type { CardBlocker } from '@/hooks/payments/useCardReader';
import { useConnectAccount } from '@/hooks/payments/useConnectAccount';
import { useInlineAction } from '@/hooks/payments/useInlineAction';
import { useAdapters } from '@/hooks/useAdapters';

const ICONS: Record<CardBlocker, IconName> = {
  noProvider: 'credit-card',
  unsupportedDevice: 'smartphone',
  missingAccount: 'link',
  locationRequestable: 'map-pin',
  locationBlocked: 'map-pin',
};

interface Remedy {
  label: string;
  perform: () => Promise<unknown>;
}

interface CardBlockerScreenProps {
  appointmentId: string;
  blocker: CardBlocker;
  onRecheck: () => Promise<unknown>;
}

/** Says why a card cannot be taken, with the remedy if there is one. */
export function CardBlockerScreen({
  appointmentId,
  blocker,
  onRecheck,
}: CardBlockerScreenProps): ReactElement {
  const { t } = useTranslation();
  const { location, openSystemSettings } = useAdapters();
  const connectAccount = useConnectAccount();
  const isOffline = useIsOffline();

  const remedies: Partial<Record<CardBlocker, Remedy>> = {
    missingAccount: { label: t('payments.account.connect'), perform: connectAccount },
    locationRequestable: {
      label: t('payments.blocker.allowLocation'),
      perform: location.requestPermission,
    },
    locationBlocked: { label: t('payments.blocker.openSettings'), perform: openSystemSettings },
  };
  const remedy = remedies[blocker];
  const action = useInlineAction(async () => {
    await remedy?.perform();
    await onRecheck();
  });

  return (
    <Screen
      header={<PageHeader title={t('payments.form.takeTitle')} dismissal="close" />}
      footer={
        <>
          <OfflineReason />
          {remedy && <SubmitButton form={action} label={remedy.label} isDisabled={isOffline} />}
          <RecordInsteadButton
            appointmentId={appointmentId}
            variant={remedy ? 'plain' : 'primary'}
          />
        </>
      }
    >
      <StatusMessage
        icon={ICONS[blocker]}
        title={t(`payments.blocker.${blocker}.title`)}
        message={t(`payments.blocker.${blocker}.message`)}
      />
    </Screen>
  );
}
