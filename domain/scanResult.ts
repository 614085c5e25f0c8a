import type { WifiNetwork } from '@/types/WifiNetwork';

import { parseWifiPayload, type PayloadErrorCode } from './wifiPayload';

export type ScanErrorCode = PayloadErrorCode | 'no-code-in-image' | 'no-wifi-code-in-image';

export type ImageScanResult =
  { ok: true; networks: WifiNetwork[] } | { ok: false; error: ScanErrorCode };

/** Returns the networks in the QR codes of one image, or the most specific reason for having none. */
export function parseImagePayloads(payloads: readonly string[]): ImageScanResult {
  if (payloads.length === 0) return { ok: false, error: 'no-code-in-image' };

  const results = [...new Set(payloads)].map(parseWifiPayload);
  const networks = results.flatMap((result) => (result.ok ? [result.network] : []));
  if (networks.length > 0) return { ok: true, networks };

  const errors = results.flatMap((result) => (result.ok ? [] : [result.error]));
  const wifiCodeError = errors.find((error) => error !== 'not-wifi');
  return { ok: false, error: wifiCodeError ?? 'no-wifi-code-in-image' };
}
