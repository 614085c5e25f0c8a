import { FlashList } from '@shopify/flash-list';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Surface } from '@/components/cards/Surface';
import { GAP, SCREEN_GUTTER } from '@/constants/spacing';
import { useLocalization } from '@/context/LocalizationContext';
import { useServices } from '@/context/ServicesContext';
import { joinDetails } from '@/domain/text';
import { formatCodeEnd } from '@/domain/timeFormat';
import type { WifiCode } from '@/types/WifiCode';

import { CheckRow } from './CheckRow';

type CodeChecklistProps = {
  header: ReactElement;
  codes: readonly WifiCode[];
  uncheckedIds: readonly string[];
  onChange: (uncheckedIds: readonly string[]) => void;
};

export function CodeChecklist({
  header,
  codes,
  uncheckedIds,
  onChange,
}: CodeChecklistProps): ReactNode {
  return (
    <FlashList
      data={codes}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <ChecklistRow code={item} uncheckedIds={uncheckedIds} onChange={onChange} />
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const ChecklistRow = memo(function ChecklistRow({
  code,
  uncheckedIds,
  onChange,
}: Pick<CodeChecklistProps, 'uncheckedIds' | 'onChange'> & { code: WifiCode }): ReactNode {
  const localization = useLocalization();
  const { clock } = useServices();
  const isChecked = !uncheckedIds.includes(code.id);
  return (
    <Surface style={styles.row}>
      <CheckRow
        role="checkbox"
        label={joinDetails(code.guestName, code.label) || code.ssid}
        description={formatCodeEnd(code, clock.getNowMs(), localization)}
        isChecked={isChecked}
        onPress={() =>
          onChange(
            isChecked ? [...uncheckedIds, code.id] : uncheckedIds.filter((id) => id !== code.id),
          )
        }
      />
    </Surface>
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_GUTTER },
  header: { gap: GAP.medium, paddingBottom: GAP.small },
  row: { marginBottom: GAP.small },
});
