const PAGE_LINES = 500;
const PAGE_LENGTH = 20_000;

function pageLength(ahead: string): number {
  let length = 0;
  for (let line = 0; line < PAGE_LINES; line++) {
    const end = ahead.indexOf('\n', length);
    if (end >= 0) length = end + 1;
    else if (ahead.length < PAGE_LENGTH) return ahead.length;
    // One long line is cut anywhere but inside a character.
    else return length || PAGE_LENGTH - Number(/[\uD800-\uDBFF]$/.test(ahead));
  }
  return length;
}

/** Cuts a text between lines where it can. 20 MB in one piece would be taller than any view can scroll. */
export function textPages(text: string): string[] {
  const pages: string[] = [];
  for (let from = 0; from < text.length; from += pages.at(-1)!.length) {
    const ahead = text.slice(from, from + PAGE_LENGTH);
    pages.push(ahead.slice(0, pageLength(ahead)));
  }
  return pages;
}
