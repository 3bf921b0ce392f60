// What `expo prebuild` writes for the store builds. It runs on a copy, and compiles nothing.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { XML } from 'expo/config-plugins';
import { PNG } from 'pngjs';

import english from '@/i18n/locales/en.json';

import { expo } from '../app.json';
import { version } from '../package.json';

const FRENCH = { name: "Kit d'examen", camera: 'La "caméra"', microphone: 'Le micro', faceId: 'Le visage' };
const IOS = 'ios/EyeExaminationTeachingKit';

let copy;
const read = (path) => readFileSync(join(copy, path), 'utf8');
const android = (path) => XML.parseXMLAsync(read(`android/app/src/${path}`));
/** A property list with no white space between its tags. */
const plist = (name) => read(`${IOS}/${name}`).replace(/>\s+</g, '><');

function run(program, ...args) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const script = resolve('node_modules/expo/bin', program);
  return execFileSync(process.execPath, [script, ...args], { cwd: copy, env, encoding: 'utf8', stdio: 'pipe' });
}

const linked = (command, platform) => JSON.parse(run('autolinking', command, '--platform', platform, '--json'));

beforeAll(() => {
  copy = mkdtempSync(join(tmpdir(), 'eyekit-prebuild-'));
  for (const path of ['app.json', 'package.json', 'assets', 'plugins', 'src/i18n']) {
    cpSync(path, join(copy, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'), 'junction');
  writeFileSync(join(copy, 'src/i18n/locales/fr.json'), JSON.stringify({ system: FRENCH }));
  run('cli', 'prebuild', '--no-install');
}, 180_000);

afterAll(() => rmSync(copy, { recursive: true }));

const permissionsOf = ({ manifest }) =>
  (manifest['uses-permission'] ?? []).map(({ $ }) => ({
    name: $['android:name'].replace('android.permission.', ''),
    removed: $['tools:node'] === 'remove',
  }));

describe('Android', () => {
  let expoModules;
  let libraries;
  beforeAll(async () => {
    expoModules = linked('resolve', 'android');
    const folders = [
      ...expoModules.modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
      ...Object.values(linked('react-native-config', 'android').dependencies).map(
        ({ platforms }) => platforms.android.sourceDir,
      ),
    ];
    const manifests = folders.map((folder) => join(folder, 'src/main/AndroidManifest.xml'));
    libraries = await Promise.all(manifests.map((path) => XML.readXMLAsync({ path, fallback: '<manifest a=""/>' })));
  });

  /** What is left when the libraries' manifests and the app's are merged for a build type. */
  async function merged(buildType) {
    const own = await Promise.all(['main', buildType].map((folder) => android(`${folder}/AndroidManifest.xml`)));
    const all = [...libraries, ...own].flatMap(permissionsOf);
    const kept = all.filter(({ name }) => !all.some((other) => other.name === name && other.removed));
    return [...new Set(kept.map(({ name }) => name))].sort();
  }

  test('a release has no network permission and no needless one', async () => {
    expect(await merged('release')).toEqual([
      'CAMERA',
      // Without it, expo-screen-capture throws at start-up from Android 14.
      'DETECT_SCREEN_CAPTURE',
      'RECORD_AUDIO',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ]);
  });

  test('a change of text or display size does not recreate the activity, which would end speech', async () => {
    const { manifest } = await android('main/AndroidManifest.xml');
    expect(manifest.application[0].activity[0].$['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['orientation', 'fontScale', 'density', 'fontWeightAdjustment']),
    );
  });

  test('a debug build can still reach Metro', async () => {
    expect(await merged('debug')).toContain('INTERNET');
  });

  test('ML Kit is neither linked nor downloaded', async () => {
    const properties = read('android/gradle.properties').split('\n');
    expect(properties).toContain('expo.camera.barcode-scanner-enabled=false');
    expect(properties).toContain('expo.camera.document-scanner-enabled=false');
    expect(expoModules.configuration.buildFromSource).toEqual(['expo-camera']);
    const { manifest } = await android('main/AndroidManifest.xml');
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.mlkit.vision.DEPENDENCIES', 'tools:node': 'remove' },
    });
  });

  test('nothing is backed up, or moved to a new phone', async () => {
    const { manifest } = await android('main/AndroidManifest.xml');
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    const rules = (await android('main/res/xml/data_extraction_rules.xml'))['data-extraction-rules'];
    for (const way of ['cloud-backup', 'device-transfer']) {
      expect(Object.keys(rules[way][0])).toEqual(['exclude']);
      expect(rules[way][0].exclude).toEqual(
        expect.arrayContaining(
          ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({ $: { domain, path: '.' } })),
        ),
      );
    }
  });

  test('a tablet without a camera can install it, and the database has room', async () => {
    const { manifest } = await android('main/AndroidManifest.xml');
    expect(manifest['uses-feature']).toContainEqual({
      $: { 'android:name': 'android.hardware.camera', 'android:required': 'false' },
    });
    expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=256');
  });

  test('it has its identifier, its link scheme and a name in each language', () => {
    expect(read('android/app/build.gradle')).toContain(`applicationId '${expo.android.package}'`);
    expect(read('android/app/src/main/AndroidManifest.xml')).toContain('android:scheme="eyekit"');
    expect(read('android/app/src/main/res/values/strings.xml')).toContain(`"app_name">${english.system.name}<`);
    expect(read('android/app/src/main/res/values-b+fr/strings.xml')).toContain("Kit d\\'examen");
    expect(read('android/app/src/main/res/xml/locales_config.xml')).toContain('"fr"');
  });
});

describe('iOS', () => {
  test('it explains the camera, the microphone and Face ID, and asks for nothing else', () => {
    const texts = plist('Info.plist').matchAll(/<key>NS(\w+)UsageDescription<\/key><string>(.*?)<\/string>/g);
    const { camera, microphone, faceId } = english.system;
    expect(Object.fromEntries([...texts].map(([, key, text]) => [key, text]))).toEqual({
      Camera: camera,
      Microphone: microphone,
      FaceID: faceId,
    });
  });

  test('every catalogue gives the system its texts', () => {
    const languages = readdirSync(join(copy, IOS, 'Supporting')).filter((name) => name.endsWith('.lproj'));
    expect(languages).toHaveLength(readdirSync(join(copy, 'src/i18n/locales')).length);
    expect(read(`${IOS}/Supporting/fr.lproj/InfoPlist.strings`).split('\n')).toEqual([
      `"CFBundleDisplayName" = "Kit d'examen";`,
      '"NSCameraUsageDescription" = "La \\"caméra\\"";',
      '"NSMicrophoneUsageDescription" = "Le micro";',
      '"NSFaceIDUsageDescription" = "Le visage";',
    ]);
  });

  test("the app's folder is excluded from backup at every launch, and is not shown in Files", () => {
    const [, folder] = readFileSync('src/device/files/files.ts', 'utf8').match(/const ROOT = '(\w+)'/);
    expect(read(`${IOS}/AppDelegate.swift`)).toMatch(
      new RegExp(`didFinishLaunching.*"${folder}".*isExcludedFromBackup = true.*return super.application`, 's'),
    );
    expect(plist('Info.plist')).not.toMatch(
      /UIFileSharingEnabled|LSSupportsOpeningDocumentsInPlace|RCTAsyncStorageExcludeFromBackup|UIBackgroundModes/,
    );
    expect(plist('EyeExaminationTeachingKit.entitlements')).not.toContain('<key>');
  });

  test('the privacy manifest declares no tracking, no collected data, and every kind of API that a library uses', () => {
    const manifest = plist('PrivacyInfo.xcprivacy');
    expect(manifest).toContain('<key>NSPrivacyTracking</key><false/>');
    expect(manifest).toContain('<key>NSPrivacyCollectedDataTypes</key><array/>');
    for (const kind of ['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults']) {
      expect(manifest).toContain(`NSPrivacyAccessedAPICategory${kind}`);
    }
  });

  test('it runs on iPad, at 120 Hz, and without the barcode scanner', () => {
    const project = read(`${IOS}.xcodeproj/project.pbxproj`);
    expect(project).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
    expect(project).toContain(`PRODUCT_BUNDLE_IDENTIFIER = "${expo.ios.bundleIdentifier}"`);
    expect(plist('Info.plist')).toContain('<key>CADisableMinimumFrameDurationOnPhone</key><true/>');
    expect(JSON.parse(read('ios/Podfile.properties.json'))['expo.camera.barcode-scanner-enabled']).toBe('false');
  });

  test('its icon is 1024 px and has no alpha channel', () => {
    expect(PNG.sync.read(readFileSync(expo.ios.icon.light))).toMatchObject({ width: 1024, height: 1024, alpha: false });
  });
});

test('a phone set to Arabic does not mirror the native root, and so the stimuli', () => {
  expect(plist('Info.plist')).toContain('<key>ExpoLocalization_supportsRTL</key><false/>');
  expect(read('android/app/src/main/res/values/strings.xml')).toMatch(/"ExpoLocalization_supportsRTL".*>false</);
  expect(read('android/app/src/main/AndroidManifest.xml')).toContain('android:supportsRtl="true"');
});

test("both builds carry the package's version and one build number", () => {
  expect(plist('Info.plist')).toContain(`<key>CFBundleShortVersionString</key><string>${version}</string>`);
  expect(read('android/app/build.gradle')).toContain(`versionName "${version}"`);
  expect(read('android/app/build.gradle')).toContain(`versionCode ${expo.ios.buildNumber}\n`);
});
