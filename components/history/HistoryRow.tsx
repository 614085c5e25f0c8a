import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { NETWORK_ICON_SIZE, NetworkCard } from '@/components/cards/NetworkCard';
import { Icon } from '@/components/common/Icon';
import { FILTER_ICONS } from '@/constants/icons';
import { CARD_RADIUS, SCREEN_GUTTER } from '@/constants/spacing';
import { useColors } from '@/context/AppearanceContext';
import { useLocalization } from '@/context/LocalizationContext';
import { useServices } from '@/context/ServicesContext';
import { joinDetails } from '@/domain/text';
import { formatCodeEnd } from '@/domain/timeFormat';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { toggleSelection } from '@/store/reducers/historySlice';
import { selectNetworkAliases, selectSelectedIds } from '@/store/selectors';
import { enterSelectMode } from '@/store/thunks/historyThunks';
import type { CodeStatus, WifiCode } from '@/types/WifiCode';

import { RowTime } from './RowTime';

type HistoryRowProps = { code: WifiCode; status: CodeStatus };

export const HistoryRow = memo(function HistoryRow({ code, status }: HistoryRowProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const colors = useColors();
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const isSelecting = useAppSelector((state) => state.history.isSelecting);
  const isSelected = useAppSelector((state) => selectSelectedIds(state).has(code.id));
  const alias = useAppSelector((state) => selectNetworkAliases(state).get(code.networkId));
  const isScanned = code.source === 'scanned';
  const details = joinDetails(code.guestName, code.label, alias, isScanned && t('history.scanned'));

  function handlePress(): void {
    if (isSelecting) dispatch(toggleSelection(code.id));
    else router.navigate(`/code/${code.id}`);
  }

  const checkbox = (
    <View style={styles.checkbox}>
      <Icon name={isSelected ? 'check-circle' : 'circle-outline'} size={32} color={colors.onCard} />
    </View>
  );
  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      label={joinDetails(code.ssid, details, t(`status.${status}`))}
      accessibilityHint={formatCodeEnd(code, clock.getNowMs(), localization)}
      aria-checked={isSelecting ? isSelected : undefined}
      onPress={handlePress}
      onLongPress={() => (isSelecting ? handlePress() : dispatch(enterSelectMode([code.id])))}
      style={[styles.row, isSelected && { borderColor: colors.accent }]}
    >
      <NetworkCard
        ssid={code.ssid}
        details={details}
        status={status}
        icon={isScanned ? FILTER_ICONS.scanned : 'wifi'}
        leading={isSelecting ? checkbox : undefined}
        trailing={<RowTime code={code} status={status} />}
      />
    </Touchable>
  );
});

const RING_WIDTH = 2;

const styles = StyleSheet.create({
  row: {
    marginHorizontal: SCREEN_GUTTER - 2 * RING_WIDTH,
    marginVertical: 4,
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: CARD_RADIUS + 2 * RING_WIDTH,
  },
  checkbox: { width: NETWORK_ICON_SIZE, alignItems: 'center' },
});
