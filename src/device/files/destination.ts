import { Directory, File } from 'expo-file-system';

import type { ByteSource } from './bytes';
import { appendTo, readStretch } from './fileHandles';
import type { Pieces } from './filesTypes';

/** A new file outside the app, in a place that the user chose. */
export interface Destination {
  /** Resolves to the file as it now is on the disk. */
  write(pieces: Pieces): Promise<ByteSource>;
  remove(): Promise<void>;
}

export const canChooseDestination = (): boolean => true;

/** Null if the user cancels. */
export async function chooseDestination(fileName: string): Promise<Destination | null> {
  const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
    if (!error.code?.includes('CANCELLED')) throw error;
  });
  if (!folder) return null;
  // Android numbers a name that is taken. iOS refuses it.
  const isTaken = (name: string) => folder.uri.startsWith('file:') && new File(folder, name).exists;
  let name = fileName;
  for (let copy = 2; isTaken(name); copy++) name = fileName.replace(/\.\w+$/, `-${copy}$&`);
  const file = folder.createFile(name, 'application/octet-stream');
  return {
    async write(pieces) {
      await appendTo(file, pieces, { fresh: true });
      return { sizeBytes: file.size, read: (offset, length) => readStretch(file.uri, offset, length) };
    },
    remove: async () => file.delete(),
  };
}
