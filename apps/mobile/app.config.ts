import type { ExpoConfig } from 'expo/config';

import englishStrings from './locales/en.json';

const BRAND_COLOR = '#1E293B';
const DARK_BACKGROUND_COLOR = '#020617';
const usageDescriptions = englishStrings.ios;

const config: ExpoConfig = {
  name: 'Atrio',
  slug: 'atrio',
  scheme: 'atrio',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/branding/icon.png',
  locales: { en: './locales/en.json', es: './locales/es.json' },
  experiments: { typedRoutes: true },
  ios: {
    bundleIdentifier: 'app.atrio.mobile',
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
  },
  android: {
    package: 'app.atrio.mobile',
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/branding/logo.png', backgroundColor: BRAND_COLOR },
    // This list also applies to Gradle dependencies: SceneView declares INTERNET.
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WAKE_LOCK',
    ],
  },
  plugins: [
    './plugins/withAndroidPermissionScopes',
    'expo-router',
    'expo-sqlite',
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/branding/logo.png',
        imageWidth: 240,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: usageDescriptions.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: usageDescriptions.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        savePhotosPermission: usageDescriptions.NSPhotoLibraryAddUsageDescription,
        photosPermission: false,
        granularPermissions: [],
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: usageDescriptions.NSCameraUsageDescription,
        photosPermission: false,
        microphonePermission: false,
      },
    ],
  ],
};

export default config;
