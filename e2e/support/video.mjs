// Recording, and reading the player and what it exports.
import { execFileSync } from 'node:child_process';

import { film } from '../../test/support/films.mjs';
import { button, expect, field, open, tap } from './app.mjs';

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

export async function exported(page) {
  await button(page, 'Export').click();
  const download = page.waitForEvent('download');
  await button(page.getByRole('dialog'), 'Export').click();
  return download;
}

/** WebKitGTK's recorder gives no bytes. This one gives what Safari's does, fragments of MP4, half a second at a time. */
export function replaceRecorder(page) {
  const { buffer } = film(
    'pieces.mp4',
    '-f lavfi -i testsrc=d=60:s=160x120:r=30 -f lavfi -i sine=d=60 -pix_fmt yuv420p -c:v libx264 -preset ultrafast ' +
      '-g 15 -c:a aac -b:a 24k -movflags frag_keyframe+empty_moov+default_base_moof+skip_trailer',
  );
  const ends = [...buffer.toString('latin1').matchAll(/moof/g)].slice(1).map(({ index }) => index - 4);
  return page.addInitScript(
    ([base64, pieceEnds]) => {
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      window.MediaRecorder = class {
        static isTypeSupported = (type) => type.startsWith('video/mp4') && !type.includes('opus');
        start() {
          const startedMs = performance.now();
          let sent = 0;
          this.give = () => {
            const end = pieceEnds[Math.floor((performance.now() - startedMs) / 500)] ?? bytes.length;
            this.ondataavailable({ data: new Blob([bytes.slice(sent, end)]) });
            sent = end;
          };
          this.timer = setInterval(this.give, 500);
        }
        stop() {
          if (!this.timer) return;
          this.timer = clearInterval(this.timer);
          this.give();
          setTimeout(() => this.onstop());
        }
      };
    },
    [buffer.toString('base64'), ends],
  );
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
