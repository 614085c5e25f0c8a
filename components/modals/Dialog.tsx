import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal } from 'react-native-paper';

import { AppText } from '@/components/common/AppText';
import { BACKDROP_COLOR } from '@/constants/colors';
import { CARD_RADIUS, GAP, SCREEN_GUTTER } from '@/constants/spacing';
import { useColors } from '@/context/AppearanceContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Overlay } from './Overlay';

type DialogProps = {
  title: string;
  icon?: ReactNode;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onDismiss?: () => void;
  children: ReactNode;
};

export function Dialog({ title, icon, onDismiss, children }: DialogProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const maxHeight = useWindowDimensions().height * 0.8;
  useAnnouncement(title);
  return (
    <Overlay>
      <Modal
        visible
        // The second tap of a double tap lands on the backdrop and must not close the dialog.
        dismissable={false}
        dismissableBackButton
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.dismiss')}
        theme={{ colors: { backdrop: BACKDROP_COLOR } }}
        contentContainerStyle={[
          styles.dialog,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        <ScrollView alwaysBounceVertical={false} style={{ maxHeight }}>
          <View role="dialog" aria-label={title} style={styles.content}>
            {icon}
            <AppText role="heading" size="heading" font="bold">
              {title}
            </AppText>
            {children}
          </View>
        </ScrollView>
      </Modal>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { marginHorizontal: SCREEN_GUTTER, borderRadius: CARD_RADIUS, borderWidth: 1 },
  content: { gap: GAP.medium, padding: 20 },
});
