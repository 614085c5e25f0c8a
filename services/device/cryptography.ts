import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  getRandomBytesAsync,
  randomUUID,
} from 'expo-crypto';

import type { Cryptography } from '@/types/Services';

export const cryptography: Cryptography = {
  createId: () => randomUUID(),

  // The synchronous `getRandomBytes` uses Math.random in development builds.
  getRandomBytes: (byteCount) => getRandomBytesAsync(byteCount),

  async encrypt(plaintext, key, additionalData) {
    const aesKey = await AESEncryptionKey.import(key);
    const sealedData = await aesEncryptAsync(plaintext, aesKey, { additionalData });
    return sealedData.combined();
  },

  async decrypt(sealed, key, additionalData) {
    const aesKey = await AESEncryptionKey.import(key);
    const sealedData = AESSealedData.fromCombined(sealed);
    const outputBuffer = await aesDecryptAsync(sealedData, aesKey, { additionalData });
    // Android returns the cipher's whole output buffer, which can be longer than the plaintext.
    return outputBuffer.subarray(0, sealed.length - sealedData.ivSize - sealedData.tagSize);
  },
};
