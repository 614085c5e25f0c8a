import { AndroidConfig } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import createAppConfig from '@/app.config';
import { COLORS } from '@/constants/colors';
import { LANGUAGES } from '@/constants/languages';
import packageLock from '@/package-lock.json';

const PROJECT_ROOT = path.dirname(require.resolve('@/package.json'));
const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'locales', 'package.json', 'plugins'];

/** Generates android/ and ios/ in `outputDirectory`, from the template in the expo package. */
function runPrebuild(outputDirectory) {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(outputDirectory, input), { recursive: true });
  }
  const modulesDirectory = path.join(PROJECT_ROOT, 'node_modules');
  symlinkSync(modulesDirectory, path.join(outputDirectory, 'node_modules'), 'junction');
  const templatePath = path.join(modulesDirectory, 'expo/template.tgz');
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', '--template', templatePath],
    {
      cwd: outputDirectory,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );
}

function listLibraryManifests() {
  return Object.keys(packageLock.packages)
    .map((packagePath) =>
      path.join(PROJECT_ROOT, packagePath, 'android/src/main/AndroidManifest.xml'),
    )
    .filter(existsSync);
}

/** Merges like Gradle, a later manifest taking priority. Returns the attributes by permission. */
async function mergePermissions(manifestPaths) {
  const permissions = new Map();
  for (const manifestPath of manifestPaths) {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    const elements = [
      manifest['uses-permission'] ?? [],
      manifest['uses-permission-sdk-23'] ?? [],
    ].flat();
    for (const { $: attributes } of elements) {
      if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
      else permissions.set(attributes['android:name'], attributes);
    }
  }
  return permissions;
}

const listUsageKeys = (fileContents) => fileContents.match(/\w+UsageDescription/g).sort();

describe('generated projects', () => {
  let outputDirectory;

  const readOutput = (relativePath) =>
    readFileSync(path.join(outputDirectory, relativePath), 'utf8');

  function readAndroidPermissions(buildType) {
    const appManifests = ['main', buildType].map((sourceSet) =>
      path.join(outputDirectory, `android/app/src/${sourceSet}/AndroidManifest.xml`),
    );
    return mergePermissions([...listLibraryManifests(), ...appManifests]);
  }

  beforeAll(() => {
    outputDirectory = mkdtempSync(path.join(tmpdir(), 'porchlight-prebuild-'));
    runPrebuild(outputDirectory);
  });

  afterAll(() => rmSync(outputDirectory, { recursive: true }));

  test('an Android release build has exactly the allowlisted permissions', async () => {
    const permissions = await readAndroidPermissions('release');

    expect([...permissions.keys()].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.DETECT_SCREEN_CAPTURE',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test.each(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])(
    '%s ends at API level 32',
    async (name) => {
      const permissions = await readAndroidPermissions('release');

      expect(permissions.get(`android.permission.${name}`)['android:maxSdkVersion']).toBe('32');
    },
  );

  test('an Android debug build keeps INTERNET', async () => {
    const permissions = await readAndroidPermissions('debug');

    expect([...permissions.keys()]).toContain('android.permission.INTERNET');
  });

  test.each([
    ['backup', 'android:allowBackup="false"'],
    ['device-to-device transfer', 'android:dataExtractionRules="@xml/data_extraction_rules"'],
  ])('the Android manifest disables %s', (_feature, expectedAttribute) => {
    expect(readOutput('android/app/src/main/AndroidManifest.xml')).toContain(expectedAttribute);
  });

  test('Info.plist has exactly the allowlisted usage strings', () => {
    expect(listUsageKeys(readOutput('ios/Porchlight/Info.plist'))).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test("the local network usage string is the dev launcher's, which release builds strip", () => {
    expect(readOutput('ios/Porchlight/Info.plist')).toMatch(
      /NSLocalNetworkUsageDescription<\/key>\s*<string>Expo Dev Launcher/,
    );
    expect(readOutput('ios/Porchlight.xcodeproj/project.pbxproj')).toContain(
      'Strip Local Network Keys for Release',
    );
  });

  test('the iOS app has no entitlement', () => {
    expect(readOutput('ios/Porchlight/Porchlight.entitlements')).not.toContain('<key>');
  });

  test.each(['UIBackgroundModes', 'UIFileSharingEnabled'])('Info.plist does not set %s', (key) => {
    expect(readOutput('ios/Porchlight/Info.plist')).not.toContain(key);
  });

  test('the iOS app excludes its documents from backup at launch', () => {
    expect(readOutput('ios/Porchlight/AppDelegate.swift')).toContain('isExcludedFromBackup = true');
  });

  test.each(LANGUAGES)('the iOS permission prompts are well-formed in language %s', (language) => {
    const strings = readOutput(`ios/Porchlight/Supporting/${language}.lproj/InfoPlist.strings`);

    expect(strings.split('\n')).toEqual([
      expect.stringMatching(/^NSCameraUsageDescription = "[^"]+";$/),
      expect.stringMatching(/^NSPhotoLibraryAddUsageDescription = "[^"]+";$/),
      expect.stringMatching(/^NSPhotoLibraryUsageDescription = "[^"]+";$/),
    ]);
  });
});

describe('plugin options', () => {
  const getPluginOptions = (pluginName) =>
    createAppConfig().plugins.find(([name]) => name === pluginName)[1];

  test("the system offers the app's languages", () => {
    expect(getPluginOptions('expo-localization').supportedLocales).toEqual(LANGUAGES);
  });

  test("the splash screen has the app's background colors", () => {
    expect(getPluginOptions('expo-splash-screen')).toMatchObject({
      backgroundColor: COLORS.light.background,
      dark: { backgroundColor: COLORS.dark.background },
    });
  });

  test("the notification icon has the app's accent color", () => {
    expect(getPluginOptions('expo-notifications').color).toBe(COLORS.light.accent);
  });

  test('the router has no sitemap', () => {
    expect(getPluginOptions('expo-router').sitemap).toBe(false);
  });
});

describe('SUPPORT_EMAIL', () => {
  function resolveSupportEmail(buildProfile, supportEmail) {
    jest.replaceProperty(process, 'env', {
      EAS_BUILD_PROFILE: buildProfile,
      SUPPORT_EMAIL: supportEmail,
    });
    return createAppConfig().extra.supportEmail;
  }

  afterEach(() => jest.restoreAllMocks());

  test('defaults to an address under .example outside production', () => {
    expect(resolveSupportEmail('preview', undefined)).toBe('support@porchlight.example');
  });

  test('the production profile accepts a real address', () => {
    expect(resolveSupportEmail('production', 'help@porchlight.app')).toBe('help@porchlight.app');
  });

  test.each([
    undefined,
    '',
    'support',
    'help@porchlight.example',
    'help@EXAMPLE.com',
    'help@mail.test',
  ])('the production profile fails with %p', (supportEmail) => {
    expect(() => resolveSupportEmail('production', supportEmail)).toThrow(
      'SUPPORT_EMAIL must be a real address',
    );
  });
});
