import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/buttons/Button';
import { Note } from '@/components/common/Note';
import { ScrollScreen } from '@/components/layout/Screen';
import { GAP, SCREEN_GUTTER } from '@/constants/spacing';
import { useLocalization } from '@/context/LocalizationContext';
import { useServices } from '@/context/ServicesContext';
import {
  getDraftNetwork,
  getFirstError,
  hasSameDuration,
  isMissingValueError,
  validateDraft,
  type DraftErrorCode,
} from '@/domain/codeDraft';
import { joinDetails } from '@/domain/text';
import { formatDuration } from '@/domain/timeFormat';
import { buildWifiPayload } from '@/domain/wifiPayload';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import type { CodeDraft, DraftChangeListener } from '@/types/CodeDraft';
import type { WifiCode } from '@/types/WifiCode';

import { DockedPreview } from './DockedPreview';
import { DurationField } from './DurationField';
import { GuestFields } from './GuestFields';
import { LivePreview, type PreviewProps } from './LivePreview';
import { NetworkFields } from './NetworkFields';
import { SavedNetworkChips } from './SavedNetworkChips';

type CodeFormProps = {
  header: ReactNode;
  draft: CodeDraft;
  /** The code that the form edits, with its initial values. Absent for a new code. */
  saved?: { code: WifiCode; draft: CodeDraft };
  /** Keep its identity stable, so that a keystroke re-renders only one group of fields. */
  onChange: DraftChangeListener;
  onSave: () => Promise<void>;
};

/** The screen content of Create and Edit. */
export function CodeForm({ header, draft, saved, onChange, onSave }: CodeFormProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { clock, haptics } = useServices();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isRevoked = Boolean(saved?.code.revokedAt);
  const isDocked = useIsKeyboardVisible() && isFocused && !isRevoked;

  const nowMs = clock.getNowMs();
  const errors = validateDraft(draft, nowMs, saved?.draft);
  const error = getFirstError(errors);
  // An edit can keep an unreadable password. It can then be saved, but has no QR code.
  const network = getDraftNetwork(draft);
  const previewError = error ?? (network.password === '' ? 'password-required' : null);
  const preview: PreviewProps = {
    ssid: draft.ssid,
    details: joinDetails(
      draft.guestName.trim(),
      formatDuration(draft.duration, nowMs, localization),
    ),
    payload: buildWifiPayload(network),
    error: previewError,
  };

  const [saveCode] = useAsyncAction(async () => {
    await onSave();
    Keyboard.dismiss();
    haptics.signalSuccess();
  }, t('errors.saveFailed'));
  const saveButton = (
    <Button label={t('common.save')} disabled={error !== null} onPress={saveCode} />
  );

  // On Create, the tab bar is below the footer and covers the bottom inset.
  const footer = isDocked ? (
    <DockedPreview {...preview} saveButton={saveButton} />
  ) : (
    <View style={[styles.footer, saved && { marginBottom: insets.bottom }]}>{saveButton}</View>
  );

  function getFieldMessage(fieldError: DraftErrorCode | null): string | null {
    return fieldError && !isMissingValueError(fieldError) ? t(`validation.${fieldError}`) : null;
  }

  return (
    <ScrollScreen header={header} footer={footer}>
      {!saved && <SavedNetworkChips />}
      {isRevoked ? (
        <Note text={t('form.revokedNote')} />
      ) : (
        <NetworkFields
          ssid={draft.ssid}
          security={draft.security}
          password={draft.password}
          hidden={draft.hidden}
          ssidError={getFieldMessage(errors.ssid)}
          passwordError={getFieldMessage(errors.password)}
          onChange={onChange}
        />
      )}
      <GuestFields
        label={draft.label}
        guestName={draft.guestName}
        labelError={getFieldMessage(errors.label)}
        guestNameError={getFieldMessage(errors.guestName)}
        hasGuestListChip={!saved}
        onChange={onChange}
      />
      {!isRevoked && (
        <DurationField
          duration={draft.duration}
          keptExpiry={saved && hasSameDuration(draft, saved.draft) ? saved.code.expiresAt : null}
          onChange={onChange}
        />
      )}
      {!isDocked && !isRevoked && <LivePreview {...preview} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: GAP.small },
});
