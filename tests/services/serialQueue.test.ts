import { setImmediate } from 'node:timers/promises';

import { createSerialQueue } from '@/services/serialQueue';

let enqueueTask;

beforeEach(() => {
  enqueueTask = createSerialQueue();
});

test('starts a task only after the previous one has settled', async () => {
  const events = [];

  await Promise.all([
    enqueueTask(async () => {
      await setImmediate();
      events.push('first ended');
    }),
    enqueueTask(async () => events.push('second started')),
  ]);

  expect(events).toEqual(['first ended', 'second started']);
});

test("rejects with the task's error", async () => {
  await expect(enqueueTask(() => Promise.reject(new Error('failed')))).rejects.toThrow('failed');
});

test('returns the result of a task that follows a failed one', async () => {
  void enqueueTask(() => Promise.reject(new Error('failed')));

  expect(await enqueueTask(async () => 42)).toBe(42);
});
