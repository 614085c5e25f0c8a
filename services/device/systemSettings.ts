import { openSettings } from 'expo-linking';

import type { SystemSettings } from '@/types/Services';

export const systemSettings: SystemSettings = { open: () => openSettings() };
