import AsyncStorage from '@react-native-async-storage/async-storage';
import { calendar } from '@react-native-community/datetimepicker';
import { act, fireEvent } from '@testing-library/react-native';
import { documents } from 'expo-document-picker';
import { disk } from 'expo-file-system';
import { shield } from 'expo-screen-capture';
import { sheet } from 'expo-sharing';
import { videos } from 'expo-video';
import { Platform, StyleSheet } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { useImport } from '@/areas/recordings/legacy/importLegacy';
import { SECTIONS } from '@/areas/recordings/sections';
import { newItemId } from '@/storage/itemKind';
import { useProblems } from '@/storage/problems';
import { useSettings } from '@/storage/settings';
import { TOOL_MODULES } from '@/tools/modules';

import { CALIBRATED, gesture, launch, press, screen, setAppState, store, stored, type, wait } from '../support/phone';
import { stimulusOffset } from '../support/phonePixels';
import * as sample from '../support/sample';

const settings = { ...CALIBRATED, lockOffered: true };
const MARCH_5 = new Date(2026, 2, 5, 9, 30);

const player = () => [...videos.players].at(-1);
const row = (name) => screen.queryByRole('button', { name });
const cue = () => screen.getByTestId('cue');

/** A dialog's button, where the screen under it has one of the same name. */
async function confirm(name) {
  await fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
  await wait(0);
}

async function scrubTo(atS) {
  await fireEvent(screen.getByLabelText('Position'), 'valueChange', atS);
  await wait(32);
}

function seed(label, changes = {}) {
  const id = newItemId(MARCH_5.getTime());
  const fileUri = `videos/${id}.mp4`;
  disk.put(`Documents/private/${fileUri}`, `video of ${label}`);
  const createdAt = MARCH_5.toISOString();
  const facts = { tool: 'gaze', thumbUri: `thumbnails/${id}.jpg`, durationS: 10, sizeBytes: 1_500_000, createdAt };
  store(`recording/${id}`, { id, label, fileUri, ...facts, ...changes });
  return id;
}

/** Takes a second, in steps, since React draws nothing within one wait. */
async function record() {
  await press('Record');
  for (let step = 0; step < 10; step++) await wait(100);
}

async function stopAndLabel(label) {
  await gesture('stage-hold');
  await press('Stop recording');
  await wait(1000);
  await type('Name or ID (optional)', label);
  await press('Save');
  await press('Exit');
  await press('Back');
  await press('Recordings');
}

beforeEach(() => {
  for (const { collection } of SECTIONS) collection.use.setState({ items: null });
  useImport.setState({ report: null });
});

test('check 10, recordings: 10 s of the drum as "Case A" is listed, plays, and is deleted with its file', async () => {
  await launch({ settings });
  await press('Recordings');
  expect(screen.getByText(/No recordings yet/)).toBeOnTheScreen();
  await press('Back');

  await press('Optokinetic');
  await press('Start');
  await record();
  await wait(10_000);
  await stopAndLabel('Case A');
  const [path] = disk.paths('Documents/private/videos/');
  expect(JSON.parse(disk.text(path)).durationS).toBeGreaterThanOrEqual(10);

  await press(/^Case A, .*Optokinetic · 0:10/);
  expect(disk.pathOf(player().uri)).toBe(path);
  expect(player().allowsExternalPlayback).toBe(false);
  await press('Play');
  await wait(2000);
  expect(player().currentTime).toBeCloseTo(2, 1);

  await press('Delete');
  expect(disk.paths()).toContain(path);
  await confirm('Delete');
  expect(screen.getByText(/No recordings yet/)).toBeOnTheScreen();
  expect(disk.paths()).toEqual([]);
  expect([...AsyncStorage.rows.keys()].filter((key) => key.includes('recording'))).toEqual([]);
  expect(disk.reads).not.toContain(path);
  expect(videos.players.size).toBe(0);
});

test("the replay shows what was on the stage at each moment, from the examiner's side", async () => {
  await launch({ settings, link: 'gaze?auto=true&dwellS=2' });
  await press('Start');
  await wait(1000);
  await record();
  await wait(5000);
  const lookingRight = stimulusOffset();
  expect(lookingRight.x).toBeGreaterThan(100);
  await wait(2000);
  await stopAndLabel('Gaze');
  await press(/^Gaze, /);

  await scrubTo(5.5);
  expect(cue()).toHaveTextContent('Look right');
  expect(stimulusOffset()).toEqual(lookingRight);
  const [{ scaleX }] = StyleSheet.flatten(screen.getByTestId('stimulus').parent.props.style).transform;
  expect(scaleX).toBeLessThan(0);
  expect(screen.getByText(/alignment with the video is approximate/)).toBeOnTheScreen();

  await scrubTo(0);
  expect(stimulusOffset()).toEqual({ x: 0, y: 0 });
  await press('¼×', 'radio');
  expect(player().playing).toBe(false);
  await press('Play');
  await wait(6000);
  expect(player().currentTime).toBeCloseTo(1.5, 1);
  expect(cue()).toHaveTextContent('Look up');
  expect(stimulusOffset().y).toBeLessThan(0);

  await press('Next frame');
  const frameS = player().currentTime;
  await press('Next frame');
  await press('Next frame');
  await press('Previous frame');
  expect(player().playing).toBe(false);
  expect(player().currentTime - frameS).toBeCloseTo(1 / 30, 5);

  await press('Zoom in');
  await press('Move left');
  await wait(32);
  expect(getAnimatedStyle(screen.getByTestId('zoomed')).transform).toEqual([
    { translateX: 390 / 4 },
    { translateY: 0 },
    { scale: 2 },
  ]);
});

test('the list searches, filters by tool, and adds up the space used', async () => {
  seed('Émile');
  seed('Case B', { tool: 'target' });
  await launch({ settings, link: 'recordings' });
  expect(screen.getByText('Space used in all: 3 MB')).toBeOnTheScreen();

  await type('Search', ' emi');
  expect([row(/^Émile/), row(/^Case B/)].map(Boolean)).toEqual([true, false]);
  await press('Filter by tool');
  await press('Pursuit/Saccade', 'radio');
  expect(screen.getByText(/Nothing matches/)).toBeOnTheScreen();
  await type('Search', '');
  expect([row(/^Émile/), row(/^Case B/)].map(Boolean)).toEqual([false, true]);
});

test('a rename that fails says so and keeps what was typed; then label and date change', async () => {
  const id = seed('Old');
  await launch({ settings, link: 'recordings' });
  await press('Actions: Old');
  await press('Rename');
  await type('Name or ID (optional)', ' New ');
  if (Platform.OS === 'android') await press('Mar 5, 2026');
  await act(async () => calendar.choose(new Date(2025, 11, 31)));

  AsyncStorage.fault = (operation) => {
    if (operation === 'set') throw new Error('full');
  };
  await press('Save');
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(stored(`recording/${id}`).label).toBe('Old');

  AsyncStorage.fault = null;
  await press('Save');
  const createdAt = new Date(2025, 11, 31, 9, 30).toISOString();
  expect(stored(`recording/${id}`)).toMatchObject({ label: 'New', createdAt });
  expect(row(/^New, Dec 31, 2025/)).toBeOnTheScreen();
});

test('a damaged video is listed as such, and is exported with its label only when asked', async () => {
  videos.durationOf = () => null;
  seed('Case A', { thumbUri: null });
  await launch({ settings, link: 'recordings' });
  await wait(100);
  await press(/^Case A, .*Damaged/);
  expect(screen.getByText(/cannot be played here/)).toBeOnTheScreen();

  await press('Export');
  await press('Export');
  await press('Include the name or ID', 'switch');
  await press('Export');
  expect(sheet.shared.map(({ name, bytes }) => [name, String(bytes)])).toEqual([
    ['gaze-2026-03-05-0930.mp4', 'video of Case A'],
    ['gaze-2026-03-05-0930-Case-A.mp4', 'video of Case A'],
  ]);

  await press('Back');
  await press('Delete');
  await confirm('Delete');
  expect(disk.paths()).toEqual([]);
});

test('a pupil recording shows its light and its estimate, and Present hides whose it is', async () => {
  const createdAt = MARCH_5.toISOString();
  const estimate = { id: 'e', recordingId: null, irisPx: 200, pupilPx: 70, assumedIrisMm: 11.7, estimateMm: 4.095 };
  const id = seed('Case A', { tool: 'reflex', estimate: { ...estimate, outline: [], createdAt } });
  const events = [2000, 3000, 6000, 8000].map((atMs, at) => ({ type: 'light', atMs, atS: 0, on: at % 2 === 0 }));
  const log = { format: 1, data: { tool: 'reflex', facing: 'back', videoBeganMs: 1000, events } };
  disk.put(`Documents/private/logs/${id}.json`, JSON.stringify(log));
  await launch({ settings: { ...settings, lockEnabled: true }, link: 'recordings' });
  await press(/^Case A, /);

  expect(screen.getByText('≈ 4.1 mm, educational estimate')).toBeOnTheScreen();
  expect(screen.getByText(/^Eye not recorded/)).toBeOnTheScreen();
  expect(screen.getAllByTestId('lit').map(({ props }) => StyleSheet.flatten(props.style))).toMatchObject([
    { start: '10%', width: '10%' },
    { start: '50%', width: '20%' },
  ]);

  const guarded = shield.capture;
  await press('Present');
  expect(shield.capture).toBe(!guarded);
  expect(screen.queryByText(/Case A|2026|4\.1 mm/)).toBeNull();
  await press('Stop presenting');
  expect(shield.capture).toBe(guarded);
});

test('legacy records are imported behind a closing lock, shown as text, exported and deleted, never edited', async () => {
  const record = { id: 1, kind: 'metrics', label: 'Old case', payload: '<b>t;mm</b>', createdAt: '2021-02-03' };
  documents.chosen = [{ name: 'old.json', content: JSON.stringify([record, { ...record, kind: 'sound' }]) }];
  let closePicker;
  documents.whileOpen = () => new Promise((resolve) => (closePicker = resolve));
  await launch({ settings: { ...settings, lockEnabled: true }, link: 'recordings' });
  await press('Legacy records', 'radio');
  await press('Import');
  await setAppState('background');
  closePicker();
  await wait(0);
  expect(screen.queryByText(/Old case|old\.json/)).toBeNull();
  await setAppState('active');
  await press('Unlock');

  expect(screen.getByText('Imported: 1. Already here: 0.')).toBeOnTheScreen();
  expect(screen.getByText('old.json, entry 2: “kind” is missing or not valid: “sound”.')).toBeOnTheScreen();
  await press(/^Old case, Feb 3, 2021/);
  expect(screen.getByText('<b>t;mm</b>')).toBeOnTheScreen();
  expect(row('Rename')).toBeNull();
  await press('Export');
  await confirm('Export');
  expect(sheet.shared).toMatchObject([
    { name: 'legacy-metrics-2021-02-03-1200.txt', bytes: Buffer.from('<b>t;mm</b>') },
  ]);
  await press('Delete');
  await confirm('Delete');
  expect(screen.getByText(/No legacy records/)).toBeOnTheScreen();
  expect(disk.paths('Documents/private/legacy')).toEqual([]);
});

test('a long legacy text is shown a page at a time, to its last line', async () => {
  documents.chosen = [{ name: 'long.csv', content: Array.from({ length: 1002 }, (_, n) => `row ${n}`).join('\n') }];
  await launch({ settings, link: 'recordings?section=legacy' });
  await press('Import');
  await press(/^long, /);
  expect(screen.getByText(/^row 0 .* row 499$/)).toBeOnTheScreen();
  await press('Next page');
  await press('Next page');
  expect(screen.getByText('row 1000 row 1001')).toBeOnTheScreen();
  expect(row('Next page')).toBeDisabled();
});

test('the stored-data sample of format 1 opens whole, and nothing in it is changed', async () => {
  const rows = Object.entries(sample.rows).map(([key, value]) => [key, JSON.stringify(value)]);
  rows.forEach(([key, text]) => AsyncStorage.rows.set(key, text));
  Object.entries(sample.files).forEach(([name, bytes]) => disk.put(`Documents/private/${name}`, bytes));
  const paths = disk.paths();
  await launch({ link: 'recordings', display: { width: 360, height: 780, scale: 1 } });

  expect(useSettings.getState()).toMatchObject(sample.rows['eyekit/settings'].data);
  for (const tool of ['optokinetic', 'target', 'gaze', 'reflex', 'amsler']) {
    expect(TOOL_MODULES[tool].setUp.lastUsed()).toMatchObject(sample.rows[`eyekit/preset/${tool}`].data.preset);
  }

  await press(/^Case A, .*Nine Gaze/);
  await scrubTo(1);
  expect(cue()).toHaveTextContent('Look up');
  expect(stimulusOffset().y).toBeLessThan(0);
  await press('Back');
  await press(/^Case B, .*Pupil Reflex/);
  expect(screen.getByText('≈ 4.1 mm, educational estimate')).toBeOnTheScreen();
  expect(screen.getByText(/Sequence: Light\/dark · On time: 3 s/)).toBeOnTheScreen();
  expect(screen.getAllByTestId('lit')).toHaveLength(1);
  await press('Back');

  await press('Amsler charts', 'radio');
  await press('Compare');
  await press(/^Later, /, 'checkbox');
  expect(row('Compare')).toBeDisabled();
  await press(/^Case A, /, 'checkbox');
  await press('Compare');
  expect(disk.reads).toEqual(expect.arrayContaining(paths.filter((path) => /charts.*json/.test(path))));
  expect(screen.getAllByText(/Case A|Later/).length).toBeGreaterThanOrEqual(2);
  await press('Back');

  await press('Legacy records', 'radio');
  await press(/^Old case, /);
  expect(screen.getByText('t,mm 0,3.5')).toBeOnTheScreen();
  await press('Back');
  await press('Back');

  await press('Learn');
  await press('Lessons');
  await press(/Morning class/);
  expect(screen.getByText(/Count the stripes/)).toBeOnTheScreen();

  expect(useProblems.getState()).toEqual([]);
  expect([[...AsyncStorage.rows], disk.paths()]).toEqual([rows, paths]);
});
