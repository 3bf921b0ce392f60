import AsyncStorage from '@react-native-async-storage/async-storage';
import { disk } from 'expo-file-system';

import { restartApp } from '@/device/restart';

import { abandonErasure, deleteAllData, finishErasure, useErasure } from './erasure';

jest.mock('@/device/restart', () => ({ restartApp: jest.fn() }));

const MARKER = 'Documents/private/lock';
const INTENT = 'eyekit/erasing';
const ROWS = ['settings', 'preset/gaze', 'recording/a', 'chart/b', 'legacy/c', 'lesson/d', 'aside/settings@1'];
const FILES = [
  ...[
    'videos/a.mp4',
    'videos/orphan.mp4',
    'thumbnails/a.jpg',
    'logs/a.json.part',
    'charts/draft.json',
    'legacy/c.csv',
  ].map((name) => `Documents/private/${name}`),
  ...[
    'Camera/1.mov',
    'ImageManipulator/2.jpg',
    'DocumentPicker/3.csv',
    'expo-sharing-tmp/x/4.mp4',
    'exports/5.mp4',
  ].map((name) => `Caches/${name}`),
];

const left = () => [...AsyncStorage.rows.keys(), ...disk.paths()];
const dataLeft = () => left().filter((name) => ![MARKER, INTENT].includes(name));

function seed() {
  AsyncStorage.reset();
  disk.reset();
  restartApp.mockClear();
  for (const name of ROWS) AsyncStorage.rows.set(`eyekit/${name}`, 'Case A');
  for (const path of [MARKER, ...FILES]) disk.put(path, 'Case A');
}

/** Makes the storage steps for which `fails(number)` holds throw. Returns a function that tells how many were tried. */
function inject(fails) {
  let steps = 0;
  AsyncStorage.fault = disk.fault = () => {
    if (fails(steps++)) throw new Error('Injected');
  };
  return () => steps;
}

function start() {
  useErasure.setState(null, true);
  return finishErasure();
}

function startSound() {
  inject(() => false);
  return start();
}

async function countSteps() {
  seed();
  const steps = inject(() => false);
  await deleteAllData();
  await start();
  return steps();
}

beforeEach(seed);

test('everything goes, the app restarts, and the folder that is excluded from backup stays', async () => {
  await deleteAllData();
  expect(left()).toEqual([INTENT]);
  expect(restartApp).toHaveBeenCalledTimes(1);

  expect(await start()).toBe(true);
  expect(left()).toEqual([]);
  expect(useErasure.getState()).toBeNull();
  expect(disk.folders).toContain('Documents/private');
});

test("an ordinary start deletes nothing, and another app's rows on the same site are never touched", async () => {
  const before = left();
  expect(await start()).toBe(false);
  expect(left()).toEqual(before);

  AsyncStorage.rows.set('other/settings', 'theirs');
  await deleteAllData();
  await start();
  expect(left()).toEqual(['other/settings']);
});

test('killed at any step, it keeps what is left locked, and the next start finishes it', async () => {
  const steps = await countSteps();
  expect(steps).toBeGreaterThan(ROWS.length + FILES.length);
  // Step 0 stores the intent. A kill before it is a deletion that never began.
  for (let killAt = 1; killAt < steps; killAt++) {
    seed();
    inject((step) => step >= killAt);
    await deleteAllData();
    await start();
    expect({ killAt, exposed: disk.files.has(MARKER) ? [] : dataLeft() }).toEqual({ killAt, exposed: [] });

    await startSound();
    expect({ killAt, left: left() }).toEqual({ killAt, left: [] });
  }
});

test('when any one step fails, it either finishes or says so, and trying again finishes it', async () => {
  const steps = await countSteps();
  for (let failAt = 0; failAt < steps; failAt++) {
    seed();
    inject((step) => step === failAt);
    await deleteAllData();
    if (restartApp.mock.calls.length > 0) await start();
    if (useErasure.getState() === 'failed') {
      await deleteAllData();
      await start();
    }
    expect({ failAt, left: left(), state: useErasure.getState() }).toEqual({ failAt, left: [], state: null });
  }
});

test('it works on a storage that is too full to take one more row', async () => {
  AsyncStorage.fault = (operation) => {
    if (operation === 'set' && AsyncStorage.rows.size > 0) throw new Error('Quota exceeded');
  };
  await deleteAllData();
  expect(await start()).toBe(true);
  expect(left()).toEqual([]);
});

test('a save that lands while it runs does not survive it', async () => {
  await deleteAllData();
  disk.put('Documents/private/videos/late.mp4', 'Case A');
  AsyncStorage.rows.set('eyekit/recording/late', 'Case A');
  await start();
  expect(left()).toEqual([]);
});

test('given up, it keeps the rest locked, and deletes nothing that is made afterwards', async () => {
  disk.fault = (operation, path) => {
    if (operation === 'delete' && path.endsWith('a.jpg')) throw new Error('In use');
  };
  await deleteAllData();
  expect(useErasure.getState()).toBe('failed');
  await abandonErasure();

  disk.put('Documents/private/videos/new.mp4', '');
  expect(await startSound()).toBe(false);
  expect(disk.paths()).toEqual(expect.arrayContaining([MARKER, 'Documents/private/videos/new.mp4']));
});
