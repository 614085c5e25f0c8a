import { AppRoot } from '@/AppRoot';
import { Asset } from 'expo-asset';
import { use, type ReactNode } from 'react';
import { TextInput } from 'react-native';
import initSqlJs from 'sql.js';
import sqlWasm from 'sql.js/dist/sql-wasm-browser.wasm';

import { BROWSER_STYLES } from './browserStyles';
import { createBrowserServices } from './createBrowserServices';
import { loadPersistentDevice } from './deviceStorage';
import { DevPanel } from './DevPanel';

// The bottom sheet's text input calls this React Native function, which react-native-web lacks.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

const environment = initSqlJs({ locateFile: () => Asset.fromModule(sqlWasm).uri }).then((sql) => {
  const device = loadPersistentDevice(sql);
  return { device, services: createBrowserServices(device) };
});

export default function BrowserRoot(): ReactNode {
  const { device, services } = use(environment);
  return (
    <div className="dev-layout">
      <style>{BROWSER_STYLES}</style>
      <main className="dev-phone">
        <AppRoot services={services} />
      </main>
      <DevPanel device={device} />
    </div>
  );
}
