import type { Kit } from '@/stimulus/kit';

export const amsler: Kit = { screens: {} };
