import type { AxiosRequestConfig } from 'axios';

import type { SharedFile } from '@/services/adapters/types';
import { api } from '@/services/api/client';

/** For a request that carries or returns a whole file, which can take minutes on a weak signal. */
export const FILE_TRANSFER_TIMEOUT_MS = 300_000;

/** The response's bytes, with the name and the media type from its headers. */
export async function downloadAttachment(request: AxiosRequestConfig): Promise<SharedFile> {
  const { data, headers } = await api.request<ArrayBuffer>({
    ...request,
    responseType: 'arraybuffer',
    timeout: FILE_TRANSFER_TIMEOUT_MS,
  });
  const name = /filename="([^"]+)"/.exec(String(headers['content-disposition']))?.[1];
  if (!name) throw new Error(`Content-Disposition has no filename: url=${request.url}`);
  // Android matches share targets on the media type without its charset parameter.
  const mimeType = String(headers['content-type']).replace(/;.*/, '');
  return { name, mimeType, bytes: new Uint8Array(data) };
}
