// Serves a folder on this machine, with no rewrite rules, as any static host would. Usage: node scripts/serve.mjs [PORT]
import { createServer } from 'node:http';
import { pathToFileURL } from 'node:url';

import handler from 'serve-handler';

/** Resolves to the server and its address. Port 0 takes a free one. */
export function serve(port = 0, folder = 'dist') {
  const server = createServer((request, response) =>
    handler(request, response, { public: folder, directoryListing: false }),
  );
  return new Promise((resolve) =>
    server.listen(port, 'localhost', () => resolve({ server, url: `http://localhost:${server.address().port}` })),
  );
}

if (import.meta.url === pathToFileURL(process.argv[1] ?? '').href)
  console.log((await serve(Number(process.argv[2] ?? 0))).url);
