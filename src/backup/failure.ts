export type Cause =
  | 'notBackup'
  | 'wrongCode'
  | 'newer'
  | 'damaged'
  | 'tooManyItems'
  | 'rowTooLarge'
  | 'unreadable'
  | 'noRoom'
  | 'notVerified'
  | 'cancelled';

/** Why a backup or a restore stopped, where the user can be told more than that storage failed. */
export class BackupFailure extends Error {
  constructor(
    readonly reason: Cause,
    /** For `noRoom`, how many more bytes are needed. */
    readonly bytes = 0,
  ) {
    super(reason);
  }
}

export const isFailure = (error: unknown, reason: Cause): boolean =>
  error instanceof BackupFailure && error.reason === reason;
