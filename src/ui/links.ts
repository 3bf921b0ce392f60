import { page } from '@/device/page';

export type LinkParams = Record<string, string>;

/** A link to a route, under this app's address or scheme. */
export function linkTo(name: string, params: LinkParams): string {
  return `${page.linkPrefix}${name}?${new URLSearchParams(params)}`;
}

/** Reads a link from any copy of the app, whatever its scheme, host or sub-path. */
export function parseLink(link: string): { name: string; params: LinkParams } {
  // A colour typed by hand keeps its "#", which would otherwise end the query.
  const [path, query] = link
    .trim()
    // Brackets or a full stop may come with a link that is copied from a message.
    .replace(/^[<("']+|[>)"'.,;]+$/g, '')
    .replaceAll('=#', '=')
    .split('#')[0]
    .split(/\?(.*)/s);
  const name = path.split('/').findLast((segment) => segment !== '' && segment !== 'index.html') ?? '';
  return { name: name.toLowerCase(), params: Object.fromEntries(new URLSearchParams(query)) };
}
