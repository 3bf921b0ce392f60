import { page } from './page';

/** What is open above Home: the address of each page, and null for a stage or a dialog. */
export type Trail = readonly (string | null)[];

interface History {
  /** That of the current entry, which outlasts a reload. Null after a link. */
  trail(): Trail | null;
  /** Gives each step of the trail an entry in the browser's history, and stands on the last. */
  show(trail: Trail): void;
  /** Tells of the user's own moves: the trail arrived at, and how many steps back it lies. */
  listen(listener: (trail: Trail | null, back: number) => void): () => void;
}

const currentTrail = (): Trail | null => history.state?.trail ?? null;
const same = (a: Trail | null, b: Trail) => JSON.stringify(a) === JSON.stringify(b);

function write(how: 'pushState' | 'replaceState', trail: Trail): void {
  history[how]({ trail }, '', page.linkPrefix + (trail.findLast((address) => address !== null) ?? ''));
}

export function createHistory(): History {
  let depth = currentTrail()?.length ?? 0;
  /** The trail that Back has just left, whose entries are still there. */
  let left: Trail | null = null;
  let shown: Trail = [];
  /** A move of our own is under way. It ends with a `popstate`, and nothing may be written before that. */
  let moving = false;

  function show(trail: Trail): void {
    shown = trail;
    if (moving) return;
    // Where Back was refused, step forward again: a browser may skip over an entry that no tap has added.
    moving = trail.length < depth || (trail.length > depth && same(left, trail));
    left = null;
    if (moving) return history.go(trail.length - depth);
    // Safari limits how often a page may write.
    if (!same(currentTrail(), trail.slice(0, depth))) write('replaceState', trail.slice(0, depth));
    while (depth < trail.length) write('pushState', trail.slice(0, ++depth));
  }

  function listen(listener: Parameters<History['listen']>[0]): () => void {
    function onMove() {
      const [trail, from, ours] = [currentTrail(), depth, moving];
      depth = trail?.length ?? 0;
      moving = false;
      if (ours) return show(shown);
      left = trail && depth < from ? shown : null;
      listener(trail, trail ? from - depth : 0);
    }
    addEventListener('popstate', onMove);
    return () => removeEventListener('popstate', onMove);
  }

  return { trail: currentTrail, show, listen };
}
