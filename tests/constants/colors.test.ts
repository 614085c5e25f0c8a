import { BADGE_COLORS, CARD_GRADIENTS, COLORS, ENDED_CARD_GRADIENT } from '@/constants/colors';

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_TOKEN_PAIRS = [
  ...['text', 'textMuted', 'icon', 'accent', 'error', 'success'].flatMap((token) => [
    [token, 'background'],
    [token, 'surface'],
  ]),
  ['text', 'buttonBackground'],
  ['icon', 'buttonBackground'],
  ['onAccent', 'accent'],
  ['onAccent', 'error'],
];

describe.each(Object.entries(COLORS))('%s scheme', (_scheme, colors) => {
  test.each(TEXT_TOKEN_PAIRS)('%s on %s has a contrast of 4.5', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each([...CARD_GRADIENTS, ENDED_CARD_GRADIENT].flat())(
    'onCard on %s has a contrast of 4.5',
    (background) => {
      expect(getContrastRatio(colors.onCard, background)).toBeGreaterThanOrEqual(4.5);
    },
  );

  test('controlTrack on surface has a contrast of 3', () => {
    expect(getContrastRatio(colors.controlTrack, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});

test.each(Object.entries(BADGE_COLORS))(
  'the %s badge has a contrast of 4.5',
  (_status, { text, background }) => {
    expect(getContrastRatio(text, background)).toBeGreaterThanOrEqual(4.5);
  },
);
