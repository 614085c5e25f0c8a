import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

prepareZXingModule({
  overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')) },
});

/** Returns the payloads in a PNG or JPEG file. ZXing shares no code with the app's encoder. */
export async function decodeQrCodes(image) {
  const results = await readBarcodes(new Uint8Array(image), { formats: ['QRCode'] });
  return results.map(({ text }) => text);
}
