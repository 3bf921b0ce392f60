export const SIZES_MM = [1, 2, 3, 4, 5, 6, 7, 8, 9];

const GAP_MM = { min: 1, max: 9 };

export interface Disc {
  mm: number;
  diameterPx: number;
  /** Its centre along the gauge. */
  atPx: number;
}

/**
 * Spreads the discs along a line, at true size. Those that do not fit are left out, the largest first.
 * `acrossPx` is the room for one disc, and `labelPx` the room that its label needs along the line.
 */
export function layOutGauge(alongPx: number, acrossPx: number, pxPerMm: number, labelPx: number): Disc[] {
  const slotOf = (mm: number) => Math.max(mm * pxPerMm, labelPx);
  const lengthOf = (sizes: number[]) => sizes.reduce((sum, mm) => sum + slotOf(mm), 0);
  const sizes = SIZES_MM.filter(
    (mm) => mm * pxPerMm <= acrossPx && lengthOf(SIZES_MM.slice(0, mm)) + mm * GAP_MM.min * pxPerMm <= alongPx,
  );

  const gapPx = Math.min(GAP_MM.max * pxPerMm, (alongPx - lengthOf(sizes)) / sizes.length);
  const startPx = (alongPx - lengthOf(sizes) - gapPx * (sizes.length - 1)) / 2;
  return sizes.map((mm, i) => ({
    mm,
    diameterPx: mm * pxPerMm,
    atPx: startPx + lengthOf(sizes.slice(0, i)) + i * gapPx + slotOf(mm) / 2,
  }));
}
