/**
 * The script at index N upgrades the schema from version N to version N + 1.
 * A released script never changes: append a new one.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE networks (
    id TEXT PRIMARY KEY,
    name TEXT,
    ssid TEXT NOT NULL,
    security TEXT NOT NULL CHECK (security IN ('WPA', 'WEP', 'nopass')),
    hidden INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    lastUsedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE codes (
    id TEXT PRIMARY KEY,
    networkId TEXT NOT NULL REFERENCES networks (id),
    guestListId TEXT,
    ssid TEXT NOT NULL,
    security TEXT NOT NULL CHECK (security IN ('WPA', 'WEP', 'nopass')),
    hidden INTEGER NOT NULL,
    label TEXT,
    guestName TEXT,
    source TEXT NOT NULL CHECK (source IN ('created', 'scanned')),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    expiresAt TEXT,
    durationMinutes INTEGER,
    revokedAt TEXT,
    notificationId TEXT
  ) STRICT;

  CREATE INDEX codesByNetworkId ON codes (networkId);

  CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;
  `,
];
