// Nothing of the app's ever covers a target. Skia's pixels say where it is, and styles where everything else may be.
import fc from 'fast-check';
import { Dimensions, StyleSheet } from 'react-native';

import { clearOfPath, clearWhenStopped, placesFor } from '@/stage/placement';
import { TOOL_MODULES } from '@/tools/modules';

import { anyPreset, SEEDED } from './support/arbitraries';
import { blobs, findTarget } from './support/measure.mjs';
import { CALIBRATED, gesture, launch, press, screen, wait } from './support/phone';
import { pixelsOf, stagePixels } from './support/phonePixels';
import { FIELDS } from './support/screens';

const meets = (box, { x, y, width, height }) =>
  Math.abs(box.left + box.width / 2 - x) < (box.width + width) / 2 &&
  Math.abs(box.top + box.height / 2 - y) < (box.height + height) / 2;

/** The areas of the controls, the cue and the camera's preview, where they have something to show. */
const overlays = () =>
  screen
    .queryAllByTestId(/^stage-(controls|cue|camera)$/)
    .filter((view) => view.children.length > 0)
    .map((view) => StyleSheet.flatten(view.props.style));

function expectClear(target = findTarget(stagePixels())) {
  expect(overlays().filter((box) => !(box.width > 0) || meets(box, target))).toEqual([]);
}

describe.each([
  ['upright', { width: 390, height: 844 }],
  ['turned', { width: 844, height: 390 }],
])('%s', (_, display) => {
  async function start(link, ...names) {
    await launch({ settings: { ...CALIBRATED, voiceCues: false }, link, display });
    for (const name of names) await press(name);
  }

  test('a vertical saccade is clear from its first frame, and paused at either end', async () => {
    await start('target?mode=saccade&path=v', 'Start');
    for (let jumps = 0; jumps < 4; jumps++) {
      expect(screen.getByRole('button', { name: jumps < 2 ? 'Pause' : 'Resume' })).toBeOnTheScreen();
      expectClear();
      if (jumps >= 2) await press('Resume');
      await wait(1040);
      if (jumps >= 1) await gesture('stage-tap');
    }
  });

  test('nine positions of a 20 mm target are clear of the cue, the preview and the paused controls', async () => {
    await start('gaze?auto=false&sizeMm=20', 'Start', 'Record');
    for (let second = 0; second < 3; second++) await wait(1000);
    for (let position = 0; position < 9; position++) {
      expect(overlays()).toHaveLength(2);
      expectClear();
      if (position < 8) await gesture('stage-tap');
      await wait(32);
    }
    await gesture('stage-hold');
    for (let position = 7; position >= 0; position--) {
      await press('Previous position');
      await wait(32);
      expectClear();
    }
    expect(screen.getByText('Look straight ahead')).toBeOnTheScreen();
  });

  test("a lesson's vertical saccades are clear", async () => {
    await start('lessons', 'Eye movements in three minutes', 'Start', ...Array(4).fill('Next step'), 'Begin now');
    expectClear();
    await wait(1600);
    expectClear();
    await press('Pause');
    expect(overlays()).toHaveLength(1);
    expectClear();
  });

  test('the Amsler chart makes room for its controls and questions, and has it back afterwards', async () => {
    const grid = () => {
      const { width, height } = Dimensions.get('window');
      return blobs(pixelsOf(screen.getByTestId('amsler-chart'), width, height), (red) => red > 40)[0];
    };
    await start('amsler', 'Show chart');
    expectClear(grid());
    await press('Ask the questions');
    expect(screen.queryByRole('button', { name: 'Exit' })).toBeNull();
    expect(screen.getByText(/^Cover your left eye/)).toBeOnTheScreen();
    expectClear(grid());
    await gesture('stage-hold');
    expectClear(grid());
    await press('Stop asking');
    await gesture('stage-tap');
    expect(overlays()).toEqual([]);
    expect(Math.max(grid().width, grid().height)).toBeGreaterThanOrEqual(500);
  });
});

test.each(['target', 'gaze'])('any %s set-up, on any screen, has room for its paused controls and its cues', (tool) => {
  const { stimulus } = TOOL_MODULES[tool];
  const moment = fc.record({ atS: fc.double({ min: 0, max: 60, noNaN: true }), textScale: fc.constantFrom(1, 1.3, 2) });
  fc.assert(
    fc.property(anyPreset(stimulus), fc.constantFrom(...FIELDS), moment, (preset, geometry, when) => {
      const scene = stimulus.scene({ preset, geometry, seed: 1, inputs: [] });
      const { x, y } = scene.positionAt(when.atS);
      const side = preset.sizeMm * geometry.pxPerMm;
      const target = { x: geometry.widthPx / 2 + x, y: geometry.heightPx / 2 + y, width: side, height: side };
      const [paused, running] = [true, false].map((stopped) => placesFor(scene, geometry, { ...when, stopped }));
      const used = [paused.panel, running.panel, running.cue, ...clearOfPath(scene, geometry)];
      const free = clearWhenStopped(scene, geometry, when);
      expect(free).not.toEqual([]);
      used.push(...free);
      expect(used.filter((box) => box && meets(box, target))).toEqual([]);
      expect(Math.min(paused.panel.width, paused.panel.height)).toBeGreaterThan(150);
      expect(running.cue).toBeDefined();
    }),
    { ...SEEDED, numRuns: 300 },
  );
});
