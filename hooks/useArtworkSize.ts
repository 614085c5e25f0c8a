import { useWindowDimensions } from 'react-native';

const MAX_ARTWORK_SIZE = 212;

/** Returns an illustration's height. On a short screen it leaves room for the text and buttons. */
export function useArtworkSize(): number {
  return Math.min(MAX_ARTWORK_SIZE, useWindowDimensions().height * 0.25);
}
