import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/buttons/Touchable';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { useColors } from '@/context/AppearanceContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';

import { BottomBar } from './BottomBar';

const TABS = [
  {
    route: 'index',
    labelKey: 'tabs.create',
    icon: 'plus-circle-outline',
    selectedIcon: 'plus-circle',
  },
  { route: 'history', labelKey: 'tabs.history', icon: 'history', selectedIcon: 'history' },
  { route: 'scan', labelKey: 'tabs.scan', icon: 'qrcode-scan', selectedIcon: 'qrcode-scan' },
  { route: 'settings', labelKey: 'tabs.settings', icon: 'cog-outline', selectedIcon: 'cog' },
] as const;

/** React Native maps `tab` to no VoiceOver trait. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Renders nothing while the keyboard is visible or History is in select mode. */
export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isSelecting = useAppSelector(({ history }) => history.isSelecting);
  const selectedRoute = state.routes[state.index]?.name;
  if (isKeyboardVisible || (isSelecting && selectedRoute === 'history')) return null;

  return (
    <BottomBar padding={4}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, labelKey, icon, selectedIcon }) => {
          const isSelected = route === selectedRoute;
          const color = isSelected ? 'accent' : 'textMuted';
          return (
            <Touchable
              key={route}
              role={TAB_ROLE}
              label={t(labelKey)}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route)}
              style={styles.tab}
            >
              <Icon name={isSelected ? selectedIcon : icon} size={26} color={colors[color]} />
              <AppText
                size="caption"
                font="medium"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {t(labelKey)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', minHeight: 48, paddingHorizontal: 2 },
});
