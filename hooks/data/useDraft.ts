import { t } from 'i18next';
import { useMemo, useState } from 'react';

import { useSessionManager } from '@/hooks/session/useSessionManager';
import { showToast } from '@/stores/toast';

export interface Draft<T = unknown> {
  /** The text that was stored when the component mounted, unless it equals the saved notes. */
  initialDraft: string | undefined;
  /**
   * The record to pass to `updateRecord`. It has the notes from which the draft was started, so
   * that an edit made elsewhere since then is a conflict, and is not overwritten.
   */
  baseRecord: T;
  saveDraft: (text: string) => void;
  clearDraft: () => void;
}

function showFailure(): void {
  showToast({ tone: 'error', message: t('sync.draftFailed') });
}

/**
 * Unsaved notes of `record` that survive the lock and a kill. `key` is stored in clear text, so
 * build it from ids: `client-notes/${client.id}`. Deleting a record clears the drafts whose key
 * holds its id, and deleting a client also clears those whose `record` has their `client_id`. For a
 * person without an id, pass their name as `subject`: a draft is only restored for the same one.
 */
export function useDraft<T extends { notes: string | null; id?: string; client_id?: string }>(
  key: string,
  record: T,
  subject?: string,
): Draft<T> {
  const sessionManager = useSessionManager();
  const [{ drafts }] = useState(() => sessionManager.getAccount());
  const savedNotes = record.notes;
  const clientId = record.client_id ?? record.id;

  const { baseNotes, ...draft } = useMemo(() => {
    const stored = drafts.get(key);
    const restored =
      stored?.subject === subject && stored?.text !== (savedNotes ?? '') ? stored : undefined;
    const baseNotes = restored ? restored.baseNotes : savedNotes;
    return {
      baseNotes,
      initialDraft: restored?.text,
      saveDraft: (text: string) =>
        void drafts.set(key, { text, baseNotes, subject, clientId }).catch(showFailure),
      clearDraft: () => {
        if (drafts.get(key)?.subject === subject) drafts.delete(key).catch(showFailure);
      },
    };
  }, [drafts, key, savedNotes, subject, clientId]);

  return { ...draft, baseRecord: { ...record, notes: baseNotes } };
}
