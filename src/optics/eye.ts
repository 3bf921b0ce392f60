/** The examined person's left or right. */
export type Eye = 'L' | 'R';

export const OTHER_EYE = { R: 'L', L: 'R' } as const;

/** From left to right, for someone who faces the person. */
export const EYES: Eye[] = ['R', 'L'];

/** From left to right, as the person sees, which is how fields are charted. */
export const EYES_AS_CHARTED: Eye[] = ['L', 'R'];
