import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LastBackup } from '@/feature/LastBackup';
import { backups, keepCode, recordBackup } from '@/storage/backups';
import { Button } from '@/ui/Button';
import { ButtonRow, GROWING } from '@/ui/ButtonRow';
import { Loading } from '@/ui/Loading';
import { Note } from '@/ui/Note';
import { Column } from '@/ui/Screen';
import { Fold, Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import type { Written } from '../backUp';
import { newCode } from '../code';
import { CodeCard } from './CodeCard';
import { ConfirmCodeDialog } from './ConfirmCodeDialog';
import { Contents, Line } from './Contents';
import { JobFailure, JobFooter, JobScreen } from './JobScreen';
import { SaveButtons } from './SaveButtons';
import { useContents } from './useContents';
import { type Job, useJob } from './useJob';

/** A file that was handed over waits for the user's word. */
type Outcome = { handedOver: Written } | 'verified' | 'vouched' | null;

interface Props {
  job: Job;
  outcome: Outcome;
  onOutcome: (outcome: Outcome) => void;
}

function Actions({ code, job, outcome, onOutcome }: Props & { code: string }): ReactNode {
  const { t } = useTranslation();
  async function count({ at, rows }: Written, as: Outcome) {
    // The file is good, even if a full device cannot note that.
    await recordBackup(at, rows).catch(() => {});
    onOutcome(as);
  }
  if (outcome !== null && typeof outcome === 'object') {
    return (
      <>
        <Text aria-live="polite">{t('backup.arrived')}</Text>
        <ButtonRow>
          <Button label={t('backup.notSaved')} onPress={() => onOutcome(null)} style={GROWING} />
          <Button
            kind="primary"
            label={t('backup.saved')}
            onPress={() => void count(outcome.handedOver, 'vouched')}
            style={GROWING}
          />
        </ButtonRow>
      </>
    );
  }
  return (
    <>
      <JobFailure job={job} fallback={t('backup.failed')} />
      {outcome && <Text aria-live="polite">{t(outcome === 'verified' ? 'backup.verified' : 'backup.vouched')}</Text>}
      <SaveButtons
        job={job}
        code={code}
        onStart={() => onOutcome(null)}
        onWritten={(written, verified) => (verified ? count(written, 'verified') : onOutcome({ handedOver: written }))}
      />
    </>
  );
}

function Backup(props: Props): ReactNode {
  const { t } = useTranslation();
  const items = useContents();
  const [code, setCode] = useState<string | null>();
  const confirmed = backups.use((state) => state.codeConfirmed);
  const [confirming, setConfirming] = useState(false);
  useEffect(() => void keepCode(newCode()).then(setCode, () => setCode(null)), []);

  if (code === null || items === null) {
    return (
      <Column>
        <Note caution text={t('backup.failed')} />
      </Column>
    );
  }
  if (!code) return <Loading />;
  const card = (
    <>
      {!confirming && <CodeCard code={code} disabled={props.job.running} />}
      <Text variant="caption" tone="muted">
        {t('backup.codeText')}
      </Text>
    </>
  );
  return (
    <>
      <Column>
        <Text>{t('backup.intro')}</Text>
        {!confirmed && <Section title={t('backup.yourCode')}>{card}</Section>}
        <Section title={t('backup.contents')}>
          {items ? <Contents items={items} /> : <Line label={t('common.loading')} />}
          <Line label={t('backup.settings')} />
        </Section>
        {confirmed && <Fold title={t('backup.yourCode')}>{card}</Fold>}
        <Text variant="caption" tone="muted" style={{ marginVertical: 10 }}>
          {t('backup.staysBehind')}
        </Text>
        <LastBackup />
      </Column>
      <JobFooter job={props.job}>
        {confirmed ? (
          <Actions {...props} code={code} />
        ) : (
          <Button kind="primary" label={t('backup.kept')} onPress={() => setConfirming(true)} />
        )}
      </JobFooter>
      {confirming && <ConfirmCodeDialog code={code} onClose={() => setConfirming(false)} />}
    </>
  );
}

export function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const job = useJob();
  const [outcome, setOutcome] = useState<Outcome>(null);
  return (
    <JobScreen title={t('backup.name')} job={job}>
      <Backup job={job} outcome={outcome} onOutcome={setOutcome} />
    </JobScreen>
  );
}
