import type { ByteSource } from '@/device/files/bytes';
import { files } from '@/device/files/files';

import { BackupFailure } from './failure';

export type Step = 'writing' | 'checking' | 'restoring';

/** Starts a step of so many bytes, and returns the function that counts them. That throws once the user has cancelled. */
export type BeginStep = (step: Step, totalBytes: number) => (bytes: number) => void;

export async function* counted(
  pieces: AsyncIterable<Uint8Array>,
  count: (bytes: number) => void,
): AsyncGenerator<Uint8Array> {
  for await (const piece of pieces) {
    count(piece.length);
    yield piece;
  }
}

/** Tells a file that cannot be read from one that is damaged. */
export const readable = (source: ByteSource): ByteSource => ({
  sizeBytes: source.sizeBytes,
  read: (offset, length) => source.read(offset, length).catch(() => Promise.reject(new BackupFailure('unreadable'))),
});

/** Left free, so that the app can still save a setting or a label. */
const RESERVE_BYTES = 20e6;

export async function requireRoom(bytes: number): Promise<void> {
  const freeBytes = (await files.freeBytes().catch(() => null)) ?? Infinity;
  if (bytes + RESERVE_BYTES > freeBytes) throw new BackupFailure('noRoom', bytes + RESERVE_BYTES - freeBytes);
}
