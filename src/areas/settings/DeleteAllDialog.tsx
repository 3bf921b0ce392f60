import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';

/** Forgives case, accents, vowel marks, full-width letters and stray spaces. */
const loosely = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}\s]/gu, '')
    .toLowerCase();

export function DeleteAllDialog({ onConfirm, onClose }: { onConfirm: () => void; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const word = t('erase.word');
  const matches = loosely(typed) === loosely(word);
  const actions = (
    <>
      <Button label={t('common.cancel')} onPress={onClose} />
      <Button kind="primary" label={t('erase.confirm')} disabled={!matches} onPress={onConfirm} />
    </>
  );
  return (
    <Dialog title={t('erase.name')} onClose={onClose} actions={actions}>
      <Text>{t('erase.warning')}</Text>
      <TextField
        label={t('erase.typeWord', { word })}
        value={typed}
        autoCapitalize="characters"
        onChangeText={setTyped}
      />
    </Dialog>
  );
}
