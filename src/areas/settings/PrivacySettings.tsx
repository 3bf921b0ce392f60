import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureNote } from '@/lock/FailureNote';
import { checkLock, type LockFailure, passLock, turnLockOff, turnLockOn, useLockOn } from '@/lock/lock';
import { deleteAllData } from '@/storage/erasure';
import { useNavigator } from '@/ui/navigation';
import { Row } from '@/ui/Row';
import { Toggle } from '@/ui/Toggle';
import { TypeToConfirmDialog } from '@/ui/TypeToConfirmDialog';

export function PrivacySettings(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const on = useLockOn();
  const [failure, setFailure] = useState<LockFailure | null>(null);
  const [confirming, setConfirming] = useState(false);
  useEffect(() => void checkLock(), []);

  /** The lock is passed last, so that a dialog left open deletes nothing for whoever picks the device up. */
  async function deleteAll() {
    const refusal = await passLock();
    setFailure(refusal);
    setConfirming(false);
    if (!refusal) await deleteAllData();
  }

  return (
    <>
      <Toggle
        label={t('lock.name')}
        detail={t('lock.detail')}
        value={on}
        onChange={(wanted) => void (wanted ? turnLockOn() : turnLockOff()).then(setFailure)}
      />
      <FailureNote failure={failure} />
      <Row label={t('handOn.name')} detail={t('handOn.summary')} onPress={() => navigator.navigate('handOn')} />
      <Row label={t('erase.name')} detail={t('erase.detail')} onPress={() => setConfirming(true)} />
      {confirming && (
        <TypeToConfirmDialog
          title={t('erase.name')}
          text={t('erase.warning')}
          confirm={t('erase.confirm')}
          onConfirm={() => void deleteAll()}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
