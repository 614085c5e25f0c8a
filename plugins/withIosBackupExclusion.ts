import type { ExpoConfig } from 'expo/config';
import { CodeGenerator, withAppDelegate } from 'expo/config-plugins';

/** The first statement of `application(_:didFinishLaunchingWithOptions:)` in Expo's template. */
const LAUNCH_STATEMENT_PATTERN = /let delegate = ReactNativeDelegate\(\)/;

const EXCLUSION_STATEMENTS = [
  '    var documentsDirectory = URL.documentsDirectory',
  '    var backupExclusion = URLResourceValues()',
  '    backupExclusion.isExcludedFromBackup = true',
  '    try? documentsDirectory.setResourceValues(backupExclusion)',
];

/**
 * Excludes the Documents directory, which holds the database and the crash queue, from iOS backups
 * at each launch. No Expo module exposes this attribute to JavaScript.
 */
export default function withIosBackupExclusion(config: ExpoConfig): ExpoConfig {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_STATEMENTS.join('\n'),
      anchor: LAUNCH_STATEMENT_PATTERN,
      offset: 0,
      tag: 'backup-exclusion',
      comment: '//',
    }).contents;
    return modConfig;
  });
}
