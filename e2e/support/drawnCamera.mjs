// Cameras that show a drawn eye.
import { writeFileSync } from 'node:fs';

import { PNG } from 'pngjs';
import { require } from 'tsx/cjs/api';

// It is written for Jest, which Node cannot load as it is.
const { drawEye } = require('../../test/support/drawnEye.js', import.meta.url);

/** The flags that make the file at `path` the browser's only camera. */
export const cameraFlags = (path) => [
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${path}`,
];

/** Writes a drawn eye as a one-frame Y4M video: BT.601, with colour at half the resolution. */
export function writeCameraFile(path, eye) {
  const { width, height, rgba } = drawEye(eye);
  const count = width * height;
  const planes = Buffer.alloc(1.5 * count);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const at = y * width + x;
      const [r, g, b] = [rgba[4 * at], rgba[4 * at + 1], rgba[4 * at + 2]];
      planes[at] = 16.5 + 0.257 * r + 0.504 * g + 0.098 * b;
      if (x % 2 || y % 2) continue;
      const colourAt = count + (y * width) / 4 + x / 2;
      planes[colourAt] = 128.5 - 0.148 * r - 0.291 * g + 0.439 * b;
      planes[colourAt + count / 4] = 128.5 + 0.439 * r - 0.368 * g - 0.071 * b;
    }
  }
  const header = `YUV4MPEG2 W${width} H${height} F5:1 Ip A1:1 C420jpeg\nFRAME\n`;
  writeFileSync(path, Buffer.concat([Buffer.from(header), planes]));
}

/** Only Chromium can film a file. In any engine, this makes the camera a canvas that shows a drawn eye. */
export function filmEye(page, eye) {
  const { width, height, rgba } = drawEye(eye);
  const png = PNG.sync.write({ width, height, data: Buffer.from(rgba) }, { filterType: 1, deflateLevel: 1 });
  return page.addInitScript(
    (src) => {
      MediaDevices.prototype.getUserMedia = async () => {
        const image = Object.assign(new Image(), { src });
        await image.decode();
        const canvas = Object.assign(document.createElement('canvas'), { width: image.width, height: image.height });
        const context = canvas.getContext('2d');
        const stream = canvas.captureStream();
        // A stream gets a frame only when its canvas is drawn on.
        setInterval(() => stream.active && context.drawImage(image, 0, 0), 200);
        return stream;
      };
    },
    `data:image/png;base64,${png.toString('base64')}`,
  );
}

/**
 * The fake camera has no torch. With this it has one, whose changes are listed in `window.torch` as `{ on, atMs }`.
 * `window.isTorchLit()` also knows that closing the camera puts it out.
 */
export const giveTorch = (page) =>
  page.addInitScript(() => {
    const lit = new Set();
    window.torch = [];
    window.isTorchLit = () => [...lit].some((track) => track.readyState === 'live');
    MediaStreamTrack.prototype.getCapabilities = () => ({ torch: true });
    MediaStreamTrack.prototype.applyConstraints = async function ({ advanced: [{ torch: on }] }) {
      lit[on ? 'add' : 'delete'](this);
      if (on !== (window.torch.at(-1)?.on ?? false)) window.torch.push({ on, atMs: performance.now() });
    };
  });
