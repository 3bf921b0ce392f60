import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { appendTo } from './fileHandles';
import { files } from './files';
import type { Pieces } from './filesTypes';
import { mimeTypeOf } from './mimeTypes';

/** A private file by its name, or content that was made for the occasion. */
export type Shared = { file: string } | { data: Uint8Array | string } | { pieces: Pieces };

export const SHARES_BY_DOWNLOAD: boolean = false;

const outbox = () => new Directory(Paths.cache, 'exports');

/** Android's receiving app may read its copy after the sheet has closed, so the copy waits for this call. */
export async function discardExports(): Promise<void> {
  if (outbox().exists) outbox().delete();
}

async function offer(shared: Shared, fileName: string): Promise<void> {
  await discardExports();
  outbox().create();
  // The sheet shows a file under its own name.
  const copy = new File(outbox(), fileName);
  if ('data' in shared) await copy.write(shared.data);
  else if ('pieces' in shared) {
    copy.create();
    await appendTo(copy, shared.pieces).catch(async (error) => {
      await discardExports();
      throw error;
    });
  } else {
    const source = await files.open(shared.file);
    if (!source) throw new Error(`${shared.file} does not exist.`);
    await new File(source.uri).copy(copy);
  }
  await shareAsync(copy.uri, { mimeType: mimeTypeOf(fileName) });
}

let sheet: Promise<void> | null = null;

/** Opens the share sheet. Resolves alike when the user cancels. A second tap joins the sheet that is already open. */
export function share(shared: Shared, fileName: string): Promise<void> {
  return (sheet ??= offer(shared, fileName).finally(() => (sheet = null)));
}
