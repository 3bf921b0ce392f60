import { getBlob } from './fileDatabase.web';
import { mimeTypeOf } from './mimeTypes';
import type { Shared } from './sharer';

/** Safari asks the user before it reads the address. */
const LINK_LIFE_MS = 60_000;

/** A download leaves no copy with the app. */
export async function discardExports(): Promise<void> {}

export async function share(shared: Shared, fileName: string): Promise<void> {
  const content = 'data' in shared ? shared.data : await getBlob(shared.file);
  if (content === null) throw new Error(`The file for ${fileName} does not exist.`);
  const blob = new Blob([content as BlobPart], { type: mimeTypeOf(fileName) ?? 'application/octet-stream' });
  const link = Object.assign(document.createElement('a'), { href: URL.createObjectURL(blob), download: fileName });
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), LINK_LIFE_MS);
}
