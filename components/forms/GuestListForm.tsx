import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { NetworkCard } from '@/components/cards/NetworkCard';
import { ErrorNote, Note } from '@/components/common/Note';
import { GuestListInput } from '@/components/inputs/GuestListInput';
import { useFeedback } from '@/context/FeedbackContext';
import { useLocalization } from '@/context/LocalizationContext';
import { useServices } from '@/context/ServicesContext';
import { getFirstError, validateDraft } from '@/domain/codeDraft';
import { parseGuestList } from '@/domain/guestList';
import { joinDetails } from '@/domain/text';
import { formatDuration } from '@/domain/timeFormat';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { setGuestListText } from '@/store/reducers/formSlice';
import { resetHistory } from '@/store/reducers/historySlice';
import { selectDraft } from '@/store/selectors';
import { saveGuestList } from '@/store/thunks/createThunks';

export function GuestListForm({ onSaved }: { onSaved: () => void }): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const dispatch = useAppDispatch();
  const { clock, haptics } = useServices();
  const { requestConfirmation, runWithProgress } = useFeedback();
  const draft = useAppSelector(selectDraft);
  const text = useAppSelector((state) => state.form.guestListText);
  const list = useMemo(() => parseGuestList(text), [text]);
  const guestNames = list.ok ? list.guestNames : [];
  const count = guestNames.length;
  const isEmpty = !list.ok && list.error === 'empty-list';
  const nowMs = clock.getNowMs();
  const draftError = getFirstError(validateDraft({ ...draft, guestName: '' }, nowMs));

  const [savePasses] = useAsyncAction(async () => {
    const guestListId = await runWithProgress(t('guestList.saving'), (onProgress) =>
      dispatch(saveGuestList(guestNames, onProgress)),
    );
    haptics.signalSuccess();
    onSaved();
    dispatch(resetHistory('all'));
    router.navigate('/history');
    const shouldPrint = await requestConfirmation({
      icon: 'printer-outline',
      title: t('guestList.saved', { count }),
      message: t('guestList.printOffer'),
      confirmLabel: t('common.print'),
      cancelLabel: t('guestList.notNow'),
    });
    if (shouldPrint) router.push({ pathname: '/print', params: { guestListId } });
  }, t('guestList.saveFailed'));

  const invalidSummary = isEmpty ? t('guestList.empty-list') : t('guestList.input');
  return (
    <>
      <GuestListInput
        text={text}
        summary={list.ok ? t('guestList.count', { count }) : invalidSummary}
        onChange={(newText) => dispatch(setGuestListText(newText))}
      />
      {!list.ok && !isEmpty && (
        <ErrorNote text={t(`guestList.${list.error}`, { lineNumber: list.lineNumber })} />
      )}
      {draftError ? (
        <Note text={t('guestList.formIncomplete', { reason: t(`validation.${draftError}`) })} />
      ) : (
        <NetworkCard
          ssid={draft.ssid}
          details={joinDetails(
            draft.label.trim(),
            formatDuration(draft.duration, nowMs, localization),
          )}
        />
      )}
      <Button
        label={list.ok ? t('guestList.save', { count }) : t('common.save')}
        disabled={!list.ok || draftError !== null}
        onPress={savePasses}
      />
    </>
  );
}
