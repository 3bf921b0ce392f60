// What a page does before any of the app has arrived. build-web.mjs writes it into each page.

/**
 * Fixes the app's address before the router changes the page's, then loads the app from there. `words` has the few that
 * it shows meanwhile, by language. The app takes `#first-download` away.
 */
export function firstDownload({ route, scripts, links, words }) {
  const folder = route && new RegExp(`/${route}(/|/index\\.html|\\.html)?$`);
  const path = folder ? location.pathname.replace(folder, '/') : location.pathname.replace(/[^/]*$/, '');
  const make = (tag, props) => Object.assign(document.createElement(tag), props);
  document.head.append(make('base', { href: location.origin + path }));

  const lang = navigator.languages.map((tag) => tag.split('-')[0]).find((code) => code in words) ?? 'en';
  const { loading, title, text, retry } = words[lang];
  const notice = make('div', { id: 'first-download', lang, dir: 'auto', hidden: true });
  notice.append(make('progress', { ariaLabel: loading }));
  document.body.append(notice);
  // A return visit downloads nothing, and would only be slowed by drawing it.
  if (!navigator.serviceWorker?.controller) setTimeout(() => (notice.hidden = false), 400);

  function onerror() {
    // Some hosts serve a folder's page at "/kit" without sending the browser on to "/kit/".
    if (!route && !/(\/|\.html)$/.test(location.pathname))
      return location.replace(`${location.origin}${location.pathname}/${location.search}${location.hash}`);
    Object.assign(notice, { role: 'alert', hidden: false });
    notice.replaceChildren(
      make('h1', { textContent: title }),
      make('p', { textContent: text }),
      make('button', { textContent: retry, onclick: () => location.reload() }),
    );
  }
  for (const src of scripts) document.head.append(make('script', { src, async: false, onerror }));
  for (const [rel, href] of links) document.head.append(make('link', { rel, href }));
}
