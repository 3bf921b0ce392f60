// Writes the static site to dist/. It works at any path on any static host, and offline after one visit.
import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';

import { generateSW } from 'workbox-build';

import { firstDownload } from './firstDownload.mjs';
import { ADDRESSES } from './links.mjs';
import { expo } from './run.mjs';

const SCRIPTS = 'dist/_expo/static/js/web';
const read = (file) => readFileSync(file, 'utf8');

/** Metro writes the addresses of lazy chunks from the host's root. Each also gets its size, for `watchDownloads`. */
function makeChunksRelative() {
  const relative = (_, path) => `document.baseURI+"${path}#${statSync(`dist/${path}`).size}"`;
  for (const file of readdirSync(SCRIPTS)) {
    const code = read(`${SCRIPTS}/${file}`);
    writeFileSync(`${SCRIPTS}/${file}`, code.replace(/"\/(_expo\/static\/[^"]+)"/g, relative));
  }
}

const CATALOGUES = Object.fromEntries(
  readdirSync('src/i18n/locales').map((file) => [
    basename(file, '.json'),
    JSON.parse(read(`src/i18n/locales/${file}`)),
  ]),
);
const words = Object.fromEntries(
  Object.entries(CATALOGUES).map(([language, { common, error }]) => [
    language,
    { loading: common.loading, title: error.downloadTitle, text: error.download, retry: common.retry },
  ]),
);

function pageFor(route, exported) {
  const tags = /<script src="\/([^"]+)" defer><\/script>/g;
  const scripts = [...exported.matchAll(tags)].map((match) => match[1]);
  const links = [
    ['manifest', 'manifest.webmanifest'],
    ['icon', 'favicon.png'],
    ['apple-touch-icon', 'icon-192.png'],
  ];
  const code = `(${firstDownload})(${JSON.stringify({ route, scripts, links, words })})`.replaceAll('\r', '');
  const policy = [
    "default-src 'self'",
    `script-src 'self' 'sha256-${createHash('sha256').update(code).digest('base64')}'`,
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' blob: data:",
    "media-src 'self' blob:",
    "connect-src 'self' blob:",
    "base-uri 'self'",
    "object-src 'none'",
    "form-action 'none'",
  ];
  return exported
    .replace(tags, '')
    .replace(
      '<title>',
      () => `<meta http-equiv="Content-Security-Policy" content="${policy.join('; ')}" />\n    <title>`,
    )
    .replace('</body>', () => `<script>${code}</script>\n  </body>`);
}

/** A page for each link, so that a host needs no rewrite rule. */
function writePages() {
  const exported = read('dist/index.html');
  for (const route of ['', ...ADDRESSES]) {
    mkdirSync(`dist/${route}`, { recursive: true });
    writeFileSync(`dist/${route}/index.html`, pageFor(route, exported));
  }
}

function writeManifest() {
  const icons = [192, 512].map((px) => ({
    src: `icon-${px}.png`,
    sizes: `${px}x${px}`,
    type: 'image/png',
    purpose: 'any maskable',
  }));
  const { name } = CATALOGUES.en.app;
  const look = { display: 'standalone', background_color: '#F7F3EA', theme_color: '#F7F3EA' };
  writeFileSync(
    'dist/manifest.webmanifest',
    JSON.stringify({ name, short_name: 'Eye Kit', start_url: '.', scope: '.', icons, ...look }),
  );
}

if (!(await expo(`export --platform web --output-dir dist ${process.argv.slice(2).join(' ')}`))) process.exit();
rmSync('dist/metadata.json');
makeChunksRelative();
writePages();
writeManifest();
await generateSW({
  swDest: 'dist/sw.js',
  globDirectory: 'dist',
  globPatterns: ['**/*'],
  maximumFileSizeToCacheInBytes: 10e6,
  ignoreURLParametersMatching: [/./],
  navigateFallback: 'index.html',
  // Only the app's own links: other pages may share its folder.
  navigateFallbackAllowlist: [new RegExp(`/(${ADDRESSES.join('|')})(\\?|$)`, 'i')],
  inlineWorkboxRuntime: true,
  sourcemap: false,
  cleanupOutdatedCaches: true,
  clientsClaim: true,
});
