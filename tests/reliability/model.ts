// The specified behavior, in plain objects. This file imports nothing from the app.
// Times are in minutes, and a code's `guestName` identifies it.

export function createModel() {
  return { codes: [], networks: [], backup: null, nowMinutes: 0, hasReminders: true, nextId: 0 };
}

export function addCodes(model, guestNames, credentials, durationMinutes) {
  const networkId = findOrAddNetwork(model, credentials).id;
  const groupId = model.nextId++;
  const expiry = durationMinutes === null ? null : model.nowMinutes + durationMinutes;
  for (const guestName of guestNames) {
    model.codes.push({ ...credentials, guestName, networkId, groupId, expiry, isRevoked: false });
  }
}

export function editCredentials(model, code, credentials) {
  if (hasCredentials(code, credentials)) return;
  if (!hasCredentials(getNetwork(model, code), credentials)) {
    code.networkId = findOrAddNetwork(model, credentials).id;
  }
  Object.assign(code, credentials);
  deleteUnusedNetworks(model);
}

export function editDuration(model, code, durationMinutes) {
  code.expiry = durationMinutes === null ? null : model.nowMinutes + durationMinutes;
}

export function extendCode(model, code, durationMinutes) {
  code.expiry = Math.max(code.expiry, model.nowMinutes) + durationMinutes;
}

export function deleteCode(model, code) {
  model.codes = model.codes.filter((other) => other !== code);
  deleteUnusedNetworks(model);
}

export function changePassword(model, code, password) {
  getNetwork(model, code).password = password;
  for (const other of model.codes) {
    if (other.networkId === code.networkId && !hasEnded(model, other)) other.password = password;
  }
}

export function createBackup(model) {
  model.backup = {
    codes: model.codes.map((code) => ({ ...code })),
    networks: model.networks.map((network) => ({ ...network })),
  };
}

export function restoreBackup(model) {
  for (const network of model.backup.networks) {
    if (!model.networks.some(({ id }) => id === network.id)) model.networks.push({ ...network });
  }
  for (const code of model.backup.codes) {
    const isMissing = !model.codes.some(({ guestName }) => guestName === code.guestName);
    if (isMissing) model.codes.push({ ...code });
  }
  deleteUnusedNetworks(model);
}

export function deleteAllData(model) {
  Object.assign(model, { codes: [], networks: [], hasReminders: true });
}

export function getNetwork(model, code) {
  return model.networks.find(({ id }) => id === code.networkId);
}

/** Returns the reminder that covers `code`, or null. */
export function getReminder(model, code) {
  if (!model.hasReminders || code.expiry === null || hasEnded(model, code)) return null;
  const passCount = model.codes.filter(
    (other) => other.groupId === code.groupId && other.expiry === code.expiry && !other.isRevoked,
  ).length;
  const title =
    passCount === 1
      ? `Guest pass for ${code.guestName} has expired`
      : `${passCount} guest passes have expired`;
  return { title, time: code.expiry };
}

function hasEnded(model, code) {
  return code.isRevoked || (code.expiry !== null && code.expiry <= model.nowMinutes);
}

function hasCredentials(record, { ssid, security, password }) {
  return record.ssid === ssid && record.security === security && record.password === password;
}

function findOrAddNetwork(model, credentials) {
  const match = model.networks.find((network) => hasCredentials(network, credentials));
  if (!match) model.networks.push({ ...credentials, id: model.nextId++ });
  return match ?? model.networks.at(-1);
}

function deleteUnusedNetworks(model) {
  model.networks = model.networks.filter(({ id }) =>
    model.codes.some((code) => code.networkId === id),
  );
}
