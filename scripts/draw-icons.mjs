// Draws the icons and the splash from the app's own emblem. Run it after `npm run build:web`.
import { writeFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';
import { PNG } from 'pngjs';

import { launchOptions } from './chromium.mjs';
import { serve } from './serve.mjs';

/** `share` is the part of the side that the emblem spans. An adaptive icon may be cropped to 61%, a web one to 80%. */
const PICTURES = [
  { name: 'assets/icon', sidePx: 1024, share: 0.8, opaque: true },
  { name: 'assets/icon-dark', sidePx: 1024, share: 0.8, opaque: true, colorScheme: 'dark' },
  { name: 'assets/adaptive-icon', sidePx: 1024, share: 0.56 },
  { name: 'assets/splash', sidePx: 1024, share: 1 },
  { name: 'assets/splash-dark', sidePx: 1024, share: 1, colorScheme: 'dark' },
  { name: 'public/favicon', sidePx: 96, share: 1, opaque: true },
  { name: 'public/icon-192', sidePx: 192, share: 0.76, opaque: true },
  { name: 'public/icon-512', sidePx: 512, share: 0.76, opaque: true },
];

const { server, url } = await serve();
const browser = await chromium.launch(launchOptions());

for (const { name, sidePx, share, opaque, colorScheme = 'light' } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: sidePx, height: sidePx }, colorScheme });
  // The first-run notice of the built app starts with the emblem, in the scheme's colours.
  await page.goto(url);
  const emblem = page.locator('svg').first();
  await emblem.evaluate(
    (svg, [spanPx, keepPaper]) => {
      svg.style.cssText = `position: fixed; inset: 0; margin: auto; width: ${spanPx}px; height: ${spanPx}px`;
      // A hairline is lost at the size of a home screen.
      svg.firstElementChild.setAttribute('stroke-width', 2.25);
      document.body.replaceChildren(svg);
      document.documentElement.style.colorScheme = 'light';
      if (!keepPaper) document.body.style.background = 'none';
    },
    [sidePx * share, opaque],
  );
  const picture = PNG.sync.read(await page.screenshot({ omitBackground: !opaque }));
  // The App Store refuses an icon that has an alpha channel.
  await writeFile(`${name}.png`, PNG.sync.write(picture, { colorType: opaque ? 2 : 6 }));
  await page.close();
}

await browser.close();
server.close();
