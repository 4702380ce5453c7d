import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const BUNDLE_IDENTIFIER = 'app.raddle';
const PANEL_COLOR = '#1B1F22';

const UNUSED_PERMISSIONS = [
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

// blockedPermissions edits the main manifest, and a debug build needs INTERNET to reach Metro.
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';
const blockedPermissions = isDevelopmentBuild
  ? UNUSED_PERMISSIONS
  : [...UNUSED_PERMISSIONS, 'android.permission.INTERNET'];

// The required-reason APIs that the native dependencies declare in their own privacy manifests.
const PRIVACY_REASON_BY_API_CATEGORY = {
  NSPrivacyAccessedAPICategoryDiskSpace: 'E174.1',
  NSPrivacyAccessedAPICategoryFileTimestamp: 'C617.1',
  NSPrivacyAccessedAPICategorySystemBootTime: '35F9.1',
  NSPrivacyAccessedAPICategoryUserDefaults: 'CA92.1',
};

const config: ExpoConfig = {
  name: 'Raddle',
  slug: 'raddle',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(PRIVACY_REASON_BY_API_CATEGORY).map(
        ([category, reason]) => ({
          NSPrivacyAccessedAPIType: category,
          NSPrivacyAccessedAPITypeReasons: [reason],
        }),
      ),
    },
  },
  android: {
    package: BUNDLE_IDENTIFIER,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PANEL_COLOR,
    },
    permissions: ['android.permission.HIGH_SAMPLING_RATE_SENSORS', 'android.permission.VIBRATE'],
    blockedPermissions,
  },
  plugins: [
    'expo-font',
    [
      'expo-sensors',
      { motionPermission: 'Raddle uses the motion sensor as a level when you prove a stone.' },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 180, backgroundColor: PANEL_COLOR },
    ],
  ],
  experiments: { reactCompiler: true },
};

export default config;
