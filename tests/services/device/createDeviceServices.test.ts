import { enableAppSwitcherProtectionAsync } from 'expo-screen-capture';

import { createDeviceServices } from '@/services/createDeviceServices';
import { crashQueueStorage } from '@/services/device/crashQueueStorage';

import { deleteAllFiles } from './fileFixtures';
import { describePlatform } from './platformTests';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-constants', () => ({
  expoConfig: { version: '1.2.0', extra: { supportEmail: 'help@porchlight.example' } },
}));
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-screen-capture', () => ({ enableAppSwitcherProtectionAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({}));

beforeEach(() => {
  jest.clearAllMocks();
  deleteAllFiles();
});

test('keeps a crash event on the device after a flush', async () => {
  const { crashReporter } = createDeviceServices();

  crashReporter.record(new TypeError('failure'));
  await crashReporter.flush();

  expect(crashQueueStorage.readEvents()).toMatchObject([
    { errorName: 'TypeError', appVersion: '1.2.0' },
  ]);
});

describePlatform('ios', () => {
  test('blurs the app switcher snapshot at full intensity', () => {
    createDeviceServices();

    expect(enableAppSwitcherProtectionAsync.mock.calls).toEqual([[1]]);
  });
});

describePlatform('android', () => {
  test('does not call the iOS-only app switcher protection', () => {
    createDeviceServices();

    expect(enableAppSwitcherProtectionAsync).not.toHaveBeenCalled();
  });
});
