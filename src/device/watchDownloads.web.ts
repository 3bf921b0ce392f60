import { DownloadError, useDownloadProgress } from './downloads';
import { page } from './page';

type Loader = (files: string | string[]) => Promise<void>;

/** Metro sends every `import()` through this function, so one wrapper gives them all progress and one kind of error. */
export function watchDownloads(): void {
  const metro = globalThis as unknown as { __loadBundleAsync: Loader };
  const load = metro.__loadBundleAsync;
  let [wantedBytes, arrivedBytes] = [0, 0];
  function report() {
    if (arrivedBytes === wantedBytes) [wantedBytes, arrivedBytes] = [0, 0];
    useDownloadProgress.setState(wantedBytes > 0 ? arrivedBytes / wantedBytes : null, true);
  }
  /** The site's build puts each file's size after its address. */
  async function loadFile(sized: string) {
    const [file, bytes = 0] = sized.split('#');
    wantedBytes += Number(bytes);
    report();
    try {
      // Only of a list does it check that each file was the code, and not a host's page for a missing one.
      await load([file]);
    } catch (cause) {
      throw new DownloadError(`${file} did not arrive.`, { cause });
    } finally {
      arrivedBytes += Number(bytes);
      report();
    }
  }
  metro.__loadBundleAsync = async (files) => void (await Promise.all([files].flat().map(loadFile)));
}

/** Takes away what the page showed until the app had something to show. */
export function endFirstDownload(): void {
  document.getElementById('first-download')?.remove();
}

/** Fetches the rest of the app. An update waits until every tab has closed, so it never interrupts anything. */
export function storeForOfflineUse(): void {
  if (!__DEV__) navigator.serviceWorker?.register(`${page.linkPrefix}sw.js`).catch(() => {});
}
