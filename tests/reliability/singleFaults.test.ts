import { isDeepStrictEqual } from 'node:util';

import { runWithFaultAtEachCall, runWithoutFault } from './faultRuns';
import { MUTATIONS } from './mutations';
import { findDifferences } from './snapshot';

/** Runs `assertRun` on each of `runs`, and names the faulty storage call if it fails. */
function assertEach(runs, assertRun) {
  expect(runs).not.toHaveLength(0);
  for (const run of runs) {
    try {
      assertRun(run);
    } catch (error) {
      throw new Error(`fault at call ${run.call}: ${error.message}`);
    }
  }
}

function removePassword(codes, guestName) {
  return { ...codes, [guestName]: { ...codes[guestName], password: null } };
}

/** A launch also repeats a reminder sync that failed. */
function omitNotificationIds({ networks, codes }) {
  return { networks, codes: codes.map(({ notificationId, ...code }) => code) };
}

describe.each(MUTATIONS)('$name', (mutation) => {
  const { runMutation, expectedChanges, replacesPassword, hasSeveralCommits } = mutation;

  test('changes exactly the expected codes when no call fails', async () => {
    const { before, after } = await runWithoutFault(runMutation);

    const changes = findDifferences(after.codes, before.codes);
    expect(Object.keys(changes).sort()).toEqual(Object.keys(expectedChanges));
    expect(changes).toMatchObject(expectedChanges);
  });

  describe.each(['error', 'interruption'])('with an %s at each storage call', (fault) => {
    let before, after, runs;

    beforeAll(async () => {
      ({ before, after, runs } = await runWithFaultAtEachCall(runMutation, fault));
    });

    if (fault === 'interruption' && replacesPassword) {
      test('leaves each code wholly old or wholly new, or the edited code unavailable', () => {
        const [guestName] = Object.keys(expectedChanges);
        const versions = [before.codes, after.codes].flatMap((codes) => [
          codes,
          removePassword(codes, guestName),
        ]);
        assertEach(runs, ({ relaunched }) =>
          expect(findDifferences(relaunched.codes, ...versions)).toStrictEqual({}),
        );
      });
    } else {
      test('leaves each code wholly old or wholly new', () => {
        assertEach(runs, ({ relaunched }) =>
          expect(findDifferences(relaunched.codes, before.codes, after.codes)).toStrictEqual({}),
        );
      });
    }

    test('links each code to its old or its new network', () => {
      assertEach(runs, ({ relaunched: { networks } }) =>
        expect(findDifferences(networks, before.networks, after.networks)).toStrictEqual({}),
      );
    });

    test('leaves no password without a row', () => {
      assertEach(runs, ({ relaunched }) => expect(relaunched.orphanedKeys).toEqual([]));
    });

    test('is complete after a relaunch and at most one retry', () => {
      assertEach(runs, ({ retried }) =>
        expect(retried).toEqual({ ...after, updatedAt: expect.anything() }),
      );
    });

    if (replacesPassword || mutation.name === 'password change') {
      test('never stores a new password under the old updatedAt', () => {
        assertEach(runs, ({ relaunched }) => {
          for (const guestName of Object.keys(expectedChanges)) {
            if (relaunched.updatedAt[guestName] !== before.updatedAt[guestName]) continue;
            expect(relaunched.codes[guestName].password).not.toBe(after.codes[guestName].password);
          }
        });
      });
    }

    if (fault === 'error') {
      test('keeps the store equal to the database', () => {
        assertEach(runs, (run) =>
          expect(omitNotificationIds(run.recordsBeforeRelaunch)).toEqual(
            omitNotificationIds(run.recordsAfterRelaunch),
          ),
        );
      });

      test('rejects unless every code is new', () => {
        assertEach(
          runs.filter(({ relaunched }) => !isDeepStrictEqual(relaunched.codes, after.codes)),
          ({ result }) => expect(result).toBe('rejected'),
        );
      });
    }

    if (fault === 'error' && !hasSeveralCommits) {
      test('rejects only if nothing has changed', () => {
        assertEach(
          runs.filter(({ result }) => result === 'rejected'),
          ({ relaunched }) => expect(relaunched).toEqual(before),
        );
      });
    }
  });
});
