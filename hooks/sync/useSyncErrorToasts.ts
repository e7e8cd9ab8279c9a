import { router } from 'expo-router';
import { t } from 'i18next';
import { useEffect } from 'react';

import { ApiError } from '@/services/api/http';
import { writeRejections } from '@/services/session/AccountData';
import { useSyncStore } from '@/stores/sync';
import { showToast } from '@/stores/toast';
import { describeError } from '@/translation/describeError';

/** Reports a write that the server rejected, or that could not be read from disk. */
export function useSyncErrorToasts(): void {
  const unreadableCount = useSyncStore((state) => state.unreadableWriteCount);

  useEffect(
    () =>
      writeRejections.subscribe(({ rejection }) =>
        showToast({
          tone: 'error',
          message: t('sync.rejectedToast', { reason: describeError(new ApiError(rejection)) }),
          onPress: () => router.navigate('/not-saved'),
        }),
      ),
    [],
  );

  useEffect(() => {
    if (unreadableCount === 0) return;
    showToast({ tone: 'error', message: t('sync.unreadable', { count: unreadableCount }) });
  }, [unreadableCount]);
}
