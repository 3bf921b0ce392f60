// Every check. The static checks and the bundles each leave a core idle, so they run side by side.
import { expo, run } from './run.mjs';

async function bundle() {
  await run('node scripts/build-web.mjs');
  await expo('export --platform ios --platform android --no-bytecode --no-minify --output-dir .cache/phone-bundles');
}

await Promise.all([run('npm run -s types && npm run -s lint && npx knip'), bundle()]);
await run('npx jest');
await run('npx playwright test');
