import type { Kit } from '@/stimulus/kit';

export const recordings: Kit = { screens: {} };
