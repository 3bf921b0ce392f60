import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { getDocumentAsync } from 'expo-document-picker';

import { files } from './files';
import type { PickedFile, Picker } from './pickerTypes';

/** Small enough to hash between two frames. */
const SLICE_BYTES = 1 << 20;

function picked(file: File): PickedFile {
  return {
    name: file.name,
    sizeBytes: file.size,
    modifiedMs: file.lastModified,
    text: () => file.text(),
    // The browser's own digest needs the whole file in memory, and is missing on plain HTTP.
    async digest() {
      const hash = sha256.create();
      for (let at = 0; at < file.size; at += SLICE_BYTES) {
        hash.update(new Uint8Array(await file.slice(at, at + SLICE_BYTES).arrayBuffer()));
      }
      return bytesToHex(hash.digest());
    },
    keepAs: (name) => files.adopt(file, name),
  };
}

export const picker: Picker = {
  async pick() {
    const { assets } = await getDocumentAsync({ multiple: true, base64: false });
    assets?.forEach(({ uri }) => URL.revokeObjectURL(uri));
    return (assets ?? []).map(({ file }) => picked(file!));
  },
  async fromText(name, text) {
    const bytes = new TextEncoder().encode(text);
    return {
      name,
      sizeBytes: bytes.length,
      modifiedMs: Date.now(),
      text: async () => text,
      digest: async () => bytesToHex(sha256(bytes)),
      keepAs: (target) => files.write(target, bytes),
    };
  },
  discard() {},
};
