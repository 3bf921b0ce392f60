import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The path in the environment variable `setting`, or else the first of `names` on PATH. */
export function findProgram(setting, names) {
  const onPath = process.env.PATH.split(delimiter).flatMap((folder) => names.map((name) => join(folder, name)));
  const found = process.env[setting] ?? onPath.find(existsSync);
  if (!found)
    throw new Error(`The browser tests need ${names[0]}. Put it on PATH, or set ${setting} to its full path.`);
  return found;
}

/** This list replaces Playwright's own, so it repeats those of its entries that matter here. */
const FEATURES_OFF = [
  // The address bar's pop-ups are web pages, which cost every new window a second of CPU time.
  ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'SpareRendererForSitePerProcess'],
  // They would go to the network.
  ...['AimEnabled', 'HttpsUpgrades', 'HttpsFirstBalancedModeAutoEnable', 'LensOverlay', 'MediaRouter'],
  ...['NetworkTimeServiceQuerying', 'OptimizationHints', 'PreconnectToSearch'],
  // They would drop input or refuse full screen.
  ...['PaintHolding', 'SuppressFullscreenFromUnfocusedView'],
  'DestroyProfileOnBrowserClose',
];

/** Playwright's launch options for this machine's Chromium, with any further flags. */
export const launchOptions = (...args) => ({
  executablePath: findProgram('CHROMIUM', ['chromium', 'chromium-browser', 'google-chrome']),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--disable-background-networking',
    `--disable-features=${FEATURES_OFF}`,
    ...args,
  ],
});
