import type { Kit } from '@/stimulus/kit';

export const reflex: Kit = { screens: {} };
