import { readFileSync } from 'node:fs';

import { button, expect, open, radio, test } from './support/app.mjs';
import { exported, ffmpeg, videoState } from './support/video.mjs';

test('a legacy video with no duration in it is imported once, plays, zooms, and is exported byte for byte', async ({
  page,
}) => {
  const buffer = ffmpeg('-f lavfi -i testsrc=d=3:s=160x120:r=10 -c:v libvpx -live 1 -f webm -');
  const record = { id: 'r1', kind: 'video', label: '<b>Old</b>', fileUri: '/old/a.webm', createdAt: '2021-02-03' };
  const chosen = [
    { name: 'a.webm', mimeType: 'video/webm', buffer },
    { name: 'index.json', mimeType: 'application/json', buffer: Buffer.from(JSON.stringify([record])) },
  ];
  await page.addInitScript(() => (navigator.storage.persist = async () => true));
  await open(page, '/recordings');
  await radio(page, 'Legacy records').click();
  for (const report of ['Imported: 1. Already here: 0.', 'Imported: 0. Already here: 1.']) {
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Import').click();
    await (await chooser).setFiles(chosen);
    await expect(page.getByText(report)).toBeVisible();
    await page.reload();
  }
  const row = button(page, /^<b>Old<\/b>, .*2021/);
  await expect(row).toBeVisible();
  await expect(page.getByText(/may clear stored data/)).toBeHidden();
  await row.click();
  await expect(page.getByText(/^0.00 of (2.9|3.0) s/)).toBeVisible();
  await expect.poll(() => videoState(page)).toMatchObject({ currentTime: 0, seeking: false });

  const video = page.locator('video');
  const { x, y, width, height } = await video.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (const gap of [20, 30, 45, 60, 80, 100, 120]) {
    const touchPoints = [-1, 1].map((side, id) => ({ id, x: x + width / 2 + side * gap, y: y + height / 3 }));
    await session.send('Input.dispatchTouchEvent', { type: gap === 20 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(async () => (await video.boundingBox()).width / width).toBeGreaterThan(1.5);
  await expect(button(page, 'Zoom out')).toBeVisible();

  const download = await exported(page);
  expect(download.suggestedFilename()).toBe('legacy-video-2021-02-03-1200.webm');
  expect(readFileSync(await download.path()).equals(buffer)).toBe(true);
});
