import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import colors from './src/theme/colors.json';

const APP_ID = 'app.fodmapfooddiary';
/** Both stores take an update only with a higher number: 2.1.3 is 20103. */
const BUILD_NUMBER = version.split('.').reduce((code, part) => code * 100 + Number(part), 0);
const CAMERA_REASON = {
  en: 'The camera reads barcodes and ingredient lists. Photos are not kept.',
  nl: "De camera leest barcodes en ingrediëntenlijsten. Foto's worden niet bewaard.",
};
// The store wants this of any app whose libraries link Apple's Photos framework. It is never shown.
const PHOTOS_REASON = {
  en: 'The app does not read or change your photo library.',
  nl: 'De app leest of wijzigt je fotobibliotheek niet.',
};

const reasonsIn = (language: 'en' | 'nl'): Record<string, string> => ({
  NSCameraUsageDescription: CAMERA_REASON[language],
  NSPhotoLibraryUsageDescription: PHOTOS_REASON[language],
});

const config: ExpoConfig = {
  name: 'Fodmap Food Diary',
  slug: 'fodmap-food-diary',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.page,
  icon: './assets/icon.png',
  locales: { en: { ios: reasonsIn('en') }, nl: { ios: reasonsIn('nl') } },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    supportsTablet: true,
    infoPlist: reasonsIn('en'),
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: colors.page,
    },
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  web: { favicon: './assets/icon.png', output: 'single' },
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  plugins: [
    [
      'expo-camera',
      { cameraPermission: CAMERA_REASON.en, microphonePermission: false, recordAudioAndroid: false },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: colors.page }],
    ['expo-localization', { supportedLocales: ['en', 'nl'] }],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './src/config/withoutDeviceTransfer',
    './src/config/withoutUsageStatistics',
    './src/config/withoutPush',
    ['expo-notifications', { icon: './assets/notification.png' }],
    './src/config/withTimeZoneReceiver',
    'expo-sqlite',
    'expo-font',
    '@react-native-community/datetimepicker',
  ],
};

export default config;
