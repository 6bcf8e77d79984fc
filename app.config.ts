import type { ExpoConfig } from 'expo/config';

import identifiers from './app.identifiers.json';
import englishPrompts from './locales/en.json';
import packageManifest from './package.json';

const { appleTeamId, bundleId } = identifiers;

const APP_NAME = 'Stridejar';
const LANGUAGES = ['en', 'es', 'de', 'fr'];
const ACCENT_COLOR = '#0E7490';

/** Maps each category of Apple's required-reason APIs to the codes of the reasons for its use. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
};

/** A dependency of expo-notifications declares these. The app sets no badge. */
const LAUNCHER_BADGE_PERMISSIONS = [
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
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: APP_NAME,
  slug: 'stridejar',
  scheme: 'stridejar',
  version: packageManifest.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: ACCENT_COLOR,
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./locales/${language}.json`]),
  ),
  extra: {
    storeUrls: {
      ios: `https://apps.apple.com/us/iphone/search?term=${APP_NAME}`,
      android: `https://play.google.com/store/apps/details?id=${bundleId}`,
    },
  },
  ios: {
    bundleIdentifier: bundleId,
    appleTeamId: appleTeamId === '' ? undefined : appleTeamId,
    deploymentTarget: '17.4',
    config: { usesNonExemptEncryption: false },
    entitlements: {
      'com.apple.developer.family-controls': true,
      'com.apple.security.application-groups': [`group.${bundleId}`],
    },
    infoPlist: { ...englishPrompts.ios, NSSupportsLiveActivities: true },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: bundleId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
    permissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND',
      'android.permission.health.READ_STEPS',
      'android.permission.health.READ_WHEELCHAIR_PUSHES',
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
      ...LAUNCHER_BADGE_PERMISSIONS,
    ],
  },
  plugins: [
    // Mods run in reverse order, so the first plugin sees what all others have added.
    './plugins/withoutUnusedCapabilities',
    './plugins/withHeadlessReactStart',
    [
      'expo-build-properties',
      {
        ios: { enableSceneSupport: true },
        android: { minSdkVersion: 26 },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 128,
        backgroundColor: '#F3F6F8',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#0B1014' },
      },
    ],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    ['@kingstinct/react-native-healthkit', { ...englishPrompts.ios, background: true }],
    '@bacons/apple-targets',
    './plugins/withAppIntents',
    './plugins/withAndroidShortcuts',
    './plugins/withAndroidBackupDisabled',
  ],
};

export default config;
