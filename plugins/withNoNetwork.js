const { withAndroidXml } = require('./androidFiles');

/** Takes the network from Android's release build. `blockedPermissions` would also cut a debug build off from Metro. */
module.exports = (config) =>
  withAndroidXml(config, 'release/AndroidManifest.xml', {
    manifest: {
      $: {
        'xmlns:android': 'http://schemas.android.com/apk/res/android',
        'xmlns:tools': 'http://schemas.android.com/tools',
      },
      'uses-permission': [{ $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } }],
    },
  });
