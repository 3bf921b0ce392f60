// Two tabs follow each other, and neither undoes what the other has stored.
import { button, expect, field, open, radio, test, WEBKIT } from './support/app.mjs';
import { openWithSample } from './support/screens.mjs';
import { stored, storedRows } from './support/storage.mjs';

const dialog = (page) => page.getByRole('dialog');

async function twoTabs(page, link) {
  await openWithSample(page);
  const other = await page.context().newPage();
  for (const tab of [page, other]) await tab.goto(link);
  return other;
}

test('a step added in one tab outlasts a move in the other, and a deleted lesson stays deleted', async ({ page }) => {
  const other = await twoTabs(page, '/lessons');
  for (const tab of [page, other]) await button(tab, /^Morning class/).click();
  async function addStep(instruction) {
    await button(page, 'Add a step').click();
    await field(page, 'Instruction, shown and spoken').fill(instruction);
    await button(page, 'Save').click();
    await button(page, 'Add a step').waitFor();
  }
  await addStep('Second');
  await expect(other.getByText('Second', { exact: true })).toBeVisible();

  // Now the news does not get through, as to a tab that the browser has frozen.
  await page.evaluate(() => void (BroadcastChannel.prototype.postMessage = () => {}));
  await addStep('Third');
  await button(other, 'Move step 2 up').click();
  await expect
    .poll(async () => (await storedRows(page, 'lesson/'))[0].steps.map(({ instruction }) => instruction))
    .toEqual(['Second', 'Count the stripes.', 'Third']);

  await button(page, 'Delete lesson').click();
  await button(dialog(page), 'Delete').click();
  await button(page, 'New lesson').waitFor();
  await button(other, 'Move step 2 up').click();
  await expect(button(other, 'Add a step')).toBeHidden();
  expect(await storedRows(page, 'lesson/')).toEqual([]);
});

test("changing a date keeps the other tab's rename, and a deletion leaves both lists", async ({ page }) => {
  const other = await twoTabs(page, '/recordings');
  for (const tab of [page, other]) {
    await button(tab, /^Case A,/).click();
    await button(tab, 'Rename').click();
  }
  await field(page, 'Name or ID (optional)').fill('Renamed');
  await button(dialog(page), 'Save').click();
  await expect(page.getByRole('heading', { name: 'Renamed' })).toBeVisible();
  await dialog(other).locator('input[type=date]').fill('2026-03-05');
  await button(dialog(other), 'Save').click();
  await expect
    .poll(() => storedRows(page, 'recording/'))
    .toContainEqual(expect.objectContaining({ label: 'Renamed', createdAt: expect.stringMatching(/^2026-03-0/) }));

  await button(other, 'Back').click();
  await expect(button(other, /^Renamed,/)).toBeVisible();
  await button(page, 'Delete').click();
  await button(dialog(page), 'Delete').click();
  await expect(button(other, /^Renamed,/)).toBeHidden();
});

test('settings and set-ups follow, but not a calibration made on another screen', async ({ page }) => {
  const other = await twoTabs(page, '/settings');
  await radio(page, 'Inches').click();
  await expect(radio(other, 'Inches')).toBeChecked();

  for (const tab of [page, other]) await tab.goto('/optokinetic');
  await radio(page, 'Checker').click();
  await expect(radio(other, 'Checker')).toBeChecked();

  await other.goto('/gauge');
  await expect(other.getByText(/^True size/)).toBeVisible();
  await page.setViewportSize({ width: 800, height: 1200 });
  await page.goto('/calibration');
  await button(page, 'Save').click();
  await expect.poll(async () => (await stored(page, 'settings')).calibratedScreen?.shortPx).toBe(800);
  await expect(other.getByText('Not calibrated')).toBeVisible();
  expect((await stored(page, 'settings')).pxPerMm).not.toBeNull();
});

test('a page that is left in mid-write holds up no other, and starts afresh on Back', WEBKIT, async ({ page }) => {
  await open(page, '/settings');
  await button(page, 'Language').click();
  await page.evaluate(() => {
    // The next write never ends, as long as this page lives.
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...given) {
      const linger = () => sessionStorage.frozen || (this.get('nothing').onsuccess = linger);
      window.writing = linger();
      return put.apply(this, given);
    };
    addEventListener('pagehide', ({ persisted }) => (sessionStorage.frozen = persisted));
  });
  await radio(page, 'English').click();
  await expect.poll(() => page.evaluate(() => 'writing' in window)).toBe(true);

  await page.goto('/gauge');
  await expect(page.getByTestId('gauge')).toBeVisible();
  expect(await page.evaluate(() => sessionStorage.frozen)).toBe('true');
  await page.evaluate(() => setTimeout(() => history.go(-2)));
  await expect(button(page, 'Language')).toBeVisible();
  await expect.poll(() => page.evaluate(() => 'writing' in window).catch(() => true)).toBe(false);
});

test('a page that was frozen can save if its reload is refused', async ({ page }) => {
  await open(page, '/settings');
  await radio(page, 'Inches').click();
  await expect.poll(() => stored(page, 'settings')).toMatchObject({ distanceUnit: 'in' });
  // Freezing would cut short what start-up still reads.
  await page.waitForLoadState('networkidle');
  const refused = page.waitForEvent('dialog').then((question) => question.dismiss());
  await page.evaluate(() => {
    addEventListener('beforeunload', (event) => event.preventDefault());
    for (const type of ['pagehide', 'pageshow']) dispatchEvent(new PageTransitionEvent(type, { persisted: true }));
  });
  await refused;
  await radio(page, 'Centimetres').click();
  await expect.poll(() => stored(page, 'settings')).toMatchObject({ distanceUnit: 'cm' });
});
