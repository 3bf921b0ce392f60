import { Directory, File, Paths } from 'expo-file-system';

import type { Files } from './filesTypes';

/** The folder in Documents that the iOS build excludes from backup. The flag would go with it, so it is never deleted. */
const ROOT = 'private';
/** Marks a file that is still being written. */
const PART = '.part';

const fileAt = (name: string) => new File(Paths.document, ROOT, name);

async function moveIn(source: File, name: string): Promise<void> {
  const target = fileAt(name);
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(target, { overwrite: true });
}

function empty(folder: Directory, keep: string[] = []): void {
  if (!folder.exists) return;
  for (const entry of folder.list()) if (!keep.includes(entry.name)) entry.delete();
}

export const files: Files = {
  async write(name, content) {
    const part = fileAt(name + PART);
    part.create({ intermediates: true, overwrite: true });
    try {
      await part.write(content);
    } catch (error) {
      if (part.exists) part.delete();
      throw error;
    }
    await moveIn(part, name);
  },
  async readText(name) {
    // A move deletes the old file first, so a write that was cut short just then has left only its finished part.
    return [fileAt(name), fileAt(name + PART)].find((file) => file.exists)?.text() ?? null;
  },

  adopt: async (source, name) => moveIn(new File(source as string), name),

  async open(name) {
    const { exists, uri } = fileAt(name);
    return exists ? { uri, release() {} } : null;
  },

  async sizeBytes(name) {
    const file = fileAt(name);
    return file.exists ? file.size : null;
  },

  async list(folder) {
    const directory = new Directory(Paths.document, ROOT, folder);
    // `list` would make a native object for each of thousands of files.
    return (directory.exists ? directory.listAsRecords() : [])
      .filter(({ isDirectory, uri }) => !isDirectory && !uri.endsWith(PART))
      .map(({ uri }) => `${folder}/${decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1))}`);
  },

  async remove(...names) {
    for (const file of names.flatMap((name) => [fileAt(name + PART), fileAt(name)])) if (file.exists) file.delete();
  },

  freeBytes: async () => Paths.availableDiskSpace ?? null,

  async wipe(keep) {
    // The cache goes first, because a video left there would be taken in again.
    for (const entry of Paths.cache.list()) {
      if (entry instanceof Directory) empty(entry);
      else entry.delete();
    }
    empty(new Directory(Paths.document, ROOT), keep);
  },
};
