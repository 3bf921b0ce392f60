import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Recording, recordings } from '@/storage/recordings';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Note } from '@/ui/Note';
import { Text } from '@/ui/Text';
import { Input } from '@/ui/TextField';
import { useAttempt } from '@/ui/useAttempt';
import { useSecondBack } from '@/ui/useSecondBack';

const NOTE_MAX_LENGTH = 500;

export function NoteDialog({ item, onClose }: { item: Recording; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [initial] = useState(item.note);
  const [typed, setTyped] = useState(initial);
  const { busy, failed, run } = useAttempt();
  const note = typed.trim();
  const changed = note !== initial;
  const { back, warned } = useSecondBack(changed, onClose);

  async function save() {
    if (changed) await recordings.update(item.id, { note });
    onClose();
  }
  return (
    <Dialog
      title={t('edit.note')}
      onClose={back}
      actions={
        <>
          <Button label={t('common.cancel')} onPress={onClose} />
          <Button kind="primary" label={t('common.save')} disabled={busy} onPress={() => run(save)} />
        </>
      }
    >
      <Text variant="caption" tone="muted">
        {t('edit.noteHint')}
      </Text>
      <Input
        multiline
        autoFocus
        label={t('edit.note')}
        value={typed}
        maxLength={NOTE_MAX_LENGTH}
        onChangeText={setTyped}
        style={{ height: 96, verticalAlign: 'top' }}
      />
      {failed && <Note caution text={t('storage.writeFailed')} />}
      {warned && !failed && <Note caution text={t('details.unsaved')} />}
    </Dialog>
  );
}
