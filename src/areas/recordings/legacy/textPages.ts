const PAGE_LINES = 500;
const PAGE_LENGTH = 20_000;

/** Cuts a text between lines where it can. 20 MB in one piece would be taller than any view can scroll. */
export function textPages(text: string): string[] {
  const pages: string[] = [];
  for (let from = 0; from < text.length;) {
    const ahead = text.slice(from, from + PAGE_LENGTH);
    let length = 0;
    for (let line = 0; line < PAGE_LINES && ahead.includes('\n', length); line++)
      length = ahead.indexOf('\n', length) + 1;
    // One long line is cut anywhere but inside a character.
    length ||= ahead.length > 1 && /[\uD800-\uDBFF]$/.test(ahead) ? ahead.length - 1 : ahead.length;
    pages.push(ahead.slice(0, length));
    from += length;
  }
  return pages;
}
