import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useIsOffline } from '@/hooks/data/useSyncState';

interface RecordInsteadButtonProps {
  appointmentId: string;
  /** The amount as typed in the card flow. Without it, the form starts from the amount due. */
  amountText?: string;
  variant?: 'plain' | 'primary';
  /** Gets past a form's discard guard. */
  leaveScreen?: (navigate: () => void) => void;
}

/** Leaves the card flow for cash or another method. */
export function RecordInsteadButton({
  appointmentId,
  amountText,
  variant = 'plain',
  leaveScreen = (navigate) => navigate(),
}: RecordInsteadButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant={variant}
      label={t('payments.action.recordOther')}
      isDisabled={useIsOffline()}
      onPress={() =>
        leaveScreen(() =>
          router.replace({
            pathname: '/record-payment/[appointmentId]',
            params: { appointmentId, amountText },
          }),
        )
      }
    />
  );
}
