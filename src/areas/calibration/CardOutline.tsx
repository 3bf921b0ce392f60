import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { sliderKeys } from '@/device/controls/access';
import { DRAGGABLE } from '@/device/controls/look';
import { formatIn, PX } from '@/i18n/units';
import { CARD, PX_PER_MM } from '@/optics/card';
import type { Size } from '@/optics/geometry';
import { Direction } from '@/ui/Direction';
import { Icon } from '@/ui/Icon';
import { themedStyles, TOUCH_PX } from '@/ui/theme';

interface Props {
  area: Size;
  upright: boolean;
  lengthPx: number;
  onChange: (lengthPx: number) => void;
}

/** The card's outline, fixed at one end. Its handle lies beyond the other, where a real card does not cover it. */
export function CardOutline({ area, upright, lengthPx, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const grabOffset = useRef(0);
  const fingerAt = ({ nativeEvent }: GestureResponderEvent) => (upright ? nativeEvent.pageY : nativeEvent.pageX);

  const [alongPx, acrossPx] = upright ? [area.heightPx, area.widthPx] : [area.widthPx, area.heightPx];
  const box = (start: number, length: number, breadth: number) => {
    const side = (acrossPx - breadth) / 2;
    return upright
      ? { top: start, height: length, left: side, width: breadth }
      : { left: start, width: length, top: side, height: breadth };
  };
  const pxPerMm = lengthPx / CARD.lengthMm;

  return (
    <Direction ltr style={[StyleSheet.absoluteFill, styles.area]}>
      <View
        testID="card"
        style={[styles.card, box(0, lengthPx, CARD.widthMm * pxPerMm), { borderRadius: CARD.cornerMm * pxPerMm }]}
      />
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={t('calibration.handle')}
        aria-valuemin={Math.ceil(PX_PER_MM.min * CARD.lengthMm)}
        aria-valuemax={Math.floor(PX_PER_MM.max * CARD.lengthMm)}
        aria-valuenow={Math.round(lengthPx)}
        aria-valuetext={formatIn(PX, lengthPx)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onChange(lengthPx + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        {...sliderKeys((steps) => onChange(lengthPx + steps))}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={(event) => void (grabOffset.current = lengthPx - fingerAt(event))}
        onResponderMove={(event) => onChange(Math.round(fingerAt(event) + grabOffset.current))}
        style={[styles.handle, DRAGGABLE, box(Math.min(lengthPx, alongPx - TOUCH_PX), TOUCH_PX, 160)]}
      >
        <View style={[styles.grip, upright ? styles.gripBelow : styles.gripBeside]}>
          <Icon glyph={upright ? GripHorizontal : GripVertical} tone="paper" />
        </View>
      </View>
    </Direction>
  );
}

const useStyles = themedStyles((colours) => ({
  area: { overflow: 'hidden' },
  card: { position: 'absolute', borderWidth: 2, borderColor: colours.accent, backgroundColor: colours.card },
  handle: { position: 'absolute', cursor: 'pointer' },
  grip: { alignItems: 'center', justifyContent: 'center', backgroundColor: colours.ink, pointerEvents: 'none' },
  gripBelow: { height: 34, borderBottomLeftRadius: 14, borderBottomRightRadius: 14 },
  gripBeside: { flex: 1, width: 34, borderTopRightRadius: 14, borderBottomRightRadius: 14 },
}));
