import { BRAND_COLORS } from './colors';

const { primary, highlight } = BRAND_COLORS;

/** The logo in a 100 × 100 view box. Each path has a round stroke in `BRAND_COLORS.primary`. */
export const LOGO_PATHS = [
  { d: 'M46.6 13.5a3.4 3.4 0 1 0 6.8 0a3.4 3.4 0 1 0-6.8 0', fill: 'none', strokeWidth: 2.4 },
  { d: 'M38.5 29h23l-3.8 20H42.3z', fill: highlight, strokeWidth: 3 },
  { d: 'M34 28.5l12.5-9.5h7l12.5 9.5z', fill: primary, strokeWidth: 2.6 },
  { d: 'M41 49.5h18l-3 2H44z', fill: primary, strokeWidth: 2.4 },
  {
    d: 'M50 33c2.2 3 3.9 5.4 3.9 8a3.9 3.9 0 0 1-7.8 0c0-2.6 1.7-5 3.9-8z',
    fill: primary,
    strokeWidth: 0,
  },
  {
    d: 'M41.5 59.5a12.5 12.5 0 0 0 17 0M33.8 67.4a23.5 23.5 0 0 0 32.4 0M26 75.3a34.5 34.5 0 0 0 48 0',
    fill: 'none',
    strokeWidth: 5.2,
  },
];
