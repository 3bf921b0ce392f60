import Send from 'lucide-react-native/icons/send';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { pressOnSpace } from '@/device/controls/access';
import { formatNumber } from '@/i18n/numbers';
import type { Collection, Item } from '@/storage/collection';
import type { KindName } from '@/storage/items';
import { Button } from '@/ui/Button';
import { ButtonRow, GROWING } from '@/ui/ButtonRow';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { Icon } from '@/ui/Icon';
import { useNavigator } from '@/ui/navigation';
import type { RowProps } from '@/ui/Row';
import { Text } from '@/ui/Text';

const NAMED_AT_MOST = 5;

export interface Selection<T extends Item> {
  /** Null unless the list is selecting. */
  ids: ReadonlySet<string> | null;
  /** What is selected and still shown. Nothing that a search hides is deleted or sent. */
  items: T[];
  shown: T[];
  select(ids: string[] | null): void;
  /** Starts selecting, if need be. */
  toggle(id: string): void;
}

export function useSelection<T extends Item>(shown: T[]): Selection<T> {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const items = useMemo(() => (ids ? shown.filter(({ id }) => ids.has(id)) : []), [shown, ids]);
  const toggle = useCallback(
    (id: string) =>
      setIds((before) => {
        const now = new Set(before);
        return now.delete(id) ? now : now.add(id);
      }),
    [],
  );
  return { ids, items, shown, toggle, select: (chosen) => setIds(chosen && new Set(chosen)) };
}

/** Turns a row into a checkbox. */
export const checkboxProps = (checked: boolean, onPress: () => void): Partial<RowProps> => ({
  role: 'checkbox',
  'aria-checked': checked,
  onPress,
  ...pressOnSpace(onPress),
  trailing: <Icon glyph={checked ? SquareCheck : Square} />,
});

interface Props<T extends Item> {
  selection: Selection<T>;
  collection: Pick<Collection<T>, 'remove'> & { kind: { name: string } };
  titleOf: (item: T) => string;
}

/** What can be done with the selected items of any list. */
export function SelectionBar<T extends Item>({ selection, collection, titleOf }: Props<T>): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  /** Fixed when the question is asked, so that only what it names is deleted. */
  const [doomed, setDoomed] = useState<T[] | null>(null);
  const { items, shown, select } = selection;
  const idsOf = (some: T[]) => some.map(({ id }) => id);
  const [none, all] = [items.length === 0, items.length === shown.length];

  async function remove() {
    await collection.remove(idsOf(doomed!));
    select(null);
  }
  const send = () => navigator.navigate('send', { kind: collection.kind.name as KindName, ids: idsOf(items) });
  return (
    <View style={styles.bar}>
      <View style={[styles.half, styles.status]}>
        <Text aria-live="polite" variant="label" style={styles.count}>
          {t('selection.count', { items: formatNumber(items.length) })}
        </Text>
        <Button
          kind="quiet"
          label={t(all ? 'selection.none' : 'selection.all')}
          onPress={() => select(all ? [] : idsOf(shown))}
        />
        <Button kind="quiet" label={t('common.cancel')} onPress={() => select(null)} />
      </View>
      <View style={styles.half}>
        <ButtonRow>
          <Button
            glyph={Trash}
            label={t('common.delete')}
            disabled={none}
            onPress={() => setDoomed(items)}
            style={GROWING}
          />
          <Button glyph={Send} label={t('selection.send')} disabled={none} onPress={send} style={GROWING} />
        </ButtonRow>
      </View>
      {doomed && (
        <ConfirmDialog
          title={t('selection.deleteTitle', { items: formatNumber(doomed.length) })}
          text={t('selection.deleteText')}
          confirm={t('common.delete')}
          onConfirm={remove}
          onClose={() => setDoomed(null)}
        >
          <Text variant="caption" tone="muted">
            {[...doomed.slice(0, NAMED_AT_MOST).map(titleOf), ...(doomed.length > NAMED_AT_MOST ? ['…'] : [])].join(
              '\n',
            )}
          </Text>
        </ConfirmDialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 4 },
  // Side by side on a turned phone, which has no height to spare.
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  count: { flexGrow: 1 },
});
