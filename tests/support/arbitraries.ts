import * as fc from 'fast-check';

const ESCAPED_CHARACTERS = [...'\\;,:"'];

const ssidCharacter = fc.constantFrom(...ESCAPED_CHARACTERS, ...` '/%aZ09-_éüßñ’喫🍵🏠`);
const asciiCharacter = fc.oneof(
  fc.constantFrom(...ESCAPED_CHARACTERS, ' '),
  fc.integer({ min: 0x20, max: 0x7e }).map((codePoint) => String.fromCodePoint(codePoint)),
);
const hexadecimalDigit = fc.constantFrom(...'0123456789abcdefABCDEF');

function createTextArbitrary(unit, ...lengths) {
  return fc
    .constantFrom(...lengths)
    .chain((length) => fc.string({ unit, minLength: length, maxLength: length }));
}

const shortSsid = fc
  .string({ unit: ssidCharacter, minLength: 1 })
  .filter((text) => Buffer.byteLength(text) <= 32);
const longestSsid = shortSsid.map((text) => text + ';'.repeat(32 - Buffer.byteLength(text)));

function createNetworkArbitrary(security, ...passwords) {
  const fields = {
    ssid: fc.oneof(shortSsid, longestSsid),
    security: fc.constant(security),
    password: fc.oneof(...passwords),
    hidden: fc.boolean(),
  };
  return fc.record(fields);
}

/** Networks that the form accepts, with escapes, edge spaces, accents, emoji and the longest values. */
export const validNetwork = fc.oneof(
  createNetworkArbitrary('WPA', createTextArbitrary(asciiCharacter, 8, 12, 30, 63)),
  createNetworkArbitrary(
    'WPA',
    createTextArbitrary(hexadecimalDigit, 64),
    createTextArbitrary(fc.constantFrom(...ESCAPED_CHARACTERS), 63),
  ),
  createNetworkArbitrary(
    'WEP',
    createTextArbitrary(asciiCharacter, 5, 13),
    createTextArbitrary(hexadecimalDigit, 10, 26),
  ),
  createNetworkArbitrary('nopass', fc.constant(null)),
);
