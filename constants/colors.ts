import type { CodeStatus } from '@/types/WifiCode';

const LIGHT_COLORS = {
  background: '#F2F2F7',
  surface: '#FFFBF8',
  text: '#4D4239',
  textMuted: '#6F655D',
  icon: '#7A5848',
  buttonBackground: '#EAE3DC',
  border: 'rgba(0, 0, 0, 0.08)',
  controlTrack: '#948A82',
  accent: '#B8431A',
  /** Text and icons on `accent` and on `error`. */
  onAccent: '#FFFFFF',
  error: '#B3352F',
  success: '#1B6B3F',
  /** Text and icons on a card gradient and on the camera image. */
  onCard: '#FFFFFF',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

export const COLORS: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: {
    background: '#121212',
    surface: '#221F21',
    text: '#FFFFFF',
    textMuted: '#B5ABA4',
    icon: '#FFFFFF',
    buttonBackground: '#2E2626',
    border: 'rgba(255, 255, 255, 0.15)',
    controlTrack: '#7A706A',
    accent: '#FFA726',
    onAccent: '#121212',
    error: '#FF6E6B',
    success: '#7BD8A0',
    onCard: '#FFFFFF',
  },
};

export type Gradient = readonly [string, string];

export const CARD_GRADIENTS = [
  ['#C2501F', '#A8353A'],
  ['#3F63A5', '#2B7A9B'],
  ['#2F7D6D', '#2A6478'],
  ['#6757C9', '#A2467F'],
] as const satisfies readonly Gradient[];

export const ENDED_CARD_GRADIENT: Gradient = ['#6B6B73', '#4E4E56'];

export const BADGE_COLORS: Record<CodeStatus, { text: string; background: string }> = {
  active: { text: '#1B6B3F', background: '#DCF2E3' },
  permanent: { text: '#2F5496', background: '#E0E9FA' },
  expired: { text: '#55555C', background: '#E4E4E8' },
  revoked: { text: '#A12C27', background: '#FBE1DF' },
};

export const QR_COLORS = { foreground: '#000000', background: '#FFFFFF' };

export const SCANNER_COLORS = {
  background: '#2B2420',
  scrim: 'rgba(0, 0, 0, 0.55)',
  detected: '#FFCC00',
  onDetected: '#121212',
};

export const BRAND_COLORS = { primary: '#B8431A', highlight: '#FFC963', background: '#FFF5E1' };

export const BACKDROP_COLOR = 'rgba(0, 0, 0, 0.5)';
export const LIGHT_BACKDROP_COLOR = 'rgba(0, 0, 0, 0.15)';
