import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { getDocumentAsync } from 'expo-document-picker';

import { blobSource } from './blobSource.web';
import { files } from './files';
import type { PickedFile, Picker } from './pickerTypes';

/** Small enough to hash between two frames. */
const SLICE_BYTES = 1 << 20;

function picked(file: File): PickedFile {
  const { read } = blobSource(file);
  return {
    read,
    name: file.name,
    sizeBytes: file.size,
    modifiedMs: file.lastModified,
    text: () => file.text(),
    // The browser's own digest needs the whole file in memory, and is missing on plain HTTP.
    async digest(onRead) {
      const hash = sha256.create();
      for (let at = 0; at < file.size; at += SLICE_BYTES) {
        const bytes = await read(at, SLICE_BYTES);
        hash.update(bytes);
        onRead(bytes.length);
      }
      return bytesToHex(hash.digest());
    },
    keepAs: (name) => files.adopt(file, name),
  };
}

export const picker: Picker = {
  async pick({ multiple }) {
    const { assets } = await getDocumentAsync({ multiple, base64: false });
    assets?.forEach(({ uri }) => URL.revokeObjectURL(uri));
    return (assets ?? []).map(({ file }) => picked(file!));
  },
  async fromText(name, text) {
    const bytes = new TextEncoder().encode(text);
    return {
      name,
      sizeBytes: bytes.length,
      modifiedMs: Date.now(),
      read: async (offset, length) => bytes.subarray(offset, offset + length),
      text: async () => text,
      digest: async () => bytesToHex(sha256(bytes)),
      keepAs: (target) => files.write(target, bytes),
    };
  },
  keepCopies: () => () => {},
  discardCopies() {},
};
