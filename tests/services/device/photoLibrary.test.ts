import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import { photoLibrary } from '@/services/device/photoLibrary';

import { describePlatform, platform } from './platformTests';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

const IMAGE_URI = 'file:///cache/Exports/card.png';

function mockSystemVersion(version) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  Asset.create.mockReset();
  requestPermissionsAsync.mockReset().mockResolvedValue({ granted: true });
  mockSystemVersion(platform === 'android' ? 29 : '30.0');
});

test('requests write-only permission', async () => {
  await photoLibrary.saveImage(IMAGE_URI);

  expect(requestPermissionsAsync.mock.calls).toEqual([[true]]);
});

test('saves the image without an album once permission is granted', async () => {
  expect(await photoLibrary.saveImage(IMAGE_URI)).toBe('saved');
  expect(Asset.create.mock.calls).toEqual([['file:///cache/Exports/card.png']]);
});

test('saves nothing if permission is denied', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoLibrary.saveImage(IMAGE_URI)).toBe('denied');
  expect(Asset.create).not.toHaveBeenCalled();
});

test('rejects if saving fails', async () => {
  Asset.create.mockRejectedValue(new Error('No space left on device'));

  await expect(photoLibrary.saveImage(IMAGE_URI)).rejects.toThrow('No space left');
});

describePlatform('android', () => {
  test('saves without a prompt from API level 30', async () => {
    mockSystemVersion(30);

    expect(await photoLibrary.saveImage(IMAGE_URI)).toBe('saved');
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  });
});
