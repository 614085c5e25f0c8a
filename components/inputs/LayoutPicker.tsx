import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { PageThumbnail } from '@/components/artwork/PageThumbnail';
import { Touchable } from '@/components/buttons/Touchable';
import { Surface } from '@/components/cards/Surface';
import { AppText } from '@/components/common/AppText';
import { Note } from '@/components/common/Note';
import { GAP } from '@/constants/spacing';
import { useColors } from '@/context/AppearanceContext';
import type { PrintLayout } from '@/types/Print';

const LAYOUTS: readonly PrintLayout[] = ['sign', 'cards'];
const MIN_OPTION_WIDTH = 130;

export function LayoutPicker({
  value,
  onChange,
}: {
  value: PrintLayout;
  onChange: (layout: PrintLayout) => void;
}): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  return (
    <View role="radiogroup" aria-label={t('print.layout')} style={styles.options}>
      {LAYOUTS.map((layout) => {
        const isSelected = layout === value;
        const description = t(`print.${layout}Description`);
        return (
          <Touchable
            key={layout}
            role="radio"
            label={t(`print.${layout}`)}
            accessibilityHint={description}
            aria-checked={isSelected}
            onPress={() => onChange(layout)}
            style={{ flexGrow: 1, flexBasis: MIN_OPTION_WIDTH * fontScale }}
          >
            <Surface style={[styles.option, isSelected && { borderColor: colors.accent }]}>
              <PageThumbnail layout={layout} />
              <Note
                icon={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                color={isSelected ? 'accent' : 'text'}
                text={t(`print.${layout}`)}
              />
              <AppText size="caption" color="textMuted" isCentered>
                {description}
              </AppText>
            </Surface>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.medium },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: GAP.small,
    padding: GAP.medium,
    borderWidth: 2,
  },
});
