/** Bytes that are read a stretch at a time. */
export interface ByteSource {
  sizeBytes: number;
  /** Fewer bytes than asked for where it ends. Calls may overlap. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export const totalBytesOf = (files: readonly { sizeBytes: number }[]): number =>
  files.reduce((sum, file) => sum + file.sizeBytes, 0);

export interface ByteProgress {
  doneBytes: number;
  totalBytes: number;
}

const SHOWN_EVERY_MS = 100;

/** Returns a function that adds bytes to the count. It reports no more often than anyone can read. */
export function countBytes(totalBytes: number, report: (progress: ByteProgress) => void): (bytes: number) => void {
  let [doneBytes, shownMs] = [0, -Infinity];
  function add(bytes: number) {
    doneBytes += bytes;
    if (performance.now() - shownMs < SHOWN_EVERY_MS) return;
    shownMs = performance.now();
    report({ doneBytes: Math.min(doneBytes, totalBytes), totalBytes });
  }
  add(0);
  return add;
}
