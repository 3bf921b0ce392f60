import { readStretch } from '../files/fileHandles';
import { files } from '../files/files';
import type { OpenFile } from '../files/filesTypes';
import type { Container } from './container';

export interface OpenVideo extends OpenFile {
  /** Null if the file cannot be read as a video. A player may still manage. */
  container: Container | null;
}

/** Opens a private video, ready to be played and sought in. Null if there is no such file. */
export async function openVideo(name: string): Promise<OpenVideo | null> {
  const [file, sizeBytes] = [await files.open(name), await files.sizeBytes(name)];
  if (!file || sizeBytes === null) return null;
  // Requiring it late keeps it out of start-up.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { openContainer }: typeof import('./container') = require('./container');
  const container = await openContainer({ sizeBytes, read: (offset, length) => readStretch(file.uri, offset, length) });
  return { ...file, container, release: () => container?.close() };
}
