import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { deviceFiles } from '../files';
import { devicePrint } from '../print';
import { deviceShare } from '../share';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const bytes = new Uint8Array([1, 2, 3]);
const csvFile = { name: 'payments.csv', mimeType: 'text/csv', bytes };

function createCachedFile(name: string) {
  const file = new File(Paths.cache, name);
  file.write(bytes);
  return file;
}

/** Returns the user's own file, which the picker copies only on request. */
function selectDocument() {
  const original = new File(Paths.document, 'clients.csv');
  original.write(bytes);
  jest.mocked(getDocumentAsync).mockImplementation(async ({ copyToCacheDirectory }) => {
    const { uri } = copyToCacheDirectory ? createCachedFile('copy') : original;
    return { assets: [{ uri, name: 'clients.csv' }] };
  });
  return original;
}

/** Records each file as it is while the share sheet is open. */
function recordSharedFiles() {
  const sharedFiles = [];
  jest.mocked(shareAsync).mockImplementation(async (uri) => {
    const file = new File(uri);
    sharedFiles.push({ name: file.name, bytes: await file.bytes() });
  });
  return sharedFiles;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(shareAsync).mockReset();
});

afterEach(() => jest.runAllTimers());

describe('sharing', () => {
  test('a file is shared under its name, without path separators', async () => {
    const sharedFiles = recordSharedFiles();

    await deviceShare.shareFile({ ...csvFile, name: '2027/01.csv' });

    expect(sharedFiles).toEqual([{ name: '2027-01.csv', bytes }]);
  });

  test('a shared file leaves the cache directory', async () => {
    await deviceShare.shareFile(csvFile);

    jest.advanceTimersByTime(5 * 60_000);

    expect(Paths.cache.list()).toEqual([]);
  });

  test('only Android keeps the file after the share sheet closes', async () => {
    await deviceShare.shareFile(csvFile);

    const [uri] = jest.mocked(shareAsync).mock.lastCall;
    expect(new File(uri).exists).toBe(Platform.OS === 'android');
  });

  test('the deletion of an earlier file spares a share in progress', async () => {
    await deviceShare.shareFile(csvFile);
    const existenceChecks = [];
    jest.mocked(shareAsync).mockImplementation(async (uri) => {
      jest.runAllTimers();
      existenceChecks.push(new File(uri).exists);
    });

    await deviceShare.shareFile(csvFile);

    expect(existenceChecks).toEqual([true]);
  });

  test('a failed share leaves no file', async () => {
    jest.mocked(shareAsync).mockRejectedValue(new Error('No activity'));

    await expect(deviceShare.shareFile(csvFile)).rejects.toThrow('No activity');

    expect(Paths.cache.list()).toEqual([]);
  });

  test('a PDF is shared under its name and leaves no file', async () => {
    const sharedFiles = recordSharedFiles();
    jest
      .mocked(printToFileAsync)
      .mockResolvedValue({ uri: createCachedFile('print.pdf').uri, base64: 'AQID' });

    await deviceShare.sharePdf({ name: 'receipt.pdf', html: '<p>Receipt</p>' });
    jest.runAllTimers();

    expect(sharedFiles).toEqual([{ name: 'receipt.pdf', bytes }]);
    expect(Paths.cache.list()).toEqual([]);
  });
});

describe('picking', () => {
  test('a picked file is read and leaves no copy', async () => {
    selectDocument();

    const result = await deviceFiles.pickFile({ maxByteCount: 3 });

    expect(result).toEqual({ status: 'picked', name: 'clients.csv', bytes });
    expect(Paths.cache.list()).toEqual([]);
  });

  test('the original of a picked file is never deleted', async () => {
    const original = selectDocument();

    await deviceFiles.pickFile({ maxByteCount: 3 });

    expect(original.exists).toBe(true);
  });

  test('a file above maxByteCount is refused', async () => {
    selectDocument();

    expect(await deviceFiles.pickFile({ maxByteCount: 2 })).toEqual({
      status: 'tooLarge',
      name: 'clients.csv',
    });
  });

  test('closing the picker is a cancellation', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceFiles.pickFile({ maxByteCount: 3 })).toEqual({ status: 'cancelled' });
  });
});

describe('printing', () => {
  test('closing the print dialog is not an error', async () => {
    jest
      .mocked(printAsync)
      .mockRejectedValue(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));

    await expect(devicePrint.printHtml('<p>Receipt</p>')).resolves.toBeUndefined();
  });

  test('any other failure is reported', async () => {
    jest.mocked(printAsync).mockRejectedValue(new Error('No printer'));

    await expect(devicePrint.printHtml('<p>Receipt</p>')).rejects.toThrow('No printer');
  });
});
