import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useParams } from '@/ui/navigation';
import { Note } from '@/ui/Note';
import { Column } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import type { SelectedItems } from '../backUp';
import { newCode } from '../code';
import { CodeCard } from './CodeCard';
import { Contents } from './Contents';
import { JobFailure, JobFooter, JobScreen } from './JobScreen';
import { SaveButtons } from './SaveButtons';
import { useContents } from './useContents';
import { useJob } from './useJob';

function Selected({ selection }: { selection: SelectedItems }): ReactNode {
  const { t } = useTranslation();
  const items = useContents(selection);
  if (items === null) return <Note caution text={t('backup.failed')} />;
  return <Contents items={items ?? []} />;
}

/** A few items for a colleague, under a code of their own, so that the device's code is never given away. */
export function SendScreen(): ReactNode {
  const { t } = useTranslation();
  const selection = useParams<'send'>();
  const job = useJob();
  const [code] = useState(newCode);
  const [outcome, setOutcome] = useState<'verified' | 'handedOver' | null>(null);
  return (
    <JobScreen title={t('backup.send')} job={job}>
      <Column>
        <Text>{t('backup.sendIntro')}</Text>
        <Section title={t('backup.fileCode')}>
          <CodeCard code={code} disabled={job.running} />
          <Text variant="caption" tone="muted">
            {t('backup.sendCodeText')}
          </Text>
        </Section>
        <Section title={t('backup.contents')}>
          <Selected selection={selection} />
        </Section>
      </Column>
      <JobFooter job={job}>
        <JobFailure job={job} fallback={t('backup.failed')} />
        {outcome && (
          <Text aria-live="polite">
            {[outcome === 'verified' && t('backup.verified'), t('backup.giveCode')].filter(Boolean).join(' ')}
          </Text>
        )}
        <SaveButtons
          job={job}
          code={code}
          selection={selection}
          onStart={() => setOutcome(null)}
          onWritten={(_, verified) => setOutcome(verified ? 'verified' : 'handedOver')}
        />
      </JobFooter>
    </JobScreen>
  );
}
