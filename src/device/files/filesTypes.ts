/** A file that is not yet private: on a phone its URI in the cache, in a browser the Blob or File itself. */
export type LooseFile = string | Blob;

/** An address that a video or an image can show. Release it when it is no longer shown. */
export interface OpenFile {
  uri: string;
  release(): void;
}

/**
 * The app's private files, by relative name such as `videos/1.mp4`. Only names are ever stored, since iOS moves the
 * folder on each update. Every call rejects when storage fails.
 */
export interface Files {
  /** Creates or replaces a file. If it fails, the old content stays. */
  write(name: string, content: string | Uint8Array): Promise<void>;
  /** Null when there is no such file. Never for a video: it reads all of the file into memory. */
  readText(name: string): Promise<string | null>;
  /** Takes a file in without reading it. On a phone it is moved, so the source is gone afterwards. */
  adopt(source: LooseFile, name: string): Promise<void>;
  open(name: string): Promise<OpenFile | null>;
  sizeBytes(name: string): Promise<number | null>;
  /** The full names of the files in a folder, such as `videos`. */
  list(folder: string): Promise<string[]>;
  /** Removes them in the order given. A missing one is no error. */
  remove(...names: string[]): Promise<void>;
  /** Null when the system does not say. */
  freeBytes(): Promise<number | null>;
  /** Removes every cached copy, then every private file but the top-level ones named in `keep`. */
  wipe(keep?: string[]): Promise<void>;
}
