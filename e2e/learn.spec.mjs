import { findTarget } from '../test/support/measure.mjs';
import { findPupils, litSide, TOUR, wayFrom } from '../test/support/modelEyes.mjs';
import { button, drag, expect, line, open, pixels, radio, test } from './support/app.mjs';
import { catalogue } from './support/catalogues.mjs';

// Nothing moves until it is asked to, so every picture is of a known moment.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true });

for (const language of ['en', 'ar']) {
  test(`model eyes in ${language}: labels, muscles, target and torch are on the true sides`, async ({ page }) => {
    const words = catalogue(language);
    await open(page, '/technique', { language });
    await button(page, words.model.name).click();
    await radio(page, words.gaze.name).click();
    await expect(page.locator('html')).toHaveAttribute('dir', language === 'ar' ? 'rtl' : 'ltr');

    const [face, field, right, left] = ['face', 'field', 'right-eye', 'left-eye'].map((id) => shown(page, id));
    await expect(right).toHaveText(words.model.eye.right);
    await expect(left).toHaveText(words.model.eye.left);
    const centres = findPupils(await pixels(face));
    for (const [index, label] of [right, left].entries()) {
      const { x, width } = await label.boundingBox();
      expect(centres[index].x).toBeGreaterThan(x);
      expect(centres[index].x).toBeLessThan(x + width);
    }

    const middle = findTarget(await pixels(field));
    for (const [, x, y, ...muscles] of TOUR) {
      await button(page, words.stage.input.next).click();
      for (const [index, label] of [right, left].entries()) {
        await expect(label.getByText(/[IV]/).filter({ hasText: /\(/ })).toContainText(
          muscles[index].map((muscle) => words.muscle[muscle]),
          { ignoreCase: true },
        );
      }
      await expect(async () => {
        const ways = findPupils(await pixels(face)).map((pupil, index) => wayFrom(centres[index], pupil, 7));
        expect([...ways, wayFrom(middle, findTarget(await pixels(field)), 10)]).toEqual(Array(3).fill([x, y]));
      }).toPass();
    }

    await radio(page, words.model.pupils).click();
    const { y, width, height } = await face.boundingBox();
    await drag(page, line([0.8 * width, y + height / 2], [0.2 * width, y + height / 2]));
    await expect(right).toContainText(words.model.direct);
    await expect(async () => {
      const picture = await pixels(face);
      expect(litSide(picture)).toBe('left');
      for (const pupil of findPupils(picture)) expect(pupil.width).toBeLessThan(14);
    }).toPass();
  });
}

test('the presentation fills a projector, starts paused under Reduce Motion, and answers a clicker', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1920, height: 1080 });
  await open(page, '/technique');
  await button(page, 'Model eyes').click();
  await radio(page, 'Saccade').click();
  await button(page, 'Present').click();
  await expect(button(page, 'Exit')).toBeVisible();
  await expect(button(page, 'Play')).toBeVisible();
  await expect(page.getByText(/eyes are an illustration/).filter({ visible: true })).toBeInViewport();
  await expect(shown(page, 'phase')).toBeInViewport({ ratio: 1 });
  expect((await shown(page, 'face').boundingBox()).width).toBeGreaterThan(1300);

  await page.keyboard.press('PageDown');
  await expect(radio(page, 'Nine Gaze')).toBeChecked();
  await page.keyboard.press('ArrowLeft');
  await expect(page.getByText('Up and to their left')).toBeVisible();
  await page.keyboard.press(' ');
  await expect(button(page, 'Pause')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Present')).toBeVisible();
});
