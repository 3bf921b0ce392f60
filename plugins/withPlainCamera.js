const { withAndroidManifest, withPlugins } = require('expo/config-plugins');

const { withGradleProperty } = require('./androidFiles');

/** Android would otherwise infer these from the permissions, and hide the app from tablets that lack one. */
const OPTIONAL_HARDWARE = ['camera', 'camera.autofocus', 'microphone'];

/**
 * Builds expo-camera without Google's ML Kit scanners, which send usage data. It also takes `buildFromSource` in
 * package.json: the precompiled library links them whatever these settings say.
 */
module.exports = function withPlainCamera(config) {
  config = withPlugins(config, [['expo-camera', { barcodeScannerEnabled: false }]]);
  config = withGradleProperty(config, 'expo.camera.document-scanner-enabled', 'false');
  return withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    manifest['uses-feature'] = OPTIONAL_HARDWARE.map((name) => ({
      $: { 'android:name': `android.hardware.${name}`, 'android:required': 'false' },
    }));

    // This entry of expo-camera's makes Google Play download the scanner when the app is installed.
    const download = { $: { 'android:name': 'com.google.mlkit.vision.DEPENDENCIES', 'tools:node': 'remove' } };
    const [application] = manifest.application;
    const others = application['meta-data']?.filter(({ $ }) => $['android:name'] !== download.$['android:name']);
    application['meta-data'] = [...(others ?? []), download];
    return mod;
  });
};
