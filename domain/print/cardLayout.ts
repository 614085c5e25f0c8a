import {
  escapeHtml,
  getFieldsLength,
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

/** Above these character counts, a card uses smaller type so that nothing is clipped. */
const LONG_NAME_LENGTH = 16;
const LONG_FIELDS_LENGTH = 70;

export const CARD_STYLES = `
  .sheet { position: relative; display: grid; width: ${SHEET_WIDTH}mm; height: ${SHEET_HEIGHT}mm;
    grid-template: repeat(${ROW_COUNT}, ${CARD_HEIGHT}mm) / repeat(${COLUMN_COUNT}, ${CARD_WIDTH}mm); }
  .crop-marks { position: absolute; width: 100%; height: 100%; overflow: visible;
    stroke: black; stroke-width: 0.15; }
  .card { display: flex; flex-direction: column; padding: 4mm 5.5mm; }
  .card header { display: flex; align-items: center; gap: 1.5mm; padding-bottom: 1mm;
    border-bottom: 0.3mm solid var(--accent); }
  .card h2 { flex: 1; font-size: 16pt; line-height: 1.1; }
  .card h2.compact { font-size: 10pt; }
  .card .logo { flex: none; width: 9mm; height: 9mm; margin: 0 -2mm -1mm -1.5mm; }
  .card p { font-size: 8pt; color: var(--muted); }
  .card header p { max-width: 23mm; text-align: right; }
  .card main { flex: 1; display: flex; align-items: center; }
  .card dl { flex: 1; display: grid; gap: 1.3mm; font-size: 9.5pt; }
  .card .compact dl { gap: 0.6mm; font-size: 7.5pt; line-height: 1.12; }
  .card dt { font-size: 0.82em; }
  .card .qr { flex: none; width: 40mm; height: 40mm; margin-right: -2.5mm; }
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
  const nameClass = text.guestName.length > LONG_NAME_LENGTH ? 'compact' : '';
  const fieldsClass = getFieldsLength(text.fields) > LONG_FIELDS_LENGTH ? 'compact' : '';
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

/** Draws both ends of each cutting line outside the sheet. */
function renderCropMarks(): string {
  let path = '';
  for (let x = 0; x <= SHEET_WIDTH; x += CARD_WIDTH) {
    path += `M${x} ${-MARK_GAP}v${-MARK_LENGTH}M${x} ${SHEET_HEIGHT + MARK_GAP}v${MARK_LENGTH}`;
  }
  for (let y = 0; y <= SHEET_HEIGHT; y += CARD_HEIGHT) {
    path += `M${-MARK_GAP} ${y}h${-MARK_LENGTH}M${SHEET_WIDTH + MARK_GAP} ${y}h${MARK_LENGTH}`;
  }
  return `<svg class="crop-marks" viewBox="0 0 ${SHEET_WIDTH} ${SHEET_HEIGHT}"><path d="${path}"/></svg>`;
}
