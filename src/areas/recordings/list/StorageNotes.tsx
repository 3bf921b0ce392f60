import { type ReactNode, useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { requestPersistence } from '@/device/files/persistence';
import { LastBackup } from '@/feature/LastBackup';
import { formatBytes } from '@/i18n/sizes';
import { Button } from '@/ui/Button';
import { useNavigator } from '@/ui/navigation';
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

/** How much is stored and when it was last backed up, with the way to do so. */
export function StorageSummary(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const bytes = useSyncExternalStore(subscribe, usedBytes);
  return (
    <View style={styles.summary}>
      <View style={styles.lines}>
        <Text variant="caption" tone="muted">
          {bytes === null ? t('common.loading') : t('recordings.spaceUsed', { size: formatBytes(bytes) })}
        </Text>
        <LastBackup />
      </View>
      <Button label={t('backup.name')} onPress={() => navigator.navigate('backup')} />
    </View>
  );
}

/** Firefox gives no answer for as long as its question to the user is open, and until then nothing is promised. */
const UNANSWERED_MS = 1000;

/** The last answer, so that the rows do not jump each time that a list opens. */
const useKept = create(() => true);

/** Asks a browser to keep what is stored, and says so if it will not. */
export function PersistenceNote(): ReactNode {
  const { t } = useTranslation();
  const kept = useKept();
  useEffect(() => {
    const unanswered = setTimeout(() => useKept.setState(false), UNANSWERED_MS);
    void requestPersistence().then((answer) => {
      clearTimeout(unanswered);
      useKept.setState(answer);
    });
  }, []);
  return kept ? null : <Note text={t('recordings.notPersistent')} />;
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8, paddingVertical: 4 },
  lines: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
