/** A bank card: ISO/IEC 7810 ID-1. */
export const CARD = { lengthMm: 85.6, widthMm: 53.98, cornerMm: 3.18 };

export const PX_PER_MM = { min: 3, max: 30 };

/** The scale that a card outline of this length implies, or null when no real screen would have it. */
export function scaleFromCard(lengthPx: number): number | null {
  // Rounded so that 428 px gives 5, not 5.000000000000001.
  const pxPerMm = Number((lengthPx / CARD.lengthMm).toFixed(6));
  return pxPerMm >= PX_PER_MM.min && pxPerMm <= PX_PER_MM.max ? pxPerMm : null;
}
