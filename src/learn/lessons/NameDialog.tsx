import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { formatNumber } from '@/i18n/numbers';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Note } from '@/ui/Note';
import { TextField } from '@/ui/TextField';
import { useAttempt } from '@/ui/useAttempt';

import { MAX_NAME_CHARS, NameSchema } from './words';

interface Props {
  title: string;
  initial: string;
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function NameDialog({ title, initial, onSave, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(initial);
  const [tried, setTried] = useState(false);
  const { failed, run } = useAttempt();
  const name = v.safeParse(NameSchema, text);

  function save() {
    setTried(true);
    if (name.success) run(() => onSave(name.output).then(onClose));
  }

  const refused = !name.success && (tried || text.length > MAX_NAME_CHARS);
  const actions = (
    <>
      <Button label={t('common.cancel')} onPress={onClose} />
      <Button kind="primary" label={t('common.save')} onPress={save} />
    </>
  );
  return (
    <Dialog title={title} onClose={onClose} actions={actions}>
      <TextField
        label={t('lessons.name')}
        value={text}
        error={refused ? t('lessons.badName', { max: formatNumber(MAX_NAME_CHARS) }) : null}
        autoFocus
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={save}
      />
      {failed && <Note caution text={t('storage.writeFailed')} />}
    </Dialog>
  );
}
