// Recording, and reading the player and what it exports.
import { execFileSync } from 'node:child_process';

import { film } from '../../test/support/films.mjs';
import { recordingOf } from '../../test/support/numberedFilm.mjs';
import { button, expect, field, open, radio, tap } from './app.mjs';
import { installFormat1 } from './storage.mjs';

export const ffprobe = (path) =>
  JSON.parse(execFileSync('ffprobe', ['-v', 'error', '-of', 'json', '-show_format', '-show_streams', path]));

export const videoState = (page) =>
  page
    .locator('video')
    .filter({ visible: true })
    .evaluate(({ currentTime, paused, seeking, playbackRate, duration }) => ({
      currentTime,
      paused,
      seeking,
      playbackRate,
      duration,
    }));

export const videoLoaded = (page) =>
  expect.poll(() => page.locator('video').evaluate((video) => video.readyState)).toBeGreaterThan(1);

/** From a legacy video's player, or for a `recording` from its own. It ends there too. */
export async function exported(page, { recording = false } = {}) {
  await button(page, 'Export').click();
  if (recording) await radio(page, 'Original').click();
  const download = page.waitForEvent('download');
  await button(recording ? page : page.getByRole('dialog'), 'Export').click();
  await download;
  if (recording) await button(page, 'Back').click();
  return download;
}

/** WebKitGTK's recorder gives no bytes. This one gives an MP4 of 12 s, a little at first and the rest when it stops. */
export function replaceRecorder(page) {
  const sources = '-f lavfi -i testsrc=d=12:s=160x120:r=30 -f lavfi -i sine=d=12';
  const { buffer } = film('take.mp4', `${sources} -pix_fmt yuv420p -preset ultrafast -g 15 -movflags faststart`);
  return page.addInitScript((base64) => {
    const file = new Blob([Uint8Array.from(atob(base64), (character) => character.charCodeAt(0))]);
    window.MediaRecorder = class {
      static isTypeSupported = (type) => type.startsWith('video/mp4');
      start() {
        setTimeout(() => this.ondataavailable({ data: file.slice(0, 1000) }));
      }
      stop() {
        this.stop = () => {};
        this.ondataavailable({ data: file.slice(1000) });
        setTimeout(() => this.onstop());
      }
    };
  }, buffer.toString('base64'));
}

function secondsIn(text) {
  const [, minutes, seconds] = text.match(/(\d+):(\d\d)/);
  return 60 * minutes + Number(seconds);
}

/** Records the drum, moving left, for at least this many seconds, and saves it as "Case A". */
export async function recordDrum(page, seconds) {
  await open(page, '/optokinetic?direction=L', { pxPerMm: 5, lockOffered: true });
  await page.getByRole('switch', { name: 'Record from the start' }).click();
  await button(page, 'Start').click();
  const mark = page.getByLabel(/^Recording, \d+:\d\d/).first();
  const shownS = async () => secondsIn(await mark.evaluate((element) => element.getAttribute('aria-label')));
  await expect.poll(shownS, { timeout: 60_000, intervals: [500] }).toBeGreaterThanOrEqual(seconds);
  await tap(page, 195, 422);
  await button(page, 'Stop recording').click();
  await field(page, 'Name or ID (optional)').fill('Case A');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Stores a film as a recording, as `recordingOf` describes it, before the app is first opened. Resolves to its row. */
export async function storeFilm(page, film, facts) {
  const { item, files } = recordingOf(film, facts);
  await installFormat1(page, { rows: { [`eyekit/recording/${item.id}`]: { format: 1, data: item } }, files });
  return item;
}
