import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/context/FeedbackContext';
import { useServices } from '@/context/ServicesContext';
import { getCodeStatus, hasEnded } from '@/domain/codeStatus';
import type { WifiCode } from '@/types/WifiCode';

/** The returned function warns if one of `codes` is expired or revoked, and returns whether to export them. */
export function useEndedPassWarning(): (codes: readonly WifiCode[]) => Promise<boolean> {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { requestConfirmation } = useFeedback();

  return async (codes) => {
    const endedStatuses = codes
      .map((code) => getCodeStatus(code, clock.getNowMs()))
      .filter(hasEnded);
    const [status] = endedStatuses;
    if (!status) return true;
    return requestConfirmation({
      icon: 'alert-circle-outline',
      title:
        codes.length === 1
          ? t(`sharing.${status}Title`)
          : t('sharing.endedTitle', { count: endedStatuses.length }),
      message: t('sharing.endedMessage'),
      confirmLabel: t('sharing.continue'),
    });
  };
}
