import {
  escapeHtml,
  getFieldsLength,
  renderFields,
  renderSymbolReference,
  type PrintItem,
} from './html';

export const SIGN_STYLES = `
  .sign { position: absolute; top: 11mm; right: 11mm; bottom: 11mm; left: 11mm;
    display: flex; flex-direction: column; align-items: center; padding: 8mm 13mm 11mm;
    border: 0.4mm solid var(--accent); border-radius: 6mm; text-align: center; }
  .sign .logo { flex: none; width: 29mm; height: 29mm; }
  .sign h1 { font-size: 46pt; line-height: 1.1; }
  .sign h2 { max-width: 100%; margin-top: 3mm; font-size: 20pt; }
  .sign .instruction { margin-top: 2mm; font-size: 20pt; color: var(--muted); }
  .sign .qr { flex: 1; width: 100%; min-height: 0; margin: 2mm 0; }
  .sign dl { align-self: stretch; display: flex; flex-wrap: wrap; justify-content: space-evenly;
    gap: 4mm 10mm; padding-top: 7mm; border-top: 0.4mm solid var(--accent); }
  .sign dt { font-size: 12pt; letter-spacing: 0.1em; text-transform: uppercase; }
  .sign dd { margin-top: 1mm; font-size: 24pt; }
  .sign .expiry, .sign .hidden { flex-basis: 100%; }
  .sign .expiry dd, .sign .hidden dd { font-size: 15pt; }
  .sign ol { display: flex; justify-content: center; gap: 7mm; margin-top: 9mm; font-size: 13pt;
    color: var(--muted); text-align: left; }
  .sign li { display: flex; align-items: center; gap: 2.5mm; }
  .sign li b { flex: none; width: 8mm; border: 0.4mm solid; border-radius: 50%;
    color: var(--accent); line-height: 7.2mm; text-align: center; }
  .sign.compact h1 { font-size: 34pt; }
  .sign.compact h2, .sign.compact dd, .sign.compact .instruction { font-size: 15pt; }
  .sign.compact dl { row-gap: 2mm; padding-top: 4mm; }
`;

/** Above this many characters in the field values, smaller type keeps the QR code large. */
const COMPACT_TEXT_LENGTH = 100;

export function renderSigns(items: readonly PrintItem[]): string[] {
  return items.map(({ text, qrSvg }) => {
    const isCompact = getFieldsLength(text.fields) > COMPACT_TEXT_LENGTH;
    const steps = text.steps.map(
      (step, index) => `<li><b>${index + 1}</b>${escapeHtml(step)}</li>`,
    );
    return `<article class="sign ${isCompact ? 'compact' : ''}">
      ${renderSymbolReference('logo', 'logo')}
      <h1>${escapeHtml(text.signTitle)}</h1>
      <p class="instruction">${escapeHtml(text.instruction)}</p>
      ${text.hasGuestName ? `<h2>${escapeHtml(text.guestName)}</h2>` : ''}
      ${qrSvg}
      ${renderFields(text.fields.filter(({ kind }) => kind !== 'no-expiry'))}
      <ol>${steps.join('')}</ol>
    </article>`;
  });
}
