import { string, ValidationError, type StringSchema } from 'yup';

import type { Security } from '@/types/WifiNetwork';

import { isNameTooLong, isSsidTooLong } from './text';

export type FieldErrorCode =
  | 'ssid-required'
  | 'ssid-too-long'
  | 'password-required'
  | 'password-not-ascii'
  | 'wpa-length'
  | 'wep-length'
  | 'name-too-long';

/** A probable typing mistake or compatibility problem. It does not block saving. */
export type HintCode = 'edge-whitespace' | 'typographic-quotes' | 'hexadecimal-key';

const PRINTABLE_ASCII = /^[ -~]*$/;
const WPA_KEY = /^(.{8,63}|[\da-f]{64})$/i;
const WEP_KEY = /^(.{5}|.{13}|[\da-f]{10}|[\da-f]{26})$/i;

// Each schema message is a `FieldErrorCode`. Yup's default messages would quote the value.
const ssidSchema = string()
  .required('ssid-required')
  .test('byte-count', 'ssid-too-long', (ssid) => !isSsidTooLong(ssid));

const asciiPasswordSchema = string()
  .required('password-required')
  .matches(PRINTABLE_ASCII, 'password-not-ascii');

const keyLengthSchemas = {
  WPA: string().matches(WPA_KEY, 'wpa-length'),
  WEP: string().matches(WEP_KEY, 'wep-length'),
};

export function validateSsid(ssid: string): FieldErrorCode | null {
  return getErrorCode(ssidSchema, ssid);
}

export function validatePassword(password: string, security: Security): FieldErrorCode | null {
  if (security === 'nopass') return null;
  return (
    getErrorCode(asciiPasswordSchema, password) ??
    getErrorCode(keyLengthSchemas[security], password)
  );
}

/** Validates a label, a guest name or a network's name. */
export function validateName(name: string): FieldErrorCode | null {
  return isNameTooLong(name) ? 'name-too-long' : null;
}

/** Returns the hint for a valid SSID or password. */
export function getCredentialHint(value: string): HintCode | null {
  if (value !== value.trim()) return 'edge-whitespace';
  if (/[‘’‚“”„]/.test(value)) return 'typographic-quotes';
  return /^[\da-f]{64}$/i.test(value) ? 'hexadecimal-key' : null;
}

function getErrorCode(schema: StringSchema, value: string): FieldErrorCode | null {
  try {
    schema.validateSync(value, { disableStackTrace: true });
    return null;
  } catch (error) {
    if (ValidationError.isError(error)) return error.message as FieldErrorCode;
    throw error;
  }
}
