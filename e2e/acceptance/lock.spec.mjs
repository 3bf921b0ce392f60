import { button, EVERY_ENGINE, expect, test } from '../support/app.mjs';
import { addAuthenticator } from '../support/authenticator.mjs';
import { expectRefused, importNotes, leaveAndReturn, row, turnOn } from '../support/lock.mjs';

test(
  'check 11, lock: after enabling it and backgrounding, Recordings needs authentication',
  EVERY_ENGINE,
  async ({ page }) => {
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
  },
);
