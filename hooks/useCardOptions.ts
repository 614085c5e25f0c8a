import { useState } from 'react';

import type { CardOptions } from '@/types/Print';

import { useAppSelector } from './useAppStore';

/** Options for one export. They start from the settings and never change them. */
export function useCardOptions(): [CardOptions, (options: CardOptions) => void] {
  const { language, includePasswordOnCard } = useAppSelector((state) => state.settings);
  return useState<CardOptions>({ language, includePassword: includePasswordOnCard });
}
