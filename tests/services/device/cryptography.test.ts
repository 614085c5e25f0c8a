import { Buffer } from 'node:buffer';

import { cryptography } from '@/services/device/cryptography';

jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  const isAndroid = jest.requireActual('./platformTests').platform === 'android';

  return {
    randomUUID: crypto.randomUUID,
    getRandomBytesAsync: async (byteCount) => new Uint8Array(crypto.randomBytes(byteCount)),
    AESEncryptionKey: { import: async (bytes) => ({ bytes }) },
    AESSealedData: { fromCombined: (bytes) => ({ bytes, ivSize: 12, tagSize: 16 }) },
    async aesEncryptAsync(plaintext, key, { additionalData }) {
      const nonce = crypto.randomBytes(12);
      const cipher = crypto.createCipheriv('aes-128-gcm', key.bytes, nonce).setAAD(additionalData);
      const ciphertext = [...cipher.update(plaintext), ...cipher.final()];
      return {
        combined: async () => new Uint8Array([...nonce, ...ciphertext, ...cipher.getAuthTag()]),
      };
    },
    async aesDecryptAsync({ bytes }, key, { additionalData }) {
      const decipher = crypto.createDecipheriv('aes-128-gcm', key.bytes, bytes.subarray(0, 12));
      decipher.setAAD(additionalData).setAuthTag(bytes.subarray(-16));
      const plaintext = [...decipher.update(bytes.subarray(12, -16)), ...decipher.final()];
      const unusedBufferBytes = new Uint8Array(isAndroid ? 16 : 0);
      return new Uint8Array([...plaintext, ...unusedBufferBytes]);
    },
  };
});

const KEY = new Uint8Array(16).fill(7);
const ADDITIONAL_DATA = new Uint8Array([80, 76, 1]);
const PLAINTEXT = new Uint8Array([1, 2, 0, 0]);

test('creates a lowercase version 4 UUID', () => {
  expect(cryptography.createId()).toMatch(
    /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[\da-f]{4}-[\da-f]{12}$/,
  );
});

test('returns the requested number of random bytes', async () => {
  expect(await cryptography.getRandomBytes(16)).toHaveLength(16);
});

test('decrypts to exactly the plaintext, including its trailing zeros', async () => {
  const sealed = await cryptography.encrypt(PLAINTEXT, KEY, ADDITIONAL_DATA);

  expect([...(await cryptography.decrypt(sealed, KEY, ADDITIONAL_DATA))]).toEqual([1, 2, 0, 0]);
});

test('decrypts the all-zero AES-128-GCM test vector given as nonce, ciphertext and tag', async () => {
  const nonce = '000000000000000000000000';
  const ciphertext = '0388dace60b6a392f328c2b971b2fe78';
  const tag = 'ab6e47d42cec13bdf53a67b21257bddf';
  const sealed = Buffer.from(nonce + ciphertext + tag, 'hex');

  const plaintext = await cryptography.decrypt(sealed, new Uint8Array(16), new Uint8Array());

  expect(Buffer.from(plaintext).toString('hex')).toBe('00000000000000000000000000000000');
});

test.each([
  ['key', new Uint8Array(16), ADDITIONAL_DATA],
  ['additional data', KEY, new Uint8Array([80, 76, 2])],
])('rejects decryption with the wrong %s', async (_input, key, additionalData) => {
  const sealed = await cryptography.encrypt(PLAINTEXT, KEY, ADDITIONAL_DATA);

  await expect(cryptography.decrypt(sealed, key, additionalData)).rejects.toThrow('authenticate');
});
