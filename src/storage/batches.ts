const BATCH = { items: 64, bytes: 6e6 };

function inBatches<T>(things: T[], bytesOf: (thing: T) => number): T[][] {
  const batches: T[][] = [];
  let bytes = Infinity;
  for (const thing of things) {
    bytes += bytesOf(thing);
    if (bytes > BATCH.bytes || batches.at(-1)!.length === BATCH.items) {
      batches.push([]);
      bytes = bytesOf(thing);
    }
    batches.at(-1)!.push(thing);
  }
  return batches;
}

/**
 * Stores small things together, since each waits for the disk, and a large one alone. After a failure no further batch
 * is begun, and this rejects once the rest of that batch has settled.
 */
export async function storeInBatches<T>(
  things: T[],
  bytesOf: (thing: T) => number,
  store: (thing: T) => Promise<unknown>,
): Promise<void> {
  for (const batch of inBatches(things, bytesOf)) {
    for (const result of await Promise.allSettled(batch.map(store))) {
      if (result.status === 'rejected') throw result.reason;
    }
  }
}
