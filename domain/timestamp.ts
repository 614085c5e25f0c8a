export function toTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

export function compareTimestamps(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/**
 * Returns a timestamp later than `updatedAt`, even if the clock was set back.
 * `updatedAt` therefore identifies one version of a record and of its password.
 */
export function getNextUpdatedAt(updatedAt: string, nowMs: number): string {
  return toTimestamp(Math.max(nowMs, Date.parse(updatedAt) + 1));
}
