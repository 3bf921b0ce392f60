import type { page as PhonePage } from './page';

// A browser takes the "#" of a colour typed by hand for the end of the query, and would drop every setting after it.
if (location.href.includes('=#')) history.replaceState(history.state, '', location.href.replaceAll('=#', '='));

export const page: typeof PhonePage = {
  linkPrefix: new URL('.', document.baseURI).href,
  setLanguage(language, direction) {
    document.documentElement.lang = language;
    document.documentElement.dir = direction;
  },
};
