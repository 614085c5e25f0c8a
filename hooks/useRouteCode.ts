import { useLocalSearchParams } from 'expo-router';

import { selectCode } from '@/store/selectors';
import type { WifiCode } from '@/types/WifiCode';

import { useAppSelector } from './useAppStore';

/** Returns the code that the route's `id` parameter names, if it exists. */
export function useRouteCode(): WifiCode | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useAppSelector((state) => selectCode(state, id));
}
