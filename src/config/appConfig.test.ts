import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { test } from 'node:test';

// The config after every plugin has had its say.
const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const { android, ios } = JSON.parse(
  execSync('npx expo config --type introspect --json', { env, encoding: 'utf8' }),
)._internal.modResults;
const { manifest } = android.manifest;

test('Android asks the user for the camera and nothing else', () => {
  const grantedAtInstall = ['INTERNET', 'VIBRATE', 'ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE'];
  const asked = manifest['uses-permission']
    .filter(({ $ }: { $: Record<string, string> }) => $['tools:node'] !== 'remove')
    .map(({ $ }: { $: Record<string, string> }) => $['android:name']?.replace('android.permission.', ''))
    .filter((name: string) => !grantedAtInstall.includes(name));
  assert.deepEqual(asked, ['CAMERA']);
});

test("Android's cloud backup and its transfer to another device are off", () => {
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
  assert.equal(manifest.application[0].$['android:dataExtractionRules'], '@xml/data_extraction_rules');
});

test('iOS asks the user for the camera and nothing else', () => {
  const asked = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  // The development client asks for the local network, and strips that key from every build but Debug.
  const inRelease = asked.filter((key) => !ios.infoPlist[key].startsWith('Expo Dev Launcher'));
  assert.deepEqual(inRelease, ['NSCameraUsageDescription']);
});
