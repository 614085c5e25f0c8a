import { CARD_GRADIENTS, ENDED_CARD_GRADIENT, type Gradient } from '@/constants/colors';
import type { CodeStatus } from '@/types/WifiCode';

import { hasEnded } from './codeStatus';

const HASH_MODULUS = 2039;

/** Returns the gradient for a hash of `ssid`, or the grey one if `status` is expired or revoked. */
export function getCardGradient(ssid: string, status?: CodeStatus): Gradient {
  if (status && hasEnded(status)) return ENDED_CARD_GRADIENT;
  let hash = 0;
  for (const character of ssid) hash = (hash * 31 + character.charCodeAt(0)) % HASH_MODULUS;
  return CARD_GRADIENTS[hash % CARD_GRADIENTS.length] ?? CARD_GRADIENTS[0];
}
