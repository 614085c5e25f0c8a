import { platform } from './platformTests';

const ML_KIT_QR_FORMAT = 256;

/** Returns expo-camera's result on the running platform. A null `payload` is a binary QR code. */
export function createBarcode(payload: string | null) {
  return platform === 'android'
    ? { type: ML_KIT_QR_FORMAT, raw: payload, data: payload && 'ML Kit display text' }
    : { type: 'qr', data: payload ?? undefined };
}
