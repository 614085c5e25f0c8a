import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

prepareZXingModule({
  overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')) },
});

/** Returns ZXing's results for a PNG or JPEG file. ZXing shares no code with the app's encoder. */
export function readQrCodes(image) {
  return readBarcodes(new Uint8Array(image), { formats: ['QRCode'] });
}
