import { File, Paths } from 'expo-file-system';

import { fileCache } from '@/services/device/fileCache';

import { createCacheFile, deleteAllFiles } from './fileFixtures';

const readBytes = (uri) => [...new File(uri).bytesSync()];

beforeEach(deleteAllFiles);

test('returns a file URI in the cache that ends with the file name', async () => {
  expect(await fileCache.writeFile('card.png', 'AAH/')).toBe('file:///mock/cache/Exports/card.png');
});

test('decodes string content as base64', async () => {
  expect(readBytes(await fileCache.writeFile('card.png', 'AAH/'))).toEqual([0, 1, 255]);
});

test('writes byte content unchanged', async () => {
  expect(readBytes(await fileCache.writeFile('backup', new Uint8Array([9, 0])))).toEqual([9, 0]);
});

test('replaces a file of the same name', async () => {
  await fileCache.writeFile('backup', new Uint8Array([1, 2, 3]));

  expect(readBytes(await fileCache.writeFile('backup', new Uint8Array([4])))).toEqual([4]);
});

test('clears exported, printed and imported files', async () => {
  await fileCache.writeFile('card.png', 'AAH/');
  createCacheFile('Print/1f.pdf');
  createCacheFile('ImagePicker/2e.jpeg');
  createCacheFile('DocumentPicker/3d.csv');

  await fileCache.clear();

  expect(Paths.cache.list()).toEqual([]);
});

test('clears a cache in which no directory exists yet', async () => {
  await expect(fileCache.clear()).resolves.toBeUndefined();
});
