import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLockOn } from '@/lock/lock';
import { LockOffer } from '@/lock/LockOffer';
import { type Recording, recordings } from '@/storage/recordings';
import { useSettings } from '@/storage/settings';
import { type Details, DetailsDialog } from '@/ui/DetailsDialog';
import { Note } from '@/ui/Note';

const SAME_PERSON_MS = 10 * 60_000;
/** Esc stops a recording as the key goes down, and would close the dialog as it comes up. */
const OPEN_AFTER_MS = 300;

/** Only its id is held, so a label that has since been changed or deleted is not offered. */
let lastLabelled: { id: string; atMs: number } | null = null;

async function labelToOffer({ createdAt }: Recording): Promise<string | null> {
  if (!lastLabelled || Date.parse(createdAt) - lastLabelled.atMs > SAME_PERSON_MS) return null;
  return (await recordings.get(lastLabelled.id).catch(() => null))?.label ?? null;
}

interface Props {
  recording: Recording;
  /** All that take the label: it, and the earlier parts of its examination. */
  ids: string[];
  cutShort: 'full' | 'interrupted' | null;
  onClose: () => void;
}

/** Asks for the label of a recording that is already safe. */
export function LabelDialog({ recording, ids, cutShort, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const locked = useLockOn();
  const projector = useSettings((settings) => settings.projector);
  const [offer, setOffer] = useState<string | null>();
  useEffect(() => {
    const open = async () => setOffer(await labelToOffer(recording));
    const timer = setTimeout(open, OPEN_AFTER_MS);
    return () => clearTimeout(timer);
  }, [recording]);
  if (offer === undefined) return null;

  async function save(_: Details, changed: Partial<Details>) {
    for (const id of ids) await recordings.update(id, changed);
    lastLabelled = { id: recording.id, atMs: Date.now() };
  }

  return (
    <DetailsDialog
      title={t('capture.saved')}
      initial={{ label: null, createdAt: recording.createdAt }}
      offer={locked || projector ? null : offer}
      cancel={t('capture.skip')}
      onSave={save}
      onClose={onClose}
    >
      {cutShort && <Note caution text={t(`capture.${cutShort}`)} />}
      <LockOffer />
    </DetailsDialog>
  );
}
