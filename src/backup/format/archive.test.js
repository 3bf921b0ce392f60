import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';

import fc from 'fast-check';

import { SEEDED } from '@test/arbitraries';
import * as standard from '@test/standardTools';

import { isMadeWith, readArchive, writeArchive } from './archive';
import { decrypt, encrypt, piecesOf, readHeader } from './encryption';
import { END_OF_ARCHIVE, fileHeader, paddingAfter, parseHeader } from './tar';

const CODE = '0A1B2C3D4E5F60718293A4B5C6D7E8F9';
const MB = 1 << 20;

const noise = (length, seed = '') => createHash('shake128', { outputLength: length }).update(`${seed}`).digest();
const base64 = (text) => new Uint8Array(Buffer.from(text, 'base64url'));

const sourceOf = (bytes) => ({
  sizeBytes: bytes.length,
  readBytes: 0,
  async read(offset, length) {
    this.readBytes += length;
    return new Uint8Array(bytes.subarray(offset, offset + length));
  },
});

async function* inPieces(bytes, pieceBytes = 300_000) {
  for (let at = 0; at < bytes.length; at += pieceBytes) yield new Uint8Array(bytes.subarray(at, at + pieceBytes));
}

async function joined(pieces) {
  const all = [];
  for await (const piece of pieces) all.push(Buffer.from(piece));
  return Buffer.concat(all);
}

const rowOf = (id, ...contents) => ({
  name: `recording/${id}`,
  envelope: { format: 1, data: { id, label: 'Müller 👁' } },
  files: contents.map((bytes, index) => ({
    name: `videos/${id}-${index}.mp4`,
    sizeBytes: bytes.length,
    pieces: () => inPieces(bytes),
  })),
});

/** Rows in a form that can be compared, whatever their order. */
async function described(rows) {
  const all = {};
  for (const { name, envelope, files } of rows) {
    all[name] = { envelope };
    for (const file of files) all[name][file.name] = noise(16, (await joined(file.pieces())).toString('latin1'));
  }
  return all;
}

const write = (rows) => joined(writeArchive(rows, CODE).pieces);
const read = (bytes, code = CODE) => readArchive(sourceOf(bytes), code);

const manifest = (changes) => JSON.stringify({ format: 1, createdAt: '2027-01-06T09:00:00.000Z', rows: 1, ...changes });
const tarOf = (entries) =>
  Buffer.concat([
    ...Object.entries(entries).flatMap(([name, text]) => [
      fileHeader(name, text.length, 0),
      Buffer.from(text),
      Buffer.alloc(paddingAfter(text.length)),
    ]),
    END_OF_ARCHIVE,
  ]);
const handMade = (entries) => standard.encrypt(tarOf(entries), CODE, { rs: 65536 });

describe("RFC 8188's examples", () => {
  const WALRUS = Buffer.from('I am the walrus');
  const ONE_RECORD = [
    base64('yqdlZ-tYemfogSmv7Ws5PQ'),
    base64('I1BsxtFttlv3u_Oo94xnmwAAEAAA-NAVub2qFgBEuQKRapoZu-IxkIva3MEB1PD-ly8Thjg'),
  ];
  const PADDED_RECORDS = [
    base64('BO3ZVPxUlnLORbVGMpbT1Q'),
    base64('uNCkWiNYzKTnBN9ji3-qWAAAABkCYTHOG8chz_gnvgOqdGYovxyjuqRyJFjEDyoF1Fvkj6hQPdPHI51OEUKEpgz3SsLWIqS_uA'),
  ];

  test.each([ONE_RECORD, PADDED_RECORDS])('example %# is read', async (key, body) => {
    const plaintext = await decrypt(sourceOf(body), key, await readHeader(sourceOf(body)));
    expect(await joined(piecesOf(plaintext, 0, WALRUS.length))).toEqual(WALRUS);
    expect(await plaintext.pieceAt(WALRUS.length)).toHaveLength(0);
  });

  test('the one without padding is written', async () => {
    const [key, body] = ONE_RECORD;
    expect(await joined(encrypt(inPieces(WALRUS, 4), key, await readHeader(sourceOf(body))))).toEqual(
      Buffer.from(body),
    );
  });

  test('any length is written as http_ece writes it', async () => {
    const header = { salt: new Uint8Array(noise(16)), recordBytes: 25, keyId: new Uint8Array(0) };
    for (const length of [1, 7, 8, 9, 16, 17, 2500]) {
      const ours = await joined(encrypt(inPieces(noise(length), 5), new Uint8Array(Buffer.from(CODE, 'hex')), header));
      expect(ours).toEqual(standard.encrypt(noise(length), CODE, { rs: 25, salt: noise(16) }));
    }
  });
});

const ROWS = [
  rowOf('a', noise(1000), noise(0)),
  rowOf('b', noise(512), noise(MB + 1)),
  rowOf('c'),
  rowOf('d', noise(MB, 'd'), noise(511)),
];
let file, whole;
beforeAll(async () => ([file, whole] = [await write(ROWS), await described(ROWS)]));

test('what is written is read back, at the size that was foretold, and shows no label', async () => {
  const archive = await read(file);
  expect(archive).toMatchObject({ damaged: false, writtenRows: 4 });
  expect(await described(archive.rows)).toEqual(whole);
  expect(writeArchive(ROWS, CODE).sizeBytes).toBe(file.length);
  expect(file.includes('Müller')).toBe(false);
  expect((await write([])).subarray(0, 16)).not.toEqual(file.subarray(0, 16));
});

test("http_ece and the system's tar open what the app writes", () => {
  const entries = standard.unpack(file, CODE);
  expect(Object.keys(entries)).toHaveLength(11);
  expect(entries['files/videos/b-1.mp4'].equals(noise(MB + 1))).toBe(true);
  expect(JSON.parse(entries['rows/recording/c.json'])).toEqual({ ...ROWS[2].envelope, files: [] });
});

test.each([{ rs: MB }, { format: 'pax', rs: 65536, pad: 5000 }, { format: 'ustar', rs: 100_000 }])(
  'the app opens what they write, with %j',
  async (options) => {
    const archive = await read(standard.pack(standard.unpack(file, CODE), CODE, options));
    expect(archive.damaged).toBe(false);
    expect(await described(archive.rows)).toEqual(whole);
  },
);

test("a size past 8 GiB is written as the system's tar reads it", () => {
  const header = fileHeader('large', 9e9 + 1, 0);
  expect(parseHeader(header)).toEqual({ name: 'large', sizeBytes: 9e9 + 1 });
  expect(
    `${spawnSync('tar', ['-tvf', '-'], { input: Buffer.concat([header, Buffer.alloc(20_000)]) }).stdout}`,
  ).toContain('9000000001');
});

test('a file that changes size while it is read fails the backup', async () => {
  const [row] = ROWS;
  await expect(write([{ ...row, files: [{ ...row.files[0], sizeBytes: 999 }] }])).rejects.toThrow('changed');
});

describe('a refusal names its cause', () => {
  test('a wrong code', async () => {
    const wrong = CODE.replace(/9$/, '8');
    await expect(read(file, wrong)).rejects.toThrow('wrongCode');
    expect([await isMadeWith(sourceOf(file), CODE), await isMadeWith(sourceOf(file), wrong)]).toEqual([true, false]);
  });

  test.each([
    ['nothing', Buffer.alloc(0)],
    ['a text', Buffer.from(`${CODE}\n`)],
    ['a video', Buffer.from('\0\0\0\x18ftypisom\0\0\x02\0isomiso2\0\0\0\x08free')],
    ['a picture', Buffer.from('\x89PNG\r\n\x1a\n\0\0\0\rIHDR\0\0\x03\x20\0\0\x02\x58\x08\x06', 'latin1')],
    ['a bare tar', tarOf({ 'backup.json': manifest() })],
    ['an encrypted text', standard.encrypt(noise(2000), CODE)],
    ['an encrypted tar of something else', handMade({ 'notes.txt': 'x' })],
  ])('another kind of file: %s', (_, bytes) => expect(read(bytes)).rejects.toThrow('notBackup'));

  test('a newer format', () => expect(read(handMade({ 'backup.json': '{"format":2}' }))).rejects.toThrow('newer'));

  test('too many items or too large a row, before the rest is read', async () => {
    const rest = { 'files/videos/a.mp4': Buffer.alloc(3 * MB) };
    for (const [entries, cause] of [
      [{ 'backup.json': manifest({ rows: 100_001 }) }, 'tooManyItems'],
      [{ 'backup.json': manifest(), 'rows/lesson/a.json': Buffer.alloc(1_000_001) }, 'rowTooLarge'],
    ]) {
      const source = sourceOf(handMade({ ...entries, ...rest }));
      await expect(readArchive(source, CODE)).rejects.toThrow(cause);
      expect(source.readBytes).toBeLessThan(MB / 2);
    }
    expect(() => writeArchive(Array(100_001).fill(ROWS[2]), CODE)).toThrow('tooManyItems');
  });
});

test.each(['../lock', 'videos/../../lock', '/etc/passwd', 'videos\\..\\a', 'a/./b', 'videos/%2e%2e/a'])(
  'no file can be called %s',
  async (name) => {
    const row = JSON.stringify({ format: 1, data: {}, files: [name] });
    const entries = { 'backup.json': manifest(), 'rows/recording/a.json': row, [`files/${name}`]: 'x', [name]: 'x' };
    expect((await read(handMade(entries))).rows).toEqual([]);
  },
);

describe('damage', () => {
  const HEADER_BYTES = 36;
  const namesIn = ({ rows }) => rows.map(({ name }) => name.at(-1)).join('');
  const flipped = (at) => Buffer.from(file).fill(file[at] ^ 1, at, at + 1);
  const record = (index) => file.subarray(HEADER_BYTES + index * MB, HEADER_BYTES + (index + 1) * MB);

  test.each([
    ['cut within a record', () => file.subarray(0, 1.5 * MB), 'a'],
    ['cut between two records', () => file.subarray(0, HEADER_BYTES + 2 * MB), 'abc'],
    ['one byte short', () => file.subarray(0, -1), 'abc'],
    ['one byte longer', () => Buffer.concat([file, Buffer.of(0)]), 'abc'],
    ['one bit changed', () => flipped(MB + 500), 'a'],
    ['records swapped', () => Buffer.concat([file.subarray(0, HEADER_BYTES + MB), record(2), record(1)]), 'a'],
  ])('%s leaves the whole items before it', async (_, damage, names) => {
    const archive = await read(damage());
    expect([archive.damaged, namesIn(archive), archive.writtenRows]).toEqual([true, names, 4]);
    expect(whole).toMatchObject(await described(archive.rows));
  });

  test('in the first record it is not taken for a wrong code', async () => {
    for (const bytes of [flipped(3), flipped(100), file.subarray(0, 100), file.subarray(0, HEADER_BYTES)]) {
      await expect(read(bytes)).rejects.toThrow('damaged');
    }
  });
});

describe('fuzz', () => {
  const small = [rowOf('a', noise(3000)), rowOf('b', noise(5000), noise(10)), rowOf('c', noise(4000))];
  const edits = fc.array(fc.tuple(fc.nat(20_000), fc.nat(600), fc.uint8Array({ maxLength: 12 }), fc.boolean()), {
    minLength: 1,
    maxLength: 3,
  });
  const edited = (bytes, changes) =>
    changes.reduce(
      (now, [at, cut, put, inPlace]) =>
        Buffer.concat([now.subarray(0, at), put, now.subarray(at + (inPlace ? put.length : cut))]),
      bytes,
    );
  const CAUSES = /^(notBackup|wrongCode|damaged|newer|tooManyItems|rowTooLarge)$/;
  const outcome = (bytes) => read(bytes).catch((error) => void expect(error.reason).toMatch(CAUSES));

  test('a changed file gives a named refusal, or only items that are exactly as written', async () => {
    const original = standard.encrypt(standard.decrypt(await write(small), CODE), CODE, { rs: 4096 });
    const expected = await described(small);
    await fc.assert(
      fc.asyncProperty(edits, async (changes) => {
        const bytes = edited(original, changes);
        const archive = await outcome(bytes);
        if (!archive) return;
        expect(archive.damaged).toBe(!bytes.equals(original));
        for (const [name, row] of Object.entries(await described(archive.rows))) expect(row).toEqual(expected[name]);
      }),
      { ...SEEDED, numRuns: 400 },
    );
  });

  test('a changed tar under the right code gives a named refusal, or files of their stated size', async () => {
    const tar = standard.decrypt(await write(small), CODE);
    // A checksum that is put right again lets the change reach the header's other fields.
    const header = fc.tuple(fc.constantFrom(0, 1024, 2048), fc.nat(160), fc.uint8Array({ maxLength: 12 }));
    function withHeader([start, at, put]) {
      const bytes = Buffer.from(tar);
      bytes.set(put, start + at);
      const block = bytes.subarray(start, start + 512).fill(32, 148, 156);
      block.write(
        `${block
          .reduce((sum, byte) => sum + byte)
          .toString(8)
          .padStart(6, '0')}\0`,
        148,
      );
      return bytes;
    }
    await fc.assert(
      fc.asyncProperty(
        fc.oneof(
          edits.map((changes) => edited(tar, changes)),
          header.map(withHeader),
        ),
        async (changed) => {
          const archive = await outcome(standard.encrypt(changed, CODE, { rs: 4096 }));
          for (const each of archive?.rows.flatMap(({ files }) => files) ?? []) {
            expect(await joined(each.pieces())).toHaveLength(each.sizeBytes);
          }
        },
      ),
      { ...SEEDED, numRuns: 600 },
    );
  });
});
