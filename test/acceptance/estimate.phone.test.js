import { act } from '@testing-library/react-native';
import { camera } from 'expo-camera';
import { disk } from 'expo-file-system';
import { StyleSheet } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { readRecordingLog, recordings } from '@/storage/recordings';

import { eyeStill } from '../support/eyeStill';
import { ACCEPTED, launch, press, screen, stored, type, wait } from '../support/phone';
import { pixelsOf } from '../support/phonePixels';
import { BLINKS, isLit, move, open, pass } from '../support/reflex';
import { missingWorklets } from '../support/worklets';

const FOUND = '≈ 4.1 mm, educational estimate';
const NOT_FOUND = 'Outline not found, adjust the circle';

/** Jest lays the picture out at 390 × 644, and at first it shows the frame's shorter side. */
async function tapOn({ cx, cy }, { width, height }) {
  const scale = 390 / Math.min(width, height);
  const at = { x: 195 + (cx - width / 2) * scale, y: 322 + (cy - height / 2) * scale };
  await move('circle-tap', [at, at]);
  await wait(0);
}

async function freeze(eye) {
  const drawn = { width: 600, height: 800, iris: { cx: 300, cy: 400, r: 100 }, pupilMm: 11.7 * 0.35, ...eye };
  camera.still = eyeStill({ glints: [{ x: 0.15, y: -0.1, r: 0.06 }], ...drawn });
  await press('Estimate');
  await press('Iris', 'radio');
  await tapOn(drawn.iris, drawn);
}

async function fit(eye) {
  await freeze(eye);
  await type('Diameter', '200');
  await wait(300);
}

/** Two fingers, the first still and the second at each of these distances from it. */
async function pinch(...spansPx) {
  const { config } = getByGestureTestId('circle-drag');
  const fingers = (...xs) => ({ allTouches: xs.map((absoluteX) => ({ absoluteX, absoluteY: 300 })) });
  await act(async () => {
    config.onTouchesDown(fingers(0));
    config.onTouchesDown(fingers(0, spansPx[0]));
    for (const px of spansPx) config.onTouchesMove(fingers(0, px));
    config.onTouchesUp(fingers(0));
  });
  await wait(300);
}

test('there is no figure until the iris has been sized', async () => {
  const figures = () => screen.queryAllByText(/≈/);
  await open();
  await freeze();
  await press(/up$/i);
  await wait(300);
  expect(figures()).toEqual([]);
  expect(screen.getByText(/^Now pinch/)).toBeOnTheScreen();
  await press('Pupil', 'radio');
  await press('Larger');
  expect(figures()).toEqual([]);
  expect(screen.queryByTestId('pupil')).toBeNull();
  expect(screen.getByText('Choose Iris and match its size first.')).toBeOnTheScreen();

  await press('Iris', 'radio');
  await pinch(180, 200);
  expect(screen.getByText(FOUND)).toBeOnTheScreen();
  expect(screen.getByText(/^To keep a figure/)).toBeOnTheScreen();
});

test.each([
  ['an upright still', {}, '200'],
  ['a still stored on its side', { onItsSide: true, iris: { cx: 220, cy: 250, r: 100 } }, '200'],
  ['a 12 MP still', { width: 3000, height: 4000, iris: { cx: 1700, cy: 1800, r: 100 } }, '102.4'],
])('check 9, pupil estimate: a 70 px pupil in a 200 px iris reads 4.1 mm, from %s', async (_, eye, diameter) => {
  await open();
  await press('Steady light');
  await freeze(eye);
  await type('Diameter', diameter);
  await wait(300);

  expect(screen.getByText(FOUND)).toBeOnTheScreen();
  expect(isLit()).toBe(false);
  expect(disk.paths('')).toEqual([]);

  // The outline that Skia drew, as it is shown, against the iris circle.
  const [iris, pupil] = ['iris', 'pupil'].map((id) => {
    const ring = screen.getByTestId(id);
    const { width } = StyleSheet.flatten(ring.props.style);
    const { data } = pixelsOf(ring, width, width);
    const radii = [];
    for (let i = 0; i < width * width; i++) {
      if (data[4 * i] > 200)
        radii.push(Math.hypot((i % width) + 0.5 - width / 2, Math.floor(i / width) + 0.5 - width / 2));
    }
    return (radii.reduce((a, b) => a + b) / radii.length) * getAnimatedStyle(ring).transform[2].scale;
  });
  expect(pupil / iris).toBeCloseTo(0.35, 2);
  expect(iris).toBeGreaterThan(85);
});

test('the result follows a pinch of 5 px and a drag, on the UI thread', async () => {
  await open();
  await fit();
  await pinch(100, 102, 105);
  expect(screen.getByText('≈ 3.9 mm, educational estimate')).toBeOnTheScreen();
  await move('circle-drag', [{ translationY: 0 }, { translationY: 0 }, { translationY: 320 }]);
  await wait(300);
  expect(screen.getByText(NOT_FOUND)).toBeOnTheScreen();

  const callbacks = ['circle-drag', 'circle-tap'].flatMap((id) =>
    Object.entries(getByGestureTestId(id).config).filter(([name, value]) => /^on/.test(name) && value),
  );
  expect(callbacks).toHaveLength(8);
  expect(callbacks.flatMap(([name, callback]) => missingWorklets(callback, name))).toEqual([]);
});

test('a closed eye gives no figure; an outline placed by hand does, within 0.1 to 0.8', async () => {
  await open();
  await fit({ lid: 1 });
  await press('Pupil', 'radio');
  expect(screen.getByText(NOT_FOUND)).toBeOnTheScreen();
  for (const [diameter, text] of [
    ['20', NOT_FOUND],
    ['160', NOT_FOUND],
    ['70', FOUND],
  ]) {
    await type('Diameter', diameter);
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  await press('Larger');
  expect(screen.getByText('≈ 4.2 mm, educational estimate')).toBeOnTheScreen();
  await press('Undo my correction');
  expect(screen.getByText(NOT_FOUND)).toBeOnTheScreen();
});

test('a still that cannot be read says so, and is deleted', async () => {
  await open();
  await press('Estimate');
  expect(screen.getByText('The frame could not be frozen. Try again.')).toBeOnTheScreen();
  expect(disk.paths('')).toEqual([]);
});

test("a recording keeps the light's phases, and an estimate only once it is attached", async () => {
  await open(BLINKS);
  await press('Record');
  await pass(1500, 100);
  expect(screen.getByRole('button', { name: 'Estimate' })).toBeDisabled();
  expect(screen.getByText(/Stop recording to use Estimate/)).toBeOnTheScreen();
  await press('Run');
  await pass(10_000);
  await press('Stop recording');
  await pass(1000);
  await press('Skip');
  await fit();
  await recordings.load();
  const [{ id, estimates }] = recordings.use.getState().items;
  expect(estimates).toEqual([]);

  await press('Attach to recording');
  expect(screen.getByText('No name yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Attach' })).toBeDisabled();
  await press('Left eye', 'radio');
  await press('Attach');
  expect(screen.getByRole('button', { name: 'Attached' })).toBeDisabled();
  const [attached] = stored(`recording/${id}`).estimates;
  expect(attached).toMatchObject({ recordingId: id, eye: 'L', irisPx: 200, assumedIrisMm: 11.7 });
  expect(attached.pupilPx).toBeCloseTo(70, 0);
  for (const { x, y } of attached.outline) expect(Math.abs(Math.hypot(x - 300, y - 400) - 35)).toBeLessThan(1);

  const { events } = await readRecordingLog(id);
  expect(events.flatMap(({ type, atS }) => (type === 'cue' ? [] : `${type} ${atS}`))).toEqual([
    'start -3',
    ...[0, 1, 2, 3, 4, 5].map((atS) => `light ${atS}`),
    'end 6',
  ]);
});

async function recordAndFit(settings) {
  await launch({ settings: { ...ACCEPTED, lockOffered: true, ...settings }, link: 'reflex' });
  await wait(200);
  await press('Record');
  await pass(1500, 100);
  await press('Stop recording');
  await pass(1000);
  await type('Name or ID (optional)', 'Case A');
  await press('Save');
  await fit();
  await recordings.load();
}

test('Attach names the recording, keeps one estimate for each eye, and asks before it replaces one', async () => {
  const kept = () => recordings.use.getState().items[0].estimates.map(({ eye, irisPx }) => `${eye} ${irisPx}`);
  async function offer(diameter, eye) {
    await type('Diameter', diameter);
    await press('Attach to recording');
    expect(screen.getByText('Case A')).toBeOnTheScreen();
    await press(eye, 'radio');
  }
  await recordAndFit();
  await offer('200', 'Right eye');
  await press('Attach');
  await offer('204', 'Left eye');
  await press('Attach');
  await offer('208', 'Right eye');
  expect(screen.getByText(/already has an estimate for that eye/)).toBeOnTheScreen();
  await press('Cancel');
  expect(kept()).toEqual(['R 200', 'L 204']);
  await offer('208', 'Right eye');
  await press('Replace');
  expect(kept()).toEqual(['L 204', 'R 208']);
});

test('with the lock on, Attach names the recording by its time alone', async () => {
  await recordAndFit({ lockEnabled: true });
  await press('Attach to recording');
  expect(screen.getByText(/^Recorded .*\d:\d\d/)).toBeOnTheScreen();
  expect(screen.queryByText(/Case A/)).toBeNull();
});
