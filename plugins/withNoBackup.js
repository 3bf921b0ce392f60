const { AndroidConfig, CodeGenerator, withAndroidManifest, withAppDelegate } = require('expo/config-plugins');

const { withAndroidXml } = require('./androidFiles');

const DOMAINS = ['root', 'file', 'database', 'sharedpref'].flatMap((domain) => [domain, `device_${domain}`]);
const NOTHING = { exclude: [...DOMAINS, 'external'].map((domain) => ({ $: { domain, path: '.' } })) };

/** From Android 12, `allowBackup: false` alone still lets a new phone copy the app's data. */
function withNoAndroidTransfer(config) {
  config = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
  return withAndroidXml(config, 'main/res/xml/data_extraction_rules.xml', {
    'data-extraction-rules': { 'cloud-backup': NOTHING, 'device-transfer': NOTHING },
  });
}

/** The flag belongs to the folder and is lost with it, so it is set at every launch. src/device/files/files.ts names it. */
const EXCLUDE_FOLDER = `    do {
      var folder = URL.documentsDirectory.appendingPathComponent("private", isDirectory: true)
      try FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try folder.setResourceValues(values)
    } catch {
      NSLog("The private folder could not be excluded from backup: %@", error.localizedDescription)
    }`;

/** `mergeContents` throws if the template no longer has the anchor. */
const withNoIosBackup = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_FOLDER,
      tag: 'no-backup',
      comment: '//',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
    }).contents;
    return mod;
  });

/** Keeps stored data out of cloud backups and transfers to a new phone. */
module.exports = (config) => withNoIosBackup(withNoAndroidTransfer(config));
