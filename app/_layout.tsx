import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { StartupLoader } from '@/components/layout/StartupLoader';
import { FeedbackProvider } from '@/components/providers/FeedbackProvider';
import { RedactingErrorBoundary } from '@/services/errors/RedactingErrorBoundary';

export { RecoveryScreen as ErrorBoundary } from '@/components/layout/RecoveryScreen';

/** Puts the tabs below a screen that a link opens. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactNode {
  return (
    <RedactingErrorBoundary>
      <StartupLoader>
        <FeedbackProvider>
          <Stack screenOptions={{ headerShown: false }} />
        </FeedbackProvider>
      </StartupLoader>
    </RedactingErrorBoundary>
  );
}
