import { Resvg } from '@resvg/resvg-js';
import { screen } from '@testing-library/react-native';
import { TextDecoder } from 'node:util';
import Svg, { Path, Rect } from 'react-native-svg';

import { readQrCodes } from './readQrCodes';

// Expo's TextDecoder supports only UTF-8, and the decoder also needs UTF-16.
Object.defineProperty(globalThis, 'TextDecoder', { value: TextDecoder });

/** Rasterizes the one visible QR code and returns its payload. */
export async function decodeQrCode(element = screen.getByRole('img')) {
  const { viewBox } = element.findByType(Svg).props;
  const { fill } = element.findByType(Rect).props;
  const { d, stroke, strokeWidth } = element.findByType(Path).props;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" width="400" height="400">
    <path d="${d}" stroke="${stroke}" stroke-width="${strokeWidth}"/></svg>`;
  const png = new Resvg(svg, { background: fill, font: { loadSystemFonts: false } })
    .render()
    .asPng();
  const [result] = await readQrCodes(png);
  return Buffer.from(result.bytes).toString('utf8');
}
