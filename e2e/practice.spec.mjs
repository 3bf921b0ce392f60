// Each question is answered from the screen's pixels alone, as a student would answer it.
import { blobs } from '../test/support/measure.mjs';
import { button, expect, freezeTime, installClock, open, pixels, radio, test } from './support/app.mjs';

test.use({ viewport: { width: 700, height: 900 } });

async function openExercise(page, name) {
  await page.addInitScript(() => {
    let state = 20270106;
    Math.random = () => (state = (state * 48271) % 2147483647) / 2147483647;
  });
  await installClock(page);
  await open(page, '/cases', { pxPerMm: 8 });
  await button(page, name).click();
  await expect(page.getByText(/A drawing, not a person/)).toBeVisible();
}

async function expectCorrect(page) {
  await expect(page.getByRole('alert')).toContainText('Correct:');
  await button(page, 'Next question').click();
  await page.clock.runFor(50);
}

/** The middle of the blue of both irises, which is nowhere else in the picture. */
async function irisCentre(page) {
  const { width, data } = await pixels(page.getByTestId('face').last());
  const blue = Array.from({ length: data.length / 4 }, (_, i) => i).filter((i) => data[4 * i + 2] > data[4 * i] + 25);
  const mean = (valueOf) => blue.reduce((sum, i) => sum + valueOf(i), 0) / blue.length;
  return { x: mean((i) => i % width) - width / 2, y: mean((i) => Math.floor(i / width)) };
}

test('the right size is the circle as wide as the drawn pupil', async ({ page }) => {
  await openExercise(page, 'Size a pupil');
  const blackWidth = async (target) => {
    const picture = await pixels(target);
    const black = blobs(picture, (...rgb) => Math.max(...rgb) < 24);
    return black.find(({ x, y }) => Math.hypot(x - picture.width / 2, y - picture.height / 2) < 16).width;
  };
  for (let i = 0; i < 3; i++) {
    const mm = Math.round((await blackWidth(page.getByTestId('eye'))) / 8);
    expect(Math.abs((await blackWidth(radio(page, `${mm} mm`))) - mm * 8)).toBeLessThanOrEqual(2);
    await radio(page, `${mm} mm`).click();
    await button(page, 'Check').click();
    await expectCorrect(page);
  }
});

test('eyes that flick to the left of the screen are right-beating', async ({ page }) => {
  await openExercise(page, 'Name the beat');
  await freezeTime(page);
  const seen = new Set();
  while (!(seen.has('Right-beating') || seen.has('Left-beating')) || seen.size < 2) {
    const places = [];
    for (let i = 0; i < 6; i++) {
      await page.clock.runFor(48);
      places.push(await irisCentre(page));
    }
    // Most of the time goes on the slow phase, so the usual move is against the beat.
    const usual = (axis) =>
      places
        .slice(1)
        .map((place, i) => place[axis] - places[i][axis])
        .sort((a, b) => a - b)[2];
    const [x, y] = [usual('x'), usual('y')];
    const beat = `${Math.abs(x) > Math.abs(y) ? (x > 0 ? 'Right' : 'Left') : y > 0 ? 'Up' : 'Down'}-beating`;
    seen.add(beat);
    await button(page, beat).click();
    await expectCorrect(page);
  }
});

test('the muscle asked for is the one that turns that eye the way it is drawn', async ({ page }) => {
  await openExercise(page, 'Name the muscles');
  const MUSCLES = {
    outwards: { Up: 'Superior rectus', To: 'Lateral rectus', Down: 'Inferior rectus' },
    inwards: { Up: 'Inferior oblique', To: 'Medial rectus', Down: 'Superior oblique' },
  };
  for (let i = 0; i < 8; i++) {
    const prompt = await page.getByRole('heading', { name: /which muscle/ }).innerText();
    const [, level, side, eye] = /^(Up|To|Down).* their (\w+):.* their (\w+) eye/.exec(prompt);
    expect(side).toBe((await irisCentre(page)).x < 0 ? 'right' : 'left');
    await button(page, MUSCLES[side === eye ? 'outwards' : 'inwards'][level]).click();
    await expectCorrect(page);
  }
});

test('a long stay is put down to the eye that was lit, and the right eye is on the left', async ({ page }) => {
  await openExercise(page, 'Swing the light');
  await freezeTime(page);
  await button(page, 'Start').click();
  for (let i = 0; i < 6; i++) {
    await page.clock.fastForward(i === 0 ? 2450 : 2950);
    await page.clock.runFor(50);
    const { width, height, data } = await pixels(page.getByTestId('face').last());
    const cheek = (part) => data[4 * (Math.floor(height * 0.75) * width + Math.floor(width * part))];
    await page.clock.fastForward(cheek(0.13) > cheek(0.87) ? 2000 : 500);
    await button(page, /Swing to the|Light off/).click();
  }
  await expect(page.getByRole('alert')).toContainText('The right eye had more light');
  await expect(page.getByRole('group', { name: 'Right eye' }).getByText('4.5 s, long')).toHaveCount(3);
  await expect(page.getByRole('group', { name: 'Left eye' }).getByText('3 s')).toHaveCount(3);
});
