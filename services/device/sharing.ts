import { shareAsync } from 'expo-sharing';

import type { Sharing } from '@/types/Services';

export const sharing: Sharing = {
  // iOS ignores `mimeType` and derives the type from the file extension.
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
