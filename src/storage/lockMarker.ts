import { files } from '@/device/files/files';

export const LOCK_MARKER = 'lock';

/** A file beside the videos that keeps the lock on whatever becomes of the settings. In a browser it holds the key's id. */
export const lockMarker = {
  exists: async (): Promise<boolean> => (await files.sizeBytes(LOCK_MARKER)) !== null,
  /** Null when there is none, or it cannot be read. */
  readKey: async (): Promise<string | null> => (await files.readText(LOCK_MARKER).catch(() => null)) || null,
  write: (key: string | null): Promise<void> => files.write(LOCK_MARKER, key ?? ''),
  remove: (): Promise<void> => files.remove(LOCK_MARKER),
};
