import type { Clock } from '@/types/Services';

export const clock: Clock = { getNowMs: () => Date.now() };
