import QrEncoder from 'qrcode';

import { createWpaNetwork } from '@/dev/buildRecords';
import { buildPrintDocument } from '@/domain/print/printDocument';
import { createLocalization } from '@/services/i18n';
import {
  ACTIVE_PASS,
  buildTestCode,
  CAFE_PAYLOAD,
  EXPIRED_PASS,
  LOFT,
  PERMANENT_CODE,
} from '@/tests/support/records';

function buildDocument(descriptions, layout = 'cards') {
  const printableCodes = descriptions.map((description) => ({
    code: buildTestCode(description),
    network: description.network,
  }));
  const options = { layout, paperSize: 'a4', language: 'en', includePassword: true };
  return buildPrintDocument(printableCodes, options, createLocalization('en', false), {
    regular: '',
    bold: '',
    mono: '',
  });
}

test('fills a page with eight copies of a single code', () => {
  expect(buildDocument([ACTIVE_PASS]).match(/Room 4/g)).toHaveLength(8);
});

test('prints one card for each of several codes', () => {
  expect(buildDocument([ACTIVE_PASS, EXPIRED_PASS]).match(/Room \d/g)).toEqual([
    'Room 4',
    'Room 2',
  ]);
});

test('encodes each distinct payload once', () => {
  const encode = jest.spyOn(QrEncoder, 'create');
  buildDocument([ACTIVE_PASS, { network: LOFT }, EXPIRED_PASS]);
  expect(encode.mock.calls.map(([payload]) => payload)).toEqual([
    CAFE_PAYLOAD,
    'WIFI:T:WPA;S:Harbor Loft;P:blue-anchor-27;;',
  ]);
});

test.each(['sign', 'cards'])(
  'escapes the SSID, password and guest name in the %s layout',
  (layout) => {
    const markup = '<img src=x onerror=alert(1)>';
    const html = buildDocument(
      [{ network: createWpaNetwork(markup, markup), guestName: markup }, PERMANENT_CODE],
      layout,
    );
    expect(html).not.toContain('<img');
    expect(html.match(/&#60;img src=x onerror=alert\(1\)&#62;/g)).toHaveLength(3);
  },
);
