import { createLocalClaims } from './localClaims';

export const claims = createLocalClaims();
