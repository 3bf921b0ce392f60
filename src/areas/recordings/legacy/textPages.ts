const PAGE_LINES = 500;
const PAGE_LENGTH = 20_000;
const MAX_COLUMNS = 500;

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
export function textPages(stored: string): string[] {
  // A carriage return alone would be shown as nothing, and run two figures together.
  const text = stored.replace(/\r\n?|[\v\f\x85\u2028\u2029]/g, '\n');
  const pages: string[] = [];
  for (let from = 0; from < text.length; from += pages.at(-1)!.length) {
    const ahead = text.slice(from, from + PAGE_LENGTH);
    pages.push(ahead.slice(0, pageLength(ahead)));
  }
  return pages;
}

/** A page's tab-separated columns, each with every line. Tabs that only indent make no table. */
export function columnsOf(page: string): string[] {
  if (!/[^\t\n]\t/.test(page)) return [page];
  const rows = page.split('\n').map((line) => line.split('\t'));
  const count = Math.min(MAX_COLUMNS, Math.max(...rows.map((cells) => cells.length)));
  const cellOf = (cells: string[], column: number) =>
    column < count - 1 ? (cells[column] ?? '') : cells.slice(column).join('  ');
  return Array.from({ length: count }, (_, column) => rows.map((cells) => cellOf(cells, column)).join('\n'));
}
