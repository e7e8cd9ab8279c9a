import type { AxiosRequestConfig } from 'axios';

import { useServerCache } from '@/hooks/data/useServerCache';
import { useAdapters } from '@/hooks/useAdapters';
import { downloadAttachment } from '@/services/api/attachments';

/** Returns a function that downloads the response to `request` and opens the share sheet on it. */
export function useFileExport(): (request: AxiosRequestConfig) => Promise<void> {
  const { share } = useAdapters();
  const { flushWrites } = useServerCache();

  return async function exportFile(request) {
    // The file must include the edits that are still queued.
    await flushWrites();
    await share.shareFile(await downloadAttachment(request));
  };
}
