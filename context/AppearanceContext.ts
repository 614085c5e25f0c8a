import { COLORS, type Colors, type ColorScheme } from '@/constants/colors';

import { createRequiredContext } from './createRequiredContext';

/** The color scheme in effect: the Appearance setting, or the system's. */
export const [AppearanceContext, useActiveColorScheme] =
  createRequiredContext<ColorScheme>('AppearanceContext');

export function useColors(): Colors {
  return COLORS[useActiveColorScheme()];
}
