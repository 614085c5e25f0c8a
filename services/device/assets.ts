import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import type { Assets } from '@/types/Services';

export const assets: Assets = {
  async readBase64(assetModule) {
    // In a release build this uses no network: it copies an Android resource to a file.
    const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
    if (localUri === null) throw new Error(`asset ${name} has no localUri after downloadAsync`);
    return new File(localUri).base64();
  },
};
