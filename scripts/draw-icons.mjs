// Draws the icons and the splash in assets/ from the app's own emblem. Run it after `npm run build:web`.
import { writeFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';
import { PNG } from 'pngjs';

import { launchOptions } from './chromium.mjs';
import { serve } from './serve.mjs';

/** `share` is the part of the side that the emblem spans. Android may crop an adaptive icon to a circle of 61%. */
const PICTURES = [
  { name: 'icon', sidePx: 1024, share: 0.8, opaque: true },
  { name: 'icon-dark', sidePx: 1024, share: 0.8, opaque: true, colorScheme: 'dark' },
  { name: 'adaptive-icon', sidePx: 1024, share: 0.56 },
  { name: 'splash', sidePx: 1024, share: 1 },
  { name: 'splash-dark', sidePx: 1024, share: 1, colorScheme: 'dark' },
  { name: 'favicon', sidePx: 96, share: 1, opaque: true },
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
  await writeFile(`assets/${name}.png`, PNG.sync.write(picture, { colorType: opaque ? 2 : 6 }));
  await page.close();
}

await browser.close();
server.close();
