import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { runOnPhoneCode } from '../test/support/phoneBundle.mjs';
import sample from '../test/support/sample.js';
import standard from '../test/support/standardTools.js';
import { button, EVERY_ENGINE, expect, field, open, radio, test } from './support/app.mjs';
import { chooseFiles } from './support/importFiles.mjs';
import { haltAt, startBrowser } from './support/profile.mjs';
import { openWithSample } from './support/screens.mjs';
import { storage, stored } from './support/storage.mjs';

const SAMPLE_FILE = resolve('test/samples/backup-1/backup.eyekit');
const SAMPLE_CODE = readFileSync('test/samples/backup-1/code.txt', 'utf8');
const PHONE_CODE = '0A1B2C3D4E5F60718293A4B5C6D7E8F9';

async function openFile(page, file, code) {
  await chooseFiles(page, 'Choose a file', file);
  await field(page, 'Code').fill(code);
  await button(page, 'Open').click();
}

async function restore(page, file, code) {
  await openFile(page, file, code);
  await button(page, 'Restore').click();
  await expect(page.getByText(/^Restored\./)).toBeVisible();
}

/** On the backup screen, for the first time. Resolves to the code. */
async function confirmCode(page) {
  const code = await page.getByTestId('backup-code').textContent();
  await button(page, 'I have kept the code').click();
  await field(page, 'Code').fill(code);
  await button(page, 'Confirm').click();
  return code.replace(/\s/g, '');
}

async function download(page) {
  const arriving = page.waitForEvent('download');
  await button(page, 'Download').click();
  return (await arriving).path();
}

/** A backup's entries as standard tools see them, less the one that holds the time. */
function entriesOf(path, code) {
  const { 'backup.json': _, ...entries } = standard.unpack(readFileSync(path), code);
  return Object.fromEntries(Object.entries(entries).map(([name, bytes]) => [name, bytes.toString('latin1')]));
}

test('a backup goes from a browser through the phone code to another browser unchanged, and replays', async ({
  page,
  browser,
  baseURL,
}, testInfo) => {
  await openWithSample(page, { distanceUnit: 'in' });
  // Larger than a record, and than what a browser stores at once.
  const large = Buffer.alloc(9_500_000, 'not a pattern of any round length');
  await page.goto('/recordings?section=legacy');
  await chooseFiles(page, 'Import', { name: 'large.mp4', mimeType: 'video/mp4', buffer: large });
  await expect(page.getByText(/^Imported: 1/)).toBeVisible();
  await button(page, 'Back up').click();
  const code = await confirmCode(page);
  const first = await download(page);
  await button(page, 'Yes, it is there').click();
  await expect(page.getByText(/^Last backup/).last()).toBeVisible();
  const { rows } = await storage(page, '');
  await page.reload();
  await expect.poll(async () => (await storage(page, 'exports/')).files).toEqual([]);

  const entries = entriesOf(first, code);
  for (const [name, bytes] of Object.entries(sample.files)) {
    expect(entries[`files/${name}`] === bytes.toString('latin1'), name).toBe(true);
  }
  expect(Object.values(entries).includes(large.toString('latin1'))).toBe(true);
  for (const [name, text] of Object.entries(rows).filter(([key]) => /^(recording|chart|legacy|lesson)\//.test(key))) {
    const { estimate, ...fields } = JSON.parse(text).data;
    const { data } = JSON.parse(Buffer.from(entries[`rows/${name}.json`], 'latin1'));
    expect(data).toMatchObject({ ...fields, ...(estimate && { estimates: [estimate] }) });
  }

  const second = testInfo.outputPath('phone.eyekit');
  await runOnPhoneCode('e2e/support/throughPhone.js', { args: [first, code, second, PHONE_CODE] });

  const other = await browser.newPage({ baseURL, locale: 'en-GB', serviceWorkers: 'block' });
  await open(other, '/recordings');
  await button(other, 'Restore from a backup').click();
  await restore(other, second, PHONE_CODE);
  expect(await stored(other, 'settings')).toMatchObject({ distanceUnit: 'in', pxPerMm: null });
  await other.goto('/backup');
  const lastCode = await confirmCode(other);
  const last = entriesOf(await download(other), lastCode);
  expect(Object.keys(last).sort()).toEqual(Object.keys(entries).sort());
  expect(Object.keys(last).filter((name) => last[name] !== entries[name])).toEqual([]);

  await other.goto('/recordings');
  await button(other, /^Case A, .*Nine Gaze/).click();
  await button(other, 'Play').click();
  // It shows for one second, which `expect` could miss between two looks.
  await other.waitForFunction(() => document.querySelector('[data-testid=cue]').textContent === 'Look up');
  await expect(other.getByTestId('stimulus')).toBeVisible();
  expect(await other.locator('video').evaluate((video) => video.currentTime)).toBeGreaterThan(0);
  await other.close();
});

test('the sample backup restores, and is backed up again with the same files', EVERY_ENGINE, async ({ page }) => {
  await open(page, '/restore');
  await restore(page, SAMPLE_FILE, SAMPLE_CODE);
  await page.goto('/backup');
  const code = await confirmCode(page);
  const filesOf = (entries) => Object.entries(entries).filter(([name]) => name.startsWith('files/'));
  expect(filesOf(entriesOf(await download(page), code))).toEqual(filesOf(entriesOf(SAMPLE_FILE, SAMPLE_CODE)));
});

test('a file that is cut short is reported, changes nothing, and offers its intact items', async ({ page }) => {
  const plain = standard.decrypt(readFileSync(SAMPLE_FILE), SAMPLE_CODE);
  const buffer = standard.encrypt(plain, SAMPLE_CODE, { rs: 4096 }).subarray(0, -9000);
  await open(page, '/restore');
  await openFile(page, { name: 'cut.eyekit', mimeType: 'application/octet-stream', buffer }, SAMPLE_CODE);
  await expect(page.getByRole('alert')).toContainText(/cut short or altered.*Items lost: 1\./);
  expect((await storage(page, '')).files).toEqual([]);
  await button(page, 'Restore the intact items').click();
  await expect(page.getByText('Restored. Items added: 6.')).toBeVisible();
  expect((await storage(page, 'videos/')).files).toHaveLength(1);
});

/** The rows of items, and every file's name, once listing them has mended what a crash left. */
async function itemsIn(page) {
  await page.goto('/backup');
  await expect(page.getByText('In the file')).toBeVisible();
  await expect(page.getByText('Loading…')).toHaveCount(0);
  const { rows, files } = await storage(page, '');
  const items = Object.entries(rows).filter(([name]) => /^(recording|chart|draft|legacy|lesson)\//.test(name));
  return { ...Object.fromEntries(items), ...Object.fromEntries(files.map((name) => [name, 'file'])) };
}

function expectWholeItems(found, complete) {
  const idIn = (name) => /\/([^.]+)/.exec(name)[1];
  const ids = new Set(Object.keys(found).map(idIn));
  expect(found).toEqual(Object.fromEntries(Object.entries(complete).filter(([name]) => ids.has(idIn(name)))));
}

test('a browser that is killed during a restore holds only whole items, and a second try finishes', async ({
  page,
  baseURL,
}, testInfo) => {
  await open(page, '/restore');
  await restore(page, SAMPLE_FILE, SAMPLE_CODE);
  const complete = await itemsIn(page);

  // Every step is tried on the phone's code. A browser takes seconds to start, so it is killed at three.
  const start = () => startBrowser(testInfo.outputPath('profile'), baseURL);
  let browser = await start();
  for (const count of [2, 4, 5]) {
    await open(browser.page, '/restore');
    await openFile(browser.page, SAMPLE_FILE, SAMPLE_CODE);
    await browser.page.getByText('New to this device').waitFor();
    await browser.page.evaluate(haltAt, { method: 'IDBDatabase.transaction', argument: 'readwrite', count });
    const halted = browser.page.waitForEvent('dialog');
    button(browser.page, 'Restore')
      .click()
      .catch(() => {});
    await halted;
    await browser.kill();
    browser = await start();
    expectWholeItems(await itemsIn(browser.page), complete);
  }
  await browser.page.goto('/restore');
  await restore(browser.page, SAMPLE_FILE, SAMPLE_CODE);
  expect(await itemsIn(browser.page)).toEqual(complete);
  await browser.context.close();
});

test('a browser that is killed during a backup loses nothing, keeps no copy and counts none', async ({
  baseURL,
}, testInfo) => {
  const start = () => startBrowser(testInfo.outputPath('profile'), baseURL);
  let browser = await start();
  await open(browser.page, '/restore');
  await restore(browser.page, SAMPLE_FILE, SAMPLE_CODE);
  // So large that the copy is stored in two writes.
  const buffer = Buffer.alloc(9_500_000, 'not a pattern of any round length');
  await browser.page.goto('/recordings?section=legacy');
  await chooseFiles(browser.page, 'Import', { name: 'large.mp4', mimeType: 'video/mp4', buffer });
  await expect(browser.page.getByText(/^Imported: 1/)).toBeVisible();
  const complete = await itemsIn(browser.page);
  const code = await confirmCode(browser.page);
  const first = entriesOf(await download(browser.page), code);
  await itemsIn(browser.page);

  // With half of the copy stored, before it is committed, and just before it is downloaded.
  for (const halt of [
    { method: 'IDBObjectStore.get', argument: 'exports/', count: 1 },
    { method: 'IDBObjectStore.get', argument: 'exports/', count: 2 },
    { method: 'HTMLElement.click', count: 1 },
  ]) {
    await browser.page.evaluate(haltAt, halt);
    const halted = browser.page.waitForEvent('dialog');
    button(browser.page, 'Download')
      .click()
      .catch(() => {});
    await halted;
    await browser.kill();
    browser = await start();
    await expect.poll(() => itemsIn(browser.page)).toEqual(complete);
    await expect(browser.page.getByText('No backup yet')).toBeVisible();
  }
  const last = entriesOf(await download(browser.page), code);
  expect(Object.keys({ ...first, ...last }).filter((name) => last[name] !== first[name])).toEqual([]);
  await browser.context.close();
});

test('a full browser says so, loses nothing, and finishes once there is room', async ({ page }) => {
  // The estimate promises room, so the writes themselves fail.
  await page.addInitScript(() => {
    navigator.storage.estimate = async () => ({ quota: 1e9, usage: 0 });
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (window.fullAt?.test(key)) throw new DOMException('Full', 'QuotaExceededError');
      return put.call(this, value, key);
    };
  });
  const fill = (pattern) => page.evaluate((source) => (window.fullAt = source && new RegExp(source)), pattern);
  await open(page, '/restore');
  await openFile(page, SAMPLE_FILE, SAMPLE_CODE);
  await fill('^videos/');
  await button(page, 'Restore').click();
  await expect(page.getByRole('alert')).toContainText('Restoring stopped');
  expect((await storage(page, 'recording/')).rows).toEqual({});
  await fill(null);
  await button(page, 'Restore').click();
  await expect(page.getByText(/^Restored/)).toBeVisible();

  const before = await itemsIn(page);
  expect(Object.keys(before)).toEqual(expect.arrayContaining(Object.keys(sample.files)));
  const code = await confirmCode(page);
  await fill('^exports/');
  await button(page, 'Download').click();
  await expect(page.getByRole('alert')).toContainText('No file was made');
  expect(await itemsIn(page)).toEqual(before);
  expect(Object.keys(entriesOf(await download(page), code))).toContain('rows/settings.json');
});

test('a file saved to a folder is read back, and counts without a question', async ({ page }) => {
  // The system's dialog cannot be driven, so the file is one in the origin's own folder.
  await page.addInitScript(() => {
    window.showSaveFilePicker = async ({ suggestedName }) =>
      (await navigator.storage.getDirectory()).getFileHandle(suggestedName, { create: true });
  });
  await openWithSample(page);
  await page.goto('/backup');
  await confirmCode(page);
  await button(page, 'Save to a folder').click();
  await expect(page.getByText('The file is saved, and has been checked.')).toBeVisible();
  await page.goto('/recordings');
  await expect(page.getByText(/^Last backup: [^·]+$/)).toBeVisible();
});

test("the backup's code is downloaded only when it is used", async ({ page }) => {
  const scripts = [];
  page.on('response', (response) => response.url().endsWith('.js') && scripts.push(response.text()));
  const isLoaded = async () => (await Promise.all(scripts)).some((code) => code.includes('aes128gcm'));
  await openWithSample(page);
  await button(page, 'Recordings').click();
  await page.getByText(/^Space used/).waitFor();
  expect(await isLoaded()).toBe(false);
  await button(page, 'Select').click();
  await button(page, 'All').click();
  await button(page, 'Send').click();
  await page.getByTestId('backup-code').waitFor();
  expect(await isLoaded()).toBe(true);
  // The list is still as it was, so the lock did not close during the download.
  await button(page, 'Back').click();
  await expect(page.getByText('Selected: 2')).toBeVisible();
});

test("removing people's records leaves only lessons and settings", async ({ page }) => {
  await openWithSample(page);
  await page.goto('/hand-on');
  await button(page, 'Remove').click();
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await button(page, 'Remove the records').click();
  await Promise.all([page.waitForEvent('load'), button(page, 'Done').click()]);
  const { rows, files } = await storage(page, '');
  expect(files).toEqual([]);
  expect(Object.keys(rows).filter((name) => /^(recording|chart|legacy|lesson)\//.test(name))).toEqual([
    expect.stringMatching(/^lesson\//),
  ]);
  expect(await stored(page, 'settings')).toMatchObject({ pxPerMm: expect.any(Number) });
});

test('a table keeps its columns, lines stay apart, and an odd label leaves its row alone', async ({ page }) => {
  const text = (name, content) => ({ name, mimeType: 'text/plain', buffer: Buffer.from(content) });
  const entry = {
    id: 1,
    kind: 'metrics',
    label: `\u202eodd${' word\n'.repeat(80)}`,
    payload: 'x',
    createdAt: 20230504,
  };
  await open(page, '/recordings');
  await radio(page, 'Legacy records').click();
  await chooseFiles(page, 'Import', [
    text('table.tsv', 'time\tleft\tright\r0\t3.5\t3.6\r100000000\t\t3.0'),
    text('index.json', JSON.stringify(entry)),
  ]);
  const odd = button(page, /^odd word/);
  expect((await odd.boundingBox()).height).toBeLessThan(160);
  expect(await odd.textContent()).not.toContain('\u202e');

  await button(page, /^table,/).click();
  const column = page.getByText(/^time/);
  await column.waitFor();
  const places = await column.evaluate((first) =>
    ['right', '3.6', '3.0', '100000000'].map((word) => {
      const { firstChild: node } = [...first.parentElement.children].find((each) => each.textContent.includes(word));
      const range = new Range();
      range.setStart(node, node.data.indexOf(word));
      range.setEnd(node, node.data.indexOf(word) + 1);
      return range.getBoundingClientRect().toJSON();
    }),
  );
  expect(new Set(places.slice(0, 3).map(({ x }) => x)).size).toBe(1);
  expect(new Set(places.map(({ y }) => y)).size).toBe(3);
  expect(places[2].y).toBe(places[3].y);
});
