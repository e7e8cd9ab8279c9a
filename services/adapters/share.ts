import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareAdapter, SharedFile } from './types';

const A4_SIZE_IN_POINTS = { width: 595, height: 842 };
const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|%#]/g;

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-files');
}

/** Also called at launch, for a file left by a process that ended with the share sheet open. */
export function deleteSharedFiles(): void {
  const directory = getShareDirectory();
  if (directory.exists) {
    directory.delete();
  }
}

async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  const directory = getShareDirectory();
  directory.create({ idempotent: true });
  try {
    const file = new File(directory, name.replace(RESERVED_FILE_NAME_CHARACTERS, '-'));
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  } finally {
    deleteSharedFiles();
  }
}

async function renderPdf(html: string): Promise<Uint8Array<ArrayBuffer>> {
  const { uri } = await printToFileAsync({ html, ...A4_SIZE_IN_POINTS });
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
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
