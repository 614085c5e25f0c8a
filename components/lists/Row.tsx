import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import type { ColorName } from '@/constants/colors';
import { CARD_PADDING, GAP } from '@/constants/spacing';
import { useColors } from '@/context/AppearanceContext';
import type { IconName } from '@/types/IconName';

export type RowLabelProps = {
  label: string;
  description?: string;
  icon?: IconName;
  color?: ColorName;
};

type RowProps = RowLabelProps & {
  /** Moves below the label when both do not fit on one line. */
  value?: ReactNode;
  /** Stays at the end of the row. */
  accessory?: ReactNode;
};

/** The layout of a row in a `RowGroup`. */
export function Row({ label, description, icon, color, value, accessory }: RowProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} color={color && colors[color]} />}
      <View style={styles.content}>
        <View style={styles.line}>
          <AppText color={color}>{label}</AppText>
          {value}
        </View>
        {description !== undefined && (
          <AppText size="caption" color="textMuted">
            {description}
          </AppText>
        )}
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.medium,
    minHeight: 48,
    paddingLeft: CARD_PADDING.paddingHorizontal,
    paddingRight: GAP.medium,
  },
  content: { flex: 1, paddingVertical: GAP.small },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP.medium,
  },
});
