// What the item store promises, tried on every registered kind.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { disk } from 'expo-file-system';

import { files } from '@/device/files/files';
import { requestPersistence } from '@/device/files/persistence';
import { itemSamples } from '@test/itemSamples';

import { WrongFilesError } from './addItem';
import { addItem, COLLECTIONS, decodeItem, inBulk, KIND_NAMES, listItems, removePersonalItems } from './items';
import { useProblems } from './problems';

jest.mock('@/device/files/persistence', () => ({ requestPersistence: jest.fn() }));
jest.mock('@/device/video/thumbnail', () => ({}));

const PRIVATE = 'Documents/private/';

/** Two ways to hand over a new item's files: in pieces, as a restore does, and whole, as a save does. */
const streamed = (contents) =>
  Object.entries(contents).map(([name, text]) => ({
    name,
    pieces: [Buffer.from(text.slice(0, 2)), Buffer.from(text.slice(2))],
  }));
const whole = (contents) =>
  Object.entries(contents).map(([name, text]) => ({ name, put: () => files.write(name, text) }));

const add = (kind, sample, as = streamed) => addItem(kind, sample.item, as(sample.files));

/** Every byte in storage. */
const everything = () => ({
  rows: Object.fromEntries(AsyncStorage.rows),
  files: Object.fromEntries(disk.paths().map((path) => [path, disk.text(path)])),
});

const problems = () => useProblems.getState().map(({ kind }) => kind);
const setFault = (fault) => (disk.fault = AsyncStorage.fault = fault);

function reset() {
  disk.reset();
  AsyncStorage.reset();
  useProblems.setState([], true);
}

beforeEach(reset);

describe.each(KIND_NAMES)('a %s', (kind) => {
  const collection = COLLECTIONS[kind];
  const [first, second] = [itemSamples[kind](1), itemSamples[kind](2)];
  const keyOf = ({ item }) => `eyekit/${kind}/${item.id}`;
  const [mainFile] = Object.keys(second.files);

  /** What storage holds once `prepare` has run on an empty one. */
  async function after(prepare) {
    reset();
    await prepare();
    return everything();
  }
  const addFirst = () => add(kind, first);
  const addBoth = () => addFirst().then(() => add(kind, second));

  /** What storage holds after the next start has mended it. The list must agree with the rows. */
  async function mended() {
    setFault(null);
    const listed = (await collection.readAll()).map(({ id }) => `eyekit/${kind}/${id}`);
    expect(listed.sort()).toEqual(
      [...AsyncStorage.rows.keys()].filter((key) => key.startsWith(`eyekit/${kind}/`)).sort(),
    );
    expect(disk.handles.size).toBe(0);
    return everything();
  }

  describe.each([
    ['one step fails', (step, at) => step === at],
    ['the app is killed at a step', (step, at) => step >= at],
    ['the disk fills at a step', (step, at, operation) => step >= at && /^(set|write|create|mkdir)/.test(operation)],
  ])('when %s', (_, fails) => {
    /** Runs `attempt` with the fault at its first step, then at its second, and so on to its last. */
    async function atEveryStep(prepare, attempt, check) {
      for (let at = 0; ; at++) {
        await after(prepare);
        let steps = 0;
        setFault((operation) => {
          if (fails(steps++, at, operation)) throw new Error('Injected');
        });
        const succeeded = await attempt().then(
          () => true,
          () => false,
        );
        const reached = steps > at;
        await check(await mended(), succeeded);
        if (!reached) return expect([at > 0, succeeded]).toEqual([true, true]);
      }
    }

    test.each([
      ['in pieces', streamed],
      ['whole', whole],
    ])('of adding it %s, it is all there or leaves nothing, and a second try finishes', async (_, as) => {
      const [without, complete] = [await after(addFirst), await after(addBoth)];
      await atEveryStep(
        addFirst,
        () => add(kind, second, as),
        async (stored, succeeded) => {
          expect(stored).toEqual(succeeded ? complete : without);
          await add(kind, second, as);
          expect(everything()).toEqual(complete);
        },
      );
    });

    test('of changing it, it is as it was or as asked', async () => {
      const change = () => collection.update(second.item.id, second.change);
      const [before, changed] = [await after(addBoth), await after(() => addBoth().then(change))];
      expect(changed).not.toEqual(before);
      await atEveryStep(addBoth, change, (stored, succeeded) => expect(stored).toEqual(succeeded ? changed : before));
    });

    test('of deleting it, it is whole or gone, and the other is untouched', async () => {
      const [gone, complete] = [await after(addFirst), await after(addBoth)];
      await atEveryStep(
        addBoth,
        () => collection.remove(second.item.id),
        (stored, succeeded) => expect(succeeded ? [gone] : [gone, complete]).toContainEqual(stored),
      );
    });

    test('of recovery itself, the next recovery comes to the same', async () => {
      async function damage() {
        await addBoth();
        AsyncStorage.rows.set(keyOf(first), '{"format":2,"da');
        if (mainFile) disk.files.delete(PRIVATE + mainFile);
      }
      const outline = (stored) => [Object.keys(stored.rows).filter((key) => !key.includes('@')), stored.files];
      const expected = outline(await after(() => damage().then(mended)));
      expect(expected[0]).toEqual([keyOf(mainFile ? first : second)]);
      await atEveryStep(damage, collection.readAll, (stored) => {
        expect(outline(stored)).toEqual(expected);
        expect(Object.values(stored.rows)).toContain('{"format":2,"da');
      });
    });
  });

  test('is listed with every byte that it has, and can be made again from that', async () => {
    const original = await after(addBoth);
    const copies = [];
    for (const { row, files: listed } of await listItems(kind)) {
      const newFiles = [];
      for (const { name, sizeBytes } of listed) {
        const pieces = [];
        for await (const piece of files.read(name)) pieces.push(piece);
        expect(Buffer.concat(pieces)).toHaveLength(sizeBytes);
        newFiles.push({ name, pieces });
      }
      copies.push([decodeItem(kind, row).data, newFiles]);
    }
    const restore = () => inBulk(() => Promise.all(copies.map((copy) => addItem(kind, ...copy))));
    expect(await after(restore)).toEqual(original);
    expect(await listItems(kind, [second.item.id])).toMatchObject([{ kind, id: second.item.id }]);
  });

  test('is never replaced by adding it again, even at the same moment', async () => {
    const original = await after(addFirst);
    const twin = { item: { ...first.item, ...first.change }, files: first.files };
    reset();
    expect(await Promise.all([addFirst(), add(kind, twin)])).toEqual([true, false]);
    expect(everything()).toEqual(original);
  });

  test.each(['lock', '../lock', `videos/${second.item.id}.mp4/../../lock`, 'logs/another.json', `${mainFile}.part`])(
    'cannot bring a file named %s',
    async (name) => {
      const before = await after(addFirst);
      await expect(add(kind, { ...second, files: { ...second.files, [name]: 'x' } })).rejects.toThrow(WrongFilesError);
      expect(everything()).toEqual(before);
    },
  );

  test('from a newer version stays in place, untouched, with its files', async () => {
    await addBoth();
    AsyncStorage.rows.set(keyOf(second), JSON.stringify({ format: 3, data: { ...second.item, more: 1 } }));
    // That version may have no use for the main file.
    for (const damage of [() => {}, () => disk.files.delete(PRIVATE + mainFile)]) {
      damage();
      const before = everything();
      expect(await collection.load()).toEqual([first.item]);
      await expect(collection.update(second.item.id, second.change)).rejects.toThrow();
      expect(await add(kind, second)).toBe(false);
      expect([everything(), problems()]).toEqual([before, ['newer']]);
    }
  });

  test('that version 1.0 moved aside is taken back', async () => {
    const original = await after(addBoth);
    AsyncStorage.rows.set(`eyekit/aside/${kind}/${second.item.id}@1799000000000`, AsyncStorage.rows.get(keyOf(second)));
    if (!mainFile) AsyncStorage.rows.delete(keyOf(second));
    else AsyncStorage.rows.set(keyOf(second), JSON.stringify({ format: 1, data: { ...second.item, label: null } }));
    expect(await collection.readAll()).toContainEqual(second.item);
    expect(everything()).toEqual(original);
  });

  test('asks for storage that is never cleared', async () => {
    requestPersistence.mockClear();
    await addFirst();
    expect(requestPersistence).toHaveBeenCalled();
  });

  test('is not listed as missing when storage fails', async () => {
    await addFirst();
    setFault(() => {
      throw new Error('Injected');
    });
    await expect(listItems(kind)).rejects.toThrow();
  });
});

test('on a full disk, a video without its row is still listed, and can be deleted', async () => {
  const { item, files: contents } = itemSamples.recording(1);
  for (const [name, text] of Object.entries(contents)) disk.put(PRIVATE + name, text);
  AsyncStorage.fault = (operation) => {
    if (operation === 'set') throw new Error('Full');
  };
  expect(await COLLECTIONS.recording.load()).toMatchObject([{ id: item.id, tool: 'gaze', fileUri: item.fileUri }]);
  expect(problems()).toEqual(['writeFailed']);
  await COLLECTIONS.recording.remove(item.id);
  expect(disk.paths()).toEqual([]);
});

test("removing people's records leaves no byte of them, and all of the lessons, settings and lock", async () => {
  for (const kind of ['lesson', 'setUp']) await add(kind, itemSamples[kind](1));
  AsyncStorage.rows.set('eyekit/settings', '{"format":2,"data":{}}');
  disk.put(`${PRIVATE}lock`, '');
  const kept = everything();

  for (const kind of KIND_NAMES) await add(kind, itemSamples[kind](1));
  for (const name of ['aside/chart/a@1', 'unreadable/recording/b@1', 'legacy/newer'])
    AsyncStorage.rows.set(`eyekit/${name}`, '{"format":3,"data":"Case"}');
  for (const name of ['charts/aside-1-L.json', 'videos/orphan.mp4', 'logs/c.json.part', 'legacy/d.mp4.new.part'])
    disk.put(PRIVATE + name, 'Case');
  disk.put('Caches/Camera/stray.mov', 'Case');
  disk.put('Caches/exports/copy.mp4', 'Case');
  await removePersonalItems();
  expect(everything()).toEqual(kept);
});
