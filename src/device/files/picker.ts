import { type DocumentPickerAsset, getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { newId } from '../ids';
import { readStretch } from './fileHandles';
import { files } from './files';
import type { PickedFile, Picker } from './pickerTypes';

const COPY_WATCHED_EVERY_MS = 200;

/** Where the system's picker leaves its copies. */
const copies = () => new Directory(Paths.cache, 'DocumentPicker');

function newCopy(): File {
  copies().create({ intermediates: true, idempotent: true });
  return new File(copies(), newId());
}

/** The system copies in the background and says nothing until it is done, so the copy's size tells how far it is. */
async function copyOf(source: File, onCopied?: (bytes: number) => void): Promise<File> {
  const copy = newCopy();
  let copiedBytes = 0;
  const watch = setInterval(() => {
    const bytes = new File(copy.uri).size ?? 0;
    onCopied?.(bytes - copiedBytes);
    copiedBytes = bytes;
  }, COPY_WATCHED_EVERY_MS);
  await source.copy(copy).finally(() => clearInterval(watch));
  return copy;
}

function picked(name: string, uri: string, sizeBytes: number, modifiedMs: number): PickedFile {
  let keptAs: string | null = null;
  /** Android hands over another app's document, which is copied only when it is needed. */
  let loose = uri.startsWith('content:') ? null : Promise.resolve(new File(uri));
  async function current(onCopied?: (bytes: number) => void): Promise<File> {
    if (keptAs !== null) return new File((await files.open(keptAs))!.uri);
    return (loose ??= copyOf(new File(uri), onCopied));
  }
  return {
    name,
    modifiedMs,
    sizeBytes,
    text: async () => (await current()).text(),
    digest: async (onRead) => (await current(onRead)).digest('SHA-256'),
    async read(offset, length) {
      // Some apps hand a document over as a stream, which cannot be read from the middle.
      const direct = loose ? null : await readStretch(uri, offset, length).catch(() => null);
      return direct?.length ? direct : readStretch((await current()).uri, offset, length);
    },
    async keepAs(target) {
      // The picker's copy is moved, which needs no more room. Only a second keeper needs another.
      const source = keptAs === null ? await current() : await copyOf(await current());
      await files.adopt(source.uri, target);
      keptAs = target;
    },
  };
}

async function fromAsset({ name, uri, size, lastModified }: DocumentPickerAsset): Promise<PickedFile> {
  if (size) return picked(name, uri, size, lastModified);
  // Another app need not say how large its document is.
  const file = uri.startsWith('content:') ? await copyOf(new File(uri)) : new File(uri);
  return picked(name, file.uri, file.size, lastModified);
}

/** An import carries on behind other screens, so it may overlap a restore. */
let keepers = 0;

export const picker: Picker = {
  async pick({ multiple }) {
    // Android's picker would copy on the main thread, and the system ends an app that stops answering.
    const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: Platform.OS !== 'android' });
    return Promise.all((assets ?? []).map(fromAsset));
  },

  async fromText(name, text) {
    const file = newCopy();
    await file.write(text);
    return picked(name, file.uri, file.size, Date.now());
  },

  keepCopies() {
    keepers++;
    return () => {
      keepers--;
      picker.discardCopies();
    };
  },

  discardCopies() {
    try {
      if (keepers === 0 && copies().exists) copies().delete();
    } catch {
      // They go after the next import, or when Recordings next loads.
    }
  },
};
