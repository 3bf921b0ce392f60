// Every check. The static checks and the bundles each leave a core idle, so they run side by side.
import { expo, run } from './run.mjs';

async function bundle() {
  await run('node scripts/build-web.mjs');
  await expo('export --platform ios --platform android --no-bytecode --no-minify --output-dir .cache/phone-bundles');
}

await Promise.all([run('npm run -s types && npm run -s lint && npx knip'), bundle()]);
// Rendering makes much short-lived garbage, which a larger young generation collects for less.
await run('npx jest', { NODE_OPTIONS: '--max-semi-space-size=128' });
await run('npx playwright test');
