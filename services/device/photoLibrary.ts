import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import type { PhotoLibrary } from '@/types/Services';

/** From Android 11, adding an image needs no permission, but a request would still prompt. */
const SCOPED_STORAGE_API_LEVEL = 30;

async function requestAddPermission(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version >= SCOPED_STORAGE_API_LEVEL) return true;
  const isWriteOnly = true;
  const { granted } = await requestPermissionsAsync(isWriteOnly);
  return granted;
}

export const photoLibrary: PhotoLibrary = {
  async saveImage(uri) {
    if (!(await requestAddPermission())) return 'denied';
    await Asset.create(uri);
    return 'saved';
  },
};
