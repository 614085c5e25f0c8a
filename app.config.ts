import type { ExpoConfig } from 'expo/config';

import englishStrings from './locales/native/en.json';

// Expo compiles only this file, so it cannot import constants/. A test compares the copies.
const LANGUAGES = ['en', 'es', 'fr', 'it', 'de', 'pt'];
const LIGHT_BACKGROUND_COLOR = '#F2F2F7';
const DARK_BACKGROUND_COLOR = '#121212';
const ACCENT_COLOR = '#B8431A';

const ICON_BACKGROUND_COLOR = '#FFF5E1';
const APPLICATION_ID = 'app.porchlight.mobile';

const DEFAULT_SUPPORT_EMAIL = 'support@porchlight.example';
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[a-z]{2,}$/i;
/** The domains that RFC 2606 reserves, which receive no mail. */
const RESERVED_DOMAIN_PATTERN = /[@.](example(\.(com|net|org))?|invalid|localhost|test)$/i;

/** Declared by the project template or by a library, and needed by no feature. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_MEDIA_AUDIO',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.READ_MEDIA_VIDEO',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_SETTINGS',
  // androidx.biometric, through expo-secure-store
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // Firebase Messaging and the install referrer, through expo-notifications
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger, through expo-notifications
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'com.vivo.notification.permission.BADGE_ICON',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

function getSupportEmail(): string {
  const supportEmail = process.env.SUPPORT_EMAIL || DEFAULT_SUPPORT_EMAIL;
  const isDeliverable =
    EMAIL_PATTERN.test(supportEmail) && !RESERVED_DOMAIN_PATTERN.test(supportEmail);
  if (process.env.EAS_BUILD_PROFILE === 'production' && !isDeliverable) {
    throw new Error(
      `SUPPORT_EMAIL must be a real address in a production build, got "${supportEmail}"`,
    );
  }
  return supportEmail;
}

export default function createAppConfig(): ExpoConfig {
  return {
    name: 'Porchlight',
    slug: 'porchlight',
    scheme: 'porchlight',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    locales: Object.fromEntries(
      LANGUAGES.map((language) => [language, `./locales/native/${language}.json`]),
    ),
    extra: { supportEmail: getSupportEmail() },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      // Backups are encrypted with the operating system's CryptoKit.
      config: { usesNonExemptEncryption: false },
      infoPlist: { ...englishStrings.ios },
    },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/monochrome-icon.png',
        backgroundColor: ICON_BACKGROUND_COLOR,
      },
    },
    plugins: [
      './plugins/withAndroidBackupExclusion',
      './plugins/withIosBackupExclusion',
      './plugins/withoutReleaseInternetPermission',
      // Must precede expo-notifications: the changes of an earlier plugin are applied later.
      './plugins/withoutPushEntitlement',
      ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
      ['expo-image-picker', { microphonePermission: false }],
      ['expo-localization', { supportedLocales: LANGUAGES }],
      ['expo-media-library', { granularPermissions: [] }],
      [
        'expo-notifications',
        { icon: './assets/images/notification-icon.png', color: ACCENT_COLOR },
      ],
      ['expo-router', { sitemap: false }],
      ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/images/splash-light.png',
          imageWidth: 180,
          backgroundColor: LIGHT_BACKGROUND_COLOR,
          dark: {
            image: './assets/images/splash-dark.png',
            backgroundColor: DARK_BACKGROUND_COLOR,
          },
        },
      ],
    ],
  };
}
