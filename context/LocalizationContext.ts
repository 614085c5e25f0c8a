import type { Localization } from '@/types/Localization';

import { createRequiredContext } from './createRequiredContext';

/** For components that format times. Those that only need `t` call `useTranslation`. */
export const [LocalizationContext, useLocalization] =
  createRequiredContext<Localization>('LocalizationContext');
