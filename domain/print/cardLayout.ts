import {
  escapeHtml,
  estimateLineCount,
  renderFields,
  renderSymbolReference,
  type PrintItem,
} from './html';
import { CARDS_PER_PAGE } from './paper';

// Lengths are in millimeters.
const CARD_WIDTH = 90;
const CARD_HEIGHT = 65;
const COLUMN_COUNT = 2;
const ROW_COUNT = CARDS_PER_PAGE / COLUMN_COUNT;
const SHEET_WIDTH = COLUMN_COUNT * CARD_WIDTH;
const SHEET_HEIGHT = ROW_COUNT * CARD_HEIGHT;
const MARK_LENGTH = 4;
const MARK_GAP = 1.5;
const MARK_MARGIN = MARK_LENGTH + MARK_GAP;
const CROSS_LENGTH = 3;

/** Above these counts, a card uses smaller type so that nothing is clipped. */
const MAX_NAME_CHARACTER_COUNT = 15;
const MAX_FIELD_LINE_COUNT = 8;
const FIELD_CHARACTERS_PER_LINE = 20;

export const CARD_STYLES = `
  .sheet { position: relative; display: grid; width: ${SHEET_WIDTH}mm; height: ${SHEET_HEIGHT}mm;
    grid-template: repeat(${ROW_COUNT}, ${CARD_HEIGHT}mm) / repeat(${COLUMN_COUNT}, ${CARD_WIDTH}mm); }
  .crop-marks { position: absolute; top: ${-MARK_MARGIN}mm; left: ${-MARK_MARGIN}mm;
    stroke: black; stroke-width: 0.15; }
  .card { display: flex; flex-direction: column; padding: 4mm 5.5mm; }
  .card header { display: flex; align-items: center; padding-bottom: 1mm;
    border-bottom: 0.3mm solid var(--accent); }
  .card h2 { flex: 1; font-size: 16pt; line-height: 1.05; }
  .card h2.compact { font-size: 10pt; }
  .card .logo { flex: none; width: 9mm; height: 9mm; margin: 0 -2mm -1mm 0; }
  .card p { font-size: 8pt; color: var(--muted); }
  .card header p { max-width: 22mm; margin-left: 2mm; text-align: right; text-wrap: balance; }
  .card main { flex: 1; display: flex; align-items: center; }
  .card dl { flex: 1; display: grid; grid-gap: 1.5mm; font-size: 9.5pt; }
  .card .compact dl { grid-gap: 0.8mm; font-size: 7.5pt; line-height: 1.12; }
  .card dt { font-size: 0.82em; }
  .card .expiry dd { text-wrap: balance; }
  .card .qr { flex: none; width: 40mm; height: 40mm; margin-right: -3.5mm; }
`;

/** A single item fills a whole page; several items get one card each. */
export function renderCardSheets(items: readonly PrintItem[]): string[] {
  const cards = items.map(renderCard);
  const copyCount = cards.length === 1 ? CARDS_PER_PAGE : 1;
  const cropMarks = renderCropMarks();
  const sheets: string[] = [];
  for (let start = 0; start < cards.length; start += CARDS_PER_PAGE) {
    const sheetCards = cards
      .slice(start, start + CARDS_PER_PAGE)
      .join('')
      .repeat(copyCount);
    sheets.push(`<div class="sheet">${sheetCards}${cropMarks}</div>`);
  }
  return sheets;
}

function renderCard({ text, qrSvg }: PrintItem): string {
  const nameClass = text.guestName.length > MAX_NAME_CHARACTER_COUNT ? 'compact' : '';
  const lineCount = estimateLineCount(text.fields, FIELD_CHARACTERS_PER_LINE);
  const fieldsClass = lineCount > MAX_FIELD_LINE_COUNT ? 'compact' : '';
  return `<article class="card">
    <header>
      <h2 class="${nameClass}">${escapeHtml(text.guestName)}</h2>
      <p>${escapeHtml(text.cardTitle)}</p>
      ${renderSymbolReference('logo', 'logo')}
    </header>
    <main class="${fieldsClass}">${renderFields(text.fields)}${qrSvg}</main>
    <p>${escapeHtml(text.instruction)}</p>
  </article>`;
}

/** Draws both ends of each cutting line outside the sheet, and a cross where four cards meet. */
function renderCropMarks(): string {
  let path = '';
  for (let x = 0; x <= SHEET_WIDTH; x += CARD_WIDTH) {
    path += `M${x} ${-MARK_GAP}v${-MARK_LENGTH}M${x} ${SHEET_HEIGHT + MARK_GAP}v${MARK_LENGTH}`;
  }
  for (let y = 0; y <= SHEET_HEIGHT; y += CARD_HEIGHT) {
    path += `M${-MARK_GAP} ${y}h${-MARK_LENGTH}M${SHEET_WIDTH + MARK_GAP} ${y}h${MARK_LENGTH}`;
  }
  for (let y = CARD_HEIGHT; y < SHEET_HEIGHT; y += CARD_HEIGHT) {
    path += `M${CARD_WIDTH - CROSS_LENGTH / 2} ${y}h${CROSS_LENGTH}`;
    path += `M${CARD_WIDTH} ${y - CROSS_LENGTH / 2}v${CROSS_LENGTH}`;
  }
  const width = SHEET_WIDTH + 2 * MARK_MARGIN;
  const height = SHEET_HEIGHT + 2 * MARK_MARGIN;
  return `<svg class="crop-marks" width="${width}mm" height="${height}mm"
    viewBox="${-MARK_MARGIN} ${-MARK_MARGIN} ${width} ${height}"><path d="${path}"/></svg>`;
}
