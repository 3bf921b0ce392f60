/** The examined person's left or right. */
export type Eye = 'L' | 'R';
