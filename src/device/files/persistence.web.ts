import { withDeadline } from '../deadline';

/** Firefox puts the question to the user, who may never answer it. Until then the answer is no. */
const PATIENCE_MS = 1000;

let answer: Promise<boolean> | undefined;

export async function requestPersistence(): Promise<boolean> {
  // Missing on plain HTTP.
  answer ??= navigator.storage?.persist?.();
  return answer ? withDeadline(PATIENCE_MS, answer).catch(() => false) : false;
}
