// Backing up and restoring on the phone's code, from one device's storage to another's.
import { readFileSync } from 'node:fs';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { disk } from 'expo-file-system';
import { sheet } from 'expo-sharing';

import { chooseDestination } from '@/device/files/destination';
import { discardExports } from '@/device/files/sharer';
import { COLLECTIONS, listItems } from '@/storage/items';
import { readPresets } from '@/storage/presetRows';
import { settings, useSettings } from '@/storage/settings';
import { itemSamples } from '@test/itemSamples';
import * as sample from '@test/sample';
import * as standard from '@test/standardTools';

import { backUpTo, listContents, shareBackup } from './backUp';
import { parseCode } from './code';
import { BackupFailure } from './failure';
import { planRestore, restore } from './restore';

jest.mock('@/device/video/thumbnail', () => ({}));

const CODE = '0A1B2C3D4E5F60718293A4B5C6D7E8F9';
const PRIVATE = 'Documents/private/';
const MB = 1 << 20;
const VIDEO = Object.keys(sample.files).find((name) => name.startsWith('videos/'));
const DRAFT = JSON.stringify({
  format: 1,
  data: {
    ...{ eye: 'L', pattern: 'grid', inverted: false, vertical: false, shown: [{ columns: 12, rows: 16 }] },
    ...{ createdAt: '2027-01-06T07:00:00.000Z', strokes: [{ kind: 'missing', widthPx: 9, points: [{ x: 1, y: 2 }] }] },
  },
});

const uncounted = () => () => {};
const sourceOf = (bytes) => ({
  sizeBytes: bytes.length,
  read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
});
const setFault = (fault) => (disk.fault = AsyncStorage.fault = fault);

async function emptyDevice() {
  disk.reset();
  AsyncStorage.reset();
  await settings.load();
}

/** The sample of format 1 and a draft. One video is made longer by `extraBytes`. */
async function fullDevice(extraBytes = 0) {
  await emptyDevice();
  for (const [key, row] of Object.entries(sample.rows)) AsyncStorage.rows.set(key, JSON.stringify(row));
  for (const [name, bytes] of Object.entries(sample.files)) disk.put(PRIVATE + name, bytes);
  disk.put(PRIVATE + VIDEO, Buffer.concat([sample.files[VIDEO], Buffer.alloc(extraBytes, 'video')]));
  disk.put(`${PRIVATE}charts/draft-L.json`, DRAFT);
  await settings.load();
}

/** Every item with every field, and every private file, once a start has mended what a crash left. */
async function items() {
  const rows = (await listContents()).map(({ kind, id, row }) => [`${kind}/${id}`, JSON.parse(row).data]);
  const files = disk.paths(PRIVATE).map((path) => [path, disk.files.get(path).bytes.toString('latin1')]);
  return Object.fromEntries([...rows, ...files]);
}

async function backUp(selection) {
  await shareBackup(CODE, uncounted, selection);
  return sheet.shared.pop().bytes;
}
const plan = (file, code = CODE) => planRestore(sourceOf(file), code, uncounted);
const restoreAll = async (file, code) => restore(await plan(file, code), { withSettings: true }, uncounted);

/** A backup, changed with the standard tools. */
function edited(file, edit) {
  const entries = standard.unpack(file, CODE);
  const name = Object.keys(entries).find((each) => each.startsWith('rows/legacy/'));
  const row = JSON.parse(entries[name]);
  edit(row, entries);
  return standard.pack({ ...entries, [name]: JSON.stringify(row) }, CODE, { rs: MB });
}

test("another device gets every file, field, set-up and setting, and none of the first device's own", async () => {
  await fullDevice(2.5 * MB);
  await settings.update({ projector: true, lockEnabled: true, language: 'de' });
  disk.put(`${PRIVATE}lock`, '');
  const [file, presets, { [`${PRIVATE}lock`]: _, ...before }] = [await backUp(), await readPresets(), await items()];
  const { language, voiceCues, distanceUnit, speedUnit, leadInS } = useSettings.getState();
  expect(`${standard.decrypt(file, CODE)}`).not.toMatch(/pxPerMm":\d[^}]*calibrated|lockEnabled|projector|disclaimer/);

  await emptyDevice();
  const own = useSettings.getState();
  expect(await restoreAll(file)).toMatchObject({ added: Array(7).fill({}), refused: 0 });
  expect(await items()).toEqual(before);
  expect(await readPresets()).toEqual(presets);
  expect(useSettings.getState()).toEqual({ ...own, language, voiceCues, distanceUnit, speedUnit, leadInS });
  expect(disk.reads.filter((path) => path.includes('videos/'))).toEqual([]);
  expect(disk.handles.size).toBe(0);

  expect(await plan(file)).toMatchObject({ fresh: [], known: 7, different: [], leftOut: 0, settings: null });
});

test("a lesson's patient and question go with it", async () => {
  await emptyDevice();
  const { item } = itemSamples.lesson(1);
  await COLLECTIONS.lesson.add(item);
  const file = await backUp();
  await emptyDevice();
  await restoreAll(file);
  expect(await COLLECTIONS.lesson.get(item.id)).toEqual(item);
});

test("a recording's crop, trim, muting, note and nine-gaze sheet go with it", async () => {
  await fullDevice();
  const edit = {
    crop: { x: 0.1, y: 0.2, width: 0.5, height: 0.25 },
    trim: { fromS: 1, toS: 2 },
    muted: true,
    note: 'Consent',
    sheet: { up: { atS: 1.5, crop: { x: 0, y: 0.5, width: 1, height: 0.25 } } },
  };
  const { id } = (await listContents()).find(({ kind }) => kind === 'recording');
  await COLLECTIONS.recording.update(id, edit);
  const file = await backUp();
  await emptyDevice();
  await restoreAll(file);
  expect((await items())[`recording/${id}`]).toMatchObject(edit);
});

test('the committed sample of backup format 1 restores whole', async () => {
  const { code } = parseCode(readFileSync('test/samples/backup-1/code.txt', 'utf8'));
  await fullDevice();
  const [before, presets] = [await items(), await readPresets()];
  await emptyDevice();
  await restoreAll(readFileSync('test/samples/backup-1/backup.eyekit'), code);
  expect(await items()).toEqual(before);
  expect(await readPresets()).toEqual(presets);
});

test('a restore replaces nothing, and settings only when asked', async () => {
  await fullDevice();
  const file = await backUp();
  const [[renamed, deleted], [lesson]] = [await listItems('recording'), await listItems('lesson')];
  await COLLECTIONS.recording.update(renamed.id, { label: 'Mine' });
  await COLLECTIONS.lesson.update(lesson.id, { steps: [] });
  await settings.update({ language: 'ja' });
  const before = await items();
  await COLLECTIONS.recording.remove(deleted.id);

  const planned = await plan(file);
  expect(planned).toMatchObject({ fresh: [{ item: { id: deleted.id } }], known: 4 });
  expect(planned.different.map(({ item }) => item.label ?? item.name).sort()).toEqual(['Mine', 'Morning class']);
  expect(planned.settings.replacesChoices).toBe(true);
  await restore(planned, { withSettings: false }, uncounted);
  expect(await items()).toEqual(before);
  expect(useSettings.getState().language).toBe('ja');
});

test('a selection holds those items and nothing else', async () => {
  await fullDevice();
  const [chart] = await listItems('chart');
  const names = Object.keys(standard.unpack(await backUp({ kind: 'chart', ids: [chart.id] }), CODE));
  const files = ['json', 'png'].map((ending) => `files/charts/${chart.id}.${ending}`);
  expect(names.sort()).toEqual(['backup.json', ...files, `rows/chart/${chart.id}.json`]);
});

test('a file that is cut short gives the whole items before the cut, and no part of the next', async () => {
  await fullDevice(2.5 * MB);
  const [file, before] = [await backUp(), await items()];
  await emptyDevice();
  expect(await plan(file.subarray(0, 2.2 * MB))).toMatchObject({ damaged: true, leftOut: 1 });
  expect(await items()).toEqual({});
  await restoreAll(file.subarray(0, 2.2 * MB));
  const id = /\/(.*)\./.exec(VIDEO)[1];
  expect(await items()).toEqual(Object.fromEntries(Object.entries(before).filter(([name]) => !name.includes(id))));
});

describe('a made-up row', () => {
  let file;
  beforeEach(async () => {
    await fullDevice();
    file = await backUp({ kind: 'legacy', ids: (await listItems('legacy')).map(({ id }) => id) });
    await COLLECTIONS.legacy.remove((await listItems('legacy'))[0].id);
    await discardExports();
  });

  test.each(['lock', VIDEO, 'legacy/other.txt', '../outside.txt'])('cannot write or claim %s', async (name) => {
    const before = [await items(), disk.paths()];
    const claims = [
      (row) => (row.data.fileUri = name),
      (row, entries) => {
        row.files.push(name);
        if (!name.startsWith('..')) entries[`files/${name}`] = 'x';
      },
    ];
    for (const claim of claims) expect(await restoreAll(edited(file, claim))).toMatchObject({ added: [] });
    expect([await items(), disk.paths()]).toEqual(before);
  });

  test('from a newer version refuses the file, and one that is not understood is counted', async () => {
    await expect(plan(edited(file, (row) => (row.format = 99)))).rejects.toThrow('newer');
    expect(await plan(edited(file, (row) => (row.data.kind = 'sound')))).toMatchObject({ fresh: [], leftOut: 1 });
  });

  test('of settings brings no calibration, and does not touch the lock', async () => {
    await settings.update({ lockEnabled: true });
    const before = useSettings.getState();
    const data = { ...before, lockEnabled: false, pxPerMm: 9, projector: true, disclaimerAcceptedAt: null };
    await restoreAll(
      edited(file, (_, entries) => (entries['rows/settings.json'] = JSON.stringify({ format: 1, data }))),
    );
    expect(useSettings.getState()).toEqual(before);
  });
});

test('both check for room first, and say how much is missing', async () => {
  await fullDevice(2.5 * MB);
  const file = await backUp();
  disk.freeBytes = 21e6;
  await expect(backUp()).rejects.toMatchObject({ reason: 'noRoom', bytes: file.length - 1e6 });
  await emptyDevice();
  disk.freeBytes = 21e6;
  await expect(restoreAll(file)).rejects.toThrow('noRoom');
  expect(disk.paths()).toEqual([]);
});

describe('a chosen folder', () => {
  const toFolder = async (begin = uncounted) => backUpTo(await chooseDestination('a.eyekit'), CODE, begin);

  test('gets a file that has been read back, with every byte counted', async () => {
    await fullDevice(2.5 * MB);
    const steps = [];
    const { rows } = await toFolder((step, total) => {
      const counted = { step, total, done: 0 };
      steps.push(counted);
      return (bytes) => (counted.done += bytes);
    });
    const [{ bytes }] = disk.outside.values();
    expect(steps).toMatchObject([{ step: 'writing', total: bytes.length, done: bytes.length }, { step: 'checking' }]);
    expect([rows.length, (await plan(bytes)).known]).toEqual([7, 7]);
  });

  test('that spoils the file does not count, and keeps none', async () => {
    await fullDevice(2.5 * MB);
    disk.fault = (operation, path) => {
      if (operation === 'readBytes' && disk.outside.has(path)) disk.outside.get(path).bytes.fill(7, 2 * MB, 2 * MB + 9);
    };
    await expect(toFolder()).rejects.toThrow('notVerified');
    expect(disk.outside.size).toBe(0);
  });
});

describe.each([
  ['one step fails', (step, at) => step === at],
  ['the app is killed at a step', (step, at) => step >= at],
  ['the disk fills at a step', (step, at, operation) => step >= at && /^(set|write|create|mkdir)/.test(operation)],
  ['the user cancels at a step', null],
])('when %s', (_, fails) => {
  /** Runs `attempt` with the fault at its first step, then at its second, and so on to its last. */
  async function atEveryStep(prepare, attempt, check) {
    for (let at = 0; ; at++) {
      await prepare();
      let steps = 0;
      setFault((operation) => {
        if (steps++ >= at && fails?.(steps - 1, at, operation)) throw new Error('Injected');
      });
      const begin = () => () => {
        if (!fails && steps > at) throw new BackupFailure('cancelled');
      };
      const succeeded = await attempt(begin).then(
        () => true,
        () => false,
      );
      const reached = steps > at;
      setFault(null);
      expect(disk.handles.size).toBe(0);
      await check(succeeded);
      if (!reached) return expect([at > 50, succeeded]).toEqual([true, true]);
    }
  }

  test.each([
    ['the share sheet', (begin) => shareBackup(CODE, begin), () => sheet.shared.pop()],
    [
      'a folder',
      async (begin) => backUpTo(await chooseDestination('a.eyekit'), CODE, begin),
      () => [...disk.outside.values()].pop(),
    ],
  ])('of a backup to %s, nothing is harmed, and it succeeds only with everything', async (_, attempt, result) => {
    await fullDevice();
    const before = await items();
    const prepare = () => fullDevice().then(items);
    await atEveryStep(prepare, attempt, async (succeeded) => {
      if (!succeeded) await attempt(uncounted);
      expect(await plan(result().bytes)).toMatchObject({ damaged: false, known: 7, settings: null });
      expect(await items()).toEqual(before);
      await discardExports();
      expect(disk.paths('Caches')).toEqual([]);
    });
  });

  test('of a restore, each item is whole or absent, and a second try finishes', async () => {
    await fullDevice();
    const [file, complete, [kept]] = [await backUp(), await items(), await listItems('chart')];
    const keptFile = await backUp({ kind: 'chart', ids: [kept.id] });
    const idIn = (name) => /([^/.]+)(\.\w+)?$/.exec(name)[1];
    await atEveryStep(
      () => emptyDevice().then(() => restoreAll(keptFile)),
      async (begin) => restore(await planRestore(sourceOf(file), CODE, begin), { withSettings: true }, begin),
      async (succeeded) => {
        const found = await items();
        const ids = new Set([kept.id, ...Object.keys(succeeded ? complete : found).map(idIn)]);
        expect(found).toEqual(Object.fromEntries(Object.entries(complete).filter(([name]) => ids.has(idIn(name)))));
        await restoreAll(file);
        expect(await items()).toEqual(complete);
        expect((await plan(file)).settings).toBeNull();
      },
    );
  });
});
