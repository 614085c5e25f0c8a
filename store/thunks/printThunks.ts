import { FONT_ASSETS } from '@/constants/fonts';
import { PAGE_SIZES } from '@/domain/print/paper';
import { buildPrintDocument } from '@/domain/print/printDocument';
import { createLocalization } from '@/services/i18n';
import { readWifiNetworks } from '@/services/storage/passwordStore';
import type { PrintableCode, PrintOptions } from '@/types/Print';
import type { ProgressListener } from '@/types/Progress';
import type { WifiCode } from '@/types/WifiCode';

import type { AppThunk } from '..';
import { createQueuedThunk } from '../operations/queuedThunk';

type PrintSelection = {
  readonly printableCodes: PrintableCode[];
  readonly unavailableCodes: WifiCode[];
};

export function readPrintableCodes(
  codes: readonly WifiCode[],
  onProgress?: ProgressListener,
): AppThunk<PrintSelection> {
  return createQueuedThunk(async ({ services }) => {
    const networksById = await readWifiNetworks(services.secureStore, codes, onProgress);
    return {
      printableCodes: codes.flatMap((code) => {
        const network = networksById.get(code.id);
        return network ? [{ code, network }] : [];
      }),
      unavailableCodes: codes.filter(({ id }) => !networksById.has(id)),
    };
  });
}

/** Returns the URI of a temporary PDF file. */
export function createPdf(
  printableCodes: readonly PrintableCode[],
  options: PrintOptions,
): AppThunk<string> {
  return async (_dispatch, _getState, { services: { assets, locale, printer } }) => {
    const fonts = {
      regular: await assets.readBase64(FONT_ASSETS['Roboto-Regular']),
      bold: await assets.readBase64(FONT_ASSETS['Roboto-Bold']),
      mono: await assets.readBase64(FONT_ASSETS['RobotoMono-Medium']),
    };
    const localization = createLocalization(options.language, locale.uses24HourClock());
    const html = buildPrintDocument(printableCodes, options, localization, fonts);
    return printer.createPdf(html, PAGE_SIZES[options.paperSize]);
  };
}
