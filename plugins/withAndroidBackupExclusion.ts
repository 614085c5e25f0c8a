import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withDangerousMod, XML } from 'expo/config-plugins';
import path from 'node:path';

const RULES_RESOURCE_NAME = 'data_extraction_rules';
const RULES_PATH = `app/src/main/res/xml/${RULES_RESOURCE_NAME}.xml`;

/** Android traverses each domain separately, so excluding `root` does not cover the others. */
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const EXCLUSIONS = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };

function withRulesFile(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await XML.writeXMLAsync({
        path: path.join(modConfig.modRequest.platformProjectRoot, RULES_PATH),
        xml: {
          'data-extraction-rules': { 'cloud-backup': EXCLUSIONS, 'device-transfer': EXCLUSIONS },
        },
      });
      return modConfig;
    },
  ]);
}

/**
 * Excludes all app data from cloud backup and from device-to-device transfer. From Android 12,
 * `allowBackup="false"` no longer prevents the transfer.
 */
export default function withAndroidBackupExclusion(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(withRulesFile(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_RESOURCE_NAME}`;
    return modConfig;
  });
}
