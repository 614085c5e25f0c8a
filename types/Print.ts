import type { Language } from './Settings';
import type { WifiCode } from './WifiCode';
import type { WifiNetwork } from './WifiNetwork';

export type PrintLayout = 'sign' | 'cards';

export type PaperSize = 'a4' | 'letter';

/** The options that the PNG card and the printouts have in common. */
export type CardOptions = { readonly language: Language; readonly includePassword: boolean };

export type PrintOptions = CardOptions & {
  readonly layout: PrintLayout;
  readonly paperSize: PaperSize;
};

/** A code whose password is readable. */
export type PrintableCode = { readonly code: WifiCode; readonly network: WifiNetwork };
