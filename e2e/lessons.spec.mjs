import { launchOptions } from '../scripts/chromium.mjs';
import { button, expect, field, freezeTime, installClock, listen, open, radio, test } from './support/app.mjs';
import { setRow, storage } from './support/storage.mjs';

test.use({ launchOptions: launchOptions('--use-fake-device-for-media-stream'), permissions: ['camera'] });

const heading = (page, name) => page.getByRole('heading', { name });
const stepTexts = (page) => page.getByRole('listitem').allInnerTexts();

/** Gives the fake camera a torch. Returns a function that resolves to each change of it. */
async function fitTorch(page) {
  await page.addInitScript(() => {
    window.torch = [];
    const set = (on) => on !== (window.torch.at(-1) ?? false) && window.torch.push(on);
    const { prototype } = MediaStreamTrack;
    const { stop } = prototype;
    prototype.getCapabilities = () => ({ torch: true });
    prototype.applyConstraints = async ({ advanced: [{ torch }] }) => void set(Boolean(torch));
    prototype.stop = function () {
      set(false);
      stop.call(this);
    };
  });
  return () => page.evaluate(() => window.torch);
}

/** Lets time pass, in jumps that leave out the frames between them, until something is so. */
async function passUntil(page, isSo) {
  const jump = async () => (await isSo()) || page.clock.fastForward(2000).then(() => false);
  await expect.poll(jump, { intervals: [0], timeout: 90_000 }).toBe(true);
}

async function openLesson(page, name) {
  const [torch, spoken] = [await fitTorch(page), await listen(page)];
  await installClock(page);
  await open(page, '/lessons', { pxPerMm: 5 });
  await button(page, name).click();
  await expect(button(page, 'Keep a copy')).toBeVisible();
  await freezeTime(page);
  return { torch, spoken };
}

for (const [name, steps, lightings] of [
  ['Eye movements in three minutes', 8, 0],
  ['Pupils', 4, 5],
  ['The whole examination', 14, 5],
]) {
  test(`"${name}" runs by itself from start to end, says every instruction and leaves the torch off`, async ({
    page,
  }) => {
    const { torch, spoken } = await openLesson(page, name);
    const instructions = (await stepTexts(page)).map((text) => text.split('\n').at(-1));
    expect(instructions).toHaveLength(steps);

    await button(page, 'Start').click();
    await button(page, 'Pause').click();
    await page.clock.fastForward(60_000);
    await expect(heading(page, `Step 1 of ${steps}`)).toBeVisible();
    await button(page, 'Resume').click();
    await passUntil(page, () => heading(page, 'Lesson finished').isVisible());

    const said = (await spoken()).map(({ text }) => text);
    expect(said.filter((text) => instructions.includes(text))).toEqual(instructions);
    expect(await torch()).toEqual(Array(lightings).fill([true, false]).flat());

    await button(page, 'Run again').click();
    await button(page, 'Begin now').click();
    await button(page, 'Next step').click();
    await expect(heading(page, `Step 2 of ${steps}`)).toBeVisible();
    await button(page, 'Exit').click();
    await expect(button(page, 'Start')).toBeVisible();
  });
}

test('pause, skip and exit each put out a lit torch', async ({ page }) => {
  const { torch } = await openLesson(page, 'Pupils');
  const isLit = async () => (await torch()).at(-1) === true;
  await button(page, 'Start').click();
  await button(page, 'Next step').click();
  for (const [way, key] of [['PageDown'], [' ', ' '], ['Escape']]) {
    await passUntil(page, isLit);
    await page.keyboard.press(way);
    await expect.poll(isLit).toBe(false);
    if (key) await page.keyboard.press(key);
  }
  await expect(button(page, 'Start')).toBeVisible();
  await page.clock.fastForward(60_000);
  expect(await torch()).toEqual([true, false, true, false, true, false]);
});

test('with Reduce Motion on, a step waits to be asked', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openLesson(page, 'Eye movements in three minutes');
  await button(page, 'Start').click();
  await expect(page.getByRole('timer')).toHaveText('Paused');
  await page.clock.fastForward(60_000);
  await button(page, 'Begin now').click();
  await expect(button(page, 'Stimulus, running')).toBeVisible();
});

test('in inches, a lesson says so; skipping keeps its pause, and a chart names its eye', async ({ page }) => {
  await open(page, '/lessons', { pxPerMm: 5, distanceUnit: 'in' });
  await button(page, 'The whole examination').click();
  await expect(page.getByText(/^Hold the screen 16 inches/)).toBeVisible();
  for (const name of ['Start', 'Pause', 'Next step']) await button(page, name).click();
  await expect(heading(page, 'Step 2 of')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText('Paused');
  await button(page, 'Begin now').click();
  await expect(page.getByText('Left eye', { exact: true }).last()).toBeVisible();
});

test('a step is changed from its own set-up, and Back asks before it drops the change', async ({ page }) => {
  await open(page, '/lessons', { pxPerMm: 5 });
  await button(page, 'Eye movements in three minutes').click();
  await button(page, 'Keep a copy').click();
  for (const [ending, setUp] of [
    [['Back', 'Discard'], 'Bars · Up'],
    [['Save'], 'Checker · Up'],
  ]) {
    await button(page, 'Edit step 8').click();
    await button(page, 'Change the set-up').click();
    await radio(page, ending.includes('Save') ? 'Checker' : 'Sine').click();
    await button(page, 'Back').click();
    for (const name of ending) await button(page, name).click();
    await expect(page.getByRole('listitem').last()).toContainText(setUp);
  }

  // Back to the tool's own pattern, which neither change has touched, past a refused time.
  for (const name of ['Edit step 8', 'Change the set-up']) await button(page, name).click();
  await radio(page, 'Bars').click();
  await button(page, 'Done').click();
  await field(page, 'Duration').fill('3');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert').last()).toContainText('from 5 s to 600 s');
  await field(page, 'Duration').fill('30');
  await button(page, 'Save').click();
  await expect(page.getByRole('listitem').last()).toContainText('Bars · Up · 30 s');
  await page.goto('/optokinetic');
  await expect(radio(page, 'Left')).toBeChecked();
});

test("a teacher's lesson survives a restart and a trip through its link, and a cut link is refused", async ({
  page,
}) => {
  const name = 'Année 2 <i>瞳</i> & co';
  await open(page, '/lessons', { pxPerMm: 5 });
  await button(page, 'New lesson').click();
  await field(page, 'Lesson name').fill(name);
  await button(page, 'Save').click();

  await button(page, 'Add a step').click();
  await field(page, 'Instruction, shown and spoken').fill('<img src=x> عُدّ الخطوط');
  await button(page, 'Change the set-up').click();
  await radio(page, 'Checker').click();
  await button(page, 'Back').click();
  await field(page, 'Duration').fill('45');
  await button(page, 'Save').click();
  await button(page, 'Add a step').click();
  await radio(page, 'Pupil Reflex').click();
  await button(page, 'Save').click();
  await button(page, 'Move step 2 up').click();
  await expect(page.getByRole('listitem').last()).toContainText('Checker · Left · 45 s<img src=x> عُدّ الخطوط');
  const steps = await stepTexts(page);

  await page.reload();
  await button(page, 'Share this lesson').click();
  expect(await stepTexts(page)).toEqual(steps);
  const link = await field(page, 'Link').inputValue();

  for (const row of Object.keys((await storage(page, 'lesson/')).rows)) await setRow(page, row, null);
  await page.goto(link);
  await expect(heading(page, name)).toBeVisible();
  expect(await stepTexts(page)).toEqual(steps);
  await button(page, 'Keep a copy').click();
  await expect(button(page, 'Edit step 2')).toBeVisible();

  await page.goto(link.slice(0, -9));
  await expect(page.getByRole('alert')).toHaveText(/The end of the link is missing/);
  await button(page, 'Close').click();
  await button(page, 'Lessons').click();
  await expect(button(page, name)).toHaveCount(1);

  await button(page, name).click();
  await button(page, 'Delete lesson').click();
  await button(page, 'Delete').click();
  await expect(button(page, 'New lesson')).toBeVisible();
  await expect(async () => {
    await page.goForward();
    await expect(page.getByText(/no longer stored/)).toBeVisible({ timeout: 2000 });
  }).toPass();
  await button(page, 'Back').click();
  await expect(button(page, 'New lesson')).toBeVisible();
});
