import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate, formatTime } from '@/i18n/dates';
import { shortLabel } from '@/i18n/labels';
import { formatNumber } from '@/i18n/numbers';
import { Note } from '@/ui/Note';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import type { RestorePlan } from '../restore';
import { Contents, KIND_TITLES, Line } from './Contents';

const NAMED_AT_MOST = 10;

/** What a file holds, and what a restore would do with it. */
export function PlanSummary({ plan }: { plan: RestorePlan }): ReactNode {
  const { t } = useTranslation();
  const { createdAt, damaged, fresh, known, different, leftOut } = plan;
  const names = different.slice(0, NAMED_AT_MOST).map(({ kind, item }) => {
    const { label, name } = item as { label?: string | null; name?: string };
    return `${shortLabel(label ?? name ?? t(KIND_TITLES[kind]))} · ${formatDate(item.createdAt)}`;
  });
  return (
    <>
      <Text variant="caption" tone="muted">
        {t('restore.made', { date: formatDate(createdAt), time: formatTime(createdAt) })}
      </Text>
      {damaged && <Note caution text={t('restore.damaged', { lost: formatNumber(leftOut) })} />}
      {!damaged && leftOut > 0 && <Note caution text={t('restore.leftOut', { lost: formatNumber(leftOut) })} />}
      <Section title={t('restore.fresh')}>
        {fresh.length > 0 ? <Contents items={fresh} /> : <Line label={t('restore.nothingNew')} />}
      </Section>
      {known + different.length > 0 && (
        <Section title={t('restore.here')}>
          {known > 0 && <Line label={t('restore.same')} value={known} />}
          {different.length > 0 && (
            <>
              <Line label={t('restore.different')} value={different.length} />
              <Note
                title={t('restore.differentText')}
                text={[...names, ...(different.length > names.length ? ['…'] : [])].join('\n')}
              />
            </>
          )}
        </Section>
      )}
    </>
  );
}
