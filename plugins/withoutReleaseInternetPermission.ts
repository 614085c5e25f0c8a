import type { ExpoConfig } from 'expo/config';
import { withDangerousMod, XML } from 'expo/config-plugins';
import path from 'node:path';

const RELEASE_MANIFEST_PATH = 'app/src/release/AndroidManifest.xml';

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': [
      { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
    ],
  },
};

/**
 * Removes INTERNET from Android release builds. `android.blockedPermissions` would remove it from
 * debug builds too, which load their JavaScript from Metro.
 */
export default function withoutReleaseInternetPermission(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await XML.writeXMLAsync({
        path: path.join(modConfig.modRequest.platformProjectRoot, RELEASE_MANIFEST_PATH),
        xml: RELEASE_MANIFEST,
      });
      return modConfig;
    },
  ]);
}
