import AsyncStorage from '@react-native-async-storage/async-storage';

import { EncryptedStorage } from '@/services/storage/EncryptedStorage';
import { createTestAdapters } from '@/test/adapters/createTestAdapters';

const LARGE_TEXT = 'é'.repeat(700_000);

function openStorage() {
  return EncryptedStorage.open(createTestAdapters(), 'account');
}

async function readValue(storage, name) {
  return (await storage.readAll(name)).values.get(name);
}

test('a value of several parts is read back whole', async () => {
  const storage = await openStorage();
  await storage.write('note', LARGE_TEXT);
  expect(await readValue(storage, 'note')).toBe(LARGE_TEXT);
});

test('a write interrupted before its manifest leaves the previous value', async () => {
  const storage = await openStorage();
  await storage.write('note', 'First');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Killed'));
  await expect(storage.write('note', LARGE_TEXT)).rejects.toThrow('Killed');
  expect(await readValue(storage, 'note')).toBe('First');
});

test('replacing a value removes its previous parts', async () => {
  const storage = await openStorage();
  await storage.write('note', LARGE_TEXT);
  await storage.write('note', 'Short');
  expect(await AsyncStorage.getAllKeys()).toHaveLength(2);
});

test('an altered value is reported, and the others are still read', async () => {
  const storage = await openStorage();
  await storage.write('notes/1', 'First');
  await storage.write('notes/2', 'Second');
  await AsyncStorage.setItem('calendula/account/notes/1#a0', 'A'.repeat(64));
  expect(await storage.readAll('notes/')).toEqual({
    values: new Map([['notes/2', 'Second']]),
    unreadableNames: ['notes/1'],
  });
});

test('a value in another format version is reported as unreadable', async () => {
  const storage = await openStorage();
  await storage.write('note', 'First');
  await AsyncStorage.mergeItem('calendula/account/note', JSON.stringify({ version: 2 }));
  expect((await storage.readAll('note')).unreadableNames).toEqual(['note']);
});

test('values whose key is gone are removed on opening', async () => {
  await (await openStorage()).write('note', 'First');
  await openStorage();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a closed storage refuses writes', async () => {
  const storage = await openStorage();
  await storage.close();
  await expect(storage.write('note', 'First')).rejects.toThrow('closed');
});
