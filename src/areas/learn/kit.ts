import type { Kit } from '@/stimulus/kit';

export const learn: Kit = { screens: {} };
