import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Surface } from '@/components/cards/Surface';
import { CARD_PADDING } from '@/constants/spacing';
import { useColors } from '@/context/AppearanceContext';

/** Shows its children on one surface, with a divider between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <Surface>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
            {row}
          </Fragment>
        ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, marginLeft: CARD_PADDING.paddingHorizontal },
});
