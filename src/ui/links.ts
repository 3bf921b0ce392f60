import { page } from '@/device/page';

export type LinkParams = Record<string, string>;

/** Empty, or the parameters after their mark. What follows a "#" is never sent to a server. */
export function queryOf(params: LinkParams, mark: '?' | '#' = '?'): string {
  const query = new URLSearchParams(params).toString().replaceAll('%2C', ',');
  return query && mark + query;
}

/** A link to a page, under this app's address or scheme. */
export function linkTo(address: string, params: LinkParams, mark?: '?' | '#'): string {
  return page.linkPrefix + address + queryOf(params, mark);
}

/** What mailing lists and social sites add to a link. */
const TRACKING = /^(utm_\w*|mc_[ce]id|fbclid|gclid|msclkid|igshid)$/i;

/** Unlike `decodeURIComponent`, this leaves a stray "%" as it is. */
const decode = (text: string) => new URLSearchParams(`text=${text.replaceAll('&', '%26')}`).get('text')!;

/** Undoes what mail and messages do to a link. None of the app's values holds a space, "%", "&" or "?". */
function repair(link: string): string {
  return (
    decode(decode(decode(link)))
      // A wrapped line, perhaps quoted in a reply, and invisible characters.
      .replace(/[\r\n][\s>]*|[\s\p{Cf}]/gu, '')
      .replace(/&(?:amp;|#0*38;|#x26;)+/gi, '&')
      // A mail filter's own address, in front of the real one.
      .replace(/^.*?[?&](?:url|q|u)=(?=\w+:\/\/)/, '')
      // The brackets or the full stop of the sentence round it.
      .replace(/(?<![>)\]}"'”»*.,;!。])[>)\]}"'”»*.,;!。]+$/, '')
      // A colour typed by hand keeps its "#".
      .replaceAll('=#', '=')
  );
}

/** Reads a link from any copy of the app, whatever its scheme, host or sub-path. Its fragment may hold parameters too. */
export function parseLink(link: string): { name: string; params: LinkParams } {
  const [path, query = ''] = repair(link).split(/[?#](.*)/);
  const pairs = query.split(/[?#&]/).filter((pair) => pair.includes('='));
  const params = [...new URLSearchParams(pairs.join('&'))].filter(([key]) => !TRACKING.test(key));
  const name = path.split('/').findLast((segment) => segment !== '' && segment !== 'index.html') ?? '';
  return { name: name.replace(/^\W+/, '').toLowerCase(), params: Object.fromEntries(params) };
}
