import { learn } from '@/learn/entry';

import { recordings } from './recordings/entry';

/** The areas that Home lists under the tools. Like the tools, they load after Home. */
export const AREAS = [learn, recordings];
