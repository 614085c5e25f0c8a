import { clock } from '@/services/device/clock';

afterEach(() => jest.useRealTimers());

test('returns the system time in milliseconds', () => {
  jest.useFakeTimers({ now: 1_800_000_000_123 });

  expect(clock.getNowMs()).toBe(1_800_000_000_123);
});
