import { Resvg } from '@resvg/resvg-js';
import { screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { TextDecoder } from 'node:util';
import Svg, { Path, Rect } from 'react-native-svg';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// Expo's TextDecoder supports only UTF-8, and the decoder also needs UTF-16.
Object.defineProperty(globalThis, 'TextDecoder', { value: TextDecoder });
prepareZXingModule({
  overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')) },
});

/** Rasterizes the one visible QR code and reads it with ZXing, which shares no code with the encoder. */
export async function decodeQrCode(element = screen.getByRole('img')) {
  const { viewBox } = element.findByType(Svg).props;
  const { fill } = element.findByType(Rect).props;
  const { d, stroke, strokeWidth } = element.findByType(Path).props;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" width="400" height="400">
    <path d="${d}" stroke="${stroke}" stroke-width="${strokeWidth}"/></svg>`;
  const png = new Resvg(svg, { background: fill, font: { loadSystemFonts: false } })
    .render()
    .asPng();
  const [result] = await readBarcodes(new Uint8Array(png), { formats: ['QRCode'] });
  return Buffer.from(result.bytes).toString('utf8');
}
