import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '@/i18n/numbers';
import { backups } from '@/storage/backups';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Text } from '@/ui/Text';

import { groupsOf } from '../code';
import { CodeField, readTyped } from './CodeField';

/** Has the user read their own copy back, since one wrong digit in it would lose every backup. */
export function ConfirmCodeDialog({ code, onClose }: { code: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string | null>(null);

  function confirm() {
    const read = readTyped(typed);
    if ('error' in read) return setError(read.error);
    const wrong = groupsOf(read.code).findIndex((group, at) => group !== groupsOf(code)[at]);
    if (wrong >= 0) return setError(t('backup.wrongGroup', { group: formatNumber(wrong + 1) }));
    void backups.update({ codeConfirmed: true });
    onClose();
  }
  function change(text: string) {
    setTyped(text);
    setError(null);
  }
  const actions = (
    <>
      <Button label={t('common.cancel')} onPress={onClose} />
      <Button kind="primary" label={t('backup.confirm')} onPress={confirm} />
    </>
  );
  return (
    <Dialog title={t('backup.confirmTitle')} onClose={onClose} actions={actions}>
      <Text>{t('backup.confirmText')}</Text>
      <CodeField value={typed} error={error} onChange={change} onSubmit={confirm} />
    </Dialog>
  );
}
