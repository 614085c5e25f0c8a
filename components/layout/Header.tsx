import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/buttons/IconButton';
import { AppText } from '@/components/common/AppText';
import type { ColorName } from '@/constants/colors';
import { GAP, MIN_TOUCH_TARGET, SCREEN_GUTTER } from '@/constants/spacing';
import { closeScreen } from '@/hooks/navigation';

type HeaderProps = {
  title?: string;
  titleColor?: ColorName;
  /** A button before the title. Without one, the title is large. */
  leading?: ReactNode;
  /** Buttons after the title. */
  children?: ReactNode;
};

export function Header({ title, titleColor, leading, children }: HeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.group}>
        {leading}
        {title !== undefined && (
          <AppText
            role="heading"
            size={leading ? 'heading' : 'title'}
            font="bold"
            color={titleColor}
          >
            {title}
          </AppText>
        )}
      </View>
      {children && <View style={styles.group}>{children}</View>}
    </View>
  );
}

export function BackHeader(props: Pick<HeaderProps, 'title' | 'children'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Header
      leading={<IconButton icon="chevron-left" label={t('common.back')} onPress={closeScreen} />}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: GAP.small,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: 10,
  },
  group: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.medium,
    minHeight: MIN_TOUCH_TARGET,
    maxWidth: '100%',
  },
});
