import type { CardField } from '../cardText';
import { escapeHtml, renderFields, renderSymbolReference, type PrintItem } from './html';

export const SIGN_STYLES = `
  .sign { position: absolute; top: 11mm; right: 11mm; bottom: 11mm; left: 11mm;
    display: flex; flex-direction: column; padding: 10mm 13mm 12mm;
    border: 0.4mm solid var(--accent); border-radius: 6mm; text-align: center; }
  .sign .logo { flex: none; align-self: center; width: 27mm; height: 27mm; }
  .sign h1 { margin-top: 2mm; font-size: 50pt; line-height: 1.1; letter-spacing: -0.02em; }
  .sign h2 { margin-top: 5mm; font-size: 20pt; }
  .sign .instruction { margin-top: 2mm; font-size: 20pt; color: var(--muted); }
  .sign figure { position: relative; flex: 1; margin: 4mm 0; }
  .sign .qr { position: absolute; top: 0; left: 0; width: 100%; height: 100%; }
  .sign dl { display: flex; }
  .sign dl div { flex: auto; }
  .sign dl div + div { border-left: 0.3mm solid var(--divider); }
  .sign dt { font-size: 11pt; letter-spacing: 0.1em; text-transform: uppercase; }
  .sign dd { margin-top: 1.5mm; }
  .sign .credentials { padding-top: 8mm; border-top: 0.4mm solid var(--accent); font-size: 24pt; }
  .sign .stacked { padding-top: 2mm; font-size: 19pt; }
  .sign .stacked dl { display: block; }
  .sign .stacked dl div { margin-top: 4mm; border: none; }
  .sign .details { font-size: 14pt; }
  .sign .details dl div { margin-top: 6mm; }
  .sign ol { display: flex; justify-content: center; margin: 10mm -3mm 0; font-size: 13pt;
    color: var(--muted); text-align: left; }
  .sign li { display: flex; align-items: center; margin: 0 3mm; }
  .sign li b { flex: none; width: 8mm; margin-right: 2.5mm; border: 0.4mm solid; border-radius: 50%;
    color: var(--accent); line-height: 7.2mm; text-align: center; }
`;

/** The most characters that the network name and the password can have side by side. */
const MAX_ROW_CHARACTER_COUNT = 27;

export function renderSigns(items: readonly PrintItem[]): string[] {
  return items.map(({ text, qrSvg }) => {
    const details = text.fields.filter(({ kind }) => kind === 'hidden' || kind === 'expiry');
    const steps = text.steps.map(
      (step, index) => `<li><b>${index + 1}</b>${escapeHtml(step)}</li>`,
    );
    return `<article class="sign">
      ${renderSymbolReference('logo', 'logo')}
      <h1>${escapeHtml(text.signTitle)}</h1>
      <p class="instruction">${escapeHtml(text.instruction)}</p>
      ${text.hasGuestName ? `<h2>${escapeHtml(text.guestName)}</h2>` : ''}
      <figure>${qrSvg}</figure>
      ${renderCredentials(text.fields)}
      <div class="details">${renderFields(details)}</div>
      <ol>${steps.join('')}</ol>
    </article>`;
  });
}

function renderCredentials(fields: readonly CardField[]): string {
  const credentials = fields.filter(({ kind }) => kind === 'network' || kind === 'password');
  const characterCount = credentials.reduce((count, { value }) => count + value.length, 0);
  const layoutClass = characterCount > MAX_ROW_CHARACTER_COUNT ? 'stacked' : '';
  return `<div class="credentials ${layoutClass}">${renderFields(credentials)}</div>`;
}
