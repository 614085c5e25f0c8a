import { scanFromURLAsync } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { imageScanner } from '@/services/device/imageScanner';

import { createBarcode } from './barcodeFixtures';
import { createCacheFile, deleteAllFiles } from './fileFixtures';

jest.mock('expo-camera', () => ({ scanFromURLAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

function mockPickedImage(payloads) {
  const cachedCopy = createCacheFile('ImagePicker/1f.jpeg');
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: cachedCopy.uri }] });
  scanFromURLAsync.mockImplementation(async (uri) => {
    if (uri !== cachedCopy.uri || !cachedCopy.exists) throw new Error('Could not get the image');
    return payloads.map(createBarcode);
  });
  return cachedCopy;
}

beforeEach(deleteAllFiles);

test('returns the encoded payload of each code in the image', async () => {
  mockPickedImage(['WIFI:S:Home;;', 'WIFI:S:Home-5G;;']);

  expect(await imageScanner.scanPickedImage()).toEqual(['WIFI:S:Home;;', 'WIFI:S:Home-5G;;']);
});

test('skips a code that holds no text', async () => {
  mockPickedImage([null, 'WIFI:S:Home;;']);

  expect(await imageScanner.scanPickedImage()).toEqual(['WIFI:S:Home;;']);
});

test('returns an empty list for an image without a code', async () => {
  mockPickedImage([]);

  expect(await imageScanner.scanPickedImage()).toEqual([]);
});

test('returns null if the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imageScanner.scanPickedImage()).toBeNull();
});

test('deletes the cached copy after scanning', async () => {
  const cachedCopy = mockPickedImage(['WIFI:S:Home;;']);

  await imageScanner.scanPickedImage();

  expect(cachedCopy.exists).toBe(false);
});

test('deletes the cached copy if scanning rejects', async () => {
  const cachedCopy = mockPickedImage([]);
  scanFromURLAsync.mockRejectedValue(new Error('MLKit is not available'));

  await expect(imageScanner.scanPickedImage()).rejects.toThrow('MLKit is not available');
  expect(cachedCopy.exists).toBe(false);
});
