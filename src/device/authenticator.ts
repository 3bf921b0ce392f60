import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

/** `noPasscode` and `noAuthenticator` mean that a phone, or a browser, has nothing to check the user against. */
export type Refusal = 'cancelled' | 'failed' | 'lockedOut' | 'noPasscode' | 'noAuthenticator';

/** `key` is what a later check must be made against. A phone has none. */
export type Verdict = { key: string | null } | { refusal: Refusal };

export interface Authenticator {
  /** Its key can be lost, and a check with no key then makes a new one. */
  usesKey: boolean;
  isAvailable(): Promise<boolean>;
  /** Asks for the device's face, fingerprint or passcode. May reject, which is a refusal too. */
  verify(key: string | null, words: { prompt: string; cancel: string; appName: string }): Promise<Verdict>;
}

const REFUSALS: Partial<Record<string, Refusal>> = {
  user_cancel: 'cancelled',
  system_cancel: 'cancelled',
  app_cancel: 'cancelled',
  lockout: 'lockedOut',
  not_enrolled: 'noPasscode',
  passcode_not_set: 'noPasscode',
};

export const authenticator: Authenticator = {
  usesKey: false,

  // `isEnrolledAsync` would overlook a passcode.
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  async verify(_key, { prompt, cancel }) {
    if (!(await authenticator.isAvailable())) return { refusal: 'noPasscode' };
    const result = await authenticateAsync({ promptMessage: prompt, cancelLabel: cancel });
    return result.success ? { key: null } : { refusal: REFUSALS[result.error] ?? 'failed' };
  },
};
