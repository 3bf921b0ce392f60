import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePinchGesture } from 'react-native-gesture-handler';

import { DRAGGABLE } from '@/device/controls/look';
import { Slider } from '@/device/controls/Slider';
import { formatNumber } from '@/i18n/numbers';
import { clamp } from '@/optics/geometry';
import { Icon } from '@/ui/Icon';
import { MARGIN_PX, themedStyles, useColours } from '@/ui/theme';

/** Spreading two fingers this many times wider covers the whole range of zoom. */
const FULL_PINCH = 5;

interface Props {
  preview: (zoom: number) => ReactNode;
  /** Shown over the picture. */
  children: ReactNode;
}

/** The rear camera's picture, with a pinch and a slider to zoom it. */
export function Magnifier({ preview, children }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colours = useColours();
  const [zoom, setZoom] = useState(0);
  const pinch = usePinchGesture({
    testID: 'zoom-pinch',
    disableReanimated: true,
    onUpdate: ({ scaleChange }) =>
      setZoom((before) => clamp(before + Math.log(scaleChange) / Math.log(FULL_PINCH), 0, 1)),
  });
  return (
    <>
      <View style={styles.fill}>
        {preview(zoom)}
        <GestureDetector gesture={pinch}>
          <View collapsable={false} style={[StyleSheet.absoluteFill, DRAGGABLE]} />
        </GestureDetector>
        {children}
      </View>
      <View style={styles.zoom}>
        <Icon glyph={ZoomIn} tone="muted" size={20} />
        <View style={styles.fill}>
          <Slider
            label={t('reflex.zoom')}
            valueText={t('reflex.percent', { value: formatNumber(100 * zoom) })}
            {...{ value: zoom, min: 0, max: 1, step: 0.02 }}
            colour={colours.ink}
            trackColour={colours.edge}
            onChange={setZoom}
          />
        </View>
      </View>
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  fill: { flex: 1 },
  zoom: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: MARGIN_PX,
    backgroundColor: colours.paper,
  },
}));
