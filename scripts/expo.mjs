import { expo } from './run.mjs';

await expo(process.argv.slice(2).join(' '));
