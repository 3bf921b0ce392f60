// RFC 8188's "aes128gcm": a header, then records that are encrypted one by one and cannot be changed, moved or cut off.
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { createCipher } from '@/device/cipher';
import type { ByteSource } from '@/device/files/bytes';

import { BackupFailure } from '../failure';

export const SALT_BYTES = 16;
const FIXED_HEADER_BYTES = SALT_BYTES + 5;
const TAG_BYTES = 16;
/** The byte that follows a record's content. */
const [MORE_FOLLOW, LAST] = [1, 2];
const RECORD_OVERHEAD = TAG_BYTES + 1;

/** Records that the system works on while JavaScript deals with another. */
const RECORDS_AHEAD = 2;
const RECORDS_KEPT = 12;

export interface Header {
  salt: Uint8Array;
  recordBytes: number;
  keyId: Uint8Array;
}

const headerBytes = ({ keyId }: Header) => FIXED_HEADER_BYTES + keyId.length;
const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** Null if the file is too short to have one. Any other bytes make a header, since the format has no signature. */
export async function readHeader(source: ByteSource): Promise<Header | null> {
  const bytes = await source.read(0, FIXED_HEADER_BYTES + 255);
  const end = FIXED_HEADER_BYTES + (bytes[FIXED_HEADER_BYTES - 1] ?? 0);
  if (bytes.length < end) return null;
  return {
    salt: bytes.slice(0, SALT_BYTES),
    recordBytes: viewOf(bytes).getUint32(SALT_BYTES),
    keyId: bytes.slice(FIXED_HEADER_BYTES, end),
  };
}

async function deriveKeys(key: Uint8Array, salt: Uint8Array) {
  const derive = (use: string, length: number) =>
    hkdf(sha256, key, salt, utf8ToBytes(`Content-Encoding: ${use}\0`), length);
  const firstNonce = derive('nonce', 12);
  function nonceOf(record: number) {
    const nonce = firstNonce.slice();
    viewOf(nonce).setUint32(8, viewOf(nonce).getUint32(8) ^ record);
    return nonce;
  }
  return { cipher: await createCipher(derive('aes128gcm', 16)), nonceOf };
}

export const encryptedBytes = (plainBytes: number, header: Header): number =>
  headerBytes(header) +
  plainBytes +
  RECORD_OVERHEAD * Math.max(1, Math.ceil(plainBytes / (header.recordBytes - RECORD_OVERHEAD)));

/** A failure is met when the promise's turn comes. If that never comes, it is of no interest. */
export function startedEarly<T>(promise: Promise<T>): Promise<T> {
  promise.catch(() => {});
  return promise;
}

export async function* encrypt(
  pieces: AsyncIterable<Uint8Array>,
  key: Uint8Array,
  header: Header,
): AsyncGenerator<Uint8Array> {
  const { cipher, nonceOf } = await deriveKeys(key, header.salt);
  const start = concatBytes(header.salt, new Uint8Array(4), Uint8Array.of(header.keyId.length), header.keyId);
  viewOf(start).setUint32(SALT_BYTES, header.recordBytes);
  yield start;

  const capacity = header.recordBytes - RECORD_OVERHEAD;
  const underWay: Promise<Uint8Array>[] = [];
  let record = new Uint8Array(capacity + 1);
  let [filled, count] = [0, 0];
  function finishRecord(delimiter: number) {
    record[filled] = delimiter;
    underWay.push(startedEarly(cipher.encrypt(nonceOf(count++), record.subarray(0, filled + 1))));
    record = new Uint8Array(capacity + 1);
    filled = 0;
  }

  for await (const piece of pieces) {
    for (let at = 0; at < piece.length;) {
      if (filled === capacity) finishRecord(MORE_FOLLOW);
      if (underWay.length > RECORDS_AHEAD) yield await underWay.shift()!;
      const part = piece.subarray(at, at + capacity - filled);
      record.set(part, filled);
      filled += part.length;
      at += part.length;
    }
  }
  finishRecord(LAST);
  for (const each of underWay) yield await each;
}

/** What an encrypted file holds. Nothing is handed out before every record up to it has passed its check. */
export interface Plaintext {
  /**
   * The bytes from `offset` to the end of their record, and none past the end of the file. Rejects with `damaged`.
   * Calls may overlap only for what has been reached before.
   */
  pieceAt(offset: number): Promise<Uint8Array>;
}

/** `onChecked` hears of each record when it is first reached. If it throws, so does the call that reached it. */
export async function decrypt(
  source: ByteSource,
  key: Uint8Array,
  header: Header,
  onChecked?: (bytes: number) => void,
): Promise<Plaintext> {
  const { cipher, nonceOf } = await deriveKeys(key, header.salt);
  const { recordBytes } = header;
  const count = Math.max(1, Math.ceil((source.sizeBytes - headerBytes(header)) / recordBytes));

  async function readRecord(index: number): Promise<Uint8Array> {
    const encrypted = await source.read(headerBytes(header) + index * recordBytes, recordBytes);
    const plain = await cipher.decrypt(nonceOf(index), encrypted).catch(() => null);
    let end = (plain?.length ?? 0) - 1;
    while (plain?.[end] === 0) end--;
    // A whole record that promises more, at the end of a file that was cut there, is good. Its successor is missing.
    const delimiters = index === count - 1 ? [MORE_FOLLOW, LAST] : [MORE_FOLLOW];
    if (!plain || !delimiters.includes(plain[end])) throw new BackupFailure('damaged');
    if (plain[end] === LAST) hasLast = true;
    return plain.subarray(0, end);
  }

  /** By index, the least recently used first. */
  const kept = new Map<number, Promise<Uint8Array>>();
  function recordAt(index: number): Promise<Uint8Array> {
    const record = kept.get(index) ?? startedEarly(readRecord(index));
    kept.delete(index);
    kept.set(index, record);
    if (kept.size > RECORDS_KEPT) kept.delete(kept.keys().next().value!);
    return record;
  }
  function readingAhead(index: number): Promise<Uint8Array> {
    const record = recordAt(index);
    for (let next = index + 1; next <= index + RECORDS_AHEAD && next < count; next++) void recordAt(next);
    return record;
  }

  /** Where each record's content starts, and where the last one reached ends. Padding makes them uneven. */
  const starts = [0];
  let hasLast = false;

  function indexAt(offset: number): number {
    let [low, high] = [0, starts.length - 1];
    while (high - low > 1) {
      const middle = (low + high) >> 1;
      if (starts[middle] <= offset) low = middle;
      else high = middle;
    }
    return low;
  }

  return {
    async pieceAt(offset) {
      while (starts.at(-1)! <= offset) {
        if (starts.length > count && hasLast) return new Uint8Array(0);
        if (starts.length > count) throw new BackupFailure('damaged');
        starts.push(starts.at(-1)! + (await readingAhead(starts.length - 1)).length);
        onChecked?.(recordBytes);
      }
      const index = indexAt(offset);
      return (await readingAhead(index)).subarray(offset - starts[index]);
    },
  };
}

/** A stretch of the plaintext, in pieces of at most a record. Rejects with `damaged` if the file ends within it. */
export async function* piecesOf(plaintext: Plaintext, offset: number, length: number): AsyncGenerator<Uint8Array> {
  for (let done = 0; done < length;) {
    const piece = (await plaintext.pieceAt(offset + done)).subarray(0, length - done);
    if (piece.length === 0) throw new BackupFailure('damaged');
    done += piece.length;
    yield piece;
  }
}

/** The same in one piece, for a short stretch. */
export async function bytesOf(plaintext: Plaintext, offset: number, length: number): Promise<Uint8Array> {
  const first = await plaintext.pieceAt(offset);
  if (first.length >= length) return first.subarray(0, length);
  const pieces = [];
  for await (const piece of piecesOf(plaintext, offset, length)) pieces.push(piece);
  return concatBytes(...pieces);
}
