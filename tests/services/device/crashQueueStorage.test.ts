import { File, Paths } from 'expo-file-system';

import { crashQueueStorage } from '@/services/device/crashQueueStorage';

import { deleteAllFiles } from './fileFixtures';

const EVENT = {
  errorName: 'TypeError',
  stackFrames: [{ line: 1, column: 4200 }],
  appVersion: '1.0.0',
  platform: 'ios',
  occurredAt: '2027-01-10T10:00:00.000Z',
};

beforeEach(deleteAllFiles);

test('reads an empty queue before the first write', () => {
  expect(crashQueueStorage.readEvents()).toEqual([]);
});

test('replaces the queue synchronously', () => {
  crashQueueStorage.writeEvents([EVENT, EVENT]);
  crashQueueStorage.writeEvents([EVENT]);

  expect(crashQueueStorage.readEvents()).toEqual([EVENT]);
});

test('reads the queue that an earlier launch left in the document directory', () => {
  new File(Paths.document, 'crash-queue.json').write(JSON.stringify([EVENT]));

  expect(crashQueueStorage.readEvents()).toEqual([EVENT]);
});

test('reads a truncated file as an empty queue', () => {
  new File(Paths.document, 'crash-queue.json').write('[{"errorName":"Ty');

  expect(crashQueueStorage.readEvents()).toEqual([]);
});
