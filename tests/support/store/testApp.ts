import { setImmediate } from 'node:timers/promises';

import { createFakeServices } from '@/dev/createFakeServices';
import { createStore } from '@/store';
import { selectRequiredCode } from '@/store/selectors';
import { loadApp } from '@/store/thunks/startupThunks';

import { createDevice, resetConnection, START_MS } from './testDevice';

/** Returns the real store on `device`, not yet loaded, with a stopped clock and sequential ids. */
export function createApp(device) {
  const fakeServices = createFakeServices(device);
  const services = {
    ...fakeServices,
    clock: { getNowMs: () => START_MS + device.clockOffsetMs },
    cryptography: {
      ...fakeServices.cryptography,
      createId: () => formatUuid(++device.createdIdCount),
    },
  };
  const { dispatch, getState } = createStore(services);
  return {
    device,
    services,
    getState,
    getCode: (codeId) => selectRequiredCode(getState(), codeId),
    /** Also waits for the tasks that `action` starts without awaiting, such as the reminder sync. */
    async dispatch(action) {
      try {
        return await dispatch(action);
      } finally {
        await setImmediate();
      }
    },
  };
}

/** Without `device`, launches on a new device. */
export async function launchApp(device?) {
  const app = createApp(device ?? (await createDevice()));
  await app.dispatch(loadApp());
  return app;
}

/** Returns a new app on the device of `app`, which must not be used afterwards. */
export async function relaunchApp(app) {
  await resetConnection(app.device);
  return launchApp(app.device);
}

/** Consecutive numbers differ in the first digit, so their ids use different index buckets. */
function formatUuid(sequenceNumber) {
  const digits = sequenceNumber.toString(16).padStart(12, '0');
  return `${digits.at(-1)}0000000-0000-4000-8000-${digits}`;
}
