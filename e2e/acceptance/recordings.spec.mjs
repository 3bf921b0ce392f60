import { launchOptions } from '../../scripts/chromium.mjs';
import { button, EVERY_ENGINE, expect, radio, test } from '../support/app.mjs';
import { storage } from '../support/storage.mjs';
import { exported, ffprobe, recordDrum, replaceRecorder, videoLoaded, videoState } from '../support/video.mjs';

test.use({ launchOptions: launchOptions('--use-fake-device-for-media-stream'), permissions: ['camera', 'microphone'] });

test(
  'check 10, recordings: 10 s of the drum as "Case A" is listed, plays, and is deleted with its file',
  EVERY_ENGINE,
  async ({ page, browserName }) => {
    if (browserName === 'webkit') await replaceRecorder(page);
    await recordDrum(page, 10);

    await page.goto('/recordings');
    await expect(page.getByText(/may clear stored data/)).toBeVisible();
    await button(page, /^Case A, .*Optokinetic · 0:\d\d/).click();
    await videoLoaded(page);
    await radio(page, '½×').click();
    await button(page, 'Play').click();
    await expect.poll(async () => (await videoState(page)).currentTime).toBeGreaterThan(0.3);
    expect(await videoState(page)).toMatchObject({ paused: false, playbackRate: 0.5 });

    const picture = () => page.locator('video').filter({ visible: true }).screenshot();
    async function seek(atS) {
      await page.getByRole('slider', { name: 'Position' }).fill(String(atS));
      // It stops late in the frame, and a busy machine records long frames.
      await expect.poll(async () => Math.abs((await videoState(page)).currentTime - atS)).toBeLessThan(1);
      await expect.poll(() => videoState(page)).toMatchObject({ paused: true, seeking: false });
    }
    await seek(2);
    const early = await picture();
    await seek(7);
    await expect.poll(async () => early.equals(await picture())).toBe(false);

    // Stripes that went to the person's left go right as the examiner sees them. A step may cross the pattern's repeat.
    const stripesX = async () => (await page.getByTestId('stimulus').boundingBox()).x;
    const steps = [];
    for (let frame = 0; frame < 3; frame++) {
      const before = await stripesX();
      await button(page, 'Next frame').click();
      await expect.poll(stripesX).not.toBe(before);
      steps.push((await stripesX()) - before);
    }
    expect(steps.filter((px) => px > 0).length).toBeGreaterThanOrEqual(2);

    const download = await exported(page, { recording: true });
    expect(download.suggestedFilename()).toMatch(/^optokinetic-\d{4}-\d\d-\d\d-\d{4}\.(mp4|webm)$/);
    const { format, streams } = ffprobe(await download.path());
    expect(streams.map((stream) => stream.codec_type).sort()).toEqual(['audio', 'video']);
    expect(Number(format.duration)).toBeGreaterThan(9);
    expect((await videoState(page)).duration).toBeCloseTo(Number(format.duration), 0);

    expect((await storage(page)).files).toContainEqual(expect.stringMatching(/^videos\//));
    await button(page, 'Delete').click();
    await button(page.getByRole('dialog'), 'Delete').click();
    await expect(page.getByText(/No recordings yet/)).toBeVisible();
    await expect.poll(async () => (await storage(page)).files).toEqual([]);
    await page.reload();
    await expect(page.getByText(/No recordings yet/)).toBeVisible();
  },
);
