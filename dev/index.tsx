import { registerRootComponent } from 'expo';
import { lazy, Suspense, type ReactNode } from 'react';
import { Platform } from 'react-native';

// The import is dynamic because the phone bundles cannot contain sql.js.
const Root = lazy(() =>
  Platform.OS === 'web' ? import('./browser/BrowserRoot') : import('./PhoneRoot'),
);

function DevApp(): ReactNode {
  return (
    <Suspense>
      <Root />
    </Suspense>
  );
}

registerRootComponent(DevApp);
