import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { formatNumber } from '@/i18n/numbers';
import { MAX_NAME_CHARS, NameSchema } from '@/i18n/plainText';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Note } from './Note';
import { Text } from './Text';
import { TextField } from './TextField';
import { useAttempt } from './useAttempt';

interface Props {
  title: string;
  /** Names the field. */
  label: string;
  detail?: string;
  initial: string;
  /** The name of what saving under this name would replace, if anything. */
  replaces?: (name: string) => string | undefined;
  onSave: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function NameDialog({ title, label, detail, initial, replaces, onSave, onClose }: Props): ReactNode {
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
  const replaced = name.success && replaces?.(name.output);
  const actions = (
    <>
      <Button label={t('common.cancel')} onPress={onClose} />
      <Button
        kind="primary"
        label={replaced ? t('common.replace', { name: replaced }) : t('common.save')}
        onPress={save}
      />
    </>
  );
  return (
    <Dialog title={title} onClose={onClose} actions={actions}>
      <TextField
        label={label}
        value={text}
        error={refused ? t('lessons.badName', { max: formatNumber(MAX_NAME_CHARS) }) : null}
        autoFocus
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={replaced ? undefined : save}
      />
      {detail && (
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      )}
      {failed && <Note caution text={t('storage.writeFailed')} />}
    </Dialog>
  );
}
