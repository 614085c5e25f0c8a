import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '@/context/FeedbackContext';
import { useServices } from '@/context/ServicesContext';
import { parseImagePayloads } from '@/domain/scanResult';
import { findDuplicateCode } from '@/store/thunks/lookupThunks';
import type { WifiNetwork } from '@/types/WifiNetwork';

import { useAppDispatch } from './useAppStore';
import { useAsyncAction } from './useAsyncAction';

export type Scanner = {
  /** One network awaits Save or Discard; several, from one image, await a choice. */
  readonly networks: readonly WifiNetwork[];
  readonly isBusy: boolean;
  /** Shows `network` as the result, or opens the saved code that already has it. */
  readonly openNetwork: (network: WifiNetwork) => void;
  readonly importImage: () => void;
  readonly clearResult: () => void;
};

/** Handles the networks that the camera and image import find. */
export function useScanner(): Scanner {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics, imageScanner } = useServices();
  const { showToast } = useFeedback();
  const [networks, setNetworks] = useState<readonly WifiNetwork[]>([]);

  const [openNetwork, isOpening] = useAsyncAction(async (network: WifiNetwork) => {
    haptics.signalSuccess();
    const duplicate = await dispatch(findDuplicateCode(network));
    setNetworks(duplicate ? [] : [network]);
    if (!duplicate) return;
    showToast(t('scan.alreadySaved'));
    router.push(`/code/${duplicate.id}`);
  });

  const [importImage, isImporting] = useAsyncAction(async () => {
    const payloads = await imageScanner.scanPickedImage();
    if (payloads === null) return;
    const result = parseImagePayloads(payloads);
    if (!result.ok) return showToast(t(`scan.errors.${result.error}`));
    const [network, ...otherNetworks] = result.networks;
    if (network && otherNetworks.length === 0) openNetwork(network);
    else setNetworks(result.networks);
  }, t('scan.unreadableImage'));

  const isBusy = isOpening || isImporting || networks.length > 0;
  return { networks, isBusy, openNetwork, importImage, clearResult: () => setNetworks([]) };
}
