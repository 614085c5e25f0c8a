import { createFakeSecureStore } from '@/dev/fakes/fakeStorage';
import { deletePasswords, writePasswords } from '@/services/storage/passwordStore';

import { failMethod } from '../../support/store/faults';

let secureItems, secureStore;

beforeEach(async () => {
  secureItems = new Map();
  secureStore = createFakeSecureStore({ secureItems });
  await writePasswords(secureStore, [
    { id: 'a1', password: 'first' },
    { id: 'a2', password: 'second' },
    { id: 'b1', password: 'third' },
    { id: 'c1', password: null },
  ]);
});

describe('writePasswords', () => {
  test("stores each non-null password and indexes it under its id's first digit", () => {
    expect(Object.fromEntries(secureItems)).toEqual({
      'index.a': 'a1,a2',
      'index.b': 'b1',
      'password.a1': 'first',
      'password.a2': 'second',
      'password.b1': 'third',
    });
  });

  test('indexes a replaced password once', async () => {
    await writePasswords(secureStore, [{ id: 'a1', password: 'replaced' }]);

    expect(secureItems.get('index.a')).toBe('a1,a2');
  });

  test('does not overwrite a bucket that it cannot read', async () => {
    failMethod(secureStore, 'getItem');

    await expect(writePasswords(secureStore, [{ id: 'a3', password: 'fourth' }])).rejects.toThrow(
      'getItem failed',
    );

    expect(secureItems.get('index.a')).toBe('a1,a2');
  });
});

describe('deletePasswords', () => {
  test('deletes the passwords, their index entries and an emptied bucket', async () => {
    await deletePasswords(secureStore, ['a1', 'b1']);

    expect(Object.fromEntries(secureItems)).toEqual({ 'index.a': 'a2', 'password.a2': 'second' });
  });

  test('keeps the index entry of a password whose deletion was ignored', async () => {
    secureStore.deleteItem = async (key) => {
      if (key !== 'password.a1') secureItems.delete(key);
    };

    await expect(deletePasswords(secureStore, ['a1', 'a2', 'b1'])).rejects.toThrow(
      'deleted 2 of 3 passwords',
    );

    expect(Object.fromEntries(secureItems)).toEqual({ 'index.a': 'a1', 'password.a1': 'first' });
  });
});
