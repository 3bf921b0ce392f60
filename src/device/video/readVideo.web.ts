import { files } from '../files/files';
import type { Container } from './container';

export async function readVideo(name: string): Promise<Container | null> {
  const file = await files.open(name);
  // Only its address is given up.
  file?.release();
  return file && (await import('./container')).openContainer(file.source as Blob);
}
