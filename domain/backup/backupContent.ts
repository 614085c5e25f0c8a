import type { Backup } from '@/types/Backup';
import type { SavedNetwork } from '@/types/SavedNetwork';
import type { WifiCode } from '@/types/WifiCode';

import { indexById } from '../recordChanges';
import { hasSameSsidAndSecurity } from '../savedNetwork';
import { isNameTooLong, isSsidTooLong } from '../text';

type Validator = (value: unknown) => boolean;

const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

const isText = (value: unknown): value is string => typeof value === 'string' && value !== '';
const isId: Validator = (value) => isText(value) && UUID.test(value);
const isName: Validator = (value) => isText(value) && !isNameTooLong(value);
const isTimestamp: Validator = (value) => isText(value) && new Date(value).toJSON() === value;

const COMMON_FIELDS = {
  id: isId,
  ssid: (value) => isText(value) && !isSsidTooLong(value),
  security: (value) => value === 'WPA' || value === 'WEP' || value === 'nopass',
  hidden: (value) => typeof value === 'boolean',
  createdAt: isTimestamp,
  updatedAt: isTimestamp,
} satisfies Record<string, Validator>;

const NETWORK_FIELDS: Record<keyof SavedNetwork, Validator> = {
  ...COMMON_FIELDS,
  name: allowNull(isName),
  lastUsedAt: isTimestamp,
};

const CODE_FIELDS: Record<keyof WifiCode, Validator> = {
  ...COMMON_FIELDS,
  networkId: isId,
  guestListId: allowNull(isId),
  label: allowNull(isName),
  guestName: allowNull(isName),
  source: (value) => value === 'created' || value === 'scanned',
  expiresAt: allowNull(isTimestamp),
  durationMinutes: allowNull(Number.isSafeInteger),
  revokedAt: allowNull(isTimestamp),
  notificationId: allowNull(isText),
};

const hasBackupShape = createObjectValidator({
  networks: createEntryListValidator(NETWORK_FIELDS),
  codes: createEntryListValidator(CODE_FIELDS),
});

export function encodeBackup(backup: Backup): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(backup));
}

/** Throws unless every record in `content` is valid. */
export function decodeBackup(content: Uint8Array): Backup {
  const backup: Backup = JSON.parse(new TextDecoder().decode(content));
  if (!hasBackupShape(backup)) throw new Error('backup has a missing or invalid field');
  if (!hasConsistentIds(backup))
    throw new Error('backup has a duplicate id or an invalid networkId');
  return backup;
}

function hasConsistentIds({ networks, codes }: Backup): boolean {
  const entries = [...networks, ...codes];
  if (new Set(entries.map(({ record }) => record.id)).size < entries.length) return false;
  const networksById = indexById(networks.map(({ record }) => record));
  return codes.every(({ record }) => {
    const network = networksById.get(record.networkId);
    return network !== undefined && hasSameSsidAndSecurity(network, record);
  });
}

function allowNull(isValid: Validator): Validator {
  return (value) => value === null || isValid(value);
}

function createObjectValidator(fields: Record<string, Validator>): Validator {
  const validators = Object.entries(fields);
  return (value) =>
    typeof value === 'object' &&
    value !== null &&
    validators.every(([key, isValid]) => isValid(Reflect.get(value, key)));
}

function createEntryListValidator(recordFields: Record<string, Validator>): Validator {
  const isEntry = createObjectValidator({
    record: createObjectValidator(recordFields),
    password: allowNull(isText),
  });
  return (value) => Array.isArray(value) && value.every(isEntry);
}
