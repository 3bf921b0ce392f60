import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureNote } from '@/lock/FailureNote';
import { type LockFailure, passLock } from '@/lock/lock';
import type { Eye } from '@/optics/eye';
import { Button } from '@/ui/Button';
import { Note } from '@/ui/Note';
import { useAttempt } from '@/ui/useAttempt';

import { saveChart } from '../saved/charts';
import { type Draft, dropDraft, resumeDraft } from './drafts';

/** The owner can go on with it. Anyone can file it behind the lock, unseen, so a new chart never needs an unlock. */
export function WithheldDraft({ eye, draft }: { eye: Eye; draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<LockFailure | null>(null);
  const { busy, failed, run } = useAttempt();

  async function resume() {
    const refusal = await passLock();
    setFailure(refusal);
    if (!refusal) resumeDraft(eye);
  }
  async function file() {
    await saveChart(eye, draft, { label: null, createdAt: draft.createdAt });
    dropDraft(eye);
  }

  return (
    <>
      <Note text={t('amsler.draft.withheld')}>
        <Button label={t('amsler.draft.resume')} disabled={busy} onPress={() => run(resume)} />
        <Button label={t('amsler.draft.file')} disabled={busy} onPress={() => run(file)} />
      </Note>
      <FailureNote failure={failure} />
      {failed && <Note caution text={t('details.actionFailed')} />}
    </>
  );
}
