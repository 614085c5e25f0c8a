import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/buttons/IconButton';
import { AppText } from '@/components/common/AppText';
import { Overlay } from '@/components/modals/Overlay';
import { BACKDROP_COLOR } from '@/constants/colors';
import { GAP, PILL_RADIUS, SCREEN_GUTTER } from '@/constants/spacing';
import { useColors } from '@/context/AppearanceContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useBackButton } from '@/hooks/useBackButton';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

type SheetProps = {
  title: string;
  subtitle?: string;
  icon?: ReactNode;
  backdropColor?: string;
  onClose: () => void;
  /**
   * Rendered through a portal, which delivers props one commit late. A text input's state must
   * therefore live in a component inside `children`, or the caret jumps.
   */
  children: ReactNode;
};

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({
  title,
  subtitle,
  icon,
  backdropColor = BACKDROP_COLOR,
  onClose,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const insets = useSafeAreaInsets();
  useBackButton(onClose);
  useAnnouncement(title);
  return (
    <Overlay>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: backdropColor }]}
      />
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose
        enableContentPanningGesture={false}
        keyboardBlurBehavior="restore"
        topInset={insets.top + GAP.large}
        handleComponent={SheetHandle}
        backgroundComponent={SheetBackground}
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={[styles.content, { paddingBottom: insets.bottom + SCREEN_GUTTER }]}
          >
            <View style={styles.header}>
              {!isNarrow && icon}
              <View style={styles.titles}>
                <AppText role="heading" size="heading" font="bold">
                  {title}
                </AppText>
                {subtitle !== undefined && (
                  <AppText size="label" color="textMuted">
                    {subtitle}
                  </AppText>
                )}
              </View>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

// The library's own handle and background have English accessibility labels.
function SheetHandle(): ReactNode {
  return <View style={[styles.handle, { backgroundColor: useColors().controlTrack }]} />;
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[
        style,
        styles.background,
        { backgroundColor: colors.background, borderColor: colors.border },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: GAP.medium, paddingHorizontal: SCREEN_GUTTER },
  header: { flexDirection: 'row', alignItems: 'center', gap: GAP.medium, paddingLeft: GAP.tiny },
  titles: { flex: 1 },
  handle: { alignSelf: 'center', width: 47, height: 5, marginVertical: 10, borderRadius: 3 },
  background: {
    borderTopLeftRadius: PILL_RADIUS,
    borderTopRightRadius: PILL_RADIUS,
    borderTopWidth: 1,
  },
});
