import { Asset } from 'expo-asset';

import { assets } from '@/services/device/assets';
import { fileCache } from '@/services/device/fileCache';

import { createCacheFile, deleteAllFiles } from './fileFixtures';

const FONT_MODULE = 7;

beforeEach(() => {
  deleteAllFiles();
  // As in an Android release build: `uri` is a resource name, and the file is copied only once.
  const asset = {
    uri: 'assets_fonts_robotoregular',
    localUri: null,
    async downloadAsync() {
      this.localUri ??= createCacheFile('ExponentAsset-1f.ttf', new Uint8Array([0, 1, 255])).uri;
      return this;
    },
  };
  jest.spyOn(Asset, 'fromModule').mockReturnValue(asset);
});

test('reads a bundled asset as base64', async () => {
  expect(await assets.readBase64(FONT_MODULE)).toBe('AAH/');
});

test('reads an asset again after the file cache is cleared', async () => {
  await assets.readBase64(FONT_MODULE);
  await fileCache.clear();

  expect(await assets.readBase64(FONT_MODULE)).toBe('AAH/');
});
