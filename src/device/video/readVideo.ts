import { readStretch } from '../files/fileHandles';
import { files } from '../files/files';
import type { Container } from './container';

/** Opens a private video's container. Null if it cannot be read as a video; rejects if that cannot be found out now. */
export async function readVideo(name: string): Promise<Container | null> {
  const [file, sizeBytes] = [await files.open(name), await files.sizeBytes(name)];
  if (!file || !sizeBytes) return null;
  // Requiring it late keeps it out of start-up.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { openContainer }: typeof import('./container') = require('./container');
  return openContainer({ sizeBytes, read: (offset, length) => readStretch(file.uri, offset, length) });
}
