import { createRequire } from 'node:module';
import { runInThisContext } from 'node:vm';

import { build } from 'esbuild';

import { EVERY_ENGINE, expect, test } from './support/app.mjs';

const require = createRequire(import.meta.url);

async function bundle(options) {
  const entryPoints = ['e2e/support/painters/drawings.js'];
  const { outputFiles } = await build({ entryPoints, bundle: true, write: false, globalName: 'drawings', ...options });
  return outputFiles[0].text;
}

async function paintedBySkia() {
  globalThis.CanvasKit = await require('canvaskit-wasm/bin/full/canvaskit')();
  const skia = { path: require.resolve('./support/painters/skia.js') };
  const setup = ({ onResolve }) => onResolve({ filter: /^@shopify\/react-native-skia$/ }, () => skia);
  const code = await bundle({ plugins: [{ name: 'skia', setup }] });
  return runInThisContext(`${code};drawings`)
    .paintAll()
    .map(({ name, pixels }) => {
      const [width, height] = [pixels.width(), pixels.height()];
      const [RGBA_8888, UNPREMULTIPLIED] = [4, 3];
      const rgba = pixels.readPixels(0, 0, { width, height, colorType: RGBA_8888, alphaType: UNPREMULTIPLIED });
      return { name, rgba };
    });
}

async function paintedByCanvas(page) {
  await page.addInitScript(
    `${await bundle({ resolveExtensions: ['.web.ts', '.ts', '.js'] })};window.drawings = drawings`,
  );
  await page.goto('/');
  const pictures = await page.evaluate(() =>
    window.drawings.paintAll().map(({ pixels }) => {
      const context = new OffscreenCanvas(pixels.width, pixels.height).getContext('2d');
      context.drawImage(pixels, 0, 0);
      const { data } = context.getImageData(0, 0, pixels.width, pixels.height);
      return new Uint8Array(data.buffer).toBase64();
    }),
  );
  return pictures.map((bytes) => Buffer.from(bytes, 'base64'));
}

/** Out of 255, with each colour weighed by its alpha: the mean over painted pixels, and the share that are far apart. */
function difference(a, b) {
  let [painted, sum, far] = [0, 0, 0];
  for (let at = 0; at < a.length; at += 4) {
    if (a[at + 3] === 0 && b[at + 3] === 0) continue;
    const shown = (rgba, channel) => (channel === 3 ? rgba[at + 3] : (rgba[at + channel] * rgba[at + 3]) / 255);
    const gap = Math.max(...[0, 1, 2, 3].map((channel) => Math.abs(shown(a, channel) - shown(b, channel))));
    painted++;
    sum += gap;
    if (gap > 96) far++;
  }
  return { painted, mean: sum / painted, far: far / painted };
}

test(
  'Skia and the 2D canvas paint the same pixels, but for the smoothing of edges',
  EVERY_ENGINE,
  async ({ page, browserName }) => {
    const [onPhone, inBrowser] = [await paintedBySkia(), await paintedByCanvas(page)];
    onPhone.forEach(({ name, rgba }, index) => {
      expect(inBrowser[index].length, name).toBe(rgba.length);
      const { painted, mean, far } = difference(rgba, inBrowser[index]);
      expect.soft(painted, name).toBeGreaterThan(10_000);
      // Chromium's canvas is Skia too, and differs only by rounding, which adds up over a face's many layers.
      const most = browserName !== 'chromium' ? 3.5 : name.includes('patient') ? 2 : 1;
      expect.soft(mean, name).toBeLessThan(most);
      expect.soft(far, name).toBeLessThan(0.003);
    });
  },
);
