/** 8-bit RGBA pixels, row by row from the top-left corner. Alpha is ignored. */
export type Picture = { width: number; height: number; rgba: Uint8Array };

/** The centre of the top-left pixel is at (0.5, 0.5), as on a canvas. */
export type Circle = { cx: number; cy: number; r: number };
