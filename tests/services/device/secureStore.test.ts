import { secureStore } from '@/services/device/secureStore';

const mockKeychain = new Map();

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
  getItemAsync: async (key) => mockKeychain.get(key)?.value ?? null,
  async setItemAsync(key, value, { keychainAccessible = 'whenUnlocked' } = {}) {
    // An update keeps the accessibility that the insertion set.
    mockKeychain.set(key, { keychainAccessible, ...mockKeychain.get(key), value });
  },
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));

beforeEach(() => mockKeychain.clear());

test('reads back a stored value', async () => {
  await secureStore.setItem('password.1f', 'sunny-day-42');

  expect(await secureStore.getItem('password.1f')).toBe('sunny-day-42');
});

test('restricts an item to this device from its first write', async () => {
  await secureStore.setItem('password.1f', 'sunny-day-42');

  expect(mockKeychain.get('password.1f').keychainAccessible).toBe('whenUnlockedThisDeviceOnly');
});

test('reads a deleted item as null', async () => {
  await secureStore.setItem('password.1f', 'sunny-day-42');

  await secureStore.deleteItem('password.1f');

  expect(await secureStore.getItem('password.1f')).toBeNull();
});
