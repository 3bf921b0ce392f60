import type { Language } from '@/storage/settings';

import { english } from './english';

/** How to get each language's catalogue. */
export const CATALOGUES: Partial<Record<Language, () => Promise<object>>> = {
  en: async () => english,
};
