import { files } from '../files/files';
import { share } from '../files/sharer.web';

async function indexed(name: string): Promise<Blob> {
  const file = (await files.open(name))!;
  file.release();
  return (await import('./container')).indexWebM(file.source as Blob);
}

/** Firefox records WebM with no duration, in which other players cannot seek. A damaged one goes out as it is. */
export async function shareRecording(name: string, fileName: string): Promise<void> {
  const data = name.endsWith('.webm') ? await indexed(name).catch(() => null) : null;
  return share(data ? { data } : { file: name }, fileName);
}
