import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { shortLabel } from '@/i18n/labels';
import { Button } from '@/ui/Button';
import { ConfirmDialog } from '@/ui/ConfirmDialog';
import { type Details, DetailsDialog } from '@/ui/DetailsDialog';
import { ExportDialog } from '@/ui/ExportDialog';
import { useNavigator } from '@/ui/navigation';

import type { LabelledItem, StoredItems } from './featureModule';

interface Props<T extends LabelledItem> {
  section: StoredItems<T> & { readOnly?: boolean; rename?(item: T, changed: Partial<Details>): Promise<unknown> };
  item: T;
  /** The screen shows this item alone, and is left when it is deleted. */
  opened?: boolean;
}

/** Rename, Export and Delete for one stored item, with their dialogs. */
export function ItemActions<T extends LabelledItem>({ section, item, opened }: Props<T>): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const [asking, ask] = useState<'rename' | 'export' | 'delete' | null>(null);
  const close = () => ask(null);
  const beginExport = () =>
    section.exportRoute ? navigator.navigate(section.exportRoute, { id: item.id }) : ask('export');
  async function remove() {
    await section.collection.remove(item.id);
    if (opened) navigator.goBack();
  }
  return (
    <View>
      <View style={styles.buttons}>
        {!section.readOnly && (
          <Button glyph={Pencil} label={t('recordings.rename')} onPress={() => ask('rename')} style={styles.button} />
        )}
        <Button glyph={Share} label={t('recordings.export')} onPress={beginExport} style={styles.button} />
        <Button glyph={Trash} label={t('common.delete')} onPress={() => ask('delete')} style={styles.button} />
      </View>
      {asking === 'rename' && (
        <DetailsDialog
          title={t('recordings.rename')}
          initial={item}
          onSave={(_, changed) =>
            section.rename?.(item, changed) ?? section.collection.update(item.id, changed as Partial<T>)
          }
          onClose={close}
        />
      )}
      {asking === 'export' && (
        <ExportDialog
          hasLabel={item.label !== null}
          onExport={(withLabel) => section.share(item, { withLabel })}
          onClose={close}
        />
      )}
      {asking === 'delete' && (
        <ConfirmDialog
          title={t('recordings.deleteTitle', { name: shortLabel(item.label ?? '') || section.describe(item) })}
          text={t('recordings.deleteText')}
          confirm={t('common.delete')}
          onConfirm={remove}
          onClose={close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: { flexGrow: 1, paddingHorizontal: 8, gap: 6 },
});
