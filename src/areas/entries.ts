import { TOOLS } from '@/tools/entries';

/** The areas that Home lists under the tools. Like the tools, they load after Home. */
export const AREAS = [] as typeof TOOLS;

/** The routes that a link may open. */
export const LINKED: string[] = [...[...TOOLS, ...AREAS].map(({ id }) => id), 'calibration', 'settings'];
