import { database, deleteBlobs, getBlob, putBlob } from './fileDatabase.web';
import type { Files } from './filesTypes';

export const files: Files = {
  write: (name, content) =>
    putBlob(name, typeof content === 'string' ? new TextEncoder().encode(content) : content.slice()),

  readText: async (name) => (await getBlob(name))?.text() ?? null,

  adopt: (source, name) => putBlob(name, source as Blob),

  async open(name) {
    const blob = await getBlob(name);
    if (!blob) return null;
    const uri = URL.createObjectURL(blob);
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },

  sizeBytes: async (name) => (await (await database()).get('files', name))?.sizeBytes ?? null,

  list: async (folder) => (await database()).getAllKeys('files', IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`)),

  remove: (...names) => deleteBlobs(names),

  async freeBytes() {
    // Missing on plain HTTP.
    const { quota, usage = 0 } = (await navigator.storage?.estimate()) ?? {};
    return quota === undefined ? null : quota - usage;
  },

  async wipe(keep = []) {
    const names = await (await database()).getAllKeys('files');
    await deleteBlobs(names.filter((name) => !keep.includes(name)));
  },
};
