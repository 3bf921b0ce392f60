import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/ui/Button';
import { Direction } from '@/ui/Direction';
import { FixedScheme, TOUCH_PX } from '@/ui/theme';
import { useMeasured } from '@/ui/useLayout';
import { useZoom, ZoomButton, ZoomFrame } from '@/ui/Zoom';

const UNMEASURED = { widthPx: 1, heightPx: 1 };

const PANS = [
  { direction: 'L', glyph: ChevronLeft, x: -1, y: 0, place: { start: 4, top: '50%', marginTop: -TOUCH_PX / 2 } },
  { direction: 'R', glyph: ChevronRight, x: 1, y: 0, place: { end: 4, top: '50%', marginTop: -TOUCH_PX / 2 } },
  { direction: 'U', glyph: ChevronUp, x: 0, y: -1, place: { top: 4, start: '50%', marginStart: -TOUCH_PX / 2 } },
  { direction: 'D', glyph: ChevronDown, x: 0, y: 1, place: { bottom: 4, start: '50%', marginStart: -TOUCH_PX / 2 } },
] as const;

/** A video or a photo on black, enlarged by a pinch and moved by a drag, or by buttons. */
export function Zoomable({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [size, onLayout] = useMeasured();
  const zoom = useZoom();
  return (
    <FixedScheme value="dark">
      <Direction ltr style={styles.frame} onLayout={onLayout}>
        <View style={StyleSheet.absoluteFill}>
          <ZoomFrame zoom={zoom} size={size ?? UNMEASURED} label={label}>
            {children}
          </ZoomFrame>
        </View>
        <ZoomButton zoom={zoom} way="In" style={[styles.button, { end: 4, bottom: 4 }]} />
        {zoom.settled.scale > 1 && (
          <>
            <ZoomButton zoom={zoom} way="Out" style={[styles.button, { start: 4, bottom: 4 }]} />
            {PANS.map(({ direction, glyph, x, y, place }) => (
              <IconButton
                key={direction}
                repeats
                glyph={glyph}
                label={t(`stage.input.${direction}`)}
                onPress={() => zoom.step({ x, y })}
                style={[styles.button, place]}
              />
            ))}
          </>
        )}
      </Direction>
    </FixedScheme>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: '#000000' },
  button: { position: 'absolute', backgroundColor: '#00000080' },
});
