import { PixelRatio } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { viewCapture } from '@/services/device/viewCapture';

import { describePlatform } from './platformTests';

jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async (_view, { format, result }) =>
    result === 'base64' ? `base64 ${format} data` : `/tmp/ReactNative/1f.${format}`,
  ),
}));

const VIEW = { nativeTag: 42 };
const PIXEL_SIZE = { width: 1080, height: 1500 };

beforeEach(() => jest.spyOn(PixelRatio, 'get').mockReturnValue(3));

test('returns base64 PNG data instead of a temporary file', async () => {
  expect(await viewCapture.capturePng(VIEW, PIXEL_SIZE)).toBe('base64 png data');
});

describePlatform('ios', () => {
  test('passes the size in points', async () => {
    await viewCapture.capturePng(VIEW, PIXEL_SIZE);

    expect(captureRef.mock.lastCall).toMatchObject([VIEW, { width: 360, height: 500 }]);
  });
});

describePlatform('android', () => {
  test('passes the size in pixels', async () => {
    await viewCapture.capturePng(VIEW, PIXEL_SIZE);

    expect(captureRef.mock.lastCall).toMatchObject([VIEW, { width: 1080, height: 1500 }]);
  });
});
