import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from '@/types/Services';

/** Missing feedback is not a failure of the action that it accompanies. */
function ignoreFailure(): void {}

export const haptics: Haptics = {
  signalSuccess() {
    notificationAsync(NotificationFeedbackType.Success).catch(ignoreFailure);
  },
  signalSelection() {
    selectionAsync().catch(ignoreFailure);
  },
};
