import type { FilePickResult, FilesAdapter, SharedFile } from '@/services/adapters/types';

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

export const browserFiles: FilesAdapter = {
  async pickFile({ maxByteCount }): Promise<FilePickResult> {
    const file = await chooseFile();
    if (!file) {
      return { status: 'cancelled' };
    }
    return file.size > maxByteCount
      ? { status: 'tooLarge', name: file.name }
      : { status: 'picked', name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },
};

export async function downloadFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}
