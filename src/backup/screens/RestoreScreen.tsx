import FolderOpen from 'lucide-react-native/icons/folder-open';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PickedFile } from '@/device/files/pickerTypes';
import { shortLabel } from '@/i18n/labels';
import { formatNumber } from '@/i18n/numbers';
import { LockOffer } from '@/lock/LockOffer';
import { Button } from '@/ui/Button';
import { ButtonRow, GROWING } from '@/ui/ButtonRow';
import { useNavigator } from '@/ui/navigation';
import { Note } from '@/ui/Note';
import { Column, Footer } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';

import type { Restored, RestorePlan } from '../restore';
import { CodeField, readTyped } from './CodeField';
import { Contents } from './Contents';
import { JobFailure, JobFooter, JobScreen } from './JobScreen';
import { PlanSummary } from './PlanSummary';
import { type Restoring, useRestore } from './useRestore';

function Start({ restoring: { job, choose } }: { restoring: Restoring }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Column>
        <Text>{t('restore.intro')}</Text>
      </Column>
      <JobFooter job={job}>
        <JobFailure job={job} fallback={t('backup.failure.unreadable')} />
        <Button kind="primary" glyph={FolderOpen} label={t('restore.choose')} onPress={choose} />
      </JobFooter>
    </>
  );
}

interface AskCodeProps {
  restoring: Restoring;
  file: PickedFile;
  typed: string;
  onType: (typed: string) => void;
}

function AskCode({ restoring: { job, choose, open }, file, typed, onType }: AskCodeProps): ReactNode {
  const { t } = useTranslation();
  const [tried, setTried] = useState<string | null>(null);
  const read = readTyped(typed);
  const error = tried === typed && 'error' in read ? read.error : null;
  function submit() {
    setTried(typed);
    if ('code' in read) open(file, read.code);
  }
  return (
    <>
      <Column>
        <View style={{ gap: 12 }}>
          <Text variant="label">{shortLabel(file.name)}</Text>
          <CodeField value={typed} error={error} onChange={onType} onSubmit={submit} />
        </View>
        {!error && <JobFailure job={job} fallback={t('backup.failure.unreadable')} />}
      </Column>
      <JobFooter job={job}>
        <ButtonRow>
          <Button label={t('restore.another')} onPress={choose} style={GROWING} />
          <Button kind="primary" label={t('common.open')} onPress={submit} style={GROWING} />
        </ButtonRow>
      </JobFooter>
    </>
  );
}

function Plan({ restoring, file, plan }: { restoring: Restoring; file: PickedFile; plan: RestorePlan }): ReactNode {
  const { t } = useTranslation();
  const { job, choose, restore } = restoring;
  const [wanted, setWanted] = useState(!plan.settings?.replacesChoices);
  const withSettings = wanted && plan.settings !== null;
  return (
    <>
      <Column>
        <Text variant="label">{shortLabel(file.name)}</Text>
        <PlanSummary plan={plan} />
        {plan.settings && !job.running && (
          <Section title={t('settings.name')}>
            <Toggle
              label={t('restore.settings')}
              detail={plan.settings.replacesChoices ? t('restore.settingsReplace') : undefined}
              value={wanted}
              onChange={setWanted}
            />
          </Section>
        )}
      </Column>
      <JobFooter job={job}>
        <JobFailure job={job} fallback={t('restore.failed')} />
        <ButtonRow>
          <Button label={t('restore.another')} onPress={choose} style={GROWING} />
          <Button
            kind="primary"
            label={t(plan.damaged ? 'restore.whole' : 'restore.name')}
            disabled={plan.fresh.length === 0 && !withSettings}
            onPress={() => restore(plan, withSettings)}
            style={GROWING}
          />
        </ButtonRow>
      </JobFooter>
    </>
  );
}

function Done({ restored: { added, refused } }: { restored: Restored }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  return (
    <>
      <Column>
        <Text aria-live="polite" style={{ marginBottom: 8 }}>
          {t('restore.done', { added: formatNumber(added.length) })}
        </Text>
        {refused > 0 && <Note caution text={t('restore.leftOut', { lost: formatNumber(refused) })} />}
        <LockOffer />
        {added.length > 0 && (
          <Section title={t('restore.added')}>
            <Contents items={added} />
          </Section>
        )}
      </Column>
      <Footer>
        <Button kind="primary" label={t('common.done')} onPress={navigator.goBack} />
      </Footer>
    </>
  );
}

export function RestoreScreen(): ReactNode {
  const { t } = useTranslation();
  const restoring = useRestore();
  const { job, stage } = restoring;
  // Out here, so that it is still there after a look at the code in another app has closed the lock.
  const [typed, setTyped] = useState('');
  return (
    <JobScreen title={t('restore.name')} job={job}>
      {stage.at === 'start' && <Start restoring={restoring} />}
      {stage.at === 'code' && <AskCode restoring={restoring} file={stage.file} typed={typed} onType={setTyped} />}
      {stage.at === 'plan' && <Plan restoring={restoring} file={stage.file} plan={stage.plan} />}
      {stage.at === 'done' && <Done restored={stage.restored} />}
    </JobScreen>
  );
}
