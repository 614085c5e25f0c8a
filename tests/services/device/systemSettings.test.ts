import { openSettings } from 'expo-linking';

import { systemSettings } from '@/services/device/systemSettings';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

test("opens the app's page in the system settings", async () => {
  await systemSettings.open();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
