import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { shortLabel } from '@/i18n/labels';
import { formatNumber } from '@/i18n/numbers';
import { formatBytes } from '@/i18n/sizes';
import { Button } from '@/ui/Button';
import { Note } from '@/ui/Note';

import { type Report, useImport } from './importLegacy';
import type { Remark } from './planImport';
import { MAX_RECORDS, MAX_TEXT_BYTES } from './readIndex';

const REMARKS_AT_ONCE = 20;

/** What the last import did, and each thing that it could not take. */
export function ImportReport({ report: { added, known, remarks, stopped } }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState(REMARKS_AT_ONCE);

  function describe({ entry, fault, field, value, ...origin }: Remark): string {
    const file = shortLabel(origin.file);
    const limit = fault === 'tooMany' ? formatNumber(MAX_RECORDS) : formatBytes(MAX_TEXT_BYTES);
    const reason = t(`legacy.fault.${fault === 'badField' && field === 'createdAt' ? 'badDate' : fault}`, {
      field,
      value: value && shortLabel(value),
      limit,
    });
    return entry
      ? t('legacy.inEntry', { file, entry: formatNumber(entry), reason })
      : t('legacy.inFile', { file, reason });
  }

  const faults = remarks.filter(({ fault }) => fault !== 'known');
  const ordered = [...faults, ...remarks.filter(({ fault }) => fault === 'known')];
  const lines = [
    ...(stopped ? [t('legacy.stopped')] : []),
    ...ordered.slice(0, shown).map(describe),
    ...(remarks.length > shown ? ['…'] : []),
  ];
  const counts = t('legacy.report', { added: formatNumber(added), known: formatNumber(known) });
  const words =
    lines.length > 0
      ? { title: counts, text: lines.join('\n'), caution: stopped || faults.length > 0 }
      : { text: counts };
  return (
    <Note {...words}>
      {remarks.length > shown && <Button label={t('legacy.more')} onPress={() => setShown(2 * shown)} />}
      <Button label={t('common.dismiss')} onPress={() => useImport.setState({ report: null })} />
    </Note>
  );
}
