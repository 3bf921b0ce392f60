import { learn } from '@/learn/entry';
import { TOOLS } from '@/tools/entries';

import { recordings } from './recordings/entry';

/** The areas that Home lists under the tools. Like the tools, they load after Home. */
export const AREAS = [learn, recordings];

/** The routes that a link may open. */
export const LINKED: string[] = [...[...TOOLS, ...AREAS].map(({ id }) => id), 'calibration', 'settings'];
