export const SCREEN_GUTTER = 14;
export const CARD_PADDING = { paddingHorizontal: 19, paddingVertical: 14 };
export const GAP = { tiny: 4, small: 8, medium: 12, large: 16 };
export const CARD_RADIUS = 16;
export const PILL_RADIUS = 26;
export const MIN_TOUCH_TARGET = 44;
