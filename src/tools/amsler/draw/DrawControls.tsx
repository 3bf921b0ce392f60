import Crosshair from 'lucide-react-native/icons/crosshair';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { Toggle } from '@/ui/Toggle';

import { covers, WHOLE } from '../chart/layout';
import { CellControls, CellName } from './CellCursor';
import { redo, undo } from './drafts';
import type { Sketch } from './useSketch';

const NIBS = ['distorted', 'missing', 'erase'] as const;
const FIRST_CELL = { x: 0.5, y: -0.5 };

export function DrawControls({ sketch }: { sketch: Sketch }): ReactNode {
  const { t } = useTranslation();
  const { session, history, draft, nib, cell } = sketch;
  const edits = (
    <>
      <IconButton
        repeats
        glyph={Undo2}
        mirrors
        label={t('common.undo')}
        disabled={history.undo.length === 0}
        onPress={() => undo(session.eye)}
      />
      <IconButton
        repeats
        glyph={Redo2}
        mirrors
        label={t('amsler.draw.redo')}
        disabled={history.redo.length === 0}
        onPress={() => redo(session.eye)}
      />
      <Button kind="quiet" label={t('amsler.draw.clear')} disabled={!draft} onPress={sketch.clear} />
    </>
  );
  return (
    <>
      <Choice
        hideLabel
        label={t('amsler.draw.nib')}
        options={NIBS.map((value) => ({ value, label: t(`amsler.draw.${value}`) }))}
        value={nib}
        onChange={sketch.setNib}
      />
      {/* The cell's buttons take the row that is in view, and the rest move down. */}
      <View style={styles.row}>
        {cell ? <CellControls cell={cell} nib={nib} onMove={sketch.setCell} begin={sketch.begin} /> : edits}
        <IconButton
          kind={cell ? 'outlined' : 'quiet'}
          glyph={Crosshair}
          label={t(cell ? 'amsler.draw.hideButtons' : 'amsler.draw.withButtons')}
          onPress={() => sketch.setCell(cell ? null : FIRST_CELL)}
          style={styles.last}
        />
      </View>
      {cell && <CellName cell={cell} />}
      {cell && <View style={styles.row}>{edits}</View>}
      {!session.shown.some((part) => covers(part, WHOLE)) && (
        <Toggle label={t('amsler.whole')} value={sketch.whole} onChange={sketch.setWhole} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
  last: { marginStart: 'auto' },
});
