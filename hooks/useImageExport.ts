import { useRef, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { useFeedback } from '@/context/FeedbackContext';
import { saveImageToPhotos, shareImage, type CaptureTarget } from '@/store/thunks/imageThunks';
import type { WifiCode } from '@/types/WifiCode';

import { useAppDispatch } from './useAppStore';
import { useAsyncAction } from './useAsyncAction';
import { useEndedPassWarning } from './useEndedPassWarning';
import { useSystemSettings } from './useSystemSettings';

type ImageExport = {
  /** Attach it to an opaque view that has `collapsable={false}`. */
  readonly viewRef: RefObject<View | null>;
  readonly shareView: () => void;
  readonly saveView: () => void;
  readonly isPending: boolean;
};

/** Exports a view of `code` as a PNG. `aspectRatio` is the view's width divided by its height. */
export function useImageExport(code: WifiCode, aspectRatio: number): ImageExport {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  const confirmExport = useEndedPassWarning();
  const viewRef = useRef<View>(null);
  const openSettings = useSystemSettings();

  function getTarget(): CaptureTarget {
    if (!viewRef.current) throw new Error('viewRef is not attached to a view');
    return { view: viewRef.current, aspectRatio };
  }

  const [shareView, isSharing] = useAsyncAction(async () => {
    if (await confirmExport([code])) await dispatch(shareImage(getTarget()));
  }, t('sharing.shareFailed'));

  const [saveView, isSaving] = useAsyncAction(async () => {
    if (!(await confirmExport([code]))) return;
    const result = await dispatch(saveImageToPhotos(getTarget()));
    if (result === 'saved') showToast(t('sharing.saved'));
    else
      showToast(t('sharing.photosDenied'), {
        label: t('common.openSettings'),
        onPress: openSettings,
      });
  }, t('sharing.saveFailed'));

  return { viewRef, shareView, saveView, isPending: isSharing || isSaving };
}
