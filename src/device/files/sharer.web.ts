import { files } from './files';
import type { OpenFile } from './filesTypes';
import { mimeTypeOf } from './mimeTypes';
import type { Shared } from './sharer';

/** Safari asks the user before it reads the address. */
const LINK_LIFE_MS = 60_000;

/** A download leaves no copy with the app. */
export async function discardExports(): Promise<void> {}

function openData(data: Uint8Array | string | Blob, fileName: string): OpenFile {
  const source = new Blob([data as BlobPart], { type: mimeTypeOf(fileName) ?? 'application/octet-stream' });
  const uri = URL.createObjectURL(source);
  return { uri, source, release: () => URL.revokeObjectURL(uri) };
}

export async function share(shared: Shared | { data: Blob }, fileName: string): Promise<void> {
  const file = 'data' in shared ? openData(shared.data, fileName) : await files.open(shared.file);
  if (!file) throw new Error(`The file for ${fileName} does not exist.`);
  Object.assign(document.createElement('a'), { href: file.uri, download: fileName }).click();
  setTimeout(file.release, LINK_LIFE_MS);
}
