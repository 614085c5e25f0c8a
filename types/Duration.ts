export type TimedDuration =
  | { readonly kind: 'minutes'; readonly minutes: number }
  | { readonly kind: 'until'; readonly untilMs: number };

/** The host's choice of how long a code lasts. */
export type Duration = { readonly kind: 'none' } | TimedDuration;
