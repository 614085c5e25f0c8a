import type { Localization } from '@/types/Localization';
import type { PrintableCode } from '@/types/Print';
import type { Security } from '@/types/WifiNetwork';

import { memoizeFunction } from './memoize';
import { formatAbsoluteTime } from './timeFormat';

export type CardField = {
  readonly kind: 'network' | 'password' | 'hidden' | 'expiry' | 'no-expiry';
  readonly label: string;
  readonly value: string;
};

/** Every text on the PNG card, the printed cards and the sign. */
export type CardText = {
  readonly cardTitle: string;
  readonly signTitle: string;
  readonly instruction: string;
  readonly steps: readonly string[];
  readonly hasGuestName: boolean;
  /** The translation of "Guest" unless `hasGuestName`. */
  readonly guestName: string;
  readonly fields: readonly CardField[];
};

/** The returned function reuses translations and formatted dates across the cards of a document. */
export function createCardTextBuilder(
  localization: Localization,
  includePassword: boolean,
): (printableCode: PrintableCode) => CardText {
  const { t } = localization;
  const networkLabel = t('fields.network');
  const passwordLabel = t('fields.password');
  const defaultGuestName = t('card.guest');
  const commonText = {
    cardTitle: t('card.title'),
    signTitle: t('card.signTitle'),
    instruction: t('card.instruction'),
    steps: [t('card.stepOpen'), t('card.stepPoint'), t('card.stepJoin')],
  };
  const getHiddenField = memoizeFunction((security: Security) =>
    buildHiddenField(security, localization),
  );
  const getExpiryField = memoizeFunction((expiresAt: string | null) =>
    buildExpiryField(expiresAt, localization),
  );

  return ({ code, network }) => {
    const fields: CardField[] = [{ kind: 'network', label: networkLabel, value: network.ssid }];
    if (includePassword && network.password !== null) {
      fields.push({ kind: 'password', label: passwordLabel, value: network.password });
    }
    if (network.hidden) fields.push(getHiddenField(network.security));
    fields.push(getExpiryField(code.expiresAt));

    return {
      ...commonText,
      hasGuestName: code.guestName !== null,
      guestName: code.guestName ?? defaultGuestName,
      fields,
    };
  };
}

function buildHiddenField(security: Security, { t }: Localization): CardField {
  const value = t('card.security', { security: t(`security.${security}`) });
  return { kind: 'hidden', label: t('fields.hidden'), value };
}

function buildExpiryField(expiresAt: string | null, localization: Localization): CardField {
  const label = localization.t('card.expires');
  if (expiresAt === null)
    return { kind: 'no-expiry', label, value: localization.t('time.noExpiry') };
  return { kind: 'expiry', label, value: formatAbsoluteTime(Date.parse(expiresAt), localization) };
}
