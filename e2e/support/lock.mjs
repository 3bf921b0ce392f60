// Steps that the tests of the lock share.
import { button, expect, open } from './app.mjs';
import { chooseFiles } from './importFiles.mjs';

export const lockSwitch = (page) => page.getByRole('switch', { name: 'Lock recordings' });
export const row = (page) => button(page, /^case-notes/);

/** A browser under test never hides a tab. */
export const leaveAndReturn = (page) =>
  page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });

/** Stores one item as a user would, and leaves its list open. */
export async function importNotes(page) {
  await open(page, '/recordings?section=legacy');
  await chooseFiles(page, 'Import', { name: 'case-notes.txt', mimeType: 'text/plain', buffer: Buffer.from('4.1') });
  await expect(row(page)).toBeVisible();
}

export async function turnOn(page) {
  await page.goto('/settings');
  await expect(lockSwitch(page)).not.toBeChecked();
  await lockSwitch(page).click();
  await expect(lockSwitch(page)).toBeChecked();
}

export async function expectRefused(page, reason = /could not confirm/) {
  await expect(page.getByRole('alert').filter({ hasText: reason })).toBeVisible();
  expect(await page.content()).not.toContain('case-notes');
}
