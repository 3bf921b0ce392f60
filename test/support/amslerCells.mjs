// Reads marks off pictures of an Amsler chart, for the phone and browser tests.

/** What is drawn at a pixel of a chart on black. */
function markAt({ width, data }, x, y) {
  const at = 4 * (Math.floor(y) * width + Math.floor(x));
  const [red, green, blue] = data.subarray(at, at + 3);
  if (red > 100 && blue < 0.5 * green) return 'distorted';
  return Math.abs(red - 0x70) < 16 && Math.abs(blue - 0x70) < 16 ? 'missing' : null;
}

/**
 * The cells whose middle is marked, as "distorted 1.5,-2.5" in cells from the dot, row by row. The whole chart fills
 * a square of the picture but for its margin; the square is the picture's width unless given.
 */
export function markedCells(picture, { x = 0, y = 0, side = picture.width } = {}) {
  const cellPx = (0.97 * side) / 20;
  const middles = Array.from({ length: 20 }, (_, i) => i - 9.5);
  return middles.flatMap((row) =>
    middles.flatMap((column) => {
      const [middleX, middleY] = [x + side / 2 + column * cellPx, y + side / 2 + row * cellPx];
      // In a small picture a line is about one pixel wide, and may lie one pixel off.
      const near = [-1, 0, 1].flatMap((dx) => [-1, 0, 1].map((dy) => markAt(picture, middleX + dx, middleY + dy)));
      const mark = near.includes('distorted') ? 'distorted' : near[4];
      return mark ? `${mark} ${column},${row}` : [];
    }),
  );
}

/** Two drawings, as the nib and path of each stroke, and the cells that they mark. No mirror image matches either. */
export const FIRST = {
  strokes: [
    [
      'Distorted',
      [
        [-4.5, -3.5],
        [-3.5, -3.5],
        [-2.5, -3.5],
      ],
    ],
    ['Distorted', [[3.5, 1.5]]],
    [
      'Missing',
      [
        [1.5, 3.5],
        [1.5, 4.5],
      ],
    ],
  ],
  cells: [
    'distorted -4.5,-3.5',
    'distorted -3.5,-3.5',
    'distorted -2.5,-3.5',
    'distorted 3.5,1.5',
    'missing 1.5,3.5',
    'missing 1.5,4.5',
  ],
};

export const SECOND = {
  strokes: [
    [
      'Distorted',
      [
        [2.5, -4.5],
        [2.5, -3.5],
      ],
    ],
    ['Missing', [[-3.5, 2.5]]],
  ],
  cells: ['distorted 2.5,-4.5', 'distorted 2.5,-3.5', 'missing -3.5,2.5'],
};
