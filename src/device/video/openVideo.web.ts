import { files } from '../files/files';
import type { OpenVideo } from './openVideo';

/**
 * Firefox records WebM with no duration and no index. It then guesses the length too short, and shows the first frame
 * wherever it is sent. So such a file is opened as a copy that has both.
 */
export async function openVideo(name: string): Promise<OpenVideo | null> {
  const { openContainer, withIndex } = await import('./codecs.web');
  const file = await files.open(name);
  if (!file) return null;
  file.release();
  const source = await withIndex(file.source as Blob).catch(() => file.source as Blob);
  const container = await openContainer(source);
  const uri = URL.createObjectURL(source);
  function release() {
    URL.revokeObjectURL(uri);
    container?.close();
  }
  return { uri, source, container, release };
}
