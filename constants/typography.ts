import type { FontFamily } from './fonts';

export const FONTS = {
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
  mono: 'RobotoMono-Medium',
} satisfies Record<string, FontFamily>;

export const TEXT_SIZES = {
  title: { fontSize: 32, lineHeight: 40 },
  heading: { fontSize: 21, lineHeight: 27 },
  subheading: { fontSize: 18, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
};
