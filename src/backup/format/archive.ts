// A backup's file: a tar inside RFC 8188. It knows what rows and files are, but not what any of them means.
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import * as v from 'valibot';

import { randomBytes } from '@/device/cipher';
import type { ByteSource } from '@/device/files/bytes';

import { BackupFailure, isFailure } from '../failure';
import {
  bytesOf,
  decrypt,
  encrypt,
  encryptedBytes,
  type Header,
  piecesOf,
  type Plaintext,
  readHeader,
  SALT_BYTES,
  startedEarly,
} from './encryption';
import { MAX_ENTRIES, MAX_ROW_BYTES, MAX_ROWS, MAX_ROWS_BYTES } from './limits';
import { BLOCK_BYTES, END_OF_ARCHIVE, entryBytes, fileHeader, MAX_NAME_LENGTH, paddingAfter, parseHeader } from './tar';

/** The version of this layout. Rows carry their own. */
const FORMAT = 1;
const MANIFEST = 'backup.json';
const [ROWS, FILES] = ['rows/', 'files/'];

const RECORD_BYTES = 1 << 20;
/** Smaller records would take hours to read, and larger ones too much memory. */
const READABLE_RECORD_BYTES = { min: 4096, max: 4 << 20 };
const SIGNATURE = 'eyekit-';
/** Small files are fetched this many at a time, since each takes a trip to storage. */
const FILES_AHEAD = 12;

/** Folders and a file's name, none of which can be "..". */
const SAFE_NAME = /^([\w-]+\/)*[\w-]+(\.[\w-]+)*$/;

export interface ArchiveFile {
  /** Its private name, such as `videos/1.mp4`. */
  name: string;
  sizeBytes: number;
  pieces(): AsyncIterable<Uint8Array>;
}

export interface ArchiveRow {
  /** Such as `recording/1` or `settings`. */
  name: string;
  /** `{ format, data }`, as it is stored. */
  envelope: object;
  files: ArchiveFile[];
}

/** Names the key, so that a wrong code can be told from a damaged file. */
const keyIdOf = (key: Uint8Array) =>
  SIGNATURE + bytesToHex(sha256(concatBytes(utf8ToBytes(SIGNATURE), key))).slice(0, 8);

function textEntry(name: string, value: object): ArchiveFile {
  const text = JSON.stringify(value);
  const sizeBytes = utf8ToBytes(text).length;
  if (sizeBytes > MAX_ROW_BYTES) throw new BackupFailure('rowTooLarge');
  return {
    name,
    sizeBytes,
    async *pieces() {
      yield utf8ToBytes(text);
    },
  };
}

/** Asks for the first piece of an entry, before its turn. */
function begin(entry: ArchiveFile) {
  const pieces = entry.pieces()[Symbol.asyncIterator]();
  return { entry, pieces, first: startedEarly(pieces.next()) };
}

async function* tarOf(entries: ArchiveFile[], modifiedMs: number): AsyncGenerator<Uint8Array> {
  const begun = entries.slice(0, FILES_AHEAD).map(begin);
  try {
    for (let next = begun.length; begun.length > 0; begun.shift()) {
      if (next < entries.length) begun.push(begin(entries[next++]));
      const { entry, pieces, first } = begun[0];
      yield fileHeader(entry.name, entry.sizeBytes, modifiedMs);
      let bytes = 0;
      for (let piece = await first; !piece.done; piece = await pieces.next()) {
        bytes += piece.value.length;
        yield piece.value;
      }
      if (bytes !== entry.sizeBytes) throw new Error(`${entry.name} changed while it was being read.`);
      yield END_OF_ARCHIVE.subarray(0, paddingAfter(bytes));
    }
    yield END_OF_ARCHIVE;
  } finally {
    await Promise.allSettled(begun.map(({ pieces }) => pieces.return?.()));
  }
}

export interface NewArchive {
  sizeBytes: number;
  pieces: AsyncIterable<Uint8Array>;
}

/** Refuses what `readArchive` would refuse. Nothing is read until the pieces are asked for. */
export function writeArchive(rows: ArchiveRow[], code: string): NewArchive {
  if (rows.length > MAX_ROWS) throw new BackupFailure('tooManyItems');
  const now = new Date();
  const entries = [textEntry(MANIFEST, { format: FORMAT, createdAt: now.toISOString(), rows: rows.length })];
  let rowsBytes = 0;
  for (const { name, envelope, files } of rows) {
    const row = textEntry(`${ROWS}${name}.json`, { ...envelope, files: files.map((file) => file.name) });
    rowsBytes += row.sizeBytes;
    entries.push(row, ...files.map((file) => ({ ...file, name: FILES + file.name })));
  }
  if (rowsBytes > MAX_ROWS_BYTES) throw new BackupFailure('tooManyItems');
  const misnamed = entries.find(({ name }) => name.length > MAX_NAME_LENGTH || !SAFE_NAME.test(name));
  if (misnamed) throw new Error(`${misnamed.name} cannot be an entry's name.`);

  const key = hexToBytes(code);
  const header = { salt: randomBytes(SALT_BYTES), recordBytes: RECORD_BYTES, keyId: utf8ToBytes(keyIdOf(key)) };
  const tarBytes = entries.reduce((sum, { sizeBytes }) => sum + entryBytes(sizeBytes), END_OF_ARCHIVE.length);
  return { sizeBytes: encryptedBytes(tarBytes, header), pieces: encrypt(tarOf(entries, now.getTime()), key, header) };
}

async function headerOf(source: ByteSource): Promise<{ header: Header; keyId: string }> {
  const header = await readHeader(source);
  const keyId = String.fromCharCode(...(header?.keyId ?? []));
  const signed = keyId.startsWith(SIGNATURE);
  const { min, max } = READABLE_RECORD_BYTES;
  if (!header || header.recordBytes < min || header.recordBytes > max) {
    throw new BackupFailure(signed ? 'damaged' : 'notBackup');
  }
  // Other tools leave the key's name empty.
  if (!signed && keyId !== '') throw new BackupFailure('notBackup');
  return { header, keyId };
}

/** Rejects at once if it is another kind of file. Resolves to whether the file names this code as its own. */
export async function isMadeWith(source: ByteSource, code: string | null): Promise<boolean> {
  const { keyId } = await headerOf(source);
  return code !== null && keyId === keyIdOf(hexToBytes(code));
}

async function unlock(source: ByteSource, code: string, onChecked: (bytes: number) => void): Promise<Plaintext> {
  const { header, keyId } = await headerOf(source);
  const key = hexToBytes(code);
  const plaintext = await decrypt(source, key, header, onChecked);
  await plaintext.pieceAt(0).catch((error) => {
    throw isFailure(error, 'damaged') && keyId !== keyIdOf(key) ? new BackupFailure('wrongCode') : error;
  });
  return plaintext;
}

const Json = v.pipe(v.string(), v.parseJson());
const Version = v.pipe(Json, v.looseObject({ format: v.number() }));
const Manifest = v.object({ createdAt: v.pipe(v.string(), v.isoTimestamp()), rows: v.number() });
const Row = v.pipe(Json, v.looseObject({ files: v.optional(v.array(v.string()), []) }));

function parseManifest(text: string): v.InferOutput<typeof Manifest> {
  const version = v.safeParse(Version, text);
  if (version.success && version.output.format > FORMAT) throw new BackupFailure('newer');
  const manifest = v.safeParse(Manifest, version.output);
  if (!manifest.success || Number.isNaN(Date.parse(manifest.output.createdAt))) throw new BackupFailure('notBackup');
  if (manifest.output.rows > MAX_ROWS) throw new BackupFailure('tooManyItems');
  return manifest.output;
}

interface Found {
  manifest?: v.InferOutput<typeof Manifest>;
  rowTexts: Map<string, string>;
  files: Map<string, ArchiveFile>;
}

/** Goes through the whole file, and adds each entry once all of it has passed its check. */
async function scan(plaintext: Plaintext, found: Found): Promise<void> {
  const decoder = new TextDecoder();
  let [offset, rowsBytes] = [0, 0];
  for (let count = 0; ; count++) {
    const entry = parseHeader(await bytesOf(plaintext, offset, BLOCK_BYTES));
    if (!entry) break;
    if (count === MAX_ENTRIES) throw new BackupFailure('tooManyItems');
    const { sizeBytes } = entry;
    const start = offset + BLOCK_BYTES;
    offset += entryBytes(sizeBytes);
    const name = entry.name !== null && SAFE_NAME.test(entry.name) ? entry.name : '';

    if (name.startsWith(FILES)) {
      await bytesOf(plaintext, start + sizeBytes - 1, 1);
      const file = { name: name.slice(FILES.length), sizeBytes, pieces: () => piecesOf(plaintext, start, sizeBytes) };
      found.files.set(file.name, file);
    } else if (name === MANIFEST || (name.startsWith(ROWS) && name.endsWith('.json'))) {
      if (sizeBytes > MAX_ROW_BYTES) throw new BackupFailure('rowTooLarge');
      const text = decoder.decode(await bytesOf(plaintext, start, sizeBytes));
      if (name === MANIFEST) found.manifest = parseManifest(text);
      else {
        found.rowTexts.set(name.slice(ROWS.length, -'.json'.length), text);
        rowsBytes += sizeBytes;
      }
      if (found.rowTexts.size > MAX_ROWS || rowsBytes > MAX_ROWS_BYTES) throw new BackupFailure('tooManyItems');
    }
  }
  // What follows the archive's end is checked too.
  await plaintext.pieceAt(Infinity);
}

export interface Archive {
  createdAt: string;
  /** Those that came with every one of their files. */
  rows: ArchiveRow[];
  /** How many were written. */
  writtenRows: number;
  /** It is cut short or altered, and `rows` are the whole ones before the damage. */
  damaged: boolean;
}

/** Checks every byte and keeps none but the rows'. A file's pieces are decrypted again when they are asked for. */
export async function readArchive(
  source: ByteSource,
  code: string,
  onChecked: (bytes: number) => void = () => {},
): Promise<Archive> {
  const plaintext = await unlock(source, code, onChecked);
  const found: Found = { rowTexts: new Map(), files: new Map() };
  let damaged = false;
  await scan(plaintext, found).catch((error) => {
    if (!isFailure(error, 'damaged')) throw error;
    damaged = true;
  });
  if (!found.manifest)
    throw new BackupFailure(damaged && found.files.size + found.rowTexts.size ? 'damaged' : 'notBackup');

  const rows: ArchiveRow[] = [];
  for (const [name, text] of found.rowTexts) {
    const row = v.safeParse(Row, text);
    if (!row.success) continue;
    const { files: names, ...envelope } = row.output;
    const files = names.map((each) => found.files.get(each));
    if (files.every((file) => file !== undefined)) rows.push({ name, envelope, files });
  }
  return { createdAt: found.manifest.createdAt, rows, writtenRows: found.manifest.rows, damaged };
}
