import { useTranslation } from 'react-i18next';

import { useSyncState } from '@/hooks/data/useSyncState';
import { useSessionActions } from '@/hooks/session/useSessionActions';
import { useAction } from '@/hooks/useAction';
import { askConfirmation, type ConfirmationRequest } from '@/stores/confirmation';

/** The question before a sign-out. It warns when writes are pending or not saved. */
export function useSignOutConfirmation(): Required<ConfirmationRequest> {
  const { t } = useTranslation();
  const { pendingCount, notSavedCount } = useSyncState();
  const unsentCount = pendingCount + notSavedCount;
  const cancelLabel = t('settings.signOut.cancel');

  if (unsentCount === 0) {
    return {
      title: t('settings.signOut.title'),
      message: t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.action'),
      cancelLabel,
      isDestructive: false,
    };
  }
  return {
    title: t('settings.signOut.unsentTitle', { count: unsentCount }),
    message: t('settings.signOut.unsentMessage'),
    confirmLabel: t('settings.signOut.confirmLoss'),
    cancelLabel,
    isDestructive: true,
  };
}

/** Asks for confirmation, then signs out. */
export function useSignOut(): { run: () => Promise<void> } {
  const confirmation = useSignOutConfirmation();
  const { signOut } = useSessionActions();
  return useAction(async () => {
    if (await askConfirmation(confirmation)) await signOut();
  });
}
