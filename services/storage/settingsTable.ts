import type { Database } from '@/types/Services';
import type { Settings } from '@/types/Settings';

/** Returns only the settings that the user has changed. */
export async function readSettings(database: Database): Promise<Partial<Settings>> {
  const rows = await database.selectRows<{ key: string; value: string }>('SELECT * FROM settings');
  return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
}

export function writeSetting<Key extends keyof Settings>(
  database: Database,
  key: Key,
  value: Settings[Key],
): Promise<void> {
  return database.runStatement('REPLACE INTO settings (key, value) VALUES (?, ?)', [
    key,
    JSON.stringify(value),
  ]);
}
