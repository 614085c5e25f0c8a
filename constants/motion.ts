export const PRESS_SCALE = 0.95;
export const PRESS_DURATION_MS = 100;
export const FADE_DURATION_MS = 300;
export const OVERLAY_FADE_DURATION_MS = 150;
