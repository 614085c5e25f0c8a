import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FONT_ASSETS } from '@/constants/fonts';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { loadApp } from '@/store/thunks/startupThunks';

import { MessageScreen } from './MessageScreen';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the records are loaded, then renders `children`. */
export function StartupLoader({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const startupStatus = useAppSelector((state) => state.startupStatus);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...MaterialCommunityIcons.font });
  const isLoading = startupStatus === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    void dispatch(loadApp());
  }, [dispatch]);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (startupStatus === 'ready') return children;
  return (
    <MessageScreen
      icon="database-alert-outline"
      title={t('errors.databaseTitle')}
      message={
        startupStatus === 'newer-schema'
          ? t('errors.newerDatabaseMessage')
          : t('errors.databaseMessage')
      }
      actionLabel={t('common.retry')}
      onAction={() => dispatch(loadApp())}
    />
  );
}
