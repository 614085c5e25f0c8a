import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/context/FeedbackContext';
import { useServices } from '@/context/ServicesContext';
import { joinDetails } from '@/domain/text';
import { createPdf, readPrintableCodes } from '@/store/thunks/printThunks';
import type { PrintOptions } from '@/types/Print';
import type { WifiCode } from '@/types/WifiCode';

import { useAppDispatch } from './useAppStore';
import { useAsyncAction } from './useAsyncAction';
import { useEndedPassWarning } from './useEndedPassWarning';

type Destination = 'printer' | 'share-sheet';

export function usePdfExport(
  codes: readonly WifiCode[],
  options: PrintOptions,
): [exportPdf: (destination: Destination) => void, isPending: boolean] {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { printer, sharing } = useServices();
  const { requestConfirmation, runWithProgress } = useFeedback();
  const confirmExport = useEndedPassWarning();

  /** Names `unavailableCodes` and returns whether to continue without them. */
  async function confirmOmission(unavailableCodes: readonly WifiCode[]): Promise<boolean> {
    const hasOtherCodes = unavailableCodes.length < codes.length;
    const names = unavailableCodes.map(({ ssid, guestName, label }) =>
      joinDetails(ssid, guestName, label),
    );
    const isConfirmed = await requestConfirmation({
      icon: 'key-alert-outline',
      title: t('print.skippedTitle', { count: unavailableCodes.length }),
      message: [t('print.skippedMessage'), ...names].join('\n'),
      confirmLabel: hasOtherCodes ? t('print.continue') : t('common.close'),
      cancelLabel: hasOtherCodes ? t('common.cancel') : null,
    });
    return isConfirmed && hasOtherCodes;
  }

  return useAsyncAction(async (destination: Destination) => {
    if (!(await confirmExport(codes))) return;
    const { printableCodes, unavailableCodes } = await runWithProgress(
      t('print.preparing'),
      (onProgress) => dispatch(readPrintableCodes(codes, onProgress)),
    );
    if (unavailableCodes.length > 0 && !(await confirmOmission(unavailableCodes))) return;

    const uri = await runWithProgress(t('print.preparing'), () =>
      dispatch(createPdf(printableCodes, options)),
    );
    if (destination === 'printer') await printer.printPdf(uri);
    else await sharing.shareFile(uri, 'application/pdf');
  }, t('print.failed'));
}
