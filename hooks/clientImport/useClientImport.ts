import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';

import { useServerCache } from '@/hooks/data/useServerCache';
import { useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import type { FilePickResult } from '@/services/adapters/types';
import { FILE_TRANSFER_TIMEOUT_MS } from '@/services/api/attachments';
import { api } from '@/services/api/client';
import { showToast } from '@/stores/toast';
import { describeError } from '@/translation/describeError';
import {
  MAX_IMPORT_BYTE_COUNT,
  type ImportOverrides,
  type ImportResult,
} from '@/utils/clientImport';

type PickedFile = Extract<FilePickResult, { status: 'picked' }>;

export interface ImportPreview {
  file: PickedFile;
  overrides: ImportOverrides;
  result: ImportResult;
}

export interface ClientImport {
  preview: ImportPreview | null;
  /** Set once the clients are stored. */
  result: ImportResult | null;
  /** The request in flight. `uploadedRatio` goes from 0 to 1. */
  progress: { isDryRun: boolean; uploadedRatio: number } | null;
  errorMessage: string | null;
  pickFile: () => Promise<void>;
  /** Calls `onApplied` once the new preview is in place. After a failure the previous one stays. */
  applyOverrides: (overrides: ImportOverrides, onApplied?: () => void) => Promise<void>;
  confirmImport: () => Promise<void>;
}

/** The server keeps nothing between requests, so the import repeats the request of its preview. */
export function useClientImport(): ClientImport {
  const { files } = useAdapters();
  const { flushWrites, refreshRecord } = useServerCache();
  const [preview, setPreview] = useState<ClientImport['preview']>(null);
  const [result, setResult] = useState<ClientImport['result']>(null);
  const [progress, setProgress] = useState<ClientImport['progress']>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function showError(error: unknown): void {
    const message = describeError(error);
    // An upload continues after its screen is closed.
    if (isMountedRef.current) setErrorMessage(message);
    else showToast({ tone: 'error', message: t('clientImport.failed', { reason: message }) });
  }

  const { run: runStep } = useAction((step: () => Promise<void>) => {
    setErrorMessage(null);
    return step();
  }, showError);

  async function uploadFile(
    file: PickedFile,
    overrides: ImportOverrides,
    isDryRun: boolean,
  ): Promise<ImportResult> {
    setProgress({ isDryRun, uploadedRatio: 0 });
    try {
      // A client who is still in the write queue must count as a duplicate.
      await flushWrites();
      const { data } = await api.post<ImportResult>('/clients/import', file.bytes, {
        headers: { 'Content-Type': 'application/octet-stream' },
        params: { ...overrides, dry_run: isDryRun },
        paramsSerializer: { indexes: null },
        timeout: FILE_TRANSFER_TIMEOUT_MS,
        onUploadProgress: ({ progress: uploadedRatio = 0 }) =>
          setProgress((current) => current && { ...current, uploadedRatio }),
      });
      return data;
    } finally {
      setProgress(null);
    }
  }

  async function loadPreview(file: PickedFile, overrides: ImportOverrides): Promise<void> {
    setPreview({ file, overrides, result: await uploadFile(file, overrides, true) });
  }

  return {
    preview,
    result,
    progress,
    errorMessage,
    pickFile: () =>
      runStep(async () => {
        const file = await files.pickFile({ maxByteCount: MAX_IMPORT_BYTE_COUNT });
        if (file.status === 'cancelled') return;
        setPreview(null);
        if (file.status === 'tooLarge') setErrorMessage(t('clientImport.tooLarge'));
        else await loadPreview(file, {});
      }),
    applyOverrides: (overrides, onApplied) =>
      runStep(async () => {
        if (!preview) return;
        await loadPreview(preview.file, { ...preview.overrides, ...overrides });
        onApplied?.();
      }),
    confirmImport: () =>
      runStep(async () => {
        if (!preview) return;
        setResult(await uploadFile(preview.file, preview.overrides, false));
        await refreshRecord('clients', null);
      }),
  };
}
