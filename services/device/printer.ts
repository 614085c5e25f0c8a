import { printAsync, printToFileAsync } from 'expo-print';

import type { Printer } from '@/types/Services';

/** Android's WebView would otherwise scale printed text by the system font size. */
const TEXT_ZOOM_PERCENT = 100;

/** iOS rejects with this code when the user closes the print dialog. */
function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

export const printer: Printer = {
  async createPdf(html, { width, height }) {
    const { uri } = await printToFileAsync({ html, width, height, textZoom: TEXT_ZOOM_PERCENT });
    return uri;
  },

  async printPdf(uri) {
    try {
      await printAsync({ uri });
    } catch (error) {
      if (!isCancellation(error)) throw error;
    }
  },
};
