import { CommonActions } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { routesOfLink } from '@/routes/addresses';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { useNavigator } from '@/ui/navigation';
import { TextField } from '@/ui/TextField';

/** Opens a pasted link, which may come from a copy of the app at another address. */
export function OpenLink({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const [text, setText] = useState('');
  const [refused, setRefused] = useState(false);

  function open() {
    const routes = routesOfLink(text);
    setRefused(routes.length === 0);
    if (routes.length === 0) return;
    onClose();
    for (const { name, params } of routes) navigator.dispatch(CommonActions.navigate(name, params));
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
