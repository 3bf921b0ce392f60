// WebKit's WebDriver cannot run a script before a page's own. So the pages come through this server, which adds one.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

import { buildSync } from 'esbuild';

const entryPoints = [fileURLToPath(new URL('inPage.js', import.meta.url))];
let inPage;

/** Passes on the site at `baseURL`. `onReport(kind, name, bytes)` hears what `inPage.js` reports. */
export async function startSite(baseURL, onReport) {
  inPage ??= buildSync({ entryPoints, bundle: true, write: false, external: ['timers', 'util'] }).outputFiles[0].text;
  const scripts = [inPage];

  async function answer(request, response) {
    const url = new URL(request.url, baseURL);
    if (url.pathname === '/test.js') return response.setHeader('Cache-Control', 'no-store').end(scripts.join(';\n'));
    if (url.pathname === '/report') {
      onReport(url.searchParams.get('kind'), url.searchParams.get('name'), await buffer(request));
      return response.end();
    }
    const original = await fetch(url, { redirect: 'manual' });
    for (const name of ['content-type', 'location']) {
      if (original.headers.has(name)) response.setHeader(name, original.headers.get(name));
    }
    response.statusCode = original.status;
    if (!original.headers.get('content-type')?.includes('html')) return response.end(await original.bytes());
    response.end((await original.text()).replace('<title>', '<script src="/test.js"></script><title>'));
  }

  const server = createServer((request, response) => answer(request, response).catch(() => response.destroy()));
  await once(server.listen(0, 'localhost'), 'listening');
  return {
    url: `http://localhost:${server.address().port}`,
    addScript: (source) => scripts.push(source),
    stop: () => server.close().closeAllConnections(),
  };
}
