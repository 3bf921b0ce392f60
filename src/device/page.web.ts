import type { page as PhonePage } from './page';

export const page: typeof PhonePage = {
  linkPrefix: new URL('.', document.baseURI).href,
  setLanguage(language, direction) {
    document.documentElement.lang = language;
    document.documentElement.dir = direction;
  },
};
