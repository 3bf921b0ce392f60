import { File, FileMode } from 'expo-file-system';

import type { Pieces } from './filesTypes';

/** Fewer bytes than asked for where the file ends. Each call has a handle of its own, so calls may overlap. */
export async function readStretch(uri: string, offset: number, length: number): Promise<Uint8Array> {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return await handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** A `fresh` file is empty, and need not be opened for appending, which some of Android's folders refuse. */
export async function appendTo(file: File, pieces: Pieces, { fresh = false } = {}): Promise<void> {
  const handle = file.open(fresh ? FileMode.WriteOnly : FileMode.Append);
  try {
    for await (const piece of pieces) await handle.writeBytes(piece);
  } finally {
    handle.close();
  }
}
