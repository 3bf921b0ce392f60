const { readdirSync } = require('node:fs');
const { basename, join } = require('node:path');

const { AndroidConfig, withAndroidManifest, withPlugins, withStringsXml } = require('expo/config-plugins');

const FOLDER = join(__dirname, '../src/i18n/locales');

/** The systems name Chinese by its script. */
const tagOf = (code) => (code === 'zh' ? 'zh-Hans' : code);

const infoPlistOf = (system) => ({
  CFBundleDisplayName: system.name,
  NSCameraUsageDescription: system.camera,
  NSMicrophoneUsageDescription: system.microphone,
  NSFaceIDUsageDescription: system.faceId,
});

/** Gives the system the app's name and permission texts, from the `system` section of every catalogue. */
module.exports = function withLanguages(config) {
  const english = require(join(FOLDER, 'en.json')).system;
  const locales = readdirSync(FOLDER).map((file) => {
    const { system } = require(join(FOLDER, file));
    return [tagOf(basename(file, '.json')), { ios: infoPlistOf(system), android: { app_name: system.name } }];
  });
  config.locales = Object.fromEntries(locales);
  config.ios.infoPlist = { ...config.ios.infoPlist, ...infoPlistOf(english) };

  config = withStringsXml(config, (mod) => {
    AndroidConfig.Strings.setStringItem([{ $: { name: 'app_name' }, _: english.name }], mod.modResults);
    return mod;
  });

  // The app lays Arabic out itself, with no restart. A right-to-left native root would also swap `left` and `right`
  // in every style, and so mirror the stimuli. So the root is held to left-to-right, while Android's views may still
  // take either direction. A mod that is added first runs last.
  config = withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:supportsRtl'] = 'true';
    return mod;
  });
  return withPlugins(config, [
    ['expo-localization', { supportedLocales: Object.keys(config.locales), supportsRTL: false }],
  ]);
};
