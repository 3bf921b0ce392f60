import { expo } from './run.mjs';

expo(process.argv.slice(2).join(' '));
