import type { CardField, CardText } from '../cardText';

/** What a layout prints for one code. */
export type PrintItem = { readonly text: CardText; readonly qrSvg: string };

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function renderFields(fields: readonly CardField[]): string {
  const rows = fields.map(
    ({ kind, label, value }) =>
      `<div class="${kind}"><dt>${escapeHtml(label)}</dt><dd>${escapeHtml(value)}</dd></div>`,
  );
  return `<dl>${rows.join('')}</dl>`;
}

/** Draws the `<symbol>` with `symbolId`, which the document defines once. */
export function renderSymbolReference(symbolId: string, className: string): string {
  return `<svg class="${className}"><use href="#${symbolId}"/></svg>`;
}

/** Counts one line for each label, plus the lines that its value wraps to. */
export function estimateLineCount(fields: readonly CardField[], charactersPerLine: number): number {
  return fields.reduce(
    (count, { value }) => count + 1 + Math.ceil(value.length / charactersPerLine),
    0,
  );
}
