// These functions read the device directly, so that they do not depend on the code under test.

export function selectRows(device, sql) {
  const statement = device.sqlite.prepare(sql);
  const rows = [];
  while (statement.step()) rows.push(statement.getAsObject());
  statement.free();
  return rows;
}

export function getStoredPassword(device, id) {
  return device.secureItems.get(`password.${id}`) ?? null;
}

/** Returns the rows of `tableName` in order of insertion, each with its stored password. */
export function readStoredRecords(device, tableName) {
  return selectRows(device, `SELECT * FROM ${tableName} ORDER BY rowid`).map((row) => ({
    ...row,
    password: getStoredPassword(device, row.id),
  }));
}

/** Returns the password keys whose record is missing or open. */
export function listOrphanedKeys(device) {
  const neededKeys = ['codes', 'networks']
    .flatMap((tableName) => readStoredRecords(device, tableName))
    .filter(({ security }) => security !== 'nopass')
    .map(({ id }) => `password.${id}`);
  return [...device.secureItems.keys()].filter(
    (key) => key.startsWith('password.') && !neededKeys.includes(key),
  );
}

/** Returns `<time> <title>` for each pending notification, earliest first. */
export function listReminders(device) {
  return [...device.scheduledNotifications.values()]
    .map(({ triggerAtMs, title }) => `${new Date(triggerAtMs).toISOString()} ${title}`)
    .sort();
}

/** Returns a copy of everything that a mutation can write. */
export function readDeviceState(device) {
  return {
    codes: readStoredRecords(device, 'codes'),
    networks: readStoredRecords(device, 'networks'),
    settings: selectRows(device, 'SELECT * FROM settings'),
    secureItems: Object.fromEntries(device.secureItems),
    reminders: listReminders(device),
  };
}
