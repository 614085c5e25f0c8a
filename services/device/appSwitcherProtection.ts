import { enableAppSwitcherProtectionAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/** iOS only: Android's equivalent would also prevent the host from taking screenshots. */
export async function enableAppSwitcherProtection(): Promise<void> {
  if (Platform.OS === 'ios') await enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
}
