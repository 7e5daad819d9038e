import type { ExpoConfig } from 'expo/config';

import englishStrings from './locales/en.json';

/** Both stores need a higher number for each upload. */
const BUILD_NUMBER = 2;
const BRAND_COLOR = '#1E293B';
const DARK_BACKGROUND_COLOR = '#020617';
const usageDescriptions = englishStrings.ios;

const config: ExpoConfig = {
  name: 'Atrio',
  slug: 'atrio',
  scheme: 'atrio',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/branding/icon.png',
  locales: { en: './locales/en.json', es: './locales/es.json' },
  experiments: { typedRoutes: true },
  ios: {
    bundleIdentifier: 'app.atrio.mobile',
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
  },
  android: {
    package: 'app.atrio.mobile',
    versionCode: BUILD_NUMBER,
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
    './plugins/withAndroidReleaseSigning',
    './plugins/withDocumentTypes',
    // An app that is built with Xcode 27 asserts at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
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
        // The module links CoreMotion, so App Store Connect demands this string. The app never shows it.
        motionUsagePermission: usageDescriptions.NSMotionUsageDescription,
      },
    ],
    [
      'expo-media-library',
      {
        savePhotosPermission: usageDescriptions.NSPhotoLibraryAddUsageDescription,
        photosPermission: usageDescriptions.NSPhotoLibraryUsageDescription,
        granularPermissions: [],
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: usageDescriptions.NSCameraUsageDescription,
        photosPermission: usageDescriptions.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
  ],
};

export default config;
