const BLOCK_LINES = 40;
const BLOCK_LENGTH = 2000;

/** Cuts a text into blocks for a list, which lays out only those in view. Cuts fall between lines where they can. */
export function textBlocks(text: string): string[] {
  const blocks: string[] = [];
  for (let from = 0; from < text.length;) {
    const ahead = text.slice(from, from + BLOCK_LENGTH);
    let length = 0;
    for (let line = 0; line < BLOCK_LINES && ahead.includes('\n', length); line++)
      length = ahead.indexOf('\n', length) + 1;
    // One long line is cut anywhere but inside a character.
    length ||= ahead.length > 1 && /[\uD800-\uDBFF]$/.test(ahead) ? ahead.length - 1 : ahead.length;
    blocks.push(ahead.slice(0, length));
    from += length;
  }
  return blocks;
}
