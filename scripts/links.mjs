import { existsSync, readdirSync } from 'node:fs';

/** The screens that have an address: each tool and area with an entry, and three more. Each names its catalogue section. */
export const LINKS = [
  ...['src/tools', 'src/areas'].flatMap((folder) =>
    readdirSync(folder).filter((name) => existsSync(`${folder}/${name}/entry.tsx`)),
  ),
  'learn',
  'calibration',
  'settings',
];
