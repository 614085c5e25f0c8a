import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { COLORS } from '@/constants/colors';
import { AppearanceContext } from '@/context/AppearanceContext';
import { useServices } from '@/context/ServicesContext';
import { useAppSelector } from '@/hooks/useAppStore';

/** The navigators paint this background behind the screens, where transitions expose it. */
const NAVIGATION_THEMES = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: COLORS.light.background },
  },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.dark.background } },
};

export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const { display } = useServices();
  const appearance = useAppSelector((state) => state.settings.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => {
    display.setAppearance(appearance);
  }, [display, appearance]);

  useEffect(() => {
    void setBackgroundColorAsync(COLORS[colorScheme].background);
  }, [colorScheme]);

  return (
    <AppearanceContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider value={NAVIGATION_THEMES[colorScheme]}>{children}</ThemeProvider>
    </AppearanceContext>
  );
}
