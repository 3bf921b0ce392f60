/** Items and settings in one file. */
export const MAX_ROWS = 100_000;
/** A recording is a row and three files, and other tar programs add entries of their own. */
export const MAX_ENTRIES = 1_000_000;
/** A lesson of 50 steps, the longest row, is under half of this. */
export const MAX_ROW_BYTES = 1_000_000;
/** All rows are in memory during a restore. */
export const MAX_ROWS_BYTES = 100_000_000;
/** A log or a drawing, which is read whole when it is shown. */
export const MAX_JSON_BYTES = 100_000_000;
