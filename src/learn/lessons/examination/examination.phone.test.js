import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, within } from '@testing-library/react-native';
import { camera } from 'expo-camera';
import { engine } from 'expo-speech';

import { files } from '@/device/files/files';
import { listItems } from '@/storage/items';
import { describeVideo, readRecordingLog } from '@/storage/recordings';
import { CALIBRATED, gesture, launch, layOut, press, screen, setAppState, store, wait } from '@test/phone';

const said = () => engine.spoken.map(({ text }) => text);
const shows = (name) => screen.queryByRole('button', { name, disabled: false }) !== null;
const asksLabel = () => screen.queryByText('Recording saved') !== null;

/** Lets time pass, with no touch. */
async function until(holds, each) {
  for (let ms = 0; !holds(); ms += 1000) {
    if (ms > 300_000) throw new Error(`It never came to pass: ${holds}`);
    await wait(1000);
    await layOut();
    each?.();
  }
}

/** Oldest first, each with its log. */
async function parts() {
  const items = (await act(() => listItems('recording'))).map(({ row }) => JSON.parse(row).data);
  items.sort((a, b) => a.id.localeCompare(b.id));
  return Promise.all(items.map(async (item) => ({ ...item, log: await readRecordingLog(item.id) })));
}
const chapters = ({ log }) => log.events.flatMap(({ type, tool }) => (type === 'chapter' ? tool : []));

async function record(steps, settings) {
  const own = steps.map((step, id) => ({ id: String(id), ...step }));
  store('lesson/own', { id: 'own', createdAt: '2027-01-01T09:00:00.000Z', name: 'Own', language: 'en', steps: own });
  await launch({ settings: { ...CALIBRATED, lockOffered: true, ...settings }, link: 'lesson?id=own' });
  await press('Record from the start', 'switch');
}
const step = (tool, preset = {}) => ({ tool, preset, durationS: tool === 'reflex' ? null : 5, instruction: 'Watch.' });
const LIGHT = step('reflex', { type: 'lightDark', cycles: 1, onMs: 2000, offMs: 1000 });

test('drum, pursuit, saccades, gaze, swinging light and Amsler are recorded in at most 10 touches from Home', async () => {
  let touches = 0;
  camera.prompt = async () => void touches++;
  const touch = (...control) => (touches++, press(...control));
  await launch({ settings: CALIBRATED });
  for (const name of ['Learn', 'Lessons', 'At the bedside']) await touch(name);
  await touch('Record from the start', 'switch');
  await touch('Start');

  // From the first grid to the last stripe, the person sees no word and no control.
  await until(() => screen.queryByTestId('amsler-chart'));
  const seen = new Set();
  const look = () => {
    if (aiming()) return;
    const stage = within(screen.container.queryAll((node) => node.props.onAccessibilityEscape).at(-1));
    for (const node of stage.queryAllByRole('button')) seen.add(node.props['aria-label']);
    for (const node of stage.queryAllByText(/./)) seen.add(node.children.join(''));
  };
  const aiming = () => /rear camera/.test(said().at(-1));
  await until(aiming, look);
  expect([...seen]).toEqual(['Stimulus, running']);
  await until(() => shows('Continue'));
  await wait(60_000);
  expect(camera.torch).toEqual([]);

  await touch('Continue');
  await until(asksLabel);
  touches++;
  await fireEvent.changeText(screen.getByLabelText('Name or ID (optional)'), 'Bed 4');
  await touch('Save');
  await wait(0);
  expect(shows('Start')).toBe(true);
  // Two of them answer the system's questions about the camera and the microphone.
  expect(touches).toBeLessThanOrEqual(10);

  const [front, back, ...more] = await parts();
  expect([front, back, ...more]).toMatchObject([
    { label: 'Bed 4', examinationId: front.id, tool: 'amsler', log: { facing: 'front' } },
    { label: 'Bed 4', examinationId: front.id, tool: 'reflex', log: { facing: 'back' } },
  ]);
  expect([chapters(front).join(), chapters(back)]).toEqual([
    'amsler,amsler,gaze,target,target,optokinetic,optokinetic',
    ['reflex'],
  ]);
  const shown = [front, back].flatMap(({ log }) => log.events.filter(({ type }) => type === 'start'));
  expect(shown.map(({ preset }) => preset)).toMatchObject([
    { eye: 'R' },
    { eye: 'L' },
    { auto: true },
    { mode: 'pursuit' },
    { mode: 'saccade' },
    { direction: 'L' },
    { direction: 'R' },
    { type: 'alternating' },
  ]);
  for (const { log } of [front, back]) expect(log.events[0].atMs).toBeGreaterThan(log.videoBeganMs);
  expect(camera.torch.map(({ on }) => on)).toEqual([true, false]);
  expect(camera.torch[0].atMs).toBeGreaterThan(camera.takes[1].beganMs);

  // The parts stay together even if their rows are lost.
  AsyncStorage.reset();
  expect((await describeVideo(back.id, back.fileUri)).examinationId).toBe(front.id);
});

test('a step that names a condition is left out, and so is the gauge', async () => {
  const slide = { kind: 'sign', condition: 'adie', side: 'L' };
  await record([step('target'), slide, step('gauge'), step('optokinetic')]);
  expect(screen.getByText(/left out of a recording: 2, 3\./)).toBeOnTheScreen();
  await press('Start');
  await until(asksLabel, () => expect(screen.queryByText(/Adie/)).toBeNull());
  const [only] = await parts();
  expect(chapters(only)).toEqual(['target', 'optokinetic']);
  expect(said().join() + (await files.readText(`logs/${only.id}.json`))).not.toMatch(/adie/i);
});

test('with the screen as the light, one video holds it all, and Projector does not replace the light', async () => {
  store('reflexLight', { source: 'screen' });
  await record([step('target'), LIGHT], { projector: true });
  expect(screen.getByText(/^This lesson gives up to/)).toBeOnTheScreen();
  await press('Start');
  await until(asksLabel);
  const all = await parts();
  expect(all.map(chapters)).toEqual([['target', 'reflex']]);
  expect(all[0].log.events.filter(({ type }) => type === 'light')).toHaveLength(2);
  expect(camera.torch).toEqual([]);
});

test('the background saves a part and puts the torch out; the step begins again only when asked', async () => {
  await record([LIGHT]);
  await press('Start');
  await until(() => shows('Continue'));
  await press('Continue');
  await until(() => camera.torch.length > 0);
  await setAppState('background');
  await wait(1000);
  await setAppState('active');
  await wait(30_000);
  expect([camera.torch.map(({ on }) => on), asksLabel()]).toEqual([[true, false], false]);

  await press('Continue');
  await until(asksLabel);
  const [first, second] = await parts();
  expect([chapters(first), chapters(second), second.examinationId]).toEqual([['reflex'], ['reflex'], first.id]);
});

test.each([
  ['in mid-step', () => screen.queryByTestId('stimulus'), () => gesture('stage-swipe', { translationY: 200 })],
  ['between the parts', () => shows('Continue'), () => press('Exit')],
])('leaving %s asks for the label once, and then leaves', async (_, there, leave) => {
  await record([step('target'), LIGHT]);
  await press('Start');
  await until(there);
  await leave();
  await until(asksLabel);
  expect(screen.queryByText('Continue', { includeHiddenElements: true })).toBeNull();
  await press('Skip');
  await wait(0);
  expect([shows('Start'), (await parts()).length, camera.torch]).toEqual([true, 1, []]);
});

test('a tap on the chart pauses it and brings the instruction and the controls', async () => {
  await record([step('amsler')]);
  await press('Start');
  await until(() => screen.queryByTestId('amsler-chart'));
  await gesture('stage-tap');
  await wait(20_000);
  expect([screen.queryByText('Watch.') !== null, said().at(-1)]).toEqual([true, 'Paused']);
  await press('Resume');
  await until(asksLabel);
});

test('a camera that will not start is named, and no step runs unrecorded', async () => {
  await record([step('target')]);
  camera.fault = 'mount';
  await press('Start');
  await until(() => shows('Try again'));
  expect(screen.queryByTestId('stimulus')).toBeNull();
  camera.fault = null;
  await press('Try again');
  await until(asksLabel);
  expect((await parts()).map(chapters)).toEqual([['target']]);
});
