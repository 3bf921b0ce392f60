import { type Claims, createLocalClaims } from './localClaims';

/** Plain HTTP has no locks. */
export const claims: Claims = navigator.locks
  ? {
      during: async (name, job) => navigator.locks.request(name, job),
      ifFree: (name, job) => navigator.locks.request(name, { ifAvailable: true }, (lock) => lock && job()),
    }
  : createLocalClaims();
