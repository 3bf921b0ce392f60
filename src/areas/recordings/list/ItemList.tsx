import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactNode, useCallback, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LabelledItem } from '@/feature/featureModule';
import { SelectionBar, useSelection } from '@/feature/Selection';
import { useSettings } from '@/storage/settings';
import { TOOLS } from '@/tools/entries';
import { Button, IconButton } from '@/ui/Button';
import { Loading } from '@/ui/Loading';
import { useNavigator } from '@/ui/navigation';
import { Note } from '@/ui/Note';
import { Footer } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { COLUMN } from '@/ui/theme';

import { recordings } from '../entry';
import { ImportButton } from '../legacy/ImportButton';
import { useImport } from '../legacy/importLegacy';
import { ImportReport } from '../legacy/ImportReport';
import { legacySection, type ListSection, titleOf } from '../sections';
import { CompareBar } from './CompareBar';
import { type Filter, Filters } from './Filters';
import { ItemRow } from './ItemRow';
import { search } from './search';
import { PersistenceNote, StorageSummary } from './StorageNotes';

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
  const [revealed, setRevealed] = useState(false);
  const discreet = useSettings((settings) => settings.projector) && !revealed;

  const { query, tool } = useDeferredValue(filter);
  const shown = useMemo(() => search(section, all, query, tool), [section, all, query, tool]);
  const tools = useMemo(() => {
    const used = new Set(all.map((item) => section.toolOf?.(item)));
    return TOOLS.map(({ id }) => id).filter((id) => used.has(id));
  }, [section, all]);

  const selection = useSelection(shown);
  const { toggle } = selection;
  const selected = all.length > 0 ? selection.ids : null;
  const selecting = selected !== null;

  const comparable = !selecting && section.compareRoute !== undefined && all.length >= 2;
  const picking = comparable && pickedIds !== null;
  const picked = picking ? all.flatMap(({ id }) => (pickedIds.includes(id) ? [id] : [])).reverse() : null;
  const onPress = useCallback(
    (id: string) => {
      if (selecting) return toggle(id);
      const item = section.collection.use.getState().items?.find((each) => each.id === id);
      if (discreet && item && section.isVideo?.(item))
        return navigator.navigate('recordingStage', { section: section.id, id });
      if (!picking) return navigator.navigate(section.route, { id });
      setPickedIds((ids) => (ids?.includes(id) ? ids.filter((other) => other !== id) : [...(ids ?? []), id].slice(-2)));
    },
    [navigator, section, picking, selecting, toggle, discreet],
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
      {discreet && all.length > 0 && (
        <Note text={t('recordings.projectorOn')}>
          <Button label={t('recordings.reveal')} onPress={() => setRevealed(true)} />
        </Note>
      )}
      {report && !(discreet && all.length > 0) && <ImportReport report={report} />}
      {startPicking && all.length === 1 && <Note text={t('recordings.needTwo')} />}
      {all.length > 0 && (
        <>
          <Filters filter={filter} tools={tools} onChange={setFilter}>
            <IconButton
              kind="outlined"
              glyph={ListChecks}
              label={t('selection.select')}
              disabled={selecting || discreet}
              onPress={() => selection.select([])}
            />
          </Filters>
          <PersistenceNote />
          <StorageSummary />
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
      {all.length === 0 && <Button label={t('restore.fromBackup')} onPress={() => navigator.navigate('restore')} />}
    </View>
  );
  return (
    <>
      <FlashList
        ref={list}
        // public/index.html keeps it laid out behind another page.
        testID="recycling-list"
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
            picked={selected ? selected.has(item.id) : picked && picked.includes(item.id)}
            unfolded={item.id === unfoldedId}
            discreet={discreet}
            onPress={onPress}
            onLongPress={picking || discreet ? undefined : toggle}
            onUnfold={unfold}
          />
        )}
      />
      {selecting && (
        <Footer>
          <SelectionBar
            selection={selection}
            collection={section.collection}
            titleOf={(item) => titleOf(section, item)}
          />
        </Footer>
      )}
      {!selecting && section.id === legacySection.id && <ImportButton />}
      {comparable && <CompareBar route={section.compareRoute!} picked={picked} onChange={setPickedIds} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 24 },
  column: COLUMN,
  empty: { maxWidth: 420, paddingVertical: 48, alignItems: 'center', gap: 16 },
});
