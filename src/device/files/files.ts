import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { appendTo } from './fileHandles';
import { type Files, PIECE_BYTES, UNFINISHED } from './filesTypes';

/** The folder in Documents that the iOS build excludes from backup. The flag would go with it, so it is never deleted. */
const ROOT = 'private';
/** Marks a whole file that is about to replace another. A move deletes the old one first, and may stop there. */
const REPLACEMENT = '.part';

const fileAt = (name: string) => new File(Paths.document, ROOT, name);

function find(name: string): File | undefined {
  const file = fileAt(name);
  return file.exists ? file : [fileAt(name + REPLACEMENT)].find(({ exists }) => exists);
}

async function moveIn(source: File, name: string): Promise<void> {
  const target = fileAt(name);
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  if (target.exists) await source.move(fileAt(name + REPLACEMENT), { overwrite: true });
  await source.move(target, { overwrite: true });
}

async function fillUnfinished(name: string, fill: (file: File) => Promise<void>): Promise<File> {
  const file = fileAt(name + UNFINISHED);
  file.create({ intermediates: true, overwrite: true });
  try {
    await fill(file);
  } catch (error) {
    if (file.exists) file.delete();
    throw error;
  }
  return file;
}

/** Android would create a missing file on opening it. */
function existing(name: string): File {
  const file = find(name);
  if (!file) throw new Error(`${name} does not exist.`);
  return file;
}

function empty(folder: Directory, kept?: string): void {
  if (!folder.exists) return;
  for (const entry of folder.list()) if (entry.name !== kept) entry.delete();
}

export const files: Files = {
  write: async (name, content) => moveIn(await fillUnfinished(name, (file) => file.write(content)), name),

  append: async (name, piece) => appendTo(existing(name), [piece]),

  stage: async (name, pieces) => void (await fillUnfinished(name, (file) => appendTo(file, pieces))),

  async commit(...names) {
    for (const name of names) await moveIn(fileAt(name + UNFINISHED), name);
  },

  adopt: async (source, name) => moveIn(new File(source as string), name),

  async *read(name) {
    const handle = existing(name).open(FileMode.ReadOnly);
    try {
      for (let piece; (piece = await handle.readBytes(PIECE_BYTES)).length > 0;) yield piece;
    } finally {
      handle.close();
    }
  },

  readText: async (name) => find(name)?.text() ?? null,

  async open(name) {
    const uri = find(name)?.uri;
    return uri ? { uri, source: uri, release() {} } : null;
  },

  sizeBytes: async (name) => find(name)?.size ?? null,

  async list(folder, stem = '') {
    const directory = new Directory(Paths.document, ROOT, folder);
    // `list` would make a native object for each of thousands of files.
    const names = (directory.exists ? directory.listAsRecords() : [])
      .filter(({ isDirectory }) => !isDirectory)
      .map(({ uri }) => decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1)))
      .filter((name) => name.startsWith(stem))
      .map((name) =>
        name.endsWith(REPLACEMENT) && !name.endsWith(UNFINISHED) ? name.slice(0, -REPLACEMENT.length) : name,
      );
    return [...new Set(names)].map((name) => `${folder}/${name}`);
  },

  async remove(...names) {
    for (const name of names) {
      for (const file of [name + UNFINISHED, name + REPLACEMENT, name].map(fileAt)) if (file.exists) file.delete();
    }
  },

  freeBytes: async () => Paths.availableDiskSpace ?? null,

  async wipe(kept) {
    // The cache goes first, because a video left there would be taken in again.
    for (const entry of Paths.cache.list()) {
      if (entry instanceof Directory) empty(entry);
      else entry.delete();
    }
    empty(new Directory(Paths.document, ROOT), kept);
  },
};
