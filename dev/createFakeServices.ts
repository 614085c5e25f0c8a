import type { AppInfo, Clock, Services } from '@/types/Services';

import { createFakeCamera } from './fakes/fakeCamera';
import { createFakeCrashReporter } from './fakes/fakeCrashReporter';
import { fakeCryptography } from './fakes/fakeCryptography';
import { FakeDateTimePicker } from './fakes/FakeDateTimePicker';
import type { FakeDevice } from './fakes/fakeDevice';
import { createFakeDocumentPicker, createFakeFileServices } from './fakes/fakeFiles';
import { createFakeNotifications } from './fakes/fakeNotifications';
import { createFakeDatabase, createFakeSecureStore } from './fakes/fakeStorage';

const appInfo: AppInfo = {
  version: '1.0.0-dev',
  platform: 'fake',
  supportEmail: 'support@porchlight.example',
};

/** Returns services that act on `device` instead of a phone. */
export function createFakeServices(device: FakeDevice): Services {
  const clock: Clock = { getNowMs: () => Date.now() + device.clockOffsetMs };
  return {
    ...createFakeFileServices(device),
    appInfo,
    clock,
    assets: { readBase64: async () => '' },
    camera: createFakeCamera(device),
    clipboard: {
      readText: async () => device.clipboardText,
      writeText: async (text) => void (device.clipboardText = text),
    },
    connectivity: { subscribeToReconnection: device.reconnections.subscribe },
    crashReporter: createFakeCrashReporter(device, clock, appInfo),
    cryptography: { ...fakeCryptography },
    database: createFakeDatabase(device),
    DateTimePicker: FakeDateTimePicker,
    display: {
      setAppearance: (appearance) => void (device.appearance = appearance),
      startPresentation: async () => void (device.isPresenting = true),
      stopPresentation: async () => void (device.isPresenting = false),
    },
    documentPicker: createFakeDocumentPicker(async () => device.pickedFile),
    haptics: {
      signalSuccess: () => device.hapticSignals.push('success'),
      signalSelection: () => device.hapticSignals.push('selection'),
    },
    imageScanner: { scanPickedImage: async () => device.pickedImagePayloads },
    keyboard: {
      isVisible: () => device.isKeyboardVisible,
      subscribe: device.keyboardChanges.subscribe,
    },
    locale: {
      getLanguageCodes: () => device.languageCodes,
      getRegionCode: () => device.regionCode,
      uses24HourClock: () => device.uses24HourClock,
    },
    mail: {
      async composeMessage(recipient, subject) {
        if (device.hasMailApp) device.composedMessages.push({ recipient, subject });
        return device.hasMailApp;
      },
    },
    notifications: createFakeNotifications(device),
    secureStore: createFakeSecureStore(device),
    systemSettings: { open: async () => void device.systemSettingsOpenCount++ },
    viewCapture: { capturePng: async (_view, { width, height }) => btoa(`PNG ${width}x${height}`) },
  };
}
