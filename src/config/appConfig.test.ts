import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

// The config after every plugin has had its say.
const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const config = JSON.parse(execSync('npx expo config --type introspect --json', { env, encoding: 'utf8' }));
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

type Element = { $: Record<string, string> };
const nameOf = ({ $ }: Element) => $['android:name']!;
const isRemoved = ({ $ }: Element) => $['tools:node'] === 'remove';
const removedPermissions: string[] = manifest['uses-permission'].filter(isRemoved).map(nameOf);
const installed = (path: string) => readFileSync(`node_modules/${path}`, 'utf8');

test('Android asks the user for the camera, and for notifications, and nothing else', () => {
  // A library's own manifest is merged in only when the app is built.
  const libraries = readdirSync('node_modules')
    .map((name) => `${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(`node_modules/${path}`));
  const declared: string[] = [
    ...manifest['uses-permission'].map(nameOf),
    ...libraries.flatMap((path) => installed(path).match(/(?<=<uses-permission[^>]*name=")[^"]+/g) ?? []),
  ];
  const atInstall = /\.(INTERNET|VIBRATE|ACCESS_NETWORK_STATE|ACCESS_WIFI_STATE|RECEIVE_BOOT_COMPLETED)$/;
  const asked = declared.filter((name) => !removedPermissions.includes(name) && !atInstall.test(name));
  assert.deepEqual(
    new Set(asked),
    new Set(['android.permission.CAMERA', 'android.permission.POST_NOTIFICATIONS']),
  );
});

test("both build numbers follow the version, and are above the first release's", () => {
  assert.equal(config.ios.buildNumber, String(config.android.versionCode));
  assert.ok(Number.isInteger(config.android.versionCode) && config.android.versionCode > 1);
});

test("Android's cloud backup and its transfer to another device are off", () => {
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.equal(application.$['android:dataExtractionRules'], '@xml/data_extraction_rules');
});

test('iOS gives the reasons that the store wants, in both languages, and no others', () => {
  const reasons = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];
  const given = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  // The development client asks for the local network, and strips that key from every build but Debug.
  const inRelease = given.filter((key) => !ios.infoPlist[key].startsWith('Expo Dev Launcher'));
  assert.deepEqual(inRelease.sort(), reasons);
  for (const language of ['en', 'nl']) assert.deepEqual(Object.keys(config.locales[language].ios), reasons);
});

test('iOS has the scene life cycle, without which current Xcode builds an app that crashes at launch', () => {
  const [scene] =
    ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
});

test('reminders bring no push entitlement, token, badge or referrer permission', () => {
  assert.deepEqual(ios.entitlements, {});
  assert.equal(ios.infoPlist.UIBackgroundModes, undefined);
  assert.equal(config.android.googleServicesFile, undefined);
  const autoInit = application['meta-data'].find((item: Element) => /messaging_auto_init/.test(nameOf(item)));
  assert.equal(autoInit.$['android:value'], 'false');
  for (const kind of [/c2dm/, /READ_APP_BADGE/, /provider\.badge/, /INSTALL_REFERRER/]) {
    assert.match(removedPermissions.join(), kind);
  }
});

test("Android's reminders are set anew in a new time zone, by a call that the library has", () => {
  const receiver = application.receiver.find((item: Element) => nameOf(item) === '.TimeZoneReceiver');
  assert.equal(nameOf(receiver['intent-filter'][0].action[0]), 'android.intent.action.TIMEZONE_CHANGED');
  const delegates = 'expo-notifications/android/src/main/java/expo/modules/notifications/service/delegates';
  assert.match(
    installed(`${delegates}/ExpoSchedulingDelegate.kt`),
    /^class ExpoSchedulingDelegate\([^,]+: Context\)[^]+ override fun setupScheduledNotifications\(\)/m,
  );
});

test("on Android, ML Kit's usage statistics have no uploader", () => {
  assert.match(application.service.filter(isRemoved).map(nameOf).join(), /TransportBackendDiscovery/);
});

test('ML Kit is installed for Latin script only, with the pods that link', () => {
  const wrapper = (file: string) => installed(`@react-native-ml-kit/text-recognition/${file}`);
  const podspec = wrapper('RNMLKitTextRecognition.podspec');
  assert.deepEqual(podspec.match(/'GoogleMLKit.+/g), ["'GoogleMLKit/TextRecognition', '9.0.0'"]);
  for (const file of [
    'ios/TextRecognition.m',
    'android/build.gradle',
    'android/src/main/java/com/rnmlkit/textrecognition/TextRecognitionModule.java',
  ]) {
    assert.doesNotMatch(wrapper(file), /chinese|devanagari|japanese|korean/i);
  }
});

test('Reanimated is past the release that shuts open sheets, and `expo install` leaves it so', () => {
  const { version } = JSON.parse(installed('react-native-reanimated/package.json'));
  assert.ok(version.localeCompare('4.5.5', 'en', { numeric: true }) >= 0, version);
  const { expo } = JSON.parse(readFileSync('package.json', 'utf8'));
  assert.ok(expo.install.exclude.includes('react-native-reanimated'));
});
