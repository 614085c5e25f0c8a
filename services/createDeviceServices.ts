import type { Services } from '@/types/Services';

import { createCrashReporter } from './crashReporter';
import { readAppInfo } from './device/appInfo';
import { enableAppSwitcherProtection } from './device/appSwitcherProtection';
import { assets } from './device/assets';
import { camera } from './device/camera';
import { clipboard } from './device/clipboard';
import { clock } from './device/clock';
import { connectivity } from './device/connectivity';
import { crashQueueStorage } from './device/crashQueueStorage';
import { cryptography } from './device/cryptography';
import { createDatabase } from './device/database';
import { DateTimePicker } from './device/DateTimePicker';
import { createDisplay } from './device/display';
import { documentPicker } from './device/documentPicker';
import { fileCache } from './device/fileCache';
import { haptics } from './device/haptics';
import { imageScanner } from './device/imageScanner';
import { createKeyboard } from './device/keyboard';
import { locale } from './device/locale';
import { mail } from './device/mail';
import { createNotifications } from './device/notifications';
import { photoLibrary } from './device/photoLibrary';
import { printer } from './device/printer';
import { secureStore } from './device/secureStore';
import { sharing } from './device/sharing';
import { systemSettings } from './device/systemSettings';
import { viewCapture } from './device/viewCapture';

/** Call once, at start-up: it registers native listeners that last until the process ends. */
export function createDeviceServices(): Services {
  const appInfo = readAppInfo();
  const crashReporter = createCrashReporter({ storage: crashQueueStorage, clock, appInfo });
  enableAppSwitcherProtection().catch(crashReporter.record);

  return {
    appInfo,
    assets,
    camera,
    clipboard,
    clock,
    connectivity,
    crashReporter,
    cryptography,
    database: createDatabase(),
    DateTimePicker,
    display: createDisplay(),
    documentPicker,
    fileCache,
    haptics,
    imageScanner,
    keyboard: createKeyboard(),
    locale,
    mail,
    notifications: createNotifications(),
    photoLibrary,
    printer,
    secureStore,
    sharing,
    systemSettings,
    viewCapture,
  };
}
