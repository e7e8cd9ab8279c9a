import { toByteArray } from 'base64-js';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { ShareAdapter, SharedFile } from './types';

const A4_SIZE_IN_POINTS = { width: 595, height: 842 };
const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|%#]/g;
/** Android reports the end of a share before the receiving app has read the file. */
const ANDROID_RETENTION_MS = 5 * 60_000;

let deletionTimer: ReturnType<typeof setTimeout> | undefined;

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-files');
}

/** Also called at launch, for a file whose process ended before deleting it. */
export function deleteSharedFiles(): void {
  const directory = getShareDirectory();
  if (directory.exists) {
    directory.delete();
  }
}

async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  clearTimeout(deletionTimer);
  const directory = getShareDirectory();
  directory.create({ idempotent: true });
  try {
    const file = new File(directory, name.replace(RESERVED_FILE_NAME_CHARACTERS, '-'));
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  } catch (error) {
    deleteSharedFiles();
    throw error;
  }
  if (Platform.OS === 'android') {
    deletionTimer = setTimeout(deleteSharedFiles, ANDROID_RETENTION_MS);
  } else {
    deleteSharedFiles();
  }
}

async function renderPdf(html: string): Promise<Uint8Array<ArrayBuffer>> {
  // In Expo Go on Android, `uri` is outside the directories that `File` may access.
  const { uri, base64 } = await printToFileAsync({ html, base64: true, ...A4_SIZE_IN_POINTS });
  const file = new File(uri);
  if (file.exists) file.delete();
  if (!base64) throw new Error('printToFileAsync returned no base64 content.');
  return new Uint8Array(toByteArray(base64));
}

export const deviceShare: ShareAdapter = {
  shareFile,

  async shareText(text) {
    await Share.share({ message: text });
  },

  async sharePdf({ name, html }) {
    await shareFile({ name, mimeType: 'application/pdf', bytes: await renderPdf(html) });
  },
};
