import AsyncStorage from '@react-native-async-storage/async-storage';
import { documents } from 'expo-document-picker';
import { disk } from 'expo-file-system';
import fc from 'fast-check';
import { Platform } from 'react-native';

import { legacy } from '@/storage/legacy';
import { SEEDED } from '@test/arbitraries';

import { pickAndImport, useImport } from './importLegacy';
import { readIndex } from './readIndex';
import { columnsOf, textPages } from './textPages';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
afterEach(() => (Platform.OS = 'ios'));

const VIDEO = Buffer.from([0, 0, 0, 24, 0x66, 0x74, 0x79, 0x70, 255, 254, 0, 13, 10]);
const PHOTO = Buffer.from([255, 216, 255, 224, 0, 1]);
const TABLE = Buffer.from('\uFEFFt;mm\r\n0;3,5\r\n');
const WINDOWS_TEXT = Buffer.from('Größe;4', 'latin1');

const entry = (changes) => ({
  id: 'm1',
  kind: 'metrics',
  label: 'Müller',
  fileUri: null,
  payload: '{"latencyMs":240}',
  createdAt: '2023-05-04T10:20:30.000Z',
  ...changes,
});
const videoEntry = (changes) =>
  entry({ id: 'v1', kind: 'video', payload: null, fileUri: 'file:///old/Documents/Eye%201.MP4', ...changes });
const index = (...entries) => ({ name: 'index.json', content: JSON.stringify(entries) });
const video = { name: 'eye 1.mp4', content: VIDEO };

async function importing(...chosen) {
  documents.chosen = chosen;
  await pickAndImport();
  return useImport.getState().report;
}

const bytesOf = ({ fileUri }) => disk.files.get(`Documents/private/${fileUri}`)?.bytes;
const records = () => legacy.use.getState().items;
const contents = () =>
  records()
    .map((record) => `${record.sourceId} ${record.kind} ${record.label} ${bytesOf(record).toString('hex')}`)
    .sort();

async function restart() {
  disk.fault = AsyncStorage.fault = null;
  await legacy.load();
}

test.each(['ios', 'android'])(
  '%s keeps each file byte for byte, leaves no copy, and never reads a video',
  async (os) => {
    Platform.OS = os;
    const chosen = [
      video,
      { name: 'eye.JPG', content: PHOTO, unsized: true },
      { name: 'table.csv', content: TABLE },
      { name: 'notes.txt', content: WINDOWS_TEXT },
      { name: 'sizes.json', content: Buffer.from('[{"kind":"pupil","mm":3}]') },
    ];
    expect(await importing(...chosen)).toEqual({ added: 5, known: 0, remarks: [], stopped: false });

    const kinds = ['video', 'photo', 'metrics', 'metrics', 'metrics'];
    chosen.forEach(({ name, content }, at) => {
      const record = records().find(({ label }) => name.startsWith(`${label}.`));
      expect(record).toMatchObject({
        kind: kinds[at],
        sizeBytes: content.length,
        createdAt: '2024-03-05T12:00:00.000Z',
      });
      expect(bytesOf(record)).toEqual(content);
    });
    expect(disk.paths('Caches')).toEqual([]);
    expect(disk.reads).toHaveLength(1);
    if (os === 'android') expect([documents.copiedOnMainThread, disk.outside.size]).toEqual([0, 5]);
  },
);

test('an older kind of video is a video', async () => {
  await importing({ name: 'a.WMV', content: VIDEO }, { name: 'b.mpg', content: PHOTO });
  expect(records()).toMatchObject([{ kind: 'video' }, { kind: 'video' }]);
});

test('progress is counted in bytes', async () => {
  const shown = [];
  const stop = useImport.subscribe(({ progress }) => shown.push(progress));
  let nowMs = 0;
  const clock = jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 200));
  await importing(video, { name: 'eye.jpg', content: PHOTO });
  clock.mockRestore();
  stop();
  expect(shown.slice(-4)).toEqual([...[0, 13, 19].map((doneBytes) => ({ doneBytes, totalBytes: 19 })), null]);
});

test('an index gives its files and payloads their labels and dates', async () => {
  await importing(index(videoEntry(), entry()), video);
  expect(records()).toHaveLength(2);
  for (const [sourceId, bytes] of [
    ['v1', VIDEO],
    ['m1', Buffer.from('{"latencyMs":240}')],
  ]) {
    const record = records().find((candidate) => candidate.sourceId === sourceId);
    expect(record).toMatchObject({ label: 'Müller', createdAt: '2023-05-04T10:20:30.000Z' });
    expect(bytesOf(record)).toEqual(bytes);
  }
});

test('importing twice adds nothing, even without the index, and names the files that it leaves out', async () => {
  const chosen = [index(videoEntry(), entry()), video, { name: 'table.csv', content: TABLE }];
  await importing(...chosen);
  const before = [contents(), disk.paths()];
  expect(await importing(...chosen)).toMatchObject({ added: 0, known: 3 });
  expect(await importing(video, chosen[2])).toMatchObject({
    added: 0,
    remarks: [
      { file: 'eye 1.mp4', fault: 'known', value: 'Müller' },
      { file: 'table.csv', fault: 'known', value: 'table' },
    ],
  });
  expect([contents(), disk.paths()]).toEqual(before);
});

test("two people's files are two records, whatever they hold", async () => {
  const [anna, ben, carl] = ['Anna', 'Ben', 'Carl'].map((name) => ({ name: `${name}.csv`, content: TABLE }));
  expect(await importing(anna, ben)).toMatchObject({ added: 2, remarks: [] });
  await importing(index(entry({ label: 'Case C', payload: null, fileUri: 'Carl.csv' })), carl);
  expect(
    records()
      .map(({ label }) => label)
      .sort(),
  ).toEqual(['Anna', 'Ben', 'Case C']);
});

test('a corrected index corrects its records, and says what they were called', async () => {
  await importing(index(videoEntry(), entry(), entry({ id: 'm2' })), video);
  const corrected = [videoEntry({ label: 'Miller' }), entry({ createdAt: '2022-01-02T10:00Z' }), entry({ id: 'm2' })];
  const { added, remarks } = await importing(index(...corrected), video);
  expect([added, disk.paths().length]).toEqual([0, 3]);
  expect(remarks).toMatchObject([1, 2].map((number) => ({ entry: number, fault: 'relabelled', value: 'Müller' })));
  expect(
    records()
      .map(({ sourceId, label, createdAt }) => `${sourceId} ${label} ${createdAt.slice(0, 4)}`)
      .sort(),
  ).toEqual(['m1 Müller 2022', 'm2 Müller 2023', 'v1 Miller 2023']);
});

test('an entry whose content has changed replaces nothing, and is named', async () => {
  await importing(index(entry()));
  const report = await importing(index(entry({ payload: 'other' }), entry({ label: 'Ben', payload: 'third' })));
  expect(report).toMatchObject({ added: 2, remarks: [{ entry: 1, fault: 'bothKept', value: 'Müller' }] });
});

const respelt = (spell) => Object.fromEntries(Object.entries(entry()).map(([key, value]) => [spell(key), value]));

test.each([
  ['wrapped in an object', { version: 2, records: [entry()] }],
  ['wrapped twice', { data: { metrics: [entry()], tags: ['a'] } }],
  ['keyed by id', { m1: entry() }],
  ['a single entry', entry()],
  ['in upper case', [respelt((key) => key.toUpperCase())]],
  ['with one capital', [respelt((key) => key.replace('label', 'Label'))]],
  ['in snake case', [respelt((key) => key.replace(/[A-Z]/, '_$&').toLowerCase())]],
])('an index that is %s reads like a plain one', (_, json) => {
  expect(readIndex(JSON.stringify(json))).toEqual([{ number: 1, entry: { ...entry(), fileUri: '' } }]);
});

test('an index in which every kind is wrong says so, and is not taken for metrics', async () => {
  expect(await importing(index(entry({ kind: 'table' })))).toMatchObject({ added: 0, remarks: [{ field: 'kind' }] });
});

test.each([
  [[{ kind: 'saccade', payload: { amp: 10 } }]],
  [[{ id: 1, kind: 'saccade', payload: '10', createdAt: '2023-05-04' }]],
  [{ kind: 'metrics', payload: [3.5, 4] }],
])('%j is metrics, and is stored', async (json) => {
  expect(await importing({ name: 'a.json', content: JSON.stringify(json) })).toMatchObject({ added: 1, remarks: [] });
});

test('a file that came alone takes its details from an index that comes later', async () => {
  await importing(video);
  await importing(index(videoEntry()), video);
  expect(records()).toMatchObject([{ sourceId: 'v1', label: 'Müller' }]);
  expect(disk.paths()).toHaveLength(1);
});

test('records that share bytes or an id stay apart, and deleting one leaves the rest whole', async () => {
  const entries = [videoEntry(), videoEntry({ id: 'v2' }), entry(), entry({ id: 'm2' }), entry({ payload: 'other' })];
  expect(await importing(index(...entries), video)).toMatchObject({ added: 5, remarks: [] });
  await legacy.remove(records().find(({ sourceId }) => sourceId === 'v1').id);
  await restart();
  expect(records()).toHaveLength(4);
  expect(bytesOf(records().find(({ sourceId }) => sourceId === 'v2'))).toEqual(VIDEO);
});

test.each([
  [{ kind: 'audio' }, { fault: 'badField', field: 'kind', value: 'audio' }],
  [{ id: undefined }, { fault: 'badField', field: 'id', value: '' }],
  [{ payload: { mm: 3 } }, { fault: 'badField', field: 'payload', value: '{…}' }],
  [{ createdAt: '01/02/2024' }, { fault: 'badField', field: 'createdAt', value: '01/02/2024' }],
  [{ createdAt: '2024-02-30' }, { fault: 'badField', field: 'createdAt', value: '2024-02-30' }],
  [{ payload: null }, { fault: 'noContent' }],
  [{ label: 'M\uFFFDller' }, { fault: 'notUtf8' }],
  [
    { payload: null, fileUri: '../../lock' },
    { fault: 'missingFile', value: '../../lock' },
  ],
])('a bad entry is named and does not stop the others: %j', async (changes, remark) => {
  const report = await importing(index(entry(), entry({ id: 'bad', ...changes }), entry({ id: 'm3' })));
  expect(report).toMatchObject({ added: 2, remarks: [{ file: 'index.json', entry: 2, ...remark }] });
});

test("a file is never put under a name that may be another person's", async () => {
  const entries = [videoEntry({ fileUri: 'a/eye 1.mp4' }), videoEntry({ id: 'v2', fileUri: 'b\\eye 1.mp4' })];
  const { remarks } = await importing(index(...entries), video);
  expect(remarks.map(({ fault }) => fault)).toEqual(['ambiguousFile', 'ambiguousFile']);
  expect(records()).toMatchObject([{ sourceId: null, label: 'eye 1' }]);
});

test('files that cannot be taken are named, and a broken index is kept as text', async () => {
  const broken = { name: 'cut.json', content: index(entry()).content.slice(0, -9) };
  const report = await importing({ name: 'a.exe', content: 'x' }, { name: 'b.mp4', content: '' }, broken);
  expect(report.remarks).toEqual([
    { file: 'cut.json', fault: 'notJson' },
    { file: 'a.exe', fault: 'unsupported' },
    { file: 'b.mp4', fault: 'empty' },
  ]);
  expect(bytesOf(records()[0]).toString()).toBe(broken.content);
});

test('a text over 20 MB is refused without being read, and one of 20 MB is taken', async () => {
  const text = (name, bytes) => ({ name, content: Buffer.alloc(bytes, 'a') });
  const report = await importing(text('big.json', 20_000_001), text('full.csv', 20_000_000));
  expect(report).toMatchObject({ added: 1, remarks: [{ file: 'big.json', fault: 'tooLarge' }] });
  expect(disk.reads).toEqual([]);
});

test('entries with the same content are all kept, even if their random ids begin alike', async () => {
  const random = jest.spyOn(require('expo-crypto'), 'randomUUID');
  random.mockImplementation(() => `00000000-0000-4000${require('node:crypto').randomUUID().slice(18)}`);
  await importing(index(entry({ id: 1 }), entry({ id: 2 }))).finally(() => random.mockRestore());
  expect(records().map(({ id }) => id.slice(25, 33))).toEqual(['00000000', '00000000']);
});

test('an index of 10,001 records is refused whole, and one of 10,000 is taken', async () => {
  const entries = Array.from({ length: 10_001 }, (_, id) => entry({ id }));
  expect(await importing(index(...entries))).toMatchObject({ added: 0, remarks: [{ fault: 'tooMany' }] });
  expect(await importing(index(...entries.slice(1)))).toMatchObject({ added: 10_000, remarks: [] });
  expect(records()).toHaveLength(10_000);
});

test.each([
  ['2023-05-04T12:20:30+02:00', '2023-05-04T10:20:30.000Z'],
  ['2023-05-04 12:20:30.123456+0200', '2023-05-04T10:20:30.123Z'],
  [' 2023-05-04t05:20-05 ', '2023-05-04T10:20:00.000Z'],
  ['2023-05-04', new Date(2023, 4, 4, 12).toISOString()],
  ['2023/05/04', new Date(2023, 4, 4, 12).toISOString()],
  ['2023-05-04T23:30:00', new Date(2023, 4, 4, 23, 30).toISOString()],
  ...['2023-5-4', '20230504', 20230504, '2023.05.04', '2023年5月4日', '4 May 2023', 'May 4, 2023'].map((day) => [
    day,
    new Date(2023, 4, 4, 12).toISOString(),
  ]),
  ...[
    1683195630,
    1683195630000,
    '1683195630000',
    '20230504T102030Z',
    '2023-05-04 10:20:30 UTC',
    'Thu, 04 May 2023 10:20:30 GMT',
    'Thu, 4 May 2023 06:20:30 EDT',
    'Thu May 04 2023 12:20:30 GMT+0200 (Central European Summer Time)',
  ].map((time) => [time, '2023-05-04T10:20:30.000Z']),
  ['2023-05-04 9:05', new Date(2023, 4, 4, 9, 5).toISOString()],
  ['2023-05-04 12:20 AM', new Date(2023, 4, 4, 0, 20).toISOString()],
  ['31.03.2024 10:20 PM', new Date(2024, 2, 31, 22, 20).toISOString()],
  ['2023-05-04T24:00:00Z', '2023-05-05T00:00:00.000Z'],
])('reads the date %s', (createdAt, expected) => {
  expect(readIndex(`\uFEFF${JSON.stringify([entry({ createdAt })])}`)[0].entry.createdAt).toBe(expected);
});

test.each(['4/5/2023', 2023, 45050, 704888430, 202305041020, '2023-13-01', '2023-05-04 25:00', '2023-05-04 10:20 IST'])(
  'does not guess at the date %s',
  (createdAt) => expect(readIndex(JSON.stringify([entry({ createdAt })]))).toMatchObject([{ field: 'createdAt' }]),
);

test('any line end parts two lines', () => {
  for (const end of ['\r', '\r\n', '\n']) expect(textPages(['0,3.5', '1,4.5'].join(end))).toEqual(['0,3.5\n1,4.5']);
});

test('a value stands in the column of its heading, also after an empty one', () => {
  expect(columnsOf('time\tleft\tright\n0\t\t3.6\n1000\t2.9')).toEqual(['time\n0\n1000', 'left\n\n2.9', 'right\n3.6\n']);
  expect(columnsOf('{\n\t"mm": 3\n}')).toHaveLength(1);
});

describe.each([
  ['fails once', (step, at) => step === at],
  ['is killed', (step, at) => step >= at],
])('when storage %s at each step', (_, fails) => {
  const chosen = [index(videoEntry(), videoEntry({ id: 'v2' }), entry()), video, { name: 'a.jpg', content: PHOTO }];

  /** Runs `attempt` with the fault at one step after another, until it passes without reaching the fault. */
  async function atEachStep(prepare, attempt, check) {
    for (let at = 0; ; at++) {
      disk.reset();
      AsyncStorage.reset();
      await prepare();
      let steps = 0;
      disk.fault = AsyncStorage.fault = () => {
        if (fails(steps++, at)) throw new Error('No space left on device');
      };
      const result = await attempt();
      const reached = steps > at;
      await restart();
      const stored = records().map(({ fileUri }) => `Documents/private/${fileUri}`);
      expect(stored.sort()).toEqual(disk.paths('Documents').filter((path) => !path.endsWith('.part')));
      await check(result);
      if (!reached) return at;
    }
  }

  test('an import tells of any loss, leaves no row without its file, and is finished by a second one', async () => {
    await importing(...chosen);
    const whole = contents();
    const steps = await atEachStep(
      restart,
      () => importing(...chosen),
      async ({ stopped, remarks }) => {
        if (!stopped && remarks.length === 0) expect(contents()).toEqual(whole);
        await importing(...chosen);
        // An index that could not be read is also kept as text, and says so.
        const kept = contents().filter((record) => !record.startsWith('null metrics index'));
        expect(kept.map((record) => record.replace('photo null', 'photo a'))).toEqual(whole);
      },
    );
    expect(steps).toBeGreaterThan(15);
  });
});

test('files whose rows were lost are listed again, and get their labels back from the index', async () => {
  await importing(index(videoEntry()), video);
  AsyncStorage.rows.clear();
  await restart();
  expect(records()).toMatchObject([{ kind: 'video', label: null, sizeBytes: VIDEO.length }]);
  await importing(index(videoEntry()), video);
  expect(records()).toMatchObject([{ label: 'Müller' }]);
});

describe('fuzz', () => {
  const often = (good) => fc.oneof({ weight: 4, arbitrary: good }, fc.jsonValue({ maxDepth: 2 }), fc.string());
  const digits = (max) => fc.nat(max).map((n) => String(n).padStart(2, '0'));
  const anyEntry = fc.record(
    {
      id: often(fc.nat(5)),
      kind: often(fc.constantFrom('video', 'photo', ' Metrics')),
      label: often(fc.string({ unit: 'grapheme' })),
      fileUri: often(fc.constantFrom(null, 'eye 1.mp4', '/a/../eye%201.mp4', '%E0%A4%A', '../../x', 'index.json')),
      payload: often(fc.option(fc.string({ unit: 'grapheme' }))),
      createdAt: often(
        fc
          .tuple(fc.integer({ min: 1800, max: 3100 }), digits(13), digits(32), digits(25), digits(26))
          .map(([year, month, day, hour, zone]) => `${year}-${month}-${day}T${hour}:00+${zone}`),
      ),
    },
    { requiredKeys: ['kind'] },
  );

  test('every entry of any index is stored or named, inside the legacy folder', () =>
    fc.assert(
      fc.asyncProperty(fc.array(often(anyEntry), { maxLength: 8 }), async (entries) => {
        disk.reset();
        AsyncStorage.reset();
        const { added, known, remarks, stopped } = await importing(index(entry(), ...entries), video);
        expect(stopped).toBe(false);
        expect(added + known + remarks.length).toBeGreaterThan(entries.length);
        expect(records()).toHaveLength(added);
        for (const path of disk.paths()) expect(path).toMatch(/^Documents\/private\/legacy\/[\da-f-]+\.\w+$/);
      }),
      SEEDED,
    ));

  test('a damaged index never throws, and never gives an entry that cannot be stored', () => {
    const text = index(entry(), videoEntry()).content;
    fc.assert(
      fc.property(fc.nat(text.length), fc.nat(6), fc.string({ unit: 'binary-ascii', maxLength: 3 }), (at, cut, put) => {
        const read = readIndex(text.slice(0, at) + put + text.slice(at + cut));
        if (!Array.isArray(read)) return read === 'notJson';
        return read.every((one) => one.fault || new Date(one.entry.createdAt).toISOString() === one.entry.createdAt);
      }),
      { ...SEEDED, numRuns: 3000 },
    );
  });

  test('a text is shown whole, in pages that split no character', () => {
    const pieces = fc.array(fc.tuple(fc.constantFrom('a', '\n', '\r\n', '👁'), fc.nat(15_000)), { maxLength: 6 });
    fc.assert(
      fc.property(pieces, (runs) => {
        const text = runs.map(([piece, count]) => piece.repeat(count)).join('');
        const pages = textPages(text);
        return (
          pages.join('') === text.replaceAll('\r', '') &&
          pages.every((page) => page.length <= 20_000 && page.isWellFormed())
        );
      }),
      SEEDED,
    );
  });
});
