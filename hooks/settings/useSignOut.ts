import { t } from 'i18next';

import { useSessionManager } from '@/hooks/session/useSessionManager';
import { useAction } from '@/hooks/useAction';
import { askConfirmation, type ConfirmationRequest } from '@/stores/confirmation';

/** The question before a sign-out. It warns when writes or drafts would be lost. */
export function buildSignOutConfirmation(unsentCount: number): Required<ConfirmationRequest> {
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
  const sessionManager = useSessionManager();
  return useAction(async () => {
    const confirmation = buildSignOutConfirmation(sessionManager.getUnsentCount());
    if (await askConfirmation(confirmation)) await sessionManager.signOut();
  });
}
