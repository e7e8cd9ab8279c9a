import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FilesAdapter } from './types';

export const deviceFiles: FilesAdapter = {
  async pickFile({ maxByteCount }) {
    // Android's copy blocks the UI thread, and Expo Go cannot read it; the original is readable.
    const isCopy = Platform.OS === 'ios';
    // No type filter: file providers label CSV and vCard files inconsistently.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: isCopy });
    const asset = assets?.[0];
    if (!asset) {
      return { status: 'cancelled' };
    }
    const file = new File(asset.uri);
    try {
      return file.size > maxByteCount
        ? { status: 'tooLarge', name: asset.name }
        : { status: 'picked', name: asset.name, bytes: await file.bytes() };
    } finally {
      if (isCopy) file.delete();
    }
  },
};
