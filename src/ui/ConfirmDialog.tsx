import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Note } from './Note';
import { Text } from './Text';
import { useAttempt } from './useAttempt';

interface Props {
  title: string;
  text?: string;
  /** Names the button that goes ahead, such as "Delete". */
  confirm: string;
  /** If it rejects, the dialog stays and says so. Otherwise `onClose` follows. */
  onConfirm: () => Promise<unknown> | void;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks before something that cannot be undone. */
export function ConfirmDialog({ title, text, confirm, onConfirm, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { busy, failed, cause, run } = useAttempt();
  const goAhead = async () => {
    await onConfirm();
    onClose();
  };
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button label={t('common.cancel')} onPress={onClose} />
          <Button kind="primary" label={confirm} disabled={busy} onPress={() => run(goAhead)} />
        </>
      }
    >
      {text ? <Text>{text}</Text> : null}
      {children}
      {failed && <Note caution text={t(cause ?? 'details.actionFailed')} />}
    </Dialog>
  );
}
