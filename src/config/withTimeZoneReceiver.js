const { mkdir, writeFile } = require('node:fs/promises');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RECEIVER = 'TimeZoneReceiver';

const sourceIn = (packageName) => `package ${packageName}

import android.content.BroadcastReceiver
import android.content.Context
import android.content.Intent
import expo.modules.notifications.service.delegates.ExpoSchedulingDelegate

class ${RECEIVER} : BroadcastReceiver() {
  override fun onReceive(context: Context, intent: Intent) {
    ExpoSchedulingDelegate(context).setupScheduledNotifications()
  }
}
`;

async function writeReceiver(config) {
  const packageName = config.android.package;
  const folder = join(config.modRequest.platformProjectRoot, 'app/src/main/java', ...packageName.split('.'));
  await mkdir(folder, { recursive: true });
  await writeFile(join(folder, `${RECEIVER}.kt`), sourceIn(packageName));
  return config;
}

function declareReceiver(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  const others = (application.receiver ?? []).filter(({ $ }) => $['android:name'] !== `.${RECEIVER}`);
  const receiver = {
    $: { 'android:name': `.${RECEIVER}`, 'android:exported': 'false' },
    'intent-filter': [{ action: [{ $: { 'android:name': 'android.intent.action.TIMEZONE_CHANGED' } }] }],
  };
  application.receiver = [...others, receiver];
  return config;
}

/**
 * On Android a reminder is an alarm at an instant, so after a flight it would ring at the old zone's hour.
 * This sets the alarms anew when the zone changes, as expo-notifications itself does after a restart.
 */
module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeReceiver]), declareReceiver);
