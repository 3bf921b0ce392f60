// iOS has no permission that takes the network away, so the source itself must have no way to it.
import { readdirSync, readFileSync } from 'node:fs';

import ts from 'typescript';

import { dependencies } from '../package.json';

/** Add a package only if it makes no request by itself, and add any call of its that does to `NETWORK_NAMES`. */
const OFFLINE_PACKAGES = `
  @react-native-async-storage/async-storage @react-native-community/datetimepicker @react-native-community/slider
  @noble/hashes @react-navigation/native @react-navigation/native-stack @shopify/flash-list @shopify/react-native-skia
  expo expo-audio expo-brightness expo-camera expo-clipboard expo-crypto expo-document-picker expo-file-system
  expo-image-manipulator expo-keep-awake expo-local-authentication expo-localization expo-navigation-bar expo-print
  expo-screen-capture expo-sharing expo-speech expo-splash-screen expo-status-bar expo-system-ui expo-video
  fflate
  gifenc i18next idb intl-pluralrules lucide-react-native mediabunny pure-rand react react-dom react-error-boundary react-i18next
  react-native react-native-gesture-handler react-native-reanimated react-native-safe-area-context
  react-native-screens react-native-svg react-native-web react-native-worklets simplify-js uqr valibot zustand
`
  .trim()
  .split(/\s+/);

const NETWORK_NAMES = new RegExp(
  `^(${[
    'fetch|XMLHttpRequest|WebSocket|EventSource|sendBeacon|RTCPeerConnection|Networking|openURL|prefetch',
    // expo-file-system's transfers
    '(create)?(download|upload)(File)?(Task|Resumable|Async)?',
    // expo-camera's scanners, which are Google's ML Kit
    'onBarcodeScanned|launchScanner|scanFromURLAsync|scanDocumentAsync',
    'Svg(Css)?Uri',
    // mediabunny's
    'UrlSource',
    // Ways round this list
    'NativeModules|TurboModuleRegistry|require(Optional)?NativeModule|eval',
  ].join('|')})$`,
  'i',
);

/** An XML namespace looks like an address, but is never requested. */
const ADDRESS = /\b(https?|wss?|ftp|rtsp):\/\/(?!www\.w3\.org\/)/i;

const packageOf = (specifier) => specifier.match(/^(@[^/]+\/)?[^/]+/)[0];

function waysToTheNetwork(source, name = 'sample.tsx') {
  const found = ts
    .preProcessFile(source, true, true)
    .importedFiles.map(({ fileName }) => fileName)
    .filter((path) => !/^(\.|@\/)/.test(path))
    .filter((path) => !OFFLINE_PACKAGES.includes(packageOf(path)) || /fetch|network|websocket/i.test(path));
  (function visit(node) {
    if (ts.isIdentifier(node) || ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node)) {
      if (NETWORK_NAMES.test(node.text) || ADDRESS.test(node.text)) found.push(node.text);
    }
    ts.forEachChild(node, visit);
  })(ts.createSourceFile(name, source, ts.ScriptTarget.Latest));
  return found;
}

test('the phone code has no way to the network', () => {
  const paths = readdirSync('src', { recursive: true })
    .filter((path) => /(?<!\.web|\.test|\.d)\.[jt]sx?$/.test(path))
    .map((path) => `src/${path}`);
  expect(paths.length).toBeGreaterThan(100);
  const found = ['index.ts', ...paths].flatMap((path) =>
    waysToTheNetwork(readFileSync(path, 'utf8'), path).map((way) => `${path}: ${way}`),
  );
  expect(found).toEqual([]);
});

// A native module starts with the app whether or not anything imports it.
test('no package is installed that is not on the list', () => {
  expect(Object.keys(dependencies).filter((name) => !OFFLINE_PACKAGES.includes(name))).toEqual([]);
});

test.each([
  'fetch(address)',
  "globalThis['fetch'](address)",
  'new XMLHttpRequest()',
  'new WebSocket(address)',
  "import { fetch as get } from 'expo/fetch'",
  "import axios from 'axios'",
  "const updates = require('expo-updates')",
  'File.downloadFileAsync(address, target)',
  'file.upload(address)',
  'Linking.openURL(address)',
  '<CameraView onBarcodeScanned={read} />',
  '<Image source={{ uri: `https://${host}/a.png` }} />',
  'const page = \'<img src="http://example.test/a.png">\'',
])('the check notices %s', (source) => {
  expect(waysToTheNetwork(source)).not.toEqual([]);
});
