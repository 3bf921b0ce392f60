import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { DRAGGABLE } from '@/device/controls/look';
import { type Crop, fitted, moved, stretched } from '@/optics/crop';
import type { Point, Size } from '@/optics/geometry';
import { IconButton } from '@/ui/Button';
import { Direction } from '@/ui/Direction';
import { useMeasured } from '@/ui/useLayout';

const CORNERS = [-1, 1].flatMap((x) => [-1, 1].map((y) => ({ x, y })));
const REACH_PX = 28;
const HANDLE_PX = 16;

interface Props {
  crop: Crop;
  onChange: (crop: Crop) => void;
}

/** Lies over a picture of this `shape` that is fitted into the same parent. A drag moves a corner, or else the whole. */
export function CropBox({ crop: settled, onChange, shape }: Props & { shape: Size }): ReactNode {
  const { t } = useTranslation();
  const [room, onLayout] = useMeasured();
  const [dragged, setDragged] = useState<Crop | null>(null);
  const grip = useRef<{ from: Crop; corner?: Point; now: Crop } | null>(null);
  const { widthPx, heightPx } = fitted(shape, room ?? shape);
  const boxOf = ({ x, y, width, height }: Crop) => ({
    left: ((room?.widthPx ?? 0) - widthPx) / 2 + x * widthPx,
    top: ((room?.heightPx ?? 0) - heightPx) / 2 + y * heightPx,
    width: width * widthPx,
    height: height * heightPx,
  });
  const box = boxOf(dragged ?? settled);
  const placeOf = ({ x, y }: Point) => ({
    x: box.left + (x > 0 ? box.width : 0),
    y: box.top + (y > 0 ? box.height : 0),
  });

  const drag = usePanGesture({
    testID: 'crop-drag',
    disableReanimated: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin({ x, y }) {
      const away = (corner: Point) => Math.hypot(placeOf(corner).x - x, placeOf(corner).y - y);
      const [corner] = CORNERS.filter((each) => away(each) < REACH_PX).sort((a, b) => away(a) - away(b));
      grip.current = { from: settled, corner, now: settled };
    },
    onUpdate({ translationX, translationY }) {
      if (!grip.current) return;
      const { from, corner } = grip.current;
      const by = { x: translationX / widthPx, y: translationY / heightPx };
      setDragged((grip.current.now = corner ? stretched(from, corner, by) : moved(from, by)));
    },
    onFinalize() {
      if (grip.current && grip.current.now !== grip.current.from) onChange(grip.current.now);
      grip.current = null;
      setDragged(null);
    },
  });

  const { left, top, width, height } = box;
  const shades = [
    { left: 0, right: 0, top: 0, height: top },
    { left: 0, right: 0, top: top + height, bottom: 0 },
    { left: 0, width: left, top, height },
    { left: left + width, right: 0, top, height },
  ];
  return (
    <Direction ltr style={StyleSheet.absoluteFill} onLayout={onLayout}>
      <GestureDetector gesture={drag}>
        <View accessible role="img" aria-label={t('edit.frame')} collapsable={false} style={[styles.fill, DRAGGABLE]}>
          {room && (
            <View style={[StyleSheet.absoluteFill, styles.untouched]}>
              {shades.map((shade, index) => (
                <View key={index} style={[styles.shade, shade]} />
              ))}
              <View testID="crop-box" style={[styles.box, box]} />
              {CORNERS.map(placeOf).map(({ x, y }, index) => (
                <View key={index} style={[styles.handle, { left: x - HANDLE_PX / 2, top: y - HANDLE_PX / 2 }]} />
              ))}
            </View>
          )}
        </View>
      </GestureDetector>
    </Direction>
  );
}

const STEP = 0.02;
const MOVES = [
  { way: 'L', glyph: ChevronLeft, x: -STEP, y: 0 },
  { way: 'U', glyph: ChevronUp, x: 0, y: -STEP },
  { way: 'D', glyph: ChevronDown, x: 0, y: STEP },
  { way: 'R', glyph: ChevronRight, x: STEP, y: 0 },
] as const;

/** The same by buttons, for a keyboard, a screen reader or a fine touch. */
export function CropButtons({ crop, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  function grow(share: number) {
    const [x, y] = [share * crop.width, share * crop.height];
    onChange(stretched(stretched(crop, { x: 1, y: 1 }, { x, y }), { x: -1, y: -1 }, { x: -x, y: -y }));
  }
  return (
    <Direction ltr style={styles.buttons}>
      {MOVES.map(({ way, glyph, ...by }) => (
        <IconButton
          key={way}
          repeats
          glyph={glyph}
          label={t(`stage.input.${way}`)}
          onPress={() => onChange(moved(crop, by))}
        />
      ))}
      <IconButton repeats glyph={Minus} label={t('estimate.smaller')} onPress={() => grow(-0.04)} />
      <IconButton repeats glyph={Plus} label={t('estimate.larger')} onPress={() => grow(0.04)} />
    </Direction>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  untouched: { pointerEvents: 'none' },
  shade: { position: 'absolute', backgroundColor: '#000000A0' },
  box: { position: 'absolute', borderWidth: 1.5, borderColor: '#FFFFFF' },
  handle: {
    position: 'absolute',
    width: HANDLE_PX,
    height: HANDLE_PX,
    borderRadius: HANDLE_PX / 2,
    borderWidth: 1.5,
    borderColor: '#000000',
    backgroundColor: '#FFFFFF',
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
