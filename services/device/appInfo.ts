import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { AppInfo } from '@/types/Services';

export function readAppInfo(): AppInfo {
  const version = Constants.expoConfig?.version;
  const supportEmail: unknown = Constants.expoConfig?.extra?.supportEmail;
  if (version === undefined || typeof supportEmail !== 'string') {
    throw new Error('app config must define version and extra.supportEmail');
  }
  return { version, platform: Platform.OS, supportEmail };
}
