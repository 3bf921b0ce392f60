// The stage at the bedside: what the person sees, what a pause offers, named set-ups and the aids for infants.
import { act, within } from '@testing-library/react-native';
import { audio } from 'expo-audio';
import { camera } from 'expo-camera';
import { engine } from 'expo-speech';
import { StyleSheet } from 'react-native';

import { completePreset } from '@/presets/presets';
import { listItems } from '@/storage/items';
import { readRecordingLog } from '@/storage/recordings';
import { TOOL_MODULES } from '@/tools/modules';

import { blobs } from './support/measure.mjs';
import { CALIBRATED, gesture, launch, press, restart, screen, type, wait } from './support/phone';
import { drawingPixels, stimulusOffset } from './support/phonePixels';
import { FIELDS } from './support/screens';

const said = () => engine.spoken.map(({ text }) => text);
const open = (link, settings) => launch({ settings: { ...CALIBRATED, lockOffered: true, ...settings }, link });
const arm = () => press('Record from the start', 'switch');
const words = () => within(screen.getByRole('button', { name: /^Stimulus/ }).parent).queryAllByText(/./);
const pictureSize = () => StyleSheet.flatten(screen.getByTestId('camera').parent.props.style).height;

async function pass(ms) {
  for (let left = ms; left > 0; left -= 250) await wait(Math.min(left, 250));
}

describe('the screen that faces the person', () => {
  test('frames the face in the set-up and the lead-in, and then shows a mark over the same camera', async () => {
    await open('gaze?dwellS=1', { leadInS: 3 });
    expect(camera.view).toBeNull();
    await arm();
    expect([camera.props.facing, pictureSize()]).toEqual(['front', 104]);
    await press('Start');
    await pass(3000);
    const { view } = camera;
    expect(pictureSize()).toBe(140);
    expect(screen.getByText('0:02')).toBeOnTheScreen();

    await pass(3500);
    expect(said().at(-1)).toBe('Look up');
    expect(words()).toEqual([]);
    expect(camera.view).toBe(view);
    expect(pictureSize()).toBeLessThan(StyleSheet.flatten(screen.getByTestId('recording-mark').props.style).height);

    await gesture('stage-tap');
    expect(screen.getByText('Look up')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Stop recording' })).toBeOnTheScreen();
  });

  test.each([
    ['no voice', () => (engine.voices = []), {}],
    ['voice cues off', () => {}, { voiceCues: false }],
  ])('keeps its written cues with %s', async (_, prepare, settings) => {
    prepare();
    await open('gaze', settings);
    await press('Start');
    await pass(3100);
    expect(screen.getByText('Look up')).toBeOnTheScreen();
  });

  test('a recording stops when its sequence ends', async () => {
    await open('gaze?dwellS=1');
    await arm();
    await press('Start');
    await pass(12_000);
    expect(screen.getByText('Recording saved')).toBeOnTheScreen();
    expect([camera.view, said().at(-1)]).toEqual([null, 'Finished']);
  });
});

test('a pause offers saccades and the other axis, within one recording', async () => {
  await open('target');
  await arm();
  await press('Start');
  await pass(3000);
  await gesture('stage-tap');
  await press('Saccade', 'radio');
  await press('Vertical', 'radio');
  await press('Resume');
  await wait(500);
  const first = stimulusOffset();
  await wait(1000);
  expect([first.x, Math.abs(first.y) > 100, stimulusOffset()]).toEqual([0, true, { x: 0, y: -first.y }]);

  await gesture('stage-swipe', { translationY: 200 });
  const [recording, ...others] = await listItems('recording');
  const starts = (await readRecordingLog(recording.id)).events.filter((event) => event.type === 'start');
  expect(starts.map(({ preset }) => `${preset.mode} ${preset.path}`)).toEqual(['pursuit h', 'saccade h', 'saccade v']);
  expect(others).toEqual([]);
});

test('a named set-up outlasts a reset and a restart, and is replaced or deleted only by its name', async () => {
  async function keep(name, button) {
    await press('Keep under a name');
    await type('Name of the set-up', name);
    await press(button);
  }
  await open('optokinetic?pattern=pictures&stripeWidthMm=30&guard=true');
  await keep(' Infants ', 'Save');
  await press('Reset to defaults');
  await restart({ link: 'target' });
  expect(screen.queryByText('Infants')).toBeNull();
  await restart({ link: 'optokinetic' });
  await press('Infants', 'radio');
  expect(screen.getByRole('radio', { name: 'Pictures' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Infants' })).toBeChecked();

  await type('Stripe width', '25');
  await keep('infants', 'Replace “Infants”');
  const kept = (await act(() => listItems('setUp'))).map(({ row }) => JSON.parse(row).data);
  expect(kept).toMatchObject([{ name: 'infants', preset: { stripeWidthMm: 25, guard: true } }]);
  await press('Delete “infants”');
  await press('Delete');
  expect(await act(() => listItems('setUp'))).toEqual([]);
});

describe('for infants', () => {
  test.each(['L', 'U'])('the drum of pictures, moving %s, has the same whole pictures in every stripe', (direction) => {
    const { stimulus } = TOOL_MODULES.optokinetic;
    const geometry = { ...FIELDS[0], pxPerMm: 5 };
    const preset = completePreset(stimulus, { pattern: 'pictures', stripeWidthMm: 20, direction }, geometry);
    const drawing = stimulus.scene({ preset, geometry, seed: 1, inputs: [] }).drawing({ widthPx: 480, heightPx: 480 });
    const faces = blobs(drawingPixels(drawing), (red, green, blue) => red > 240 && green > 200 && blue < 100);
    const whole = faces.filter(({ width, height }) => Math.min(width, height) > 77);
    const along = whole.map(({ x, y }) => (direction === 'L' ? x : y)).sort((a, b) => a - b);
    expect(along.slice(1).map((at, index) => Math.round(at - along[index]))).toEqual([200, 200]);
  });

  test('the chime rings only while it runs, and only when asked for', async () => {
    await open('target?chime=true', { leadInS: 3 });
    await press('Start');
    await pass(2750);
    expect(audio.played).toEqual([]);
    await pass(5000);
    expect(audio.played).toMatchObject(Array(2).fill({ keepAudioSessionActive: true }));
    await gesture('stage-tap');
    await wait(10_000);
    expect([audio.played.length, audio.players.size]).toEqual([2, 0]);

    await restart({ link: 'optokinetic' });
    await press('Start');
    await pass(4000);
    expect(audio.played).toHaveLength(2);
  });

  test('under the guard, taps and swipes do nothing, and a long press pauses', async () => {
    await open('optokinetic?guard=true&direction=R&speedPxS=100&stripeWidthMm=50');
    await press('Start');
    expect(screen.getByText(/Hold to pause/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Exit' })).toBeNull();
    await gesture('stage-tap');
    for (const swipe of [{ translationX: -200, translationY: 0 }, { translationY: 200 }])
      await gesture('stage-swipe', swipe);
    await wait(800);
    expect(stimulusOffset().x).toBeCloseTo(80, 0);

    await gesture('stage-hold');
    await gesture('stage-tap');
    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
    await press('Exit');
    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });
});
