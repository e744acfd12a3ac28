const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const UPLOADER_REGISTRY = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/**
 * ML Kit hands its usage statistics to Google's open-source Data Transport, which finds its uploader
 * through this service. Without it, Data Transport drops each event before storing it.
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = (application.service ?? []).filter(({ $ }) => $['android:name'] !== UPLOADER_REGISTRY);
    application.service = [...others, { $: { 'android:name': UPLOADER_REGISTRY, 'tools:node': 'remove' } }];
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    return mod;
  });
