import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { parseLink } from '@/ui/links';
import { useNavigator } from '@/ui/navigation';
import { TextField } from '@/ui/TextField';

import { LINKED } from '../entries';

/** Opens a pasted link, which may come from a copy of the app at another address. */
export function OpenLink({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const [text, setText] = useState('');
  const [refused, setRefused] = useState(false);

  function open() {
    const { name, params } = parseLink(text);
    setRefused(!LINKED.includes(name));
    if (!LINKED.includes(name)) return;
    onClose();
    navigator.navigate(name, params);
  }

  const actions = (
    <>
      <Button label={t('common.cancel')} onPress={onClose} />
      <Button kind="primary" label={t('common.open')} onPress={open} />
    </>
  );
  return (
    <Dialog title={t('link.open')} onClose={onClose} actions={actions}>
      <TextField
        label={t('link.paste')}
        value={text}
        error={refused ? t('link.unknown') : null}
        inputMode="url"
        autoCapitalize="none"
        autoFocus
        onChangeText={setText}
        onSubmitEditing={open}
      />
    </Dialog>
  );
}
