/** A file as the platform knows it: on a phone its URI, in a browser the Blob or File itself. */
export type LooseFile = string | Blob;

/** An address that a video or an image can show. Release it when it is no longer shown. */
export interface OpenFile {
  uri: string;
  /** For a library that reads it. A Blob is a handle, and the bytes stay on the disk. */
  source: LooseFile;
  release(): void;
}

/** A file's bytes, in order. A piece must not be changed once it has been handed over. */
export type Pieces = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

/** The most that `read` hands over at once. */
export const PIECE_BYTES = 1 << 20;

/** Ends the listed name of a file whose writing is under way, or was cut short. It can only be removed. */
export const UNFINISHED = '.new.part';

/**
 * The app's private files, by relative name such as `videos/1.mp4`. Only names are ever stored, since iOS moves the
 * folder on each update. Every call rejects when storage fails.
 */
export interface Files {
  /** Creates or replaces a file. If it fails, the old content stays. */
  write(name: string, content: string | Uint8Array): Promise<void>;
  /** Adds to a file that exists, and rejects if it has been deleted. */
  append(name: string, piece: Uint8Array): Promise<void>;
  /** Writes a file of any size, under a name that is not in use. It exists only once it has been committed. */
  stage(name: string, pieces: Pieces): Promise<void>;
  /** Makes staged files exist, in the order given. */
  commit(...names: string[]): Promise<void>;
  /** Takes a file in without reading it. On a phone it is moved, so the source is gone afterwards. */
  adopt(source: LooseFile, name: string): Promise<void>;
  /** Throws if there is no such file. */
  read(name: string): AsyncIterable<Uint8Array<ArrayBuffer>>;
  /** Null when there is no such file. Never for a video: it reads all of the file into memory. */
  readText(name: string): Promise<string | null>;
  open(name: string): Promise<OpenFile | null>;
  sizeBytes(name: string): Promise<number | null>;
  /** The full names of the files in a folder, such as `videos`, or of those whose own name starts with `stem`. */
  list(folder: string, stem?: string): Promise<string[]>;
  /** Removes them in the order given, with what has been staged for them. A missing one is no error. */
  remove(...names: string[]): Promise<void>;
  /** Null when the system does not say. */
  freeBytes(): Promise<number | null>;
  /** Removes every cached copy, then every private file but one at the top level. */
  wipe(kept: string): Promise<void>;
}
