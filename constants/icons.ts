import type { IconName } from '@/types/IconName';
import type { HistoryFilter } from '@/types/WifiCode';

/** Also the icons of the status badges. */
export const FILTER_ICONS: Record<HistoryFilter, IconName> = {
  all: 'view-agenda-outline',
  permanent: 'infinity',
  active: 'clock-outline',
  expired: 'timer-sand-complete',
  revoked: 'cancel',
  scanned: 'line-scan',
};
