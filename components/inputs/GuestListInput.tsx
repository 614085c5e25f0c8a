import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/buttons/Chip';
import { Row } from '@/components/lists/Row';
import { RowGroup } from '@/components/lists/RowGroup';
import { CARD_PADDING, GAP } from '@/constants/spacing';
import { useServices } from '@/context/ServicesContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

import { BaseInput } from './BaseInput';

type GuestListInputProps = { text: string; summary: string; onChange: (text: string) => void };

export function GuestListInput({ text, summary, onChange }: GuestListInputProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const { clipboard } = useServices();
  // The input scrolls, so that a long list does not push Save out of the sheet.
  const height = useWindowDimensions().height * 0.28;

  const [appendClipboardText] = useAsyncAction(async () => {
    onChange([text.trimEnd(), await clipboard.readText()].filter(Boolean).join('\n'));
  });

  const actions = (
    <View style={styles.actions}>
      {text !== '' && <Chip label={t('common.clear')} onPress={() => onChange('')} />}
      <Chip
        icon={isNarrow ? undefined : 'content-paste'}
        label={t('common.paste')}
        onPress={appendClipboardText}
      />
    </View>
  );
  return (
    <RowGroup>
      <BaseInput
        isInSheet
        multiline
        label={t('guestList.input')}
        value={text}
        onChangeText={onChange}
        font="regular"
        autoCapitalize="words"
        textAlignVertical="top"
        style={[styles.input, { height }]}
      />
      <Row
        icon={isNarrow ? undefined : 'account-multiple-outline'}
        label={summary}
        value={actions}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  input: { ...CARD_PADDING, lineHeight: 24 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: GAP.small },
});
