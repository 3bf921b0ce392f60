import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasCipher } from '@/device/cipher';
import { KeepAwake } from '@/device/screen/KeepAwake';
import { formatNumber } from '@/i18n/numbers';
import { formatBytes } from '@/i18n/sizes';
import { Locked } from '@/lock/Locked';
import { Button } from '@/ui/Button';
import { Note } from '@/ui/Note';
import { ProgressBar } from '@/ui/ProgressBar';
import { Column, Footer, Header, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { BackupFailure } from '../failure';
import { MAX_ROW_BYTES, MAX_ROWS } from '../format/limits';
import type { Job } from './useJob';

/** The page of a backup or a restore, behind the lock. */
export function JobScreen({ title, job, children }: { title: string; job: Job; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {job.running && <KeepAwake />}
      <Locked>
        <Screen>
          <Header title={title} />
          {hasCipher() ? (
            children
          ) : (
            <Column>
              <Note caution text={t('backup.needsHttps')} />
            </Column>
          )}
        </Screen>
      </Locked>
    </>
  );
}

/** `fallback` is for any failure of storage itself. */
export function JobFailure({ job, fallback }: { job: Job; fallback: string }): ReactNode {
  const { t } = useTranslation();
  const error = job.failure?.error;
  if (!job.failure) return null;
  if (!(error instanceof BackupFailure) || error.reason === 'cancelled') return <Note caution text={fallback} />;
  const figures = { size: formatBytes(error.bytes), items: formatNumber(MAX_ROWS), row: formatBytes(MAX_ROW_BYTES) };
  return <Note caution text={t(`backup.failure.${error.reason}`, figures)} />;
}

/** The screen's buttons, or while the job runs, its progress. */
export function JobFooter({ job, children }: { job: Job; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  if (!job.running) return <Footer>{children}</Footer>;
  const label = t(job.progress ? `backup.step.${job.progress.step}` : 'common.loading');
  return (
    <Footer>
      <Text aria-live="polite" variant="label">
        {label}
      </Text>
      {job.progress && <ProgressBar label={label} progress={job.progress} />}
      <Button label={t('common.cancel')} onPress={job.cancel} />
    </Footer>
  );
}
