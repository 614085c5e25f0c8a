import { Platform } from 'react-native';

/** The platform of the running Jest preset. */
export const platform = Platform.OS;

/** Defines tests of behavior that only `targetPlatform` has, under that platform's preset. */
export function describePlatform(targetPlatform: 'ios' | 'android', defineTests: () => void) {
  if (platform === targetPlatform) describe(`on ${targetPlatform}`, defineTests);
}
