import Constants from 'expo-constants';

import { readAppInfo } from '@/services/device/appInfo';

import { platform } from './platformTests';

jest.mock('expo-constants', () => ({ expoConfig: null }));

test('reads the version and the support address from the app config', () => {
  Constants.expoConfig = { version: '1.2.0', extra: { supportEmail: 'help@porchlight.example' } };

  expect(readAppInfo()).toEqual({
    version: '1.2.0',
    platform,
    supportEmail: 'help@porchlight.example',
  });
});

test('throws if the app config has no support address', () => {
  Constants.expoConfig = { version: '1.2.0' };

  expect(readAppInfo).toThrow('extra.supportEmail');
});
