import { DownloadError, useDownloadProgress } from './downloads';
import { page } from './page';

type Loader = (files: string | string[]) => Promise<void>;

/** Metro sends every `import()` through this function, so one wrapper gives them all progress and one kind of error. */
export function watchDownloads(): void {
  const metro = globalThis as unknown as { __loadBundleAsync: Loader };
  const load = metro.__loadBundleAsync;
  const arrived = new Map<string, boolean>();
  function note(file: string, done: boolean) {
    arrived.set(file, done);
    const share = [...arrived.values()].filter(Boolean).length / arrived.size;
    if (share === 1) arrived.clear();
    useDownloadProgress.setState(share === 1 ? null : share, true);
  }
  async function loadFile(file: string) {
    note(file, false);
    try {
      await load(file);
    } catch (cause) {
      throw new DownloadError(`${file} did not arrive.`, { cause });
    } finally {
      note(file, true);
    }
  }
  const loadAll: Loader = async (files) => void (await Promise.all([files].flat().map(loadFile)));
  metro.__loadBundleAsync = Object.assign(loadAll, load);
}

/** Fetches the rest of the app. An update waits until every tab has closed, so it never interrupts anything. */
export function storeForOfflineUse(): void {
  if (!__DEV__) navigator.serviceWorker?.register(`${page.linkPrefix}sw.js`).catch(() => {});
}
