import { create as encodeQrCode } from 'qrcode';

import { QR_COLORS } from '@/constants/colors';
import { QR_ERROR_CORRECTION_LEVEL, QR_QUIET_ZONE_MODULES } from '@/constants/qrCode';

/** Returns an SVG `<symbol>` of the QR code for `payload`, with its quiet zone. */
export function renderQrSymbol(symbolId: string, payload: string): string {
  const { size, data } = encodeQrCode(payload, {
    errorCorrectionLevel: QR_ERROR_CORRECTION_LEVEL,
  }).modules;
  let path = '';
  for (let row = 0; row < size; row++) {
    const rowBits = data.subarray(row * size, (row + 1) * size).join('');
    for (const { index, 0: run } of rowBits.matchAll(/1+/g)) {
      path += `M${index} ${row}h${run.length}v1H${index}z`;
    }
  }
  const margin = QR_QUIET_ZONE_MODULES;
  const outerSize = size + 2 * margin;
  return `<symbol id="${symbolId}" viewBox="0 0 ${outerSize} ${outerSize}">
    <rect width="${outerSize}" height="${outerSize}" fill="${QR_COLORS.background}"/>
    <path transform="translate(${margin} ${margin})" fill="${QR_COLORS.foreground}" d="${path}"/>
  </symbol>`;
}
