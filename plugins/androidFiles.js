const { join } = require('node:path');

const { AndroidConfig, withDangerousMod, withGradleProperties, XML } = require('expo/config-plugins');

/** Writes an XML file under android/app/src. */
exports.withAndroidXml = (config, path, xml) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      await XML.writeXMLAsync({ path: join(mod.modRequest.platformProjectRoot, 'app/src', path), xml });
      return mod;
    },
  ]);

exports.withGradleProperty = (config, name, value) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(mod.modResults, name, value);
    return mod;
  });
