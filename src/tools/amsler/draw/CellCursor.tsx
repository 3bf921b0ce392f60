import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '@/i18n/numbers';
import { clamp, type Point } from '@/optics/geometry';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

import { ArrowButtons } from '../ArrowButtons';
import { CELLS, type Layout, type ChartWindow } from '../chart/layout';
import type { Nib, Touch } from './pen';

/** The middle of the shown cell that is nearest to this one. */
export const cellWithin = ({ columns, rows }: ChartWindow, { x, y }: Point): Point => ({
  x: clamp(x, 0.5 - columns / 2, columns / 2 - 0.5),
  y: clamp(y, 0.5 - rows / 2, rows / 2 - 0.5),
});

export function CellOutline({ layout, cell, colour }: { layout: Layout; cell: Point; colour: string }): ReactNode {
  const { widthPx, heightPx, cellPx } = layout;
  const [left, top] = [widthPx / 2 + (cell.x - 0.5) * cellPx, heightPx / 2 + (cell.y - 0.5) * cellPx];
  return <View style={[styles.outline, { left, top, width: cellPx, height: cellPx, borderColor: colour }]} />;
}

/** A small wave across a cell, from its middle. */
const WAVE = [-0.4, -0.2, 0, 0.2, 0.4].map((x, index) => ({ x, y: [0, -0.2, 0, 0.2, 0][index] }));

interface Props {
  cell: Point;
  nib: Nib;
  onMove: (cell: Point) => void;
  begin: () => Touch;
}

/** Drawing for a keyboard, a switch or a screen reader: one cell at a time. */
export function CellControls({ cell, nib, onMove, begin }: Props): ReactNode {
  const { t } = useTranslation();
  function apply() {
    const touch = begin();
    for (const { x, y } of nib === 'distorted' ? WAVE : [{ x: 0, y: 0 }])
      touch.moveTo({ x: cell.x + x, y: cell.y + y });
    touch.lift();
  }
  return (
    <>
      <ArrowButtons onStep={({ x, y }) => onMove({ x: cell.x + x, y: cell.y + y })} />
      <Button label={t(nib === 'erase' ? 'amsler.draw.eraseCell' : 'amsler.draw.markCell')} onPress={apply} />
    </>
  );
}

export function CellName({ cell }: { cell: Point }): ReactNode {
  const { t } = useTranslation();
  const [column, row] = [cell.x, cell.y].map((middle) => formatNumber(middle + CELLS / 2 + 0.5));
  return (
    <Text aria-live="polite" variant="caption" tone="muted">
      {t('amsler.draw.cell', { column, row })}
    </Text>
  );
}

const styles = StyleSheet.create({ outline: { position: 'absolute', borderWidth: 3 } });
