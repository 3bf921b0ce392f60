import { type DBSchema, type IDBPDatabase, openDB } from 'idb';

/** Bytes lie in the database itself, which is far quicker for small files: a Blob gets a file of its own. */
type Piece = Blob | Uint8Array<ArrayBuffer>;

/** A file is a run of pieces, so that a video is safe piece by piece and is never copied when it ends. */
interface Schema extends DBSchema {
  files: { key: string; value: { type: string; sizeBytes: number } };
  /** By name and offset. */
  pieces: { key: [string, number]; value: Piece };
}

let opening: Promise<IDBPDatabase<Schema>> | undefined;

export function database(): Promise<IDBPDatabase<Schema>> {
  const forget = () => void (opening = undefined);
  if (!opening) {
    opening = openDB<Schema>('eyekit', 1, {
      upgrade(created) {
        created.createObjectStore('files');
        created.createObjectStore('pieces');
      },
      terminated: forget,
    });
    opening.catch(forget);
  }
  return opening;
}

const piecesOf = (name: string) => IDBKeyRange.bound([name, 0], [name, Infinity]);
const change = async () => (await database()).transaction(['files', 'pieces'], 'readwrite');

export async function putBlob(name: string, piece: Piece): Promise<void> {
  const file =
    piece instanceof Blob ? { type: piece.type, sizeBytes: piece.size } : { type: '', sizeBytes: piece.length };
  const changing = await change();
  const requests = [
    changing.objectStore('pieces').delete(piecesOf(name)),
    changing.objectStore('pieces').put(piece, [name, 0]),
    changing.objectStore('files').put(file, name),
  ];
  // Otherwise the database waits to hear that nothing more is coming, and every other write waits with it.
  changing.commit();
  await Promise.all([changing.done, ...requests]);
}

/** Rejects if the file has gone, so that one deleted from another tab does not come back without its beginning. */
export async function appendBlob(name: string, piece: Blob): Promise<void> {
  const changing = await change();
  async function append() {
    const file = await changing.objectStore('files').get(name);
    if (!file) throw new Error(`${name} has been deleted.`);
    await changing.objectStore('pieces').put(piece, [name, file.sizeBytes]);
    await changing.objectStore('files').put({ ...file, sizeBytes: file.sizeBytes + piece.size }, name);
  }
  await Promise.all([changing.done, append()]);
}

/** A Blob is a handle: the bytes stay on disk. */
export async function getBlob(name: string): Promise<Blob | null> {
  const reading = (await database()).transaction(['files', 'pieces']);
  const [file, pieces] = await Promise.all([
    reading.objectStore('files').get(name),
    reading.objectStore('pieces').getAll(piecesOf(name)),
  ]);
  return file ? new Blob(pieces, { type: file.type }) : null;
}

export async function deleteBlobs(names: string[]): Promise<void> {
  const changing = await change();
  await Promise.all([
    changing.done,
    ...names.flatMap((name) => [
      changing.objectStore('files').delete(name),
      changing.objectStore('pieces').delete(piecesOf(name)),
    ]),
  ]);
}
