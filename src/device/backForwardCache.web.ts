// A browser may freeze a page that is left, to show it again on Back. Here such a page ends, as if it had been closed.

const unfinished = new Set<IDBTransaction>();
let frozen = false;

function abort(transaction: IDBTransaction): void {
  try {
    transaction.abort();
  } catch {
    // It is being committed, which needs nothing more of this page.
  }
}

addEventListener('pagehide', ({ persisted }) => {
  frozen = persisted;
  if (frozen) unfinished.forEach(abort);
});

addEventListener('pageshow', ({ persisted }) => {
  // The user may refuse the reload, to save their work first.
  frozen = false;
  // It has heard nothing of what other pages stored meanwhile.
  if (persisted) location.reload();
});

/** Safari keeps a frozen page's transactions open, and every later page would wait for them for ever. */
export function abortWhenFrozen(connection: IDBDatabase): void {
  connection.transaction = (...given) => {
    const transaction = IDBDatabase.prototype.transaction.apply(connection, given);
    unfinished.add(transaction);
    for (const end of ['complete', 'abort']) transaction.addEventListener(end, () => unfinished.delete(transaction));
    if (frozen) abort(transaction);
    return transaction;
  };
}
