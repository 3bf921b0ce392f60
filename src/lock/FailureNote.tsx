import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/ui/Note';

import type { LockFailure } from './lock';

/** Says why the lock refused, and what to do. A user who cancelled knows why. */
export function FailureNote({ failure }: { failure: LockFailure | null }): ReactNode {
  const { t } = useTranslation();
  return failure && failure !== 'cancelled' && <Note caution text={t(`lock.${failure}`)} />;
}
