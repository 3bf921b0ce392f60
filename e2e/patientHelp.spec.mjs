import { button, expect, open, pixels, radio, test } from './support/app.mjs';
import { catalogue } from './support/catalogues.mjs';

async function openWith(page, lesions, language, ...help) {
  const words = catalogue(language);
  await open(page, `/patient?lesions=${lesions}`, { language });
  await button(page, words.patient.help.name).click();
  for (const kind of help) await page.getByRole('switch', { name: words.patient.help[kind] }).check();
  await page.keyboard.press('Escape');
  return words;
}

/** The mean place, in shares of the picture, of the pixels that pass a test. */
function middleOf({ width, height, data }, passes) {
  const found = Array.from({ length: width * height }, (_, i) => i).filter((i) =>
    passes(...data.subarray(4 * i, 4 * i + 3)),
  );
  const mean = (valueOf) => found.reduce((sum, i) => sum + valueOf(i), 0) / found.length;
  return { x: mean((i) => i % width) / width, y: mean((i) => Math.floor(i / width)) / height };
}

const isAccent = (red, green) => red > 150 && green < 90;
const isInk = (red, green, blue) => Math.max(red, green, blue) < 110;

for (const language of ['en', 'ar']) {
  test(`in ${language} a right eye that is turned in and up sees its image to the right and below`, async ({
    page,
  }) => {
    const words = await openWith(page, 'nerve6.R.1,inferiorRectus.R.1', language, 'theirView');
    const images = page.getByRole('img', { name: words.help.images }).locator('canvas').first();
    await expect(async () => {
      const picture = await pixels(images);
      const [right, left] = [isAccent, isInk].map((passes) => middleOf(picture, passes));
      expect([right.x > left.x + 0.05, right.y > left.y + 0.1]).toEqual([true, true]);
    }).toPass();
  });

  test(`in ${language} the right side of the brain takes the left half of each Amsler chart`, async ({ page }) => {
    await openWith(page, 'occipital.R.1', language, 'theirView');
    const [left, right] = ['L', 'R'].map((eye) => page.getByTestId(`seen-${eye}`));
    expect((await left.boundingBox()).x).toBeLessThan((await right.boundingBox()).x);
    for (const chart of [left, right])
      expect(middleOf(await pixels(chart), (red) => red < 180).x).toBeGreaterThan(0.68);
  });
}

test('the caption names the signs of what was chosen, and never the condition', async ({ page }) => {
  await openWith(page, '', 'en', 'caption', 'trace');
  await page.getByRole('button', { name: /^Condition:/ }).click();
  for (const name of ['Comitant esotropia', 'Left']) await radio(page, name).click();
  await button(page, 'Done').click();
  await expect(page.getByTestId('caption')).toHaveText('Left eye: turned in by 40Δ');
  await page.keyboard.press('2');
  await page.keyboard.press('ArrowLeft');
  await expect(page.getByTestId('caption')).toContainText('Left eye: moves out to fixate');
});
