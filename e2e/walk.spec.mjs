// A seeded random walk. WALK_STEPS and WALK_SEED choose its length and its dice. The app runs in real time, so two
// walks with one seed may part ways; a failure therefore lists the actions that led to it.
import { button, drag, expect, line, open, test } from './support/app.mjs';
import { WITH_CAMERA } from './support/screens.mjs';
import { answerFileChoosers, doAnything, fillStorage, recognise } from './support/walk/actions.mjs';
import { ERRANDS, goHome, openSample, runErrand } from './support/walk/errands.mjs';
import { createWalker } from './support/walk/walker.mjs';

const STEPS = Number(process.env.WALK_STEPS ?? 150);
const SEED = process.env.WALK_SEED ?? '1';
/** A walk of this length has run every errand several times. */
const STEPS_FOR_EVERY_ROUTE = 2000;

test.use({ ...WITH_CAMERA, viewport: { width: 360, height: 780 } });

/** Resolves to the share of the errands that were tried which got to their end. */
async function wander(walker) {
  const finished = new Map(ERRANDS.map((errand) => [errand, 0]));
  let round = 0;
  for (; walker.trail.length < STEPS; round++) {
    // Each in turn, and after that mostly those that have seldom got to their end.
    const errand = ERRANDS[round] ?? walker.pick(ERRANDS, (each) => 4 ** -finished.get(each));
    if (await runErrand(walker, errand, round < ERRANDS.length || walker.random() < 0.7))
      finished.set(errand, finished.get(errand) + 1);
    for (let left = 4 + walker.random() * 20; left > 0 && walker.trail.length < STEPS; left--) await doAnything(walker);
  }
  return [...finished.values()].reduce((sum, count) => sum + count) / round;
}

/** A video that a reload or a full disk left without its row gets one when Recordings opens. */
async function expectEveryVideoListed(walker) {
  await fillStorage(walker, false);
  await recognise(walker, true);
  await goHome(walker);
  await walker.act('open /recordings', () => walker.page.goto('/recordings'));
  await expect(async () => {
    await walker.check();
    const { files, rows } = walker.view;
    const ids = files.flatMap((name) => /^videos\/(.+)\./.exec(name)?.[1] ?? []);
    expect(ids.filter((id) => !rows.some(({ key }) => key.endsWith(id)))).toEqual([]);
  }).toPass({ timeout: 30_000 });
}

test(`${STEPS} random actions cause no crash, stuck screen, unasked light or stimulus, lost record or open lock`, async ({
  page,
}) => {
  test.setTimeout(120_000 + STEPS * 1000);
  const walker = await createWalker(page, SEED);
  answerFileChoosers(walker);

  try {
    await walker.act('open /', () => openSample(walker));
    // Outside a step, Playwright searches all its earlier calls for each new one.
    const finishedShare = await test.step('wander', () => wander(walker));
    expect(finishedShare, 'The errands still lead somewhere').toBeGreaterThanOrEqual(0.4);
    await expectEveryVideoListed(walker);
  } catch (error) {
    const trail = walker.trail.slice(-40).join('\n');
    throw new Error(`${error.message}\n\nWALK_SEED=${SEED}, on ${walker.view?.route}, after:\n${trail}`, {
      cause: error,
    });
  }

  const routes = Object.entries(walker.reached).map(([route, count]) => `${route} ${count}`);
  console.log(`Seed ${SEED}, ${walker.trail.length} actions. Reached: ${routes.sort().join(', ')}`);
  console.log(walker.met);
  if (STEPS >= STEPS_FOR_EVERY_ROUTE)
    expect(walker.view.routeNames.filter((name) => !walker.reached[name])).toEqual([]);
});

test("a sideways swipe is not taken for the browser's Back", async ({ page }) => {
  await open(page);
  await button(page, 'Settings').click();
  await expect(page).toHaveURL('/settings');
  await drag(page, line([40, 400], [340, 395], 3));
  await page.waitForTimeout(1000);
  await expect(page).toHaveURL('/settings');
});
