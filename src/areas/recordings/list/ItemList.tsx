import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useCallback, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LabelledItem } from '@/feature/featureModule';
import { TOOLS } from '@/tools/entries';
import { Loading } from '@/ui/Loading';
import { useNavigator } from '@/ui/navigation';
import { Note } from '@/ui/Note';
import { Text } from '@/ui/Text';
import { COLUMN } from '@/ui/theme';

import { recordings } from '../entry';
import { useImport } from '../legacy/importLegacy';
import { ImportReport } from '../legacy/ImportReport';
import { legacySection, type ListSection } from '../sections';
import { CompareBar } from './CompareBar';
import { type Filter, Filters } from './Filters';
import { ItemRow } from './ItemRow';
import { search } from './search';
import { PersistenceNote, SpaceUsed } from './StorageNotes';

/** By now the list has measured a row that grew. */
const MEASURED_MS = 80;

const NONE: LabelledItem[] = [];

export function ItemList({ section, startPicking }: { section: ListSection; startPicking: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const useItems = section.collection.use;
  const { items, partial } = useItems();
  const all = items ?? NONE;
  const [filter, setFilter] = useState<Filter>({ query: '', tool: null });
  const [unfoldedId, unfold] = useState<string | null>(null);
  const [pickedIds, setPickedIds] = useState<string[] | null>(startPicking ? [] : null);

  const { query, tool } = useDeferredValue(filter);
  const shown = useMemo(() => search(section, all, query, tool), [section, all, query, tool]);
  const tools = useMemo(() => {
    const used = new Set(all.map((item) => section.toolOf?.(item)));
    return TOOLS.map(({ id }) => id).filter((id) => used.has(id));
  }, [section, all]);

  const comparable = section.compareRoute !== undefined && all.length >= 2;
  const picking = comparable && pickedIds !== null;
  const picked = picking ? all.flatMap(({ id }) => (pickedIds.includes(id) ? [id] : [])).reverse() : null;
  const onPress = useCallback(
    (id: string) => {
      if (!picking) return navigator.navigate(section.route, { id });
      setPickedIds((ids) => (ids?.includes(id) ? ids.filter((other) => other !== id) : [...(ids ?? []), id].slice(-2)));
    },
    [navigator, section, picking],
  );

  const list = useRef<FlashListRef<LabelledItem>>(null);
  const report = useImport((state) => (section.id === legacySection.id ? state.report : null));
  useEffect(() => void (report && list.current?.scrollToOffset({ offset: 0 })), [report]);

  // The actions of the last row in view would otherwise unfold out of sight.
  // The list's own reading of its offset is wrong until it has been scrolled.
  const scrolledPx = useRef(0);
  const unfoldedIndex = shown.findIndex(({ id }) => id === unfoldedId);
  useEffect(() => {
    if (unfoldedIndex < 0) return;
    const timer = setTimeout(() => {
      const view = list.current!;
      const { y = 0, height = 0 } = view.getLayout(unfoldedIndex) ?? {};
      const offset = view.getFirstItemOffset() + y + height - view.getWindowSize().height;
      if (offset > scrolledPx.current) view.scrollToOffset({ offset, animated: true });
    }, MEASURED_MS);
    return () => clearTimeout(timer);
  }, [unfoldedIndex]);

  const header = (
    <View style={styles.column}>
      {report && <ImportReport report={report} />}
      {startPicking && all.length === 1 && <Note text={t('recordings.needTwo')} />}
      {all.length > 0 && (
        <>
          <Filters filter={filter} tools={tools} onChange={setFilter} />
          <PersistenceNote />
          <SpaceUsed />
        </>
      )}
    </View>
  );
  const empty = (
    <View style={[styles.column, styles.empty]}>
      {all.length === 0 && <recordings.Picture />}
      <Text tone="muted" centred>
        {t(all.length > 0 ? 'recordings.noMatch' : section.empty)}
      </Text>
    </View>
  );
  return (
    <>
      <FlashList
        ref={list}
        data={shown}
        onScroll={({ nativeEvent }) => void (scrolledPx.current = nativeEvent.contentOffset.y)}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListEmptyComponent={!items || partial ? <Loading /> : empty}
        renderItem={({ item }) => (
          <ItemRow
            section={section}
            item={item}
            picked={picked && picked.includes(item.id)}
            unfolded={item.id === unfoldedId}
            onPress={onPress}
            onUnfold={unfold}
          />
        )}
      />
      {comparable && <CompareBar route={section.compareRoute!} picked={picked} onChange={setPickedIds} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 24 },
  column: COLUMN,
  empty: { maxWidth: 420, paddingVertical: 48, alignItems: 'center', gap: 16 },
});
