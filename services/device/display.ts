import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Appearance, Platform } from 'react-native';

import { createSerialQueue } from '@/services/serialQueue';
import type { Display } from '@/types/Services';

const KEEP_AWAKE_TAG = 'presentation';
const MAX_BRIGHTNESS = 1;

type RestoreBrightness = () => Promise<void>;

/** Android overrides the brightness of the app's window; iOS changes the system setting itself. */
async function saveBrightness(): Promise<RestoreBrightness> {
  if (Platform.OS === 'android') return restoreSystemBrightnessAsync;
  const brightness = await getBrightnessAsync();
  return () => setBrightnessAsync(brightness);
}

export function createDisplay(): Display {
  const enqueueTask = createSerialQueue();
  let restoreBrightness: RestoreBrightness | null = null;

  return {
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    startPresentation: () =>
      enqueueTask(async () => {
        restoreBrightness ??= await saveBrightness();
        await setBrightnessAsync(MAX_BRIGHTNESS);
        await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
      }),
    stopPresentation: () =>
      enqueueTask(async () => {
        await Promise.all([restoreBrightness?.(), deactivateKeepAwake(KEEP_AWAKE_TAG)]);
        restoreBrightness = null;
      }),
  };
}
