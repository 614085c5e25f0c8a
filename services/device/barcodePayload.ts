import type { BarcodeScanningResult } from 'expo-camera';

/** Returns the text encoded in a QR code, or null if its content is not text. */
export function getBarcodePayload({ raw, data }: BarcodeScanningResult): string | null {
  // On Android, `data` is ML Kit's display text, without the WIFI: syntax. iOS has no `raw`.
  return raw ?? data ?? null;
}
