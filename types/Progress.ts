/** `completedFraction` is above 0 and at most 1. */
export type ProgressListener = (completedFraction: number) => void;
