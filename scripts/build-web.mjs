// Writes the static site to dist/.
import { expo } from './run.mjs';

expo('export --platform web --output-dir dist');
