import { scanFromURLAsync } from 'expo-camera';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { ImageScanner } from '@/types/Services';

import { getBarcodePayload } from './barcodePayload';

export const imageScanner: ImageScanner = {
  async scanPickedImage() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    const pickedImage = assets?.[0];
    if (!pickedImage) return null;

    const cachedCopy = new File(pickedImage.uri);
    try {
      const barcodes = await scanFromURLAsync(cachedCopy.uri, ['qr']);
      return barcodes.map(getBarcodePayload).filter((payload) => payload !== null);
    } finally {
      cachedCopy.delete();
    }
  },
};
