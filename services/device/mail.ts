import { openURL } from 'expo-linking';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

import type { Mail } from '@/types/Services';

export const mail: Mail = {
  async composeMessage(recipient, subject) {
    if (await isAvailableAsync()) {
      await composeAsync({ recipients: [recipient], subject });
      return true;
    }
    // The iOS composer needs an account in Apple Mail; mailto: also reaches other mail apps.
    try {
      await openURL(`mailto:${recipient}?subject=${encodeURIComponent(subject)}`);
      return true;
    } catch {
      return false;
    }
  },
};
