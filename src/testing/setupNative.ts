/* eslint-disable @typescript-eslint/no-require-imports */
import 'react-native-gesture-handler/jestSetup';
import { Dimensions } from 'react-native';

// The preset's window is as wide as a tablet.
const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE, screen: PHONE });

// Hermes lacks these, and a library that wants one must do without.
for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames']) {
  Reflect.deleteProperty(Intl, name);
}

// Stand-ins for native code that every screen needs. A test mocks what only its own flow uses.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/documents/SQLite',
  openDatabaseAsync: jest.fn(async () => require('./sqlite').openTestDatabase()),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({ mkdir: jest.fn(async () => undefined) }));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-localization', () => ({
  useLocales: jest.fn(() => [{ languageCode: 'en' }]),
  getCalendars: () => [{ timeZone: require('./phoneZone').phoneZone() }],
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));
jest.mock('@gorhom/bottom-sheet', () => require('./sheetStandIn'));
// On Android the library asks for its native dialogs at import.
jest.mock('@react-native-community/datetimepicker', () =>
  require('react-native').Platform.OS === 'android'
    ? { DateTimePickerAndroid: { open: jest.fn() } }
    : jest.requireActual('@react-native-community/datetimepicker'),
);
jest.mock('expo-network', () => require('./networkStandIn'));
jest.mock('expo-camera', () => require('./cameraStandIn'));
jest.mock('expo-notifications', () => require('./notificationsStandIn'));
jest.mock('expo-secure-store', () => require('./secureStoreStandIn'));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
}));
