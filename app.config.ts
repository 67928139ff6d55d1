import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { darkColors, lightColors } from './constants/colors';
import englishPermissions from './i18n/locales/en/permissions.json';
import italianPermissions from './i18n/locales/it/permissions.json';
import { version } from './package.json';
import { withAndroidBackupRules } from './plugins/withAndroidBackupRules';
import { withAndroidStorageSize } from './plugins/withAndroidStorageSize';

const APPLICATION_ID = 'app.tercio.journal';

const config: ExpoConfig = {
  name: 'Tercio',
  slug: 'tercio',
  scheme: 'tercio',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: { en: { ios: englishPermissions }, it: { ios: italianPermissions } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: lightColors.headerBackground,
    },
    // WRITE_EXTERNAL_STORAGE stays: the camera needs it on Android 9 and older.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: ['en', 'it'] }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: englishPermissions.NSCameraUsageDescription,
        photosPermission: englishPermissions.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/images/adaptive-icon.png',
        imageWidth: 240,
        backgroundColor: lightColors.headerBackground,
        dark: { backgroundColor: darkColors.headerBackground },
      },
    ],
    '@react-native-community/datetimepicker',
  ],
};

export default withAndroidBackupRules(withAndroidStorageSize(config));
