import { File, Paths } from 'expo-file-system';

import type { CrashEvent } from '@/domain/crashEvent';
import type { CrashQueueStorage } from '@/services/crashReporter';

/** The config plugins exclude `Paths.document` from backups on both platforms. */
function getQueueFile(): File {
  return new File(Paths.document, 'crash-queue.json');
}

export const crashQueueStorage: CrashQueueStorage = {
  readEvents() {
    try {
      return JSON.parse(getQueueFile().textSync()) as CrashEvent[];
    } catch {
      // The file is missing, or truncated because the process ended during a write.
      return [];
    }
  },
  writeEvents(events) {
    getQueueFile().write(JSON.stringify(events));
  },
};
