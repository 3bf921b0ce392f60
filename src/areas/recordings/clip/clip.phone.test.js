import { act, fireEvent } from '@testing-library/react-native';
import { disk } from 'expo-file-system';
import { shield } from 'expo-screen-capture';
import { sheet } from 'expo-sharing';
import { videos } from 'expo-video';
import { StyleSheet } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { watchCaptions } from '@test/captions';
import { CASE, caseFilm, FIELD, FIRST_FRAME, FRAME_OF_TRAVEL, LAST_FRAME, readExport, TRIM } from '@test/clipCase.mjs';
import { SECRET } from '@test/numberedFilm.mjs';
import { ACCEPTED, launch, press, screen, setAppState, stored, type, wait } from '@test/phone';
import { storeFilm, withFile } from '@test/phoneFilm';

const film = caseFilm({ turned: true });

let captions;
beforeEach(() => void (captions = watchCaptions()));

async function openCase(changes, settings) {
  const item = storeFilm(film, { ...CASE, ...changes });
  await launch({ settings: { ...ACCEPTED, ...settings }, link: 'recordings' });
  if (!settings?.projector) await press(/^Case A/);
  return item;
}

async function scrubTo(atS) {
  await fireEvent(screen.getByLabelText('Position'), 'valueChange', atS);
  await wait(32);
}

const player = () => [...videos.players].at(-1);

async function exported() {
  const before = sheet.shared.length;
  await press('Export');
  for (let tries = 0; sheet.shared.length === before && tries < 100; tries++) await wait(50);
  const { bytes, ...file } = sheet.shared[before];
  return { ...file, bytes: Buffer.from(bytes), frames: withFile(bytes, readExport) };
}

/** Holds each request for frames until `release`. */
function holdFrames() {
  const prototype = Object.getPrototypeOf(player());
  const generate = prototype.generateThumbnailsAsync;
  let open;
  const held = new Promise((resolve) => (open = resolve));
  const spy = jest.spyOn(prototype, 'generateThumbnailsAsync').mockImplementation(async function (...args) {
    await held;
    return generate.apply(this, args);
  });
  return async () => {
    spy.mockRestore();
    await act(async () => open());
    await wait(500);
  };
}

test("a GIF holds the trim, the crop and the replay's stimulus, and nothing else", async () => {
  const { fileUri } = await openCase();
  const replayed = [];
  for (const frame of [0, 5, 10, 15]) {
    await scrubTo(frame / 15);
    const [{ translateX }] = getAnimatedStyle(screen.getByTestId('stimulus')).transform;
    replayed.push([frame, -translateX / FIELD.widthPx]);
  }
  await press('Export');
  expect(screen.queryByRole('switch', { name: 'Include the sound' })).toBeNull();
  const { name, mimeType, bytes, frames } = await exported();

  expect([name, mimeType]).toEqual(['target-clip.gif', 'image/gif']);
  expect(frames.map(({ number }) => number)).toEqual(Array.from({ length: 23 }, (_, at) => FIRST_FRAME + 2 * at));
  expect(frames.at(-1)).toMatchObject({ number: LAST_FRAME, startS: expect.closeTo(22 / 15, 2) });
  expect(frames.filter(({ marked }) => marked > 0)).toEqual([]);
  expect(frames[0].width * frames[0].height).toBeLessThanOrEqual(480 * 270);
  expect(new Set(replayed.map(([, target]) => target)).size).toBe(4);
  for (const [frame, target] of replayed)
    expect(Math.abs(frames[frame].target - target)).toBeLessThan(FRAME_OF_TRAVEL / 2);
  expect(captions).toEqual(['Their right', 'Their left']);
  // It loops for ever.
  expect(bytes.includes('NETSCAPE2.0\x03\x01\0\0')).toBe(true);
  expect([SECRET, 'Case A', 'Private note', '2026'].filter((text) => bytes.includes(text))).toEqual([]);
  expect(Buffer.from(disk.files.get(`Documents/private/${fileUri}`).bytes).equals(film.buffer)).toBe(true);
  expect([videos.frames.size, disk.paths('Caches')]).toEqual([0, ['Caches/exports/target-clip.gif']]);

  await press('Back');
  await press('Delete');
  await fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
  await wait(0);
  expect(disk.paths()).toEqual([]);
});

test('slow motion shows every frame, and a still is the frame that the player stood on', async () => {
  await openCase({ trim: { fromS: TRIM.fromS, toS: TRIM.fromS + 0.1 } });
  await press('Next frame');
  await press('Export');
  await press('¼×', 'radio');
  expect((await exported()).frames.map(({ number }) => number - FIRST_FRAME)).toEqual([0, 0, 1, 1, 2, 2]);

  await press('Still', 'radio');
  const plain = await exported();
  expect(plain).toMatchObject({ name: 'target-still.png', frames: [{ number: FIRST_FRAME + 1, marked: 0 }] });
  await press('Include the name or ID', 'switch');
  await press('Include the date', 'switch');
  const credited = await exported();
  expect(credited.name).toMatch(/^target-still-2026-03-0\d-\d{4}-Case-A\.png$/);
  expect(captions.at(-1)).toMatch(/^Case A · Mar \d, 2026$/);
  expect(credited.frames[0].height).toBeGreaterThan(plain.frames[0].height);
});

test('quick stripes get enough frames not to run backwards', async () => {
  const preset = { speedDegS: 40, stripeWidthMm: 10 };
  const events = [{ type: 'start', atMs: 0, atS: 0, preset, field: FIELD, seed: 1 }];
  await openCase({ tool: 'optokinetic', events, trim: { fromS: 1, toS: 1.1 } });
  await press('Export');
  expect((await exported()).frames.map(({ number }) => number)).toEqual([30, 31, 32]);
});

test('a GIF of over 15 s is refused at once', async () => {
  await openCase({ trim: null });
  await press('Export');
  await press('¼×', 'radio');
  expect(screen.getByText(/up to 15 s, and this would take 16.0 s/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
});

test('a cancelled export leaves nothing, and one that the lock closes on finishes', async () => {
  await openCase({ trim: { fromS: 1, toS: 1.2 } }, { lockEnabled: true });
  await press('Export');
  let release = holdFrames();
  await press('Export');
  expect(screen.getByRole('progressbar', { name: 'Exporting' })).toBeOnTheScreen();
  await press('Cancel');
  await release();
  expect([sheet.shared, disk.paths('Caches'), videos.frames.size]).toEqual([[], [], 0]);
  expect(screen.queryByText(/did not finish/)).toBeNull();

  release = holdFrames();
  await press('Export');
  await setAppState('background');
  await release();
  expect(screen.getByText('Locked')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Position', { includeHiddenElements: true })).toBeNull();
  expect(sheet.shared).toMatchObject([{ name: 'target-clip.gif' }]);
});

test('a crop, a trim, muting and a note are kept, and the player keeps to them', async () => {
  const { id } = await openCase({ crop: null, trim: null, note: '' });
  await scrubTo(1.25);
  await press('Crop and trim');
  await press('Start here');
  await scrubTo(2.71);
  await press('End here');
  await press('Mute', 'switch');
  await press('Crop to the eyes', 'switch');
  const first = stored(`recording/${id}`).crop;
  // The picture is 390 × 260 here. A drag from a corner stretches, and any other moves.
  const { left, top } = StyleSheet.flatten(screen.getByTestId('crop-box').props.style);
  const drag = (from, by) => act(async () => fireGestureHandler(getByGestureTestId('crop-drag'), [from, by, by, by]));
  await drag({ x: left, y: top }, { translationX: 39, translationY: -26 });
  await drag({ x: 5, y: 5 }, { translationX: 1000, translationY: 0 });
  await press('Move down');
  await press('Done');
  await press('Note');
  await type('Note', ' Consent given ');
  await press('Save');

  const near = (value) => expect.closeTo(value, 4);
  expect(stored(`recording/${id}`)).toMatchObject({
    crop: {
      x: near(1.1 - first.width),
      y: near(first.y - 0.08),
      width: near(first.width - 0.1),
      height: near(first.height + 0.1),
    },
    trim: { fromS: near(TRIM.fromS), toS: near(TRIM.toS) },
    muted: true,
    note: 'Consent given',
  });
  expect(screen.getByText('Consent given')).toBeOnTheScreen();
  expect(player().muted).toBe(true);

  const frame = () => Math.floor(30 * player().currentTime + 0.01);
  await press('Previous frame');
  expect(frame()).toBe(FIRST_FRAME);
  await press('Play');
  const seen = [];
  for (let step = 0; step < 100; step++) seen.push(frame(), await wait(20));
  expect(Math.max(...seen.filter(Boolean))).toBe(LAST_FRAME);
  await press('Next frame');
  expect([frame(), player().playing]).toEqual([LAST_FRAME, false]);
});

test('with Projector on, the way to Present shows no label or picture', async () => {
  await openCase({ thumbUri: 'thumbnails/a.jpg' }, { projector: true, lockEnabled: true });
  const isDiscreet = () =>
    !/Case A|Private note|thumbnails/.test(
      JSON.stringify(screen.toJSON(), (key, value) =>
        ['data', 'item', '_owner', 'ListHeaderComponent', 'ListEmptyComponent'].includes(key) ? undefined : value,
      ),
    );
  expect(isDiscreet()).toBe(true);
  await press(/^Pursuit\/Saccade, .*Cropped/);
  expect([isDiscreet(), shield.capture]).toEqual([true, false]);
  // Until it has reached the trim's start, it might show a frame from before.
  const window = () => StyleSheet.flatten(screen.getByTestId('crop').props.style);
  expect(window().opacity).toBe(0);
  await wait(500);
  expect(window()).toEqual({ overflow: 'hidden', width: 390, height: 130 });
  await press('Stop presenting');
  expect([isDiscreet(), shield.capture]).toEqual([true, true]);

  await press('Show names and pictures');
  expect(isDiscreet()).toBe(false);
});

test("marks lead to positions, turns and chapters, and each chapter replays its own tool's stimulus", async () => {
  const at = (atMs, type, rest) => ({ type, atMs, atS: 0, ...rest });
  const start = (atMs, preset) => at(atMs, 'start', { preset, field: FIELD, seed: 1 });
  const events = [
    at(0, 'chapter', { tool: 'optokinetic' }),
    start(1000, { reverse: true, reverseEveryS: 5 }),
    at(8000, 'input', { atS: 7, input: 'R' }),
    at(14_000, 'chapter', { tool: 'gaze' }),
    start(15_000, {}),
    at(18_000, 'cue', { atS: 3, cue: { key: 'gaze.look.up' } }),
  ];
  await openCase({ tool: 'optokinetic', events, videoBeganMs: 0, trim: null, durationS: 20 });
  expect([screen.getAllByTestId('chapter').length, screen.getAllByTestId('mark').length]).toEqual([2, 4]);
  const stops = [];
  for (let mark = 0; mark < 5; mark++) {
    await press('Next mark');
    const { value } = screen.getByLabelText('Position').props;
    stops.push([Math.round(value), screen.queryByTestId('stimulus', { includeHiddenElements: true }) !== null]);
  }
  expect(stops).toEqual([6, 8, 13, 14, 18].map((atS) => [atS, atS !== 14]));
  expect(screen.getByTestId('cue')).toHaveTextContent('Look up');
  await wait(32);
  expect(getAnimatedStyle(screen.getByTestId('stimulus')).transform[1].translateY).toBeLessThan(0);
  await press('Previous mark');
  expect(screen.getByLabelText('Position').props.value).toBeCloseTo(14);
});

test('the parts of an examination lead to one another, and are renamed together', async () => {
  const [first, second] = [1, 2].map((number) => `01a2e9c6-1ca9-77af-b959-00000000000${number}`);
  storeFilm(film, { ...CASE, id: first, examinationId: first });
  storeFilm(film, { ...CASE, id: second, examinationId: first, note: 'The pupils' });
  await launch({ settings: ACCEPTED, link: 'recordings' });
  await press(/^Case A, .*Examination · Part 1 of 2/);
  await press('Part 2 of 2', 'radio');
  expect(screen.getByText('The pupils')).toBeOnTheScreen();
  await press('Rename');
  await type('Name or ID (optional)', 'Case Z');
  await press('Save');
  expect([first, second].map((id) => stored(`recording/${id}`).label)).toEqual(['Case Z', 'Case Z']);
});
