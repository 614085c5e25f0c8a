import {
  getCredentialHint,
  validateName,
  validatePassword,
  validateSsid,
} from '@/domain/validation';

test.each([
  ['', 'ssid-required'],
  [' ', null],
  ['x'.repeat(32), null],
  ['x'.repeat(33), 'ssid-too-long'],
  ['é'.repeat(17), 'ssid-too-long'],
  ['🏠'.repeat(8), null],
])('validateSsid(%j) returns %s', (ssid, expected) => {
  expect(validateSsid(ssid)).toBe(expected);
});

test.each([
  ['', 'WPA', 'password-required'],
  ['x'.repeat(7), 'WPA', 'wpa-length'],
  [' '.repeat(8), 'WPA', null],
  ['x'.repeat(63), 'WPA', null],
  ['x'.repeat(64), 'WPA', 'wpa-length'],
  ['aF'.repeat(32), 'WPA', null],
  ['a'.repeat(65), 'WPA', 'wpa-length'],
  ['contraseña', 'WPA', 'password-not-ascii'],
  ['password\n', 'WPA', 'password-not-ascii'],
  ['x'.repeat(5), 'WEP', null],
  ['x'.repeat(13), 'WEP', null],
  ['a'.repeat(10), 'WEP', null],
  ['a'.repeat(26), 'WEP', null],
  ['x'.repeat(10), 'WEP', 'wep-length'],
  ['ñ', 'nopass', null],
])('validatePassword(%j, %s) returns %s', (password, security, expected) => {
  expect(validatePassword(password, security)).toBe(expected);
});

test.each([
  [` ${'x'.repeat(40)} `, null],
  ['x'.repeat(41), 'name-too-long'],
])('validateName(%j) returns %s', (name, expected) => {
  expect(validateName(name)).toBe(expected);
});

test.each([
  [' Loft', 'edge-whitespace'],
  ['Skipper’s Rest', 'typographic-quotes'],
  ['a'.repeat(64), 'hexadecimal-key'],
  ["Skipper's Rest", null],
])('getCredentialHint(%j) returns %s', (value, expected) => {
  expect(getCredentialHint(value)).toBe(expected);
});
