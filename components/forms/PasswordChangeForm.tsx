import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Button } from '@/components/buttons/Button';
import { NetworkCard } from '@/components/cards/NetworkCard';
import { Surface } from '@/components/cards/Surface';
import { AppText } from '@/components/common/AppText';
import { Note } from '@/components/common/Note';
import { PasswordField } from '@/components/inputs/PasswordField';
import { BottomBar } from '@/components/layout/BottomBar';
import { CodeChecklist } from '@/components/lists/CodeChecklist';
import { useFeedback } from '@/context/FeedbackContext';
import { listCurrentCodes } from '@/domain/savedNetwork';
import { joinDetails } from '@/domain/text';
import { validatePassword } from '@/domain/validation';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useStatusTime } from '@/hooks/useStatusTime';
import { selectCodes } from '@/store/selectors';
import { changeNetworkPassword } from '@/store/thunks/networkThunks';
import type { SavedNetwork } from '@/types/SavedNetwork';

export function PasswordChangeForm({ network }: { network: SavedNetwork }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { requestConfirmation, runWithProgress } = useFeedback();
  const allCodes = useAppSelector(selectCodes);
  const statusTimeMs = useStatusTime(allCodes);
  const [password, setPassword] = useState('');
  const [uncheckedIds, setUncheckedIds] = useState<readonly string[]>([]);
  const closeSavedScreen = useDiscardConfirmation(password !== '');

  const codes = useMemo(
    () => listCurrentCodes(allCodes, network.id, statusTimeMs),
    [allCodes, network.id, statusTimeMs],
  );
  const codeIds = useMemo(
    () => codes.map(({ id }) => id).filter((id) => !uncheckedIds.includes(id)),
    [codes, uncheckedIds],
  );
  const error = validatePassword(password, network.security);

  const [savePassword] = useAsyncAction(async () => {
    const count = await runWithProgress(t('network.updating'), (onProgress) =>
      dispatch(changeNetworkPassword({ networkId: network.id, password, codeIds }, onProgress)),
    );
    closeSavedScreen();
    await requestConfirmation({
      icon: 'check',
      title: t('network.updatedTitle'),
      message: count === 0 ? t('network.updatedNetworkOnly') : t('network.updated', { count }),
      confirmLabel: t('common.done'),
      cancelLabel: null,
    });
  }, t('network.updateFailed'));

  const header = (
    <>
      <NetworkCard
        ssid={network.ssid}
        details={joinDetails(network.name, t(`security.${network.security}`))}
      />
      <Surface>
        <PasswordField
          label={t('network.newPassword')}
          value={password}
          onChangeText={setPassword}
          error={error && password !== '' ? t(`validation.${error}`) : null}
          returnKeyType="done"
        />
      </Surface>
      <Note text={t('network.cutoff')} />
      <AppText size="label" font="medium">
        {codes.length === 0 ? t('network.noCodes') : t('network.codesToUpdate')}
      </AppText>
    </>
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.form}>
      <CodeChecklist
        header={header}
        codes={codes}
        uncheckedIds={uncheckedIds}
        onChange={setUncheckedIds}
      />
      <BottomBar>
        <Button
          label={
            codeIds.length === 0
              ? t('common.save')
              : t('network.confirm', { count: codeIds.length })
          }
          disabled={error !== null}
          onPress={savePassword}
        />
      </BottomBar>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
});
