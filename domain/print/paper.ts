import type { PaperSize, PrintLayout } from '@/types/Print';
import type { Size } from '@/types/Services';

/** In points. */
export const PAGE_SIZES: Record<PaperSize, Size> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

export const CARDS_PER_PAGE = 8;

const LETTER_REGION_CODES = [
  'BZ',
  'CA',
  'CL',
  'CO',
  'CR',
  'GT',
  'MX',
  'NI',
  'PA',
  'PH',
  'PR',
  'SV',
  'US',
  'VE',
];

export function getDefaultPaperSize(regionCode: string | null): PaperSize {
  return LETTER_REGION_CODES.includes(regionCode ?? '') ? 'letter' : 'a4';
}

export function getPageCount(layout: PrintLayout, codeCount: number): number {
  return layout === 'sign' ? codeCount : Math.ceil(codeCount / CARDS_PER_PAGE);
}
