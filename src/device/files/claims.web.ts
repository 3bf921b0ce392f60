import type { claims as PhoneClaims } from './claims';

export const claims: typeof PhoneClaims = {
  // Plain HTTP has no locks, and no camera either, so there nothing is ever being recorded.
  during: async (name, job) =>
    navigator.locks
      ? navigator.locks.request(name, { ifAvailable: true }, (lock) => (lock ? job() : undefined))
      : job(),
};
