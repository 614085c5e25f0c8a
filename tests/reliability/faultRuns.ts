import { isDeepStrictEqual } from 'node:util';

import { createScenario } from './mutations';
import { takeSnapshot } from './snapshot';
import { interceptStorageCalls } from '../support/store/faults';
import { relaunchApp } from '../support/store/testApp';

/** Returns the state before and after `runMutation`, and the names of its storage calls. */
export async function runWithoutFault(runMutation) {
  const scenario = await createScenario();
  const before = takeSnapshot(scenario.app.device);
  const callNames = [];
  interceptStorageCalls(scenario.app, (callName) => callNames.push(callName));
  await runMutation(scenario);
  return { before, after: takeSnapshot(scenario.app.device), callNames };
}

/**
 * Runs `runMutation` once for each of its storage calls, with `fault` at that call: an `error`
 * rejects the call, and an `interruption` stops execution before it. Each run then relaunches, and
 * retries the mutation unless its codes are all new.
 */
export async function runWithFaultAtEachCall(runMutation, fault) {
  const { before, after, callNames } = await runWithoutFault(runMutation);
  const runs = [];
  for (const [callIndex, callName] of callNames.entries()) {
    const scenario = await createScenario();
    const { device } = scenario.app;
    const result = await runWithFault(runMutation, scenario, { fault, callIndex });
    const recordsBeforeRelaunch = scenario.app.getState().records;

    const app = await relaunchApp(scenario.app);
    const recordsAfterRelaunch = app.getState().records;
    const relaunched = takeSnapshot(device);

    if (!isDeepStrictEqual(relaunched.codes, after.codes)) await runMutation({ ...scenario, app });
    runs.push({
      call: `${callIndex} ${callName}`,
      result,
      recordsBeforeRelaunch,
      recordsAfterRelaunch,
      relaunched,
      retried: takeSnapshot(device),
    });
    device.sqlite.close();
  }
  return { before, after, runs };
}

/** Returns `resolved`, `rejected` or `interrupted`. */
function runWithFault(runMutation, scenario, { fault, callIndex }) {
  return new Promise((resolve) => {
    let callCount = 0;
    interceptStorageCalls(scenario.app, async () => {
      const currentIndex = callCount++;
      if (fault === 'error' && currentIndex === callIndex) throw new Error('injected error');
      if (fault === 'interruption' && currentIndex >= callIndex) {
        resolve('interrupted');
        await new Promise(() => undefined);
      }
    });
    runMutation(scenario).then(
      () => resolve('resolved'),
      () => resolve('rejected'),
    );
  });
}
