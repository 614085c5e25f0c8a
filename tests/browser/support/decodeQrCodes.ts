import { readQrCodes } from '@/tests/support/readQrCodes';

/** Returns the payloads in a PNG or JPEG file. */
export async function decodeQrCodes(image) {
  return (await readQrCodes(image)).map(({ text }) => text);
}
