import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { COLORS } from '@/constants/colors';
import { AppearanceContext } from '@/context/AppearanceContext';
import { useAppSelector } from '@/hooks/useAppStore';

export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const appearance = useAppSelector((state) => state.settings.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => {
    void setBackgroundColorAsync(COLORS[colorScheme].background);
  }, [colorScheme]);

  return (
    <AppearanceContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </AppearanceContext>
  );
}
