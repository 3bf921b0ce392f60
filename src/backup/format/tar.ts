// The headers of a POSIX tar. A restore skips to the entries that it needs, and tar libraries do not tell where one lies.
import { BackupFailure } from '../failure';

export const BLOCK_BYTES = 512;
export const MAX_NAME_LENGTH = 100;

/** Where the header's fields start. */
const [MODE, OWNER, GROUP, SIZE, TIME, CHECKSUM, TYPE, MAGIC] = [100, 108, 116, 124, 136, 148, 156, 257];
const PLAIN_FILE = '0';
/** From 8 GiB on, a size does not fit in octal. It is then a binary number after this byte, as in GNU tar. */
const BINARY = 0x80;

export const paddingAfter = (sizeBytes: number): number => (BLOCK_BYTES - (sizeBytes % BLOCK_BYTES)) % BLOCK_BYTES;

/** An entry's header, content and padding. */
export const entryBytes = (sizeBytes: number): number => BLOCK_BYTES + sizeBytes + paddingAfter(sizeBytes);

export const END_OF_ARCHIVE = new Uint8Array(2 * BLOCK_BYTES);

/** The checksum's own field counts as spaces. */
function checksumOf(block: Uint8Array): number {
  let sum = 32 * (TYPE - CHECKSUM);
  for (let at = 0; at < CHECKSUM; at++) sum += block[at];
  for (let at = TYPE; at < BLOCK_BYTES; at++) sum += block[at];
  return sum;
}

/** `name` is ASCII, and at most `MAX_NAME_LENGTH` long. */
export function fileHeader(name: string, sizeBytes: number, modifiedMs: number): Uint8Array {
  const block = new Uint8Array(BLOCK_BYTES);
  const text = (at: number, value: string) => {
    for (let index = 0; index < value.length; index++) block[at + index] = value.charCodeAt(index);
  };
  const octal = (at: number, digits: number, value: number) => text(at, value.toString(8).padStart(digits, '0'));
  text(0, name);
  octal(MODE, 7, 0o600);
  octal(OWNER, 7, 0);
  octal(GROUP, 7, 0);
  if (sizeBytes < 8 ** 11) octal(SIZE, 11, sizeBytes);
  else for (let at = 0; at < 12; at++) block[SIZE + at] = at ? Math.floor(sizeBytes / 256 ** (11 - at)) % 256 : BINARY;
  octal(TIME, 11, Math.floor(modifiedMs / 1000));
  text(TYPE, PLAIN_FILE);
  text(MAGIC, 'ustar\x0000');
  text(CHECKSUM, `${checksumOf(block).toString(8).padStart(6, '0')}\0 `);
  return block;
}

function textIn(block: Uint8Array, from: number, to: number): string {
  const end = block.subarray(from, to).indexOf(0);
  return String.fromCharCode(...block.subarray(from, end < 0 ? to : from + end));
}

function numberIn(block: Uint8Array, from: number, to: number): number {
  if (block[from] === BINARY) return block.subarray(from + 1, to).reduce((value, byte) => value * 256 + byte, 0);
  const digits = textIn(block, from, to).trim();
  return /^[0-7]+$/.test(digits) ? parseInt(digits, 8) : NaN;
}

export interface TarEntry {
  /** Null for a folder, a link, or the extra attributes that some tar programs add. */
  name: string | null;
  sizeBytes: number;
}

/** Null for the empty block that ends an archive. */
export function parseHeader(block: Uint8Array): TarEntry | null {
  if (block[0] === 0 && block.every((byte) => byte === 0)) return null;
  const sizeBytes = numberIn(block, SIZE, TIME);
  if (numberIn(block, CHECKSUM, TYPE) !== checksumOf(block) || !Number.isSafeInteger(sizeBytes)) {
    throw new BackupFailure('damaged');
  }
  const isFile = [PLAIN_FILE, ''].includes(textIn(block, TYPE, TYPE + 1));
  return { name: isFile ? textIn(block, 0, MAX_NAME_LENGTH).replace(/^\.\//, '') : null, sizeBytes };
}
