import { BRAND_COLORS, COLORS } from '@/constants/colors';
import { LOGO_PATHS } from '@/constants/logo';
import type { Localization } from '@/types/Localization';
import type { PaperSize, PrintableCode, PrintOptions } from '@/types/Print';

import { createCardTextBuilder } from '../cardText';
import { buildWifiPayload } from '../wifiPayload';
import { CARD_STYLES, renderCardSheets } from './cardLayout';
import { renderSymbolReference } from './html';
import { PAGE_SIZES } from './paper';
import { renderQrSymbol } from './qrSymbol';
import { renderSigns, SIGN_STYLES } from './signLayout';

/** TrueType files in base64. The print view loads nothing, so the document embeds them. */
export type PrintFonts = Record<'regular' | 'bold' | 'mono', string>;

const LAYOUTS = {
  sign: { styles: SIGN_STYLES, renderPages: renderSigns },
  cards: { styles: CARD_STYLES, renderPages: renderCardSheets },
};

/** Returns a self-contained HTML document. Each distinct payload is encoded once. */
export function buildPrintDocument(
  printableCodes: readonly PrintableCode[],
  options: PrintOptions,
  localization: Localization,
  fonts: PrintFonts,
): string {
  const buildCardText = createCardTextBuilder(localization, options.includePassword);
  const symbolIdsByPayload = new Map<string, string>();
  const items = printableCodes.map((printableCode) => {
    const payload = buildWifiPayload(printableCode.network);
    const symbolId = symbolIdsByPayload.get(payload) ?? `qr${symbolIdsByPayload.size}`;
    symbolIdsByPayload.set(payload, symbolId);
    return { text: buildCardText(printableCode), qrSvg: renderSymbolReference(symbolId, 'qr') };
  });

  const { styles, renderPages } = LAYOUTS[options.layout];
  const qrSymbols = [...symbolIdsByPayload].map(([payload, id]) => renderQrSymbol(id, payload));
  const pages = renderPages(items).map((page) => `<section class="page">${page}</section>`);
  return `<!DOCTYPE html>
    <html lang="${options.language}">
      <head>
        <meta charset="utf-8">
        <style>${renderFontFaces(fonts)}${renderPageStyles(options.paperSize)}${styles}</style>
      </head>
      <body>
        <svg class="symbols">${renderLogoSymbol()}${qrSymbols.join('')}</svg>
        ${pages.join('')}
      </body>
    </html>`;
}

function renderFontFaces({ regular, bold, mono }: PrintFonts): string {
  return `
    @font-face { font-family: Sans; src: url(data:font/ttf;base64,${regular}); }
    @font-face { font-family: Sans; font-weight: bold; src: url(data:font/ttf;base64,${bold}); }
    @font-face { font-family: Mono; font-weight: bold; src: url(data:font/ttf;base64,${mono}); }`;
}

/** `.page` is 2 points shorter than the paper, so that rounding cannot add an empty page. */
function renderPageStyles(paperSize: PaperSize): string {
  const { width, height } = PAGE_SIZES[paperSize];
  return `
    @page { size: ${width}pt ${height}pt; margin: 0; }
    * { box-sizing: border-box; min-width: 0; margin: 0; padding: 0; }
    body { --accent: ${BRAND_COLORS.primary}; --muted: ${COLORS.light.textMuted};
      --divider: ${COLORS.light.buttonBackground};
      font-family: Sans, sans-serif; line-height: 1.2; color: black;
      -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
    .symbols { position: absolute; width: 0; height: 0; }
    .page { position: relative; display: flex; align-items: center; justify-content: center;
      width: ${width}pt; height: ${height - 2}pt; overflow: hidden; }
    .page + .page { page-break-before: always; }
    h2, dd { font-weight: bold; white-space: pre-wrap; overflow-wrap: break-word; }
    dt { color: var(--muted); }
    .password dd { font-family: Mono, monospace; word-break: break-all; }`;
}

function renderLogoSymbol(): string {
  const paths = LOGO_PATHS.map(
    ({ d, fill, strokeWidth }) => `<path d="${d}" fill="${fill}" stroke-width="${strokeWidth}"/>`,
  );
  return `<symbol id="logo" viewBox="0 0 100 100" stroke="${BRAND_COLORS.primary}"
    stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</symbol>`;
}
