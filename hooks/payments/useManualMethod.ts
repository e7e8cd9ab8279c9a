import { useState } from 'react';

import { useDraft } from '@/hooks/data/useDraft';
import { MANUAL_METHOD_NAMES, type ManualMethodName } from '@/utils/payments';

/** Starts from the last choice, which is stored as a draft: per account, and erased at sign-out. */
export function useManualMethod(): [ManualMethodName, (name: ManualMethodName) => void] {
  const { initialDraft, saveDraft } = useDraft('payment-method');
  const [methodName, setMethodName] = useState(
    MANUAL_METHOD_NAMES.find((name) => name === initialDraft) ?? 'cash',
  );

  function selectMethod(name: ManualMethodName): void {
    setMethodName(name);
    saveDraft(name);
  }

  return [methodName, selectMethod];
}
