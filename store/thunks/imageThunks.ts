import type { View } from 'react-native';

import type { Services } from '@/types/Services';

import type { AppThunk } from '..';

export type CaptureTarget = { readonly view: View; readonly aspectRatio: number };

const IMAGE_WIDTH_PIXELS = 1200;

export function shareImage(target: CaptureTarget): AppThunk {
  return async (_dispatch, _getState, { services }) =>
    services.sharing.shareFile(await writePng(services, target), 'image/png');
}

export function saveImageToPhotos(target: CaptureTarget): AppThunk<'saved' | 'denied'> {
  return async (_dispatch, _getState, { services }) =>
    services.photoLibrary.saveImage(await writePng(services, target));
}

/** Each image gets its own file, because a share target can read the previous one later. */
async function writePng(
  { viewCapture, fileCache, clock }: Services,
  { view, aspectRatio }: CaptureTarget,
): Promise<string> {
  const pixelSize = {
    width: IMAGE_WIDTH_PIXELS,
    height: Math.round(IMAGE_WIDTH_PIXELS / aspectRatio),
  };
  const png = await viewCapture.capturePng(view, pixelSize);
  return fileCache.writeFile(`porchlight-${clock.getNowMs()}.png`, png);
}
