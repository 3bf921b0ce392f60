import { type ReactNode, useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { requestPersistence } from '@/device/files/persistence';
import { formatBytes } from '@/i18n/sizes';
import { Note } from '@/ui/Note';
import { Text } from '@/ui/Text';

import { SECTIONS } from '../sections';

function subscribe(listener: () => void): () => void {
  const stops = SECTIONS.map(({ collection }) => collection.use.subscribe(listener));
  return () => stops.forEach((stop) => stop());
}

/** Null until every section is loaded. */
function usedBytes(): number | null {
  let total = 0;
  for (const section of SECTIONS) {
    const { items, partial } = section.collection.use.getState();
    if (!items || partial) return null;
    for (const item of items) total += section.sizeBytes(item);
  }
  return total;
}

export function SpaceUsed(): ReactNode {
  const { t } = useTranslation();
  const bytes = useSyncExternalStore(subscribe, usedBytes);
  return (
    <Text variant="caption" tone="muted" style={{ paddingVertical: 4 }}>
      {bytes === null ? t('common.loading') : t('recordings.spaceUsed', { size: formatBytes(bytes) })}
    </Text>
  );
}

/** The last answer, so that the rows do not jump each time that a list opens. */
const useKept = create(() => true);

/** Asks a browser to keep what is stored, and says so if it will not. */
export function PersistenceNote(): ReactNode {
  const { t } = useTranslation();
  const kept = useKept();
  useEffect(() => void requestPersistence().then((kept) => useKept.setState(kept)), []);
  return kept ? null : <Note text={t('recordings.notPersistent')} />;
}
