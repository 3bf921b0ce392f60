// Every check, cheapest first.
import { expo, run } from './run.mjs';

run('npm run -s lint');
run('npm run -s types');
run('npx knip');
run('npx jest');
expo('export --platform ios --platform android --no-bytecode --no-minify --output-dir .cache/phone-bundles');
run('node scripts/build-web.mjs');
run('npx playwright test');
