import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { picker } from '@/device/files/picker';
import { restartApp } from '@/device/restart';
import { LastBackup } from '@/feature/LastBackup';
import { Locked } from '@/lock/Locked';
import { forgetBackups } from '@/storage/backups';
import { COLLECTIONS, removePersonalItems } from '@/storage/items';
import { Button } from '@/ui/Button';
import { ButtonRow, GROWING } from '@/ui/ButtonRow';
import { Loading } from '@/ui/Loading';
import { useNavigator } from '@/ui/navigation';
import { Note } from '@/ui/Note';
import { Column, Footer, Header, Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { TypeToConfirmDialog } from '@/ui/TypeToConfirmDialog';
import { useAttempt } from '@/ui/useAttempt';

import { Contents, Line } from './Contents';
import { useContents } from './useContents';

async function removePeoplesRecords(): Promise<void> {
  await removePersonalItems();
  picker.discardCopies();
  await forgetBackups();
}

/** Leaving it restarts the app, so that no label stays in memory, here or in another tab. */
function Done(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  useEffect(() => () => void restartApp(), []);
  return (
    <>
      <Column>
        <Text aria-live="polite">{t('handOn.done')}</Text>
      </Column>
      <Footer>
        <Button kind="primary" label={t('common.done')} onPress={navigator.goBack} />
      </Footer>
    </>
  );
}

function HandOn(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const items = useContents();
  const [confirming, setConfirming] = useState(false);
  const [done, setDone] = useState(false);
  const { busy, failed, run } = useAttempt();
  const ofKinds = (personal: boolean) =>
    items?.filter(({ kind }) => COLLECTIONS[kind].kind.personal === personal) ?? [];
  function remove() {
    setConfirming(false);
    run(() => removePeoplesRecords().then(() => setDone(true)));
  }
  if (done) return <Done />;
  if (busy || items === undefined) return <Loading />;
  return (
    <>
      <Column>
        <Text>{t('handOn.intro')}</Text>
        <Section title={t('handOn.removed')}>
          <Contents items={ofKinds(true)} />
          <Line label={t('handOn.code')} />
        </Section>
        <Section title={t('handOn.kept')}>
          <Contents items={ofKinds(false)} />
          <Line label={t('backup.settings')} />
          <Line label={t('calibration.name')} />
        </Section>
      </Column>
      <Footer>
        {failed ? <Note caution text={t('handOn.failed')} /> : <LastBackup />}
        <ButtonRow>
          <Button label={t('backup.name')} onPress={() => navigator.navigate('backup')} style={GROWING} />
          <Button kind="primary" label={t('handOn.remove')} onPress={() => setConfirming(true)} style={GROWING} />
        </ButtonRow>
      </Footer>
      {confirming && (
        <TypeToConfirmDialog
          title={t('handOn.name')}
          text={t('handOn.warning')}
          confirm={t('handOn.confirm')}
          onConfirm={remove}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}

/** Readies a device for its next holder. */
export function HandOnScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Locked>
      <Screen>
        <Header title={t('handOn.name')} />
        <HandOn />
      </Screen>
    </Locked>
  );
}
