import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '@/types/Services';

export const viewCapture: ViewCapture = {
  capturePng(view, pixelSize) {
    // `width` and `height` are points on iOS and pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    return captureRef(view, {
      format: 'png',
      // The default, a temporary file, can be in Android's external cache.
      result: 'base64',
      width: pixelSize.width / pixelsPerUnit,
      height: pixelSize.height / pixelsPerUnit,
    });
  },
};
