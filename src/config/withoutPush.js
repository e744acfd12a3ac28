const { AndroidConfig, withEntitlementsPlist, withAndroidManifest } = require('expo/config-plugins');

/** From the manifests of Firebase Messaging and ShortcutBadger, which expo-notifications brings. */
const PUSH_AND_BADGE_PERMISSIONS = [
  'com.google.android.c2dm.permission.RECEIVE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'com.vivo.notification.permission.BADGE_ICON',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

function removeEntitlement(config) {
  delete config.modResults['aps-environment'];
  return config;
}

function fetchNoToken(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  AndroidConfig.Manifest.addMetaDataItemToMainApplication(
    application,
    'firebase_messaging_auto_init_enabled',
    'false',
  );
  return config;
}

/** Reminders are local. List this before expo-notifications: of two plugins, the earlier has the last word. */
module.exports = (config) => {
  const blocked = AndroidConfig.Permissions.withBlockedPermissions(config, PUSH_AND_BADGE_PERMISSIONS);
  return withAndroidManifest(withEntitlementsPlist(blocked, removeEntitlement), fetchNoToken);
};
