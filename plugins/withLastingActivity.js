const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Text size, display size and bold text. */
const CHANGES = ['fontScale', 'density', 'fontWeightAdjustment'];

/**
 * Keeps Android from recreating the activity when these settings change. expo-speech shuts its engine down with the
 * activity and never starts another, so every cue would be silent until the app was killed.
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { $ } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const handled = $['android:configChanges']?.split('|') ?? [];
    $['android:configChanges'] = [...new Set([...handled, ...CHANGES])].join('|');
    return mod;
  });
