import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Chip } from '@/components/buttons/Chip';
import { AppText } from '@/components/common/AppText';
import { RenameNetworkSheet } from '@/components/sheets/RenameNetworkSheet';
import { GAP, SCREEN_GUTTER } from '@/constants/spacing';
import { getCardGradient } from '@/domain/cardGradient';
import { useAppSelector } from '@/hooks/useAppStore';
import { useNetworkFill } from '@/hooks/useNetworkFill';
import { selectNamedNetworks } from '@/store/selectors';
import type { SavedNetwork } from '@/types/SavedNetwork';

/** A tap fills the draft from a saved network; a long press renames the network. */
export const SavedNetworkChips = memo(function SavedNetworkChips(): ReactNode {
  const { t } = useTranslation();
  const namedNetworks = useAppSelector(selectNamedNetworks);
  const selectedId = useAppSelector((state) => state.form.networkId);
  const fillFromNetwork = useNetworkFill();
  const [renamedNetwork, setRenamedNetwork] = useState<SavedNetwork | null>(null);
  if (namedNetworks.length === 0) return null;

  return (
    <>
      <FlatList
        horizontal
        data={namedNetworks}
        keyExtractor={({ network }) => network.id}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        windowSize={3}
        style={styles.list}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <AppText size="label" font="medium" color="textMuted">
            {t('form.saved')}
          </AppText>
        }
        renderItem={({ item: { network, displayName } }) => (
          <Chip
            isOutlined
            label={displayName}
            dotColor={getCardGradient(network.ssid)[0]}
            isSelected={network.id === selectedId}
            onPress={() => fillFromNetwork(network.id)}
            onLongPress={() => setRenamedNetwork(network)}
            style={styles.chip}
          />
        )}
      />
      {renamedNetwork && (
        <RenameNetworkSheet network={renamedNetwork} onClose={() => setRenamedNetwork(null)} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -SCREEN_GUTTER, marginBottom: -GAP.tiny },
  content: { alignItems: 'center', paddingHorizontal: SCREEN_GUTTER + GAP.tiny },
  chip: { marginLeft: GAP.small },
});
