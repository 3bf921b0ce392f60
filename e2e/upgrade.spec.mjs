// A browser's store of format 1, whose rows are in localStorage, opens whole and stays locked whatever happens.
import { cpSync } from 'node:fs';

import { readSample } from '../test/support/sample.js';
import { button, expect, radio, test } from './support/app.mjs';
import { haltAt, startBrowser } from './support/profile.mjs';
import { installFormat1, storage } from './support/storage.mjs';

const { rows, files } = readSample('format-1');
Object.assign(rows['eyekit/settings'].data, { pxPerMm: null });
files['charts/draft-L.json'] = readSample('format-1-phone').files['charts/draft-L.json'];

const installLocked = (page) => installFormat1(page, { rows, files: { ...files, lock: Buffer.from('a2V5') } });
const localKeys = (page) => page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('eyekit/')));

async function expectLocked(page) {
  await expect(button(page, 'Unlock')).toBeVisible();
  expect(await page.content()).not.toContain('Case A');
}

async function expectMoved(page) {
  await expectLocked(page);
  expect(await storage(page)).toEqual({
    rows: Object.fromEntries(
      Object.entries(rows).map(([key, row]) => [key.slice('eyekit/'.length), JSON.stringify(row)]),
    ),
    files: [...Object.keys(files), 'lock'].sort(),
  });
  expect(await localKeys(page)).toEqual([]);
}

test('a kill at any step of the move loses nothing', async ({ baseURL }, info) => {
  test.slow();
  const old = await startBrowser(info.outputPath('old'), baseURL);
  await installLocked(old.page);
  await old.context.close();

  const steps = [
    ['IDBDatabase.createObjectStore', 2],
    ['IDBObjectStore.put', 1],
    ['IDBObjectStore.put', Object.keys(rows).length + 1],
    ['Storage.removeItem', 1],
    ['Storage.setItem', 1],
  ];
  for (const [index, [method, count]] of steps.entries()) {
    await test.step(`${method}, call ${count}`, async () => {
      const folder = info.outputPath(`profile-${index}`);
      cpSync(info.outputPath('old'), folder, { recursive: true });
      const { page, kill } = await startBrowser(folder, baseURL);
      await page.addInitScript(haltAt, { method, count });
      await Promise.all([page.waitForEvent('dialog'), page.goto('/recordings', { waitUntil: 'commit' })]);
      await kill();

      const next = await startBrowser(folder, baseURL);
      await next.page.goto('/recordings');
      await expectMoved(next.page);
      await next.context.close();
    });
  }
});

test('rows whose removal from localStorage never reached the disk do not come back', async ({ page }) => {
  await installFormat1(page, { rows, files });
  const before = await page.evaluate(() => ({ ...localStorage }));
  await page.goto('/lessons');
  await button(page, /^Morning class/).click();
  await button(page, 'Delete lesson').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await button(page, 'New lesson').waitFor();

  await page.evaluate((old) => (localStorage.clear(), Object.assign(localStorage, old), null), before);
  await page.reload();
  await button(page, 'New lesson').waitFor();
  expect([(await storage(page, 'lesson/')).rows, await localKeys(page)]).toEqual([{}, []]);
});

test('on a full disk the rows are read where they are, and moved once there is room', async ({ page }) => {
  await page.addInitScript(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...given) {
      if (sessionStorage.full) throw new DOMException('Full', 'QuotaExceededError');
      return put.apply(this, given);
    };
  });
  await installLocked(page);
  await page.evaluate(() => (sessionStorage.full = 'yes'));
  await page.goto('/recordings');
  await expectLocked(page);
  await page.goto('/lessons');
  await expect(button(page, /^Morning class/)).toBeVisible();
  await page.goto('/settings');
  await expect(radio(page, 'Inches')).toBeChecked();
  await radio(page, 'Centimetres').click();
  await expect(page.getByRole('alert').filter({ hasText: /could not be saved/ })).toBeVisible();
  await radio(page, 'Inches').click();
  expect(await localKeys(page)).toHaveLength(Object.keys(rows).length);

  await page.evaluate(() => delete sessionStorage.full);
  await button(page, 'Try again').click();
  await expect.poll(() => localKeys(page)).toEqual([]);
  await expect.poll(async () => Object.keys((await storage(page)).rows)).toHaveLength(Object.keys(rows).length);
  await page.goto('/recordings');
  await expectLocked(page);
});

test('it waits for a tab of the older version, takes what that stored last, and two tabs move it once', async ({
  page,
  context,
}) => {
  const old = await context.newPage();
  await installLocked(old);
  const [lesson] = Object.keys(rows).filter((key) => key.includes('lesson/'));
  await old.evaluate(async (key) => {
    window.late = localStorage.getItem(key);
    localStorage.removeItem(key);
    await new Promise(
      (resolve) => (indexedDB.open('eyekit', 1).onsuccess = ({ target }) => resolve((window.held = target.result))),
    );
  }, lesson);

  const other = await context.newPage();
  await page.goto('/recordings');
  await expect(page.getByRole('heading', { name: "Close the app's other tabs" })).toBeVisible();
  await other.goto('/recordings');
  await old.evaluate((key) => localStorage.setItem(key, window.late), lesson);
  await old.close();
  for (const tab of [page, other]) await expectMoved(tab);
});
