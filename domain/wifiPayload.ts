import type { Security, WifiNetwork } from '@/types/WifiNetwork';

import { isSsidTooLong } from './text';

export type { WifiNetwork };

export type PayloadErrorCode =
  'not-wifi' | 'missing-ssid' | 'ssid-too-long' | 'missing-password' | 'unsupported-security';

export type PayloadResult =
  { ok: true; network: WifiNetwork } | { ok: false; error: PayloadErrorCode };

/** `\s` also matches a byte order mark. */
const PREFIX = /^\s*WIFI:/i;
const TRAILING_LINE_BREAKS = /[\r\n]+$/;
/** Captures one field and the one or two unescaped semicolons after it. */
const FIELD = /((?:\\[^]|[^;])+)(;{0,2})/g;
const KEY_AND_VALUE = /^\s*(\w+):([^]*)$/;
const QUOTED_VALUE = /^"((?:\\[^]|[^\\])*)"$/;
const ESCAPE_SEQUENCE = /\\([\\;,:"'/])/g;
const TRUE_VALUE = /^\s*(true|1|yes)\s*$/i;

/** Each pattern is matched against `T` in lowercase, without spaces and punctuation. */
const SECURITY_ALIASES: readonly { pattern: RegExp; security: Security }[] = [
  {
    pattern: /^(wpa|sae|psk)(wpa|sae|psk|[123]|personal|mixed|transition|aes|ccmp|tkip)*$/,
    security: 'WPA',
  },
  { pattern: /^wep$/, security: 'WEP' },
  { pattern: /^(nopass|none|open|owe)$/, security: 'nopass' },
];

export function buildWifiPayload({ ssid, security, password, hidden }: WifiNetwork): string {
  const passwordField = security === 'nopass' ? '' : `P:${escapeValue(password ?? '')};`;
  const hiddenField = hidden ? 'H:true;' : '';
  return `WIFI:T:${security};S:${escapeValue(ssid)};${passwordField}${hiddenField};`;
}

export function parseWifiPayload(payload: string): PayloadResult {
  if (!PREFIX.test(payload)) return { ok: false, error: 'not-wifi' };

  const fields = parseFields(payload.replace(PREFIX, '').replace(TRAILING_LINE_BREAKS, ''));
  const ssid = fields.get('S') ?? '';
  const password = fields.get('P') ?? '';
  const security = parseSecurity(fields.get('T') ?? '', password);
  const hidden = TRUE_VALUE.test(fields.get('H') ?? '');
  const hasEapMethod = Boolean(fields.get('E'));

  if (ssid === '') return { ok: false, error: 'missing-ssid' };
  if (isSsidTooLong(ssid)) return { ok: false, error: 'ssid-too-long' };
  if (security === null || hasEapMethod) return { ok: false, error: 'unsupported-security' };
  if (security === 'nopass')
    return { ok: true, network: { ssid, security, password: null, hidden } };
  if (password === '') return { ok: false, error: 'missing-password' };
  return { ok: true, network: { ssid, security, password, hidden } };
}

function escapeValue(value: string): string {
  return value.replace(/[\\;,:"]/g, '\\$&');
}

function unescapeValue(value: string): string {
  return value.replace(QUOTED_VALUE, '$1').replace(ESCAPE_SEQUENCE, '$1');
}

/** Returns the values before the `;;` terminator by uppercase key. The first of equal keys wins. */
function parseFields(body: string): Map<string, string> {
  const fields = new Map<string, string>();
  for (const [, field = '', delimiter] of body.matchAll(FIELD)) {
    const [, key, value = ''] = KEY_AND_VALUE.exec(field) ?? [];
    if (key && !fields.has(key.toUpperCase())) fields.set(key.toUpperCase(), unescapeValue(value));
    if (delimiter === ';;') break;
  }
  return fields;
}

/** Returns null for an unsupported `type`. */
function parseSecurity(type: string, password: string): Security | null {
  if (type.trim() === '') return password === '' ? 'nopass' : 'WPA';
  const alias = type.toLowerCase().replace(/[\s\-_/+,&()[\]]/g, '');
  return SECURITY_ALIASES.find(({ pattern }) => pattern.test(alias))?.security ?? null;
}
