// Takes the pictures in docs/pictures from the production build. The camera films a drawn eye.
import { mkdirSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { cameraFlags, giveTorch, writeCameraFile } from '../e2e/support/drawnCamera.mjs';
import { openWithSample, tour, WITH_CAMERA } from '../e2e/support/screens.mjs';
import { launchOptions } from './chromium.mjs';
import { serve } from './serve.mjs';

const PICTURES = {
  overview: ['home', 'optokinetic', 'patient', 'amsler'],
  stimuli: ['calibration', 'saccade', 'stage', 'gauge'],
  observing: ['reflex', 'estimate', 'charts', 'compare'],
  learning: ['learn', 'sign', 'case', 'lesson'],
};
const PHONE = { viewport: { width: 360, height: 780 }, deviceScaleFactor: 1.25 };

const CAMERA = '.cache/eye.y4m';

mkdirSync('.cache', { recursive: true });
writeCameraFile(CAMERA, { width: 720, height: 720, iris: { cx: 360, cy: 360, r: 120 } });
const { server, url } = await serve();
const browser = await chromium.launch(launchOptions(...cameraFlags(CAMERA)));
const page = await browser.newPage({
  ...PHONE,
  baseURL: url,
  hasTouch: true,
  locale: 'en-GB',
  permissions: WITH_CAMERA.permissions,
});
await giveTorch(page);
await openWithSample(page);

const shots = {};
for await (const name of tour(page, { names: Object.values(PICTURES).flat() })) {
  await page.waitForTimeout(800);
  shots[name] = (await page.screenshot()).toString('base64');
}

const sheet = await browser.newPage({ ...PHONE, viewport: { width: 1600, height: 800 } });
for (const [file, names] of Object.entries(PICTURES)) {
  const images = names.map(
    (name) =>
      `<img src="data:image/png;base64,${shots[name]}" style="width:360px;border:1px solid #857C6C;border-radius:12px">`,
  );
  await sheet.setContent(`<div style="display:inline-flex;gap:16px">${images.join('')}</div>`);
  await sheet.locator('div').screenshot({ path: `docs/pictures/${file}.png`, omitBackground: true });
}
await browser.close();
server.close();
