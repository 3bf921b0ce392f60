import { type ReactNode, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '@/i18n/dates';
import { formatNumber } from '@/i18n/numbers';
import { backups, readBackedUp } from '@/storage/backups';
import { COLLECTIONS } from '@/storage/items';
import { Text } from '@/ui/Text';

/** A draft is not yet an item to its user. */
const COUNTED = (['recording', 'chart', 'legacy', 'lesson'] as const).map((kind) => COLLECTIONS[kind]);

function subscribe(listener: () => void): () => void {
  const stops = COUNTED.map(({ use }) => use.subscribe(listener));
  return () => stops.forEach((stop) => stop());
}

/** Gives null until every list is loaded, and counts again only when one has changed. */
function createCounter(backedUp: Set<string> | null): () => number | null {
  const counts = new WeakMap<object, number>();
  return () => {
    let total = 0;
    for (const { use, kind } of COUNTED) {
      const { items, partial } = use.getState();
      if (!backedUp || !items || partial) return null;
      if (!counts.has(items)) counts.set(items, items.filter(({ id }) => !backedUp.has(`${kind.name}/${id}`)).length);
      total += counts.get(items)!;
    }
    return total;
  };
}

/** One quiet line: when the last backup was made, and how many items are not in it. Its screen loads the lists. */
export function LastBackup(): ReactNode {
  const { t } = useTranslation();
  const lastAt = backups.use((state) => state.lastAt);
  const [loaded, setLoaded] = useState(false);
  const [backedUp, setBackedUp] = useState<Set<string> | null>(null);
  useEffect(() => void backups.load().then(() => setLoaded(true)), []);
  useEffect(() => void (lastAt && readBackedUp().then(setBackedUp)), [lastAt]);
  const newer = useSyncExternalStore(
    subscribe,
    useMemo(() => createCounter(backedUp), [backedUp]),
  );
  const parts = lastAt
    ? [t('backup.last', { date: formatDate(lastAt) }), newer && t('backup.newer', { items: formatNumber(newer) })]
    : [t(loaded ? 'backup.never' : 'common.loading')];
  return (
    <Text variant="caption" tone="muted">
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}
