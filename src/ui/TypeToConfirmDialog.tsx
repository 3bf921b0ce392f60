import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';
import { TextField } from './TextField';

/** Forgives case, accents, vowel marks, full-width letters and stray spaces. */
const loosely = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}\s]/gu, '')
    .toLowerCase();

interface Props {
  title: string;
  text: string;
  /** Names the button that goes ahead. */
  confirm: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks for a typed word before a deletion too large to risk on a tap. */
export function TypeToConfirmDialog({ title, text, confirm, onConfirm, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const word = t('erase.word');
  const matches = loosely(typed) === loosely(word);
  const actions = (
    <>
      <Button label={t('common.cancel')} onPress={onClose} />
      <Button kind="primary" label={confirm} disabled={!matches} onPress={onConfirm} />
    </>
  );
  return (
    <Dialog title={title} onClose={onClose} actions={actions}>
      <Text>{text}</Text>
      <TextField
        label={t('erase.typeWord', { word })}
        value={typed}
        autoCapitalize="characters"
        onChangeText={setTyped}
      />
    </Dialog>
  );
}
