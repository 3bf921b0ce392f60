import { accessTo, database, type Piece, startingWith, type Transaction } from '../database.web';
import { type Files, PIECE_BYTES, UNFINISHED } from './filesTypes';
import { mimeTypeOf } from './mimeTypes';

/** Up to here a piece is stored as bytes, and beyond it as a Blob, which opening the file does not read. */
const INLINE_BYTES = 64 << 10;
/** How much of a staged file is gathered for one write. */
const GATHER_BYTES = 8 << 20;

type Changing = Transaction<['files', 'pieces']>;

const { read, commit } = accessTo('files', 'pieces');

const piecesOf = (name: string) => IDBKeyRange.bound([name, 0], [name, Infinity]);
const sizeOf = (piece: Piece) => (piece instanceof Blob ? piece.size : piece.length);

function pieceOf(parts: Uint8Array[]): Piece {
  const sizeBytes = parts.reduce((sum, { length }) => sum + length, 0);
  if (sizeBytes > INLINE_BYTES) return new Blob(parts as BlobPart[]);
  const bytes = new Uint8Array(sizeBytes);
  parts.reduce((at, part) => (bytes.set(part, at), at + part.length), 0);
  return bytes;
}

async function* slicesOf(blob: Blob): AsyncIterable<Uint8Array<ArrayBuffer>> {
  for (let at = 0; at < blob.size; at += PIECE_BYTES) {
    yield new Uint8Array(await blob.slice(at, at + PIECE_BYTES).arrayBuffer());
  }
}

let storesBlobs: boolean | undefined;

/** A private window of WebKit refuses a Blob, and hangs for good unless that was its transaction's only request. */
async function tryBlob(): Promise<boolean> {
  const trial = (await database()).transaction('pieces', 'readwrite');
  trial.done.catch(() => {});
  try {
    await trial.store.put(new Blob(['?']), ['', 0]);
    trial.abort();
    return true;
  } catch (error) {
    if ((error as DOMException).name === 'QuotaExceededError') throw error;
    return false;
  }
}

/** The piece itself, or where a Blob cannot be stored, its bytes. */
async function storable(piece: Piece): Promise<Piece[]> {
  if (!(piece instanceof Blob) || (storesBlobs ??= await tryBlob())) return [piece];
  const slices: Piece[] = [];
  for await (const slice of slicesOf(piece)) slices.push(slice);
  return slices;
}

/** A staged file's pieces are already under its name. Only its entry in `files` says that it is unfinished. */
const deleteFile = (changing: Changing, name: string) =>
  Promise.all([
    changing.objectStore('files').delete(name),
    changing.objectStore('files').delete(name + UNFINISHED),
    changing.objectStore('pieces').delete(piecesOf(name)),
  ]);

async function putPieces(
  changing: Changing,
  name: string,
  entry: string,
  pieces: Piece[],
  file = { type: '', sizeBytes: 0 },
) {
  let { sizeBytes } = file;
  const puts = pieces.map((piece) => {
    sizeBytes += sizeOf(piece);
    return changing.objectStore('pieces').put(piece, [name, sizeBytes - sizeOf(piece)]);
  });
  await Promise.all([...puts, changing.objectStore('files').put({ ...file, sizeBytes }, entry)]);
}

async function begin(name: string, entry: string, piece: Piece, durable = true): Promise<void> {
  const file = { type: piece instanceof Blob ? piece.type : '', sizeBytes: 0 };
  const pieces = await storable(piece);
  const replace = (changing: Changing) =>
    Promise.all([deleteFile(changing, name), putPieces(changing, name, entry, pieces, file)]);
  await commit([name], replace, { durable });
}

/** Throws if it has gone, so that a file deleted from another tab does not come back without its beginning. */
async function entryOf(changing: Changing, entry: string) {
  const file = await changing.objectStore('files').get(entry);
  if (!file) throw new Error(`${entry} has been deleted.`);
  return file;
}

async function extend(name: string, entry: string, piece: Piece): Promise<void> {
  const pieces = await storable(piece);
  await commit([name], async (changing) => putPieces(changing, name, entry, pieces, await entryOf(changing, entry)));
}

async function blobOf(name: string): Promise<Blob | null> {
  const reading = (await database()).transaction(['files', 'pieces']);
  const [file, pieces] = await Promise.all([
    reading.objectStore('files').get(name),
    reading.objectStore('pieces').getAll(piecesOf(name)),
  ]);
  return file ? new Blob(pieces, { type: mimeTypeOf(name) ?? (file.type || 'application/octet-stream') }) : null;
}

export const files: Files = {
  write: (name, content) =>
    begin(name, name, typeof content === 'string' ? new TextEncoder().encode(content) : pieceOf([content])),

  append: (name, piece) => extend(name, name, new Blob([piece as BlobPart])),

  async stage(name, pieces) {
    const entry = name + UNFINISHED;
    const gathered: Uint8Array[] = [];
    let gatheredBytes = 0;
    let writing: Promise<void> | undefined;
    // One write runs while the next is gathered.
    async function flush() {
      const piece = pieceOf(gathered.splice(0));
      gatheredBytes = 0;
      await writing;
      // Bytes reach the disk with the commit. A Blob's own file does only if its transaction is durable.
      writing = writing ? extend(name, entry, piece) : begin(name, entry, piece, piece instanceof Blob);
      writing.catch(() => {});
    }
    try {
      for await (const piece of pieces) {
        gathered.push(piece);
        gatheredBytes += piece.length;
        if (gatheredBytes >= GATHER_BYTES) await flush();
      }
      if (gatheredBytes > 0 || !writing) await flush();
      await writing;
    } catch (error) {
      await Promise.allSettled([writing]);
      await files.remove(entry);
      throw error;
    }
  },

  commit: (...names) =>
    commit(names, async (changing) => {
      const entries = changing.objectStore('files');
      for (const name of names) {
        const file = await entryOf(changing, name + UNFINISHED);
        await Promise.all([entries.put(file, name), entries.delete(name + UNFINISHED)]);
      }
    }),

  adopt: (source, name) => begin(name, name, source as Blob),

  async *read(name) {
    const blob = await blobOf(name);
    if (!blob) throw new Error(`${name} does not exist.`);
    yield* slicesOf(blob);
  },

  readText: async (name) => (await blobOf(name))?.text() ?? null,

  async open(name) {
    const source = await blobOf(name);
    if (!source) return null;
    const uri = URL.createObjectURL(source);
    return { uri, source, release: () => URL.revokeObjectURL(uri) };
  },

  sizeBytes: async (name) => (await read((reading) => reading.objectStore('files').get(name)))?.sizeBytes ?? null,

  list: async (folder, stem = '') => (await database()).getAllKeys('files', startingWith(`${folder}/${stem}`)),

  remove: (...names) =>
    commit(null, (changing) =>
      Promise.all(
        names.map(async (name) => {
          if (!name.endsWith(UNFINISHED)) return deleteFile(changing, name);
          // Unless it has been committed since it was listed.
          if (await changing.objectStore('files').get(name))
            await deleteFile(changing, name.slice(0, -UNFINISHED.length));
        }),
      ),
    ),

  async freeBytes() {
    // Missing on plain HTTP.
    const { quota, usage = 0 } = (await navigator.storage?.estimate()) ?? {};
    return quota === undefined ? null : quota - usage;
  },

  wipe: (kept) =>
    commit(null, (changing) =>
      Promise.all([
        changing.objectStore('files').delete(IDBKeyRange.upperBound(kept, true)),
        changing.objectStore('files').delete(IDBKeyRange.lowerBound(kept, true)),
        changing.objectStore('pieces').delete(IDBKeyRange.upperBound([kept, 0], true)),
        changing.objectStore('pieces').delete(IDBKeyRange.lowerBound([kept, Infinity], true)),
      ]),
    ),
};
