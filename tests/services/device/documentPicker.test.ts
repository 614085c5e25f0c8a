import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { documentPicker } from '@/services/device/documentPicker';

import { createCacheFile, deleteAllFiles } from './fileFixtures';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

let cachedCopy;

beforeEach(() => {
  deleteAllFiles();
  cachedCopy = createCacheFile('DocumentPicker/1f.bin', new Uint8Array([1, 2, 3]));
  // The result has no `size`, which Android's document providers may omit.
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: cachedCopy.uri }] });
});

afterEach(() => jest.restoreAllMocks());

test('asks for a cached copy of a file of any type', async () => {
  await documentPicker.pickFile(3);

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

test('returns the bytes of a file of exactly maxByteCount', async () => {
  expect(await documentPicker.pickFile(3)).toEqual({
    kind: 'picked',
    bytes: new Uint8Array([1, 2, 3]),
  });
});

test('refuses a larger file without reading it', async () => {
  const readBytes = jest.spyOn(File.prototype, 'bytes');

  expect(await documentPicker.pickFile(2)).toEqual({ kind: 'too-large' });
  expect(readBytes).not.toHaveBeenCalled();
});

test('reports a cancellation', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickFile(3)).toEqual({ kind: 'canceled' });
});

test.each([
  ['read', 3],
  ['refused', 2],
])('deletes the cached copy of a file that was %s', async (_outcome, maxByteCount) => {
  await documentPicker.pickFile(maxByteCount);

  expect(cachedCopy.exists).toBe(false);
});

test('deletes the cached copy if reading fails', async () => {
  jest.spyOn(File.prototype, 'bytes').mockRejectedValue(new Error('I/O error'));

  await expect(documentPicker.pickFile(3)).rejects.toThrow('I/O error');
  expect(cachedCopy.exists).toBe(false);
});
