import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import colors from './src/theme/colors.json';

const APP_ID = 'app.fodmapfooddiary';
const CAMERA_REASON = {
  en: 'The camera reads barcodes and ingredient lists. Photos are not kept.',
  nl: "De camera leest streepjescodes en ingrediëntenlijsten. Foto's worden niet bewaard.",
};

const config: ExpoConfig = {
  name: 'Fodmap Food Diary',
  slug: 'fodmap-food-diary',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.page,
  icon: './assets/icon.png',
  locales: {
    en: { ios: { NSCameraUsageDescription: CAMERA_REASON.en } },
    nl: { ios: { NSCameraUsageDescription: CAMERA_REASON.nl } },
  },
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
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
    ],
  },
  web: { favicon: './assets/icon.png', output: 'single' },
  plugins: [
    [
      'expo-camera',
      { cameraPermission: CAMERA_REASON.en, microphonePermission: false, recordAudioAndroid: false },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: colors.page }],
    ['expo-localization', { supportedLocales: ['en', 'nl'] }],
    './src/config/withoutDeviceTransfer',
    'expo-sqlite',
    'expo-font',
    '@react-native-community/datetimepicker',
  ],
};

export default config;
