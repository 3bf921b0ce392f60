import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent } from '@testing-library/react-native';
import { camera } from 'expo-camera';
import { disk } from 'expo-file-system';
import { printWindow } from 'expo-print';
import { sheet as shareSheet } from 'expo-sharing';
import { engine } from 'expo-speech';
import { PNG } from 'pngjs';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import ar from '@/i18n/locales/ar.json';
import en from '@/i18n/locales/en.json';
import { readRecordingLog, recordings } from '@/storage/recordings';
import { guidedCrop, previewShape } from '@/tools/gaze/camera/guides';
import { watchCaptions } from '@test/captions';
import { extraChunks, secondsOnSheet, STEPS_ON_SHEET, tourEvents } from '@test/gazeSheet.mjs';
import { EYES, markedPixels, numberedFilm } from '@test/numberedFilm.mjs';
import { ACCEPTED, CALIBRATED, launch, press, restart, screen, stored, wait } from '@test/phone';
import { storeFilm } from '@test/phoneFilm';

const film = numberedFilm({ durationS: 12, turned: true });
const read = (bytes) => PNG.sync.read(Buffer.from(bytes));

let captions;
beforeEach(() => void (captions = watchCaptions()));

/** Renders between the stretches, as one long wait would not. */
async function waitInSteps(...stretchesMs) {
  for (const ms of stretchesMs) await wait(ms);
}

async function openSheet(facts, settings = ACCEPTED) {
  // The tour is the second part of a longer recording.
  const events = tourEvents({ fromS: 2.5 });
  const item = storeFilm(film, { durationS: 12, tool: 'target', events, videoBeganMs: 500, crop: EYES, ...facts });
  await launch({ settings, link: `gaze-sheet?id=${item.id}` });
  await wait(500);
  await wait(0);
  return item;
}

async function exported({ recordings: words } = en, ...switches) {
  await press(words.export);
  for (const name of switches) await press(name, 'switch');
  await fireEvent.press(screen.getAllByRole('button', { name: words.export }).at(-1));
  await wait(500);
  return shareSheet.shared.at(-1);
}

describe('the span', () => {
  test('a phone says that it tests no range, until the device is moved', async () => {
    await launch({ settings: ACCEPTED, link: 'gaze' });
    expect(screen.getByText(en.gaze.noRange)).toBeOnTheScreen();
    await press('Move the device', 'switch');
    expect(screen.queryByText(en.gaze.noRange)).toBeNull();
  });

  test('a monitor does not, and still offers the rear camera', async () => {
    await launch({ settings: ACCEPTED, link: 'gaze', display: { width: 2560, height: 1600 } });
    expect(screen.queryByText(en.gaze.noRange)).toBeNull();
    expect(screen.getByRole('button', { name: 'Use the rear camera' })).toBeOnTheScreen();
  });
});

test('a recording on the stage offers its sheet, and Back leads to the set-up', async () => {
  await launch({ settings: CALIBRATED, link: 'gaze?dwellS=1' });
  await press('Start');
  await press('Record');
  await waitInSteps(150, 150, 150, 9000, 400, 400);
  await press('Skip');
  await press('Nine-gaze sheet');
  await wait(500);
  expect(screen.getByRole('heading', { name: 'Nine-gaze sheet' })).toBeOnTheScreen();
  await press('Back');
  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

describe('the rear camera', () => {
  test('speaks the nine cues, shows where the target goes, stops by itself and leads to the sheet', async () => {
    await launch({ settings: CALIBRATED });
    await press('Nine Gaze');
    await press('Use the rear camera');
    await wait(200);
    expect(camera.props.facing).toBe('back');
    await press('Record');
    await waitInSteps(150, 150, 150, 10_000);
    // Their right is the examiner's left.
    expect(screen.getByText('Look right')).toBeOnTheScreen();
    expect(screen.getByTestId('target-place').props.cx).toBeLessThan(0);
    await waitInSteps(17_500, 400, 400);
    expect(engine.spoken.map(({ text }) => text)).toEqual(['Recording', ...Object.values(en.gaze.look), 'Finished']);
    await press('Skip');
    await wait(500);
    expect(screen.getByRole('heading', { name: 'Nine-gaze sheet' })).toBeOnTheScreen();

    const [{ id }] = recordings.use.getState().items;
    const { facing, events } = await readRecordingLog(id);
    expect(facing).toBe('back');
    expect(new Set(events.map(({ type }) => type))).toEqual(new Set(['cue', 'end']));
  });

  test('waits for each tap when manual, and one that is stopped early is kept and stays', async () => {
    await launch({ settings: CALIBRATED, link: 'gaze?auto=false&moveDevice=true' });
    await press('Use the rear camera');
    await press('Record');
    await waitInSteps(150, 150, 150, 9000);
    await press('Next position');
    expect(screen.getByText('Look up')).toBeOnTheScreen();
    await press('Stop recording');
    await waitInSteps(400, 400);
    await press('Skip');
    expect(screen.getByRole('button', { name: 'Nine-gaze sheet' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Record' })).toBeEnabled();
  });

  test('without permission it says why, and cannot record', async () => {
    camera.permission.camera = 'denied';
    await launch({ settings: ACCEPTED, link: 'gaze-camera' });
    expect(screen.getByText(en.capture.denied.title)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Record' })).toBeDisabled();
  });

  test.each([
    ['an upright phone', 1080, 1920, false, 640],
    ['a phone on its side', 1920, 1080, true, 640],
    ['a webcam in a narrow window', 1280, 720, false, 240],
  ])('the crop is what the guides held on %s', (_, widthPx, heightPx, landscape, acrossPx) => {
    const { x, y, width, height } = guidedCrop({ widthPx, heightPx }, previewShape(landscape));
    expect([width * widthPx, height * heightPx, x + width / 2, y + height / 2]).toEqual(
      [acrossPx, acrossPx / 2, 0.5, 0.5].map((value) => expect.closeTo(value)),
    );
  });
});

describe('the sheet', () => {
  test.each([
    ['en', en],
    ['ar', ar],
  ])('in %s has each dwell in its place, and nothing from outside the choice', async (language, words) => {
    await openSheet({}, { ...ACCEPTED, language });
    const { name, bytes } = await exported(words);
    const picture = read(bytes);
    expect(secondsOnSheet(picture).map((seconds) => Math.floor(seconds - 2))).toEqual(STEPS_ON_SHEET);
    expect([name, markedPixels(picture), extraChunks(bytes)]).toEqual(['nine-gaze.png', 0, []]);
  });

  test('takes no frame from what was trimmed away, until the whole video is asked for', async () => {
    await openSheet({ trim: { fromS: 4, toS: 6.5 } });
    const proposed = secondsOnSheet(read((await exported()).bytes));
    expect(captions.filter((text) => text === en.sheet.missing)).toHaveLength(6);
    expect(proposed.filter((seconds) => seconds >= 4 && seconds < 6.5)).toHaveLength(3);

    await press('Use the whole video');
    await wait(500);
    const whole = secondsOnSheet(read((await exported()).bytes));
    expect(whole.map((seconds) => Math.floor(seconds - 2))).toEqual(STEPS_ON_SHEET);
  });

  test('carries the label and the date only when asked, and prints the same picture', async () => {
    await openSheet();
    const plain = await exported();
    expect(captions.join()).toMatch(/^Their right,Their left,Up and to their right,.*not a medical device/);
    expect(captions.splice(0).join()).not.toMatch(/Case A|2026/);
    const named = await exported(en, 'Include the name or ID', 'Include the date');
    expect(captions.slice(0, 2)).toEqual(['Case A', expect.stringContaining('2026')]);
    expect(named.name).toMatch(/^nine-gaze-2026-03-05-\d+-Case-A\.png$/);
    expect(secondsOnSheet(read(named.bytes), 2)).toEqual(secondsOnSheet(read(plain.bytes)));

    await press('Print');
    await fireEvent.press(screen.getAllByRole('button', { name: 'Print' }).at(-1));
    await wait(500);
    const [{ html }] = printWindow.jobs;
    expect(html.includes(Buffer.from(plain.bytes).toString('base64'))).toBe(true);
    expect(html.includes('Case A')).toBe(false);
  });

  test('keeps a frame that was moved in time and place, and can go back', async () => {
    const { id } = await openSheet();
    await press('Up');
    for (let step = 0; step < 3; step++) await press('Earlier');
    await press('Move all nine together', 'switch');
    const by = { translationX: 0, translationY: 65 };
    await act(async () => fireGestureHandler(getByGestureTestId('crop-drag'), [{ x: 5, y: 5 }, by, by, by]));
    const { up, down } = stored(`recording/${id}`).sheet;
    expect(up).toEqual({ atS: expect.closeTo(3.45), crop: { ...EYES, y: expect.closeTo(0.5) } });
    expect(down).toEqual({ atS: 7.75, crop: EYES });

    await restart({ link: `gaze-sheet?id=${id}` });
    await wait(500);
    // The marker lies below the eyes.
    expect(markedPixels(read((await exported()).bytes))).toBeGreaterThan(640 * 180);
    await press(en.sheet.reset);
    await press(en.lessons.discard);
    expect(stored(`recording/${id}`).sheet).toBeNull();
  });

  test('a position that was not reached is empty until a frame is picked, and a failed save is said', async () => {
    const { id } = await openSheet({ events: tourEvents({ fromS: 2.5 }).slice(0, 3).concat(tourEvents().at(-1)) });
    await press('Down, No frame');
    const full = jest.spyOn(recordings, 'update').mockRejectedValueOnce(new Error('Full'));
    await press('Later');
    expect(screen.getByText(en.storage.writeFailed)).toBeOnTheScreen();
    await press('Try again');
    expect(stored(`recording/${id}`).sheet.down).toEqual({ atS: 0.1, crop: EYES });
    full.mockRestore();
  });

  test('opens from the player, and leaves nothing when its recording is deleted', async () => {
    const { id } = storeFilm(film, { durationS: 12, events: tourEvents() });
    await launch({ settings: ACCEPTED, link: `recording?id=${id}` });
    await wait(500);
    await press('Nine-gaze sheet');
    await wait(500);
    expect((await exported()).name).toBe('nine-gaze.png');
    await press('Up');
    await press('Later');
    await act(() => recordings.remove(id));
    await wait(0);
    expect([...AsyncStorage.rows.keys()].filter((key) => key.includes(id))).toEqual([]);
    expect([...disk.files.keys()]).toEqual([]);
  });
});
