import { buildSync } from 'esbuild';

const [{ text }] = buildSync({
  entryPoints: ['src/routes/routes.ts'],
  bundle: true,
  format: 'esm',
  write: false,
}).outputFiles;
const { ROUTES } = await import(`data:text/javascript,${encodeURIComponent(text)}`);
const pages = Object.values(ROUTES).filter(({ address }) => address);

/** Every page's address but Home's. */
export const ADDRESSES = pages.map(({ address }) => address);

/** Those that lie straight above Home, and that a link can open. Each names its section of the catalogues. */
export const LINKS = pages.flatMap(({ address, parent, query }) => (parent || query.type === 'never' ? [] : address));
