import robotoBold from '@/assets/fonts/Roboto-Bold.ttf';
import robotoMedium from '@/assets/fonts/Roboto-Medium.ttf';
import robotoRegular from '@/assets/fonts/Roboto-Regular.ttf';
import robotoMonoMedium from '@/assets/fonts/RobotoMono-Medium.ttf';

/** The bundled font files, by font family. */
export const FONT_ASSETS = {
  'Roboto-Regular': robotoRegular,
  'Roboto-Medium': robotoMedium,
  'Roboto-Bold': robotoBold,
  'RobotoMono-Medium': robotoMonoMedium,
};

export type FontFamily = keyof typeof FONT_ASSETS;
