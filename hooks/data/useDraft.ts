import { t } from 'i18next';
import { useMemo, useState } from 'react';

import { useSessionManager } from '@/hooks/session/useSessionManager';
import { showToast } from '@/stores/toast';

interface Draft {
  /** The text that was stored when the component mounted. */
  initialDraft: string | undefined;
  saveDraft: (text: string) => void;
  clearDraft: () => void;
}

/**
 * Unsaved text that survives the lock and a kill. `key` is stored in clear text, so build it from
 * ids: `client-notes/${client.id}`. Deleting a record clears the drafts whose key holds its id.
 */
export function useDraft(key: string): Draft {
  const sessionManager = useSessionManager();
  const [{ drafts }] = useState(() => sessionManager.getAccount());

  return useMemo(() => {
    const showFailure = (): void => showToast({ tone: 'error', message: t('sync.draftFailed') });
    return {
      initialDraft: drafts.getDraft(key),
      saveDraft: (text) => void drafts.saveDraft(key, text).catch(showFailure),
      clearDraft: () => void drafts.clearDraft(key).catch(showFailure),
    };
  }, [drafts, key]);
}
