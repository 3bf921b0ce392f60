import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import { newId } from '../ids';
import { files } from './files';
import type { PickedFile, Picker } from './pickerTypes';

/** Where the system's picker leaves its copies. */
const copies = () => new Directory(Paths.cache, 'DocumentPicker');

function newCopy(): File {
  copies().create({ intermediates: true, idempotent: true });
  return new File(copies(), newId());
}

function picked(name: string, uri: string, modifiedMs: number): PickedFile {
  let keptAs: string | null = null;
  const current = async () => new File(keptAs === null ? uri : (await files.open(keptAs))!.uri);
  return {
    name,
    modifiedMs,
    sizeBytes: new File(uri).size,
    text: async () => (await current()).text(),
    digest: async () => (await current()).digest('SHA-256'),
    async keepAs(target) {
      // The picker's copy is moved, which needs no more room. Only a second keeper needs another.
      const source = keptAs === null ? new File(uri) : newCopy();
      if (keptAs !== null) await (await current()).copy(source);
      await files.adopt(source.uri, target);
      keptAs = target;
    },
  };
}

export const picker: Picker = {
  async pick() {
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
    return (assets ?? []).map(({ name, uri, lastModified }) => picked(name, uri, lastModified));
  },

  async fromText(name, text) {
    const file = newCopy();
    await file.write(text);
    return picked(name, file.uri, Date.now());
  },

  discard() {
    if (copies().exists) copies().delete();
  },
};
