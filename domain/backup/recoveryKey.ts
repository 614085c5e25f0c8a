export const RECOVERY_KEY_BYTES = 16;

/** Whitespace, the hyphen, the dashes that editors substitute for it, and invisible marks. */
const SEPARATORS = /[\s\-\u200b-\u2015\u2060\u2212]/g;

/** Returns 8 groups of 4 uppercase hexadecimal digits, separated by hyphens. */
export function formatRecoveryKey(key: Uint8Array): string {
  const digits = Array.from(key, (byte) => byte.toString(16).padStart(2, '0')).join('');
  return digits.toUpperCase().replace(/.{4}(?=.)/g, '$&-');
}

/** Returns null unless `text` has exactly 32 hexadecimal digits besides separators. */
export function parseRecoveryKey(text: string): Uint8Array | null {
  const digits = text.replace(SEPARATORS, '');
  if (!/^[\da-f]{32}$/i.test(digits)) return null;
  return Uint8Array.from(digits.match(/../g) ?? [], (pair) => parseInt(pair, 16));
}
