import { claims } from './claims';
import { files } from './files';
import type { OpenFile, Pieces } from './filesTypes';
import { mimeTypeOf } from './mimeTypes';
import type { Shared } from './sharer';

/** Safari asks the user before it reads the address. */
const LINK_LIFE_MS = 60_000;

/** What may be too large for memory is put together in storage, and downloaded from there. */
const OUTBOX = 'exports';

export const SHARES_BY_DOWNLOAD = true;

async function emptyOutbox(): Promise<void> {
  const names = await files.list(OUTBOX);
  if (names.length > 0) await files.remove(...names);
}

/** Leaves alone a copy that another tab is still making. */
export async function discardExports(): Promise<void> {
  await claims.ifFree(OUTBOX, emptyOutbox);
}

const assemble = (pieces: Pieces, fileName: string) =>
  claims.during(OUTBOX, async () => {
    const name = `${OUTBOX}/${fileName}`;
    await emptyOutbox();
    await files.stage(name, pieces);
    await files.commit(name);
    return files.open(name);
  });

function openData(data: Uint8Array | string | Blob, fileName: string): OpenFile {
  const source = new Blob([data as BlobPart], { type: mimeTypeOf(fileName) ?? 'application/octet-stream' });
  const uri = URL.createObjectURL(source);
  return { uri, source, release: () => URL.revokeObjectURL(uri) };
}

export async function share(shared: Shared | { data: Blob }, fileName: string): Promise<void> {
  const file =
    'data' in shared
      ? openData(shared.data, fileName)
      : await ('pieces' in shared ? assemble(shared.pieces, fileName) : files.open(shared.file));
  if (!file) throw new Error(`The file for ${fileName} does not exist.`);
  Object.assign(document.createElement('a'), { href: file.uri, download: fileName }).click();
  setTimeout(file.release, LINK_LIFE_MS);
}
