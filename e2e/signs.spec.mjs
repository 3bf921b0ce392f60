import { findPupils } from '../test/support/modelEyes.mjs';
import { button, expect, field, open, pixels, test } from './support/app.mjs';
import { catalogue } from './support/catalogues.mjs';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true });

/** The mean place of a picture's vermilion, from -1 at its left edge to 1 at its right. */
function placeOfMark({ width, data }) {
  const places = [];
  for (let at = 0; at < data.length; at += 4) {
    if (data[at] > 160 && data[at + 1] < 80) places.push((2 * ((at / 4) % width)) / width - 1);
  }
  expect(places.length).toBeGreaterThan(50);
  return places.reduce((sum, place) => sum + place) / places.length;
}

for (const language of ['en', 'ar']) {
  test(`in ${language}, a lesion is marked under the name of its own side`, async ({ page }) => {
    const { signs, chooser } = catalogue(language);
    await open(page, '/learn', { language });
    await expect(async () => expect(findPupils(await pixels(shown(page, 'face')))).toHaveLength(2)).toPass();
    // A right hemianopia comes from the left of the brain.
    for (const [id, pathway, side, way] of [
      ['sixthNerve', 'movements', 'R', -1],
      ['hemianopia', 'sight', 'L', 1],
    ]) {
      await page.goto(`/sign?id=${id}`);
      const diagram = page.getByRole('img', { name: signs.pathway[pathway] });
      expect(way * placeOfMark(await pixels(diagram))).toBeGreaterThan(0.15);
      const name = await page.getByText(chooser.side[side], { exact: true }).boundingBox();
      expect(Math.sign(name.x + name.width / 2 - page.viewportSize().width / 2)).toBe(way);
    }
  });
}

test('a sign is found by name, waits under Reduce Motion, plays its test, and has a short link', async ({
  page,
  baseURL,
}) => {
  await open(page, '/signs');
  await field(page, 'Name of a condition').fill('rapd');
  await button(page, 'Relative afferent pupillary defect').click();
  await expect(page).toHaveURL(/\/sign\?id=rapd$/);
  await expect(shown(page, 'test-step')).toHaveText('Dim room');
  await button(page, 'Play').click();
  await expect(shown(page, 'test-step')).toHaveText('Light on the left eye', { timeout: 15_000 });
  await button(page, 'Pause').click();

  await button(page, 'Link and QR code').click();
  await expect(field(page, 'Link')).toHaveValue(new URL('sign?id=rapd', baseURL).href);
});

test('the longest checklist prints on one page of A4 and of Letter, filled in and in Russian', async ({ page }) => {
  const { checklist } = catalogue('ru');
  await page.addInitScript(() => (window.print = () => (top.printed = document.documentElement.outerHTML)));
  await open(page, '/checklist?exam=movements', { language: 'ru' });
  await page.getByRole('checkbox', { name: checklist.step.lids }).click();
  await field(page, checklist.student).fill('<i>Анна</i>');
  await field(page, checklist.feedback).fill('Раз\nДва\nТри');
  await button(page, checklist.printFilled).click();
  const html = await (await page.waitForFunction(() => window.printed)).jsonValue();

  const sheet = await page.context().newPage();
  await sheet.setContent(`<!doctype html>${html}`);
  await expect(sheet.getByText('<i>Анна</i>')).toBeVisible();
  await expect(sheet.locator('li:has(.tick)')).toHaveText(checklist.step.lids);
  for (const format of ['A4', 'Letter']) {
    expect((await sheet.pdf({ format })).toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  }
});

test("a reload asks before it drops a checklist's marks, but a restart of the app does not", async ({ page }) => {
  await open(page, '/checklist?exam=pupils');
  const step = page.getByRole('checkbox').first();
  await step.click();
  const asking = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  const question = await asking;
  expect(question.type()).toBe('beforeunload');
  await question.dismiss();
  await expect(step).toBeChecked();

  // As when another tab has deleted all data.
  page.on('dialog', (dialog) => dialog.dismiss());
  await page.evaluate(() => new BroadcastChannel('eyekit').postMessage({ news: 'restart', names: [] }));
  await expect(button(page, /^Learn/)).toBeVisible();
});
