import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { authenticator } from '@/device/authenticator';
import { settings, useSettings } from '@/storage/settings';
import { Button } from '@/ui/Button';
import { Note } from '@/ui/Note';

import { FailureNote } from './FailureNote';
import { checkLock, type LockFailure, turnLockOn, useLockOn } from './lock';

const isDue = async () =>
  !useSettings.getState().lockOffered && !(await checkLock()) && authenticator.isAvailable().catch(() => false);

/** Goes wherever a save is confirmed. It shows once, and only on a device that can be locked. */
export function LockOffer(): ReactNode {
  const { t } = useTranslation();
  const on = useLockOn();
  const [shown, setShown] = useState(false);
  const [failure, setFailure] = useState<LockFailure | null>(null);

  useEffect(() => void isDue().then(setShown), []);
  useEffect(() => {
    if (shown) void settings.update({ lockOffered: true });
  }, [shown]);

  if (!shown) return null;
  if (on) return <Note text={t('lock.nowOn')} />;
  return (
    <>
      <Note title={t('lock.offer')} text={t('lock.detail')}>
        <Button label={t('lock.turnOn')} onPress={() => void turnLockOn().then(setFailure)} />
        <Button kind="quiet" label={t('lock.notNow')} onPress={() => setShown(false)} />
      </Note>
      <FailureNote failure={failure} />
    </>
  );
}
