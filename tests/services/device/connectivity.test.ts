import { connectivity } from '@/services/device/connectivity';

const mockListeners = new Set();

jest.mock('expo-network', () => ({
  addNetworkStateListener(listener) {
    mockListeners.add(listener);
    return { remove: () => mockListeners.delete(listener) };
  },
}));

function emitStates(connectionStates) {
  for (const isConnected of connectionStates) {
    mockListeners.forEach((listener) => listener({ isConnected }));
  }
}

beforeEach(() => mockListeners.clear());

test.each([
  ['reports each change to connected', [false, true, false, true], 2],
  ['ignores repeated events while connected', [true, true, true], 1],
  ['ignores a lost or unknown connection', [false, undefined], 0],
])('%s', (_title, connectionStates, expectedCallCount) => {
  const listener = jest.fn();
  connectivity.subscribeToReconnection(listener);

  emitStates(connectionStates);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

test('reports nothing after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = connectivity.subscribeToReconnection(listener);

  unsubscribe();
  emitStates([true]);

  expect(listener).not.toHaveBeenCalled();
});
