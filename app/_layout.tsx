import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { StartupLoader } from '@/components/layout/StartupLoader';
import { FeedbackProvider } from '@/components/providers/FeedbackProvider';
import { useColors } from '@/context/AppearanceContext';
import { RedactingErrorBoundary } from '@/services/errors/RedactingErrorBoundary';

export { RecoveryScreen as ErrorBoundary } from '@/components/layout/RecoveryScreen';

/** Puts the tabs below a screen that a link opens. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  const contentStyle = { backgroundColor: useColors().background };
  return (
    <RedactingErrorBoundary>
      <StartupLoader>
        <FeedbackProvider>
          <Stack screenOptions={{ headerShown: false, contentStyle }} />
        </FeedbackProvider>
      </StartupLoader>
    </RedactingErrorBoundary>
  );
}
