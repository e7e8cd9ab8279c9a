import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilesAdapter } from './types';

export const deviceFiles: FilesAdapter = {
  async pickFile({ maxByteCount }) {
    // No type filter: file providers label CSV and vCard files inconsistently.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) {
      return { status: 'cancelled' };
    }
    const cachedCopy = new File(asset.uri);
    try {
      return cachedCopy.size > maxByteCount
        ? { status: 'tooLarge', name: asset.name }
        : { status: 'picked', name: asset.name, bytes: await cachedCopy.bytes() };
    } finally {
      cachedCopy.delete();
    }
  },
};
