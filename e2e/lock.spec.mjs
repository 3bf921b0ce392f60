import { button, expect, field, test } from './support/app.mjs';
import { addAuthenticator } from './support/authenticator.mjs';
import { expectRefused, importNotes, leaveAndReturn, lockSwitch, row, turnOn } from './support/lock.mjs';
import { setRow, storage } from './support/storage.mjs';

test('lost settings, a lost passkey, an unchecked user and a removed screen lock open nothing', async ({ page }) => {
  let device = await addAuthenticator(page);
  await importNotes(page);
  await turnOn(page);

  await device.forget();
  await setRow(page, 'settings', null);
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
  const left = () => storage(other);

  const before = await left();
  await device.recognise(false);
  await confirm();
  await expectRefused(other);
  expect(await left()).toEqual(before);

  await device.recognise(true);
  await confirm();
  for (const tab of [page, other]) await expect(button(tab, 'I understand')).toBeVisible();
  expect(await left()).toEqual({ rows: {}, files: [] });

  await button(other, 'I understand').click();
  await button(other, 'Recordings').click();
  await expect(other.getByText(/No recordings yet/)).toBeVisible();
});
