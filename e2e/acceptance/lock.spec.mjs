import { button, expect, field, open, stored, test } from '../support/app.mjs';
import { addAuthenticator } from '../support/authenticator.mjs';

const lockSwitch = (page) => page.getByRole('switch', { name: 'Lock recordings' });
const row = (page) => button(page, /^case-notes/);

/** Headless Chromium never hides a tab. */
const leaveAndReturn = (page) =>
  page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });

/** Stores one item as a user would, and leaves its list open. */
async function importNotes(page) {
  await open(page, '/recordings?section=legacy');
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Import').click();
  await (await choosing).setFiles({ name: 'case-notes.txt', mimeType: 'text/plain', buffer: Buffer.from('4.1') });
  await expect(row(page)).toBeVisible();
}

async function turnOn(page) {
  await page.goto('/settings');
  await expect(lockSwitch(page)).not.toBeChecked();
  await lockSwitch(page).click();
  await expect.poll(async () => (await stored(page, 'settings')).lockEnabled).toBe(true);
}

async function expectRefused(page, reason = /could not confirm/) {
  await expect(page.getByRole('alert').filter({ hasText: reason })).toBeVisible();
  expect(await page.content()).not.toContain('case-notes');
}

test('check 11, lock: after enabling it and backgrounding, Recordings needs authentication', async ({ page }) => {
  const device = await addAuthenticator(page);
  await importNotes(page);
  await turnOn(page);
  await button(page, 'Back').click();
  await leaveAndReturn(page);

  await device.recognise(false);
  await button(page, 'Recordings').click();
  await expectRefused(page);

  await device.recognise(true);
  await button(page, 'Unlock').click();
  await page.getByRole('radio', { name: 'Legacy records' }).click();
  await row(page).click();
  await expect(page.getByRole('heading', { name: 'case-notes' })).toBeVisible();

  await leaveAndReturn(page);
  await expect(button(page, 'Unlock')).toBeVisible();
  expect(await page.content()).not.toContain('case-notes');
  await button(page, 'Unlock').click();

  await test.step("the browser's own Back and Forward do not pass it", async () => {
    await expect(page.getByRole('heading', { name: 'case-notes' })).toBeVisible();
    await device.recognise(false);
    await page.goBack();
    await expect(row(page)).toBeVisible();
    await page.goBack();
    await expect(button(page, 'Settings')).toBeVisible();
    await page.goForward();
    await expectRefused(page);
  });
});

test('lost settings, a lost passkey, an unchecked user and a removed screen lock open nothing', async ({ page }) => {
  let device = await addAuthenticator(page);
  await importNotes(page);
  await turnOn(page);

  await device.forget();
  await page.evaluate(() => localStorage.removeItem('eyekit/settings'));
  await page.goto('/recordings?section=legacy');
  await button(page, 'I understand').click();
  await expectRefused(page);

  await device.skipCheck();
  await button(page, 'Make a new passkey').click();
  await expectRefused(page);

  await device.remove();
  await button(page, 'Unlock').click();
  await expectRefused(page, /needs this device's screen lock/);

  device = await addAuthenticator(page);
  await button(page, 'Unlock').click();
  await button(page, 'Make a new passkey').click();
  await expect(row(page)).toBeVisible();
  // The new passkey is the one that is asked for from now on.
  await leaveAndReturn(page);
  await button(page, 'Unlock').click();
  await expect(row(page)).toBeVisible();
});

test('a second tab obeys the lock and Delete all data, which leaves nothing', async ({ page, context }) => {
  await importNotes(page);
  const other = await context.newPage();
  const device = await addAuthenticator(other);
  await turnOn(other);

  await expect(button(page, 'Unlock')).toBeVisible();
  expect(await page.content()).not.toContain('case-notes');
  await lockSwitch(other).click();
  await expect(row(page)).toBeVisible();
  await turnOn(other);

  async function confirm() {
    await button(other, 'Delete all data').click();
    await expect(button(other, 'Delete everything')).toBeDisabled();
    await field(other, 'Type DELETE to confirm').fill('DELETE');
    await button(other, 'Delete everything').click();
  }
  const left = () =>
    other.evaluate(async () => {
      const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database = await result(indexedDB.open('eyekit'));
      const stores = [...database.objectStoreNames].map((name) => database.transaction(name).objectStore(name));
      return [...Object.keys(localStorage), ...(await Promise.all(stores.map((s) => result(s.getAllKeys())))).flat()];
    });

  const before = await left();
  await device.recognise(false);
  await confirm();
  await expectRefused(other);
  expect(await left()).toEqual(before);

  await device.recognise(true);
  await confirm();
  for (const tab of [page, other]) await expect(button(tab, 'I understand')).toBeVisible();
  expect(await left()).toEqual([]);

  await button(other, 'I understand').click();
  await button(other, 'Recordings').click();
  await expect(other.getByText(/No recordings yet/)).toBeVisible();
});
