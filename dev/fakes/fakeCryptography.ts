import type { Cryptography } from '@/types/Services';

const NONCE_BYTES = 12;

/** Real AES-GCM from the Web Crypto API, so its backups open on a phone. */
export const fakeCryptography: Cryptography = {
  createId: () => crypto.randomUUID(),
  getRandomBytes: async (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),

  async encrypt(plaintext, key, additionalData) {
    const nonce = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
    const ciphertext = await runAesGcm('encrypt', plaintext, { key, nonce, additionalData });
    const sealed = new Uint8Array(NONCE_BYTES + ciphertext.length);
    sealed.set(nonce);
    sealed.set(ciphertext, NONCE_BYTES);
    return sealed;
  },

  decrypt(sealed, key, additionalData) {
    const nonce = sealed.subarray(0, NONCE_BYTES);
    return runAesGcm('decrypt', sealed.subarray(NONCE_BYTES), { key, nonce, additionalData });
  },
};

async function runAesGcm(
  operation: 'encrypt' | 'decrypt',
  input: Uint8Array,
  { key, nonce, additionalData }: Record<'key' | 'nonce' | 'additionalData', Uint8Array>,
): Promise<Uint8Array> {
  const cryptoKey = await crypto.subtle.importKey('raw', key.slice(), 'AES-GCM', false, [
    operation,
  ]);
  const parameters = { name: 'AES-GCM', iv: nonce.slice(), additionalData: additionalData.slice() };
  return new Uint8Array(await crypto.subtle[operation](parameters, cryptoKey, input.slice()));
}
