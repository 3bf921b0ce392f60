// What the app has said is saved, or deleted, stays so when a real browser is killed that instant.
import { cpSync } from 'node:fs';

import { FIRST } from '../test/support/amslerCells.mjs';
import { draw, PX_PER_MM, save } from './support/amsler.mjs';
import { button, expect, field, open, radio, test } from './support/app.mjs';
import { chooseFiles } from './support/importFiles.mjs';
import { haltAt, startBrowser } from './support/profile.mjs';
import { openWithSample } from './support/screens.mjs';
import { storage, stored, storedRows } from './support/storage.mjs';

const LABEL = 'Name or ID (optional)';
const dialog = (page) => page.getByRole('dialog');

async function saveDialog(page) {
  await button(dialog(page), 'Save').click();
  await expect(dialog(page)).toBeHidden();
}

/** Each is the link to start from, what the user does, and what must be there afterwards. */
const SAVES = [
  [
    'a setting',
    '/settings',
    async (page) => {
      await radio(page, 'Inches').click();
      await expect.poll(() => stored(page, 'settings')).toMatchObject({ distanceUnit: 'in' });
    },
    async (page) => expect(await stored(page, 'settings')).toMatchObject({ distanceUnit: 'in' }),
  ],
  [
    'a lesson',
    '/lessons',
    async (page) => {
      await button(page, 'New lesson').click();
      await field(page, 'Lesson name').fill('Morning');
      await button(page, 'Save').click();
      await button(page, 'Add a step').waitFor();
    },
    async (page) => expect(await storedRows(page, 'lesson/')).toMatchObject([{ name: 'Morning' }]),
  ],
  [
    'a chart, a set-up and a draft',
    '/amsler',
    async (page) => {
      await radio(page, 'Left eye').click();
      await button(page, 'Draw').click();
      await draw(page, FIRST);
      await save(page, 'Case B');
      await expect.poll(() => stored(page, 'draft/draft-L')).toBeUndefined();
      await draw(page, { strokes: FIRST.strokes.slice(0, 1) });
      await expect.poll(() => stored(page, 'draft/draft-L')).toBeDefined();
    },
    async (page) => {
      expect(await storedRows(page, 'chart/')).toMatchObject([{ label: 'Case B' }]);
      expect((await stored(page, 'preset/amsler')).preset.eye).toBe('L');
      expect((await storage(page, 'charts/')).files).toHaveLength(3);
    },
  ],
  [
    'an import',
    '/recordings?section=legacy',
    async (page) => {
      await chooseFiles(page, 'Import', {
        name: 'notes.txt',
        mimeType: 'text/plain',
        buffer: Buffer.alloc(1e5, 'a\n'),
      });
      await button(page, /^notes,/).waitFor();
    },
    async (page) => {
      await page.goto('/recordings?section=legacy');
      await button(page, /^notes,/).click();
      await expect(page.getByText(/^a\sa\sa\s/).first()).toBeVisible();
    },
  ],
  [
    'a recording and its label',
    '/reflex',
    async (page) => {
      await button(page, 'Record').click();
      await page.getByRole('timer').waitFor();
      await button(page, 'Stop recording').click();
      await field(page, LABEL).fill('Case A');
      await saveDialog(page);
    },
    async (page) => {
      const [{ label, fileUri }] = await storedRows(page, 'recording/');
      expect([label, (await storage(page, 'videos/')).files]).toEqual(['Case A', [fileUri]]);
    },
  ],
  [
    'a rename',
    '/recordings',
    async (page) => {
      await button(page, /^Case A,/).click();
      await button(page, 'Rename').click();
      await field(page, LABEL).fill('Case C');
      await saveDialog(page);
    },
    async (page) => expect(await storedRows(page, 'recording/')).toMatchObject([{ label: 'Case C' }]),
  ],
  [
    'a deletion',
    '/recordings',
    async (page) => {
      await button(page, /^Case C,/).click();
      await button(page, 'Delete').click();
      await button(dialog(page), 'Delete').click();
      await page.getByText(/No recordings yet/).waitFor();
    },
    async (page) => expect(JSON.stringify(await storage(page))).not.toMatch(/recording\/|videos\/|logs\/|thumbnails\//),
  ],
];

test('each kind of save outlasts a kill', async ({ baseURL }, info) => {
  test.slow();
  const start = () => startBrowser(info.outputPath('profile'), baseURL);
  let browser = await start();
  await open(browser.page, '/', { pxPerMm: PX_PER_MM, lockOffered: true });
  await button(browser.page, 'Settings').waitFor();
  for (const [name, link, act, check] of SAVES) {
    await test.step(name, async () => {
      await browser.page.goto(link);
      await act(browser.page);
      await browser.kill();
      browser = await start();
      await browser.page.goto('/');
      await check(browser.page);
    });
  }
  await browser.context.close();
});

test('nothing comes back after a kill at any step of Delete all data, or just after it', async ({ baseURL }, info) => {
  test.slow();
  const seeded = await startBrowser(info.outputPath('seeded'), baseURL);
  await openWithSample(seeded.page);
  await expect.poll(() => storedRows(seeded.page, 'recording/')).toHaveLength(2);
  await seeded.context.close();

  // The first write notes that a deletion has begun. The last round finds no write left to halt at.
  let count = 2;
  for (let halted = true; halted; count++) {
    const folder = info.outputPath(`profile-${count}`);
    cpSync(info.outputPath('seeded'), folder, { recursive: true });
    const { page, kill } = await startBrowser(folder, baseURL);
    await page.goto('/settings');
    await button(page, 'Delete all data').click();
    await field(page, 'Type DELETE to confirm').fill('DELETE');
    await page.evaluate(haltAt, { method: 'IDBDatabase.transaction', argument: 'readwrite', count });
    const ended = Promise.any([page.waitForEvent('dialog'), button(page, 'I understand').waitFor()]);
    button(page, 'Delete everything')
      .click()
      .catch(() => {});
    halted = Boolean(await ended);
    await kill();

    const next = await startBrowser(folder, baseURL);
    await next.page.goto('/recordings');
    await expect(button(next.page, 'I understand')).toBeVisible();
    expect(await storage(next.page)).toEqual({ rows: {}, files: [] });
    expect(await next.page.evaluate(() => JSON.stringify(localStorage))).not.toContain('eyekit/');
    await next.context.close();
  }
  expect(count).toBeGreaterThan(5);
});
