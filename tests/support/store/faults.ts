const STORAGE_SERVICE_NAMES = ['database', 'secureStore', 'notifications', 'fileCache'];

/** Awaits `beforeCall(callName)` before each storage call of `app`. A rejection fails the call. */
export function interceptStorageCalls(app, beforeCall) {
  for (const serviceName of STORAGE_SERVICE_NAMES) {
    const service = app.services[serviceName];
    for (const [methodName, callMethod] of Object.entries(service)) {
      service[methodName] = async (...parameters) => {
        await beforeCall(`${serviceName}.${methodName}`);
        return callMethod(...parameters);
      };
    }
  }
}

/** Makes every call of one service method reject. Returns the spy. */
export function failMethod(service, methodName) {
  return jest.spyOn(service, methodName).mockRejectedValue(new Error(`${methodName} failed`));
}

/** iOS reports success for a Keychain deletion that failed. Returns the spy. */
export function ignoreDeletions(secureStore) {
  return jest.spyOn(secureStore, 'deleteItem').mockResolvedValue(undefined);
}

/** Android deletes an item whose Keystore key is lost. */
export function losePassword(device, id) {
  device.secureItems.delete(`password.${id}`);
}
