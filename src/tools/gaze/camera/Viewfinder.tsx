import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { CameraPreview } from '@/capture/CameraPreview';
import { Elapsed } from '@/capture/Elapsed';
import type { Recorder } from '@/capture/recorder';
import type { Size } from '@/optics/geometry';
import { SideLabels } from '@/ui/SideLabels';
import { useColours } from '@/ui/theme';
import { useMeasured } from '@/ui/useLayout';

import { type Position, POSITIONS } from '../positions';
import { bandIn, covering } from './guides';

/** In hundredths of the box's width, from its centre. */
const EYES_PATH = [-24, 24].map((x) => `M${x - 13} 0q13 -14 26 0q-13 12 -26 0`).join('');
const RING = { x: 62, y: 37 };

interface GuidesProps {
  room: Size;
  band: Size;
  position: Position | undefined;
}

/** The box and the eyes, and round them the place for the examiner's target, which is on the left for "right". */
function Guides({ room: { widthPx, heightPx }, band, position }: GuidesProps): ReactNode {
  const { accent } = useColours();
  const lines = (
    <>
      <Rect x={-50} y={-25} width={100} height={50} rx={2} />
      <Path d={EYES_PATH} />
      {POSITIONS.slice(1).map(({ name, x, y }) => (
        <Circle key={name} cx={-x * RING.x} cy={y * RING.y} r={2} />
      ))}
    </>
  );
  return (
    <Svg width={widthPx} height={heightPx} style={StyleSheet.absoluteFill}>
      <G fill="none" transform={`translate(${widthPx / 2} ${heightPx / 2}) scale(${band.widthPx / 100})`}>
        <G stroke="#000000" strokeOpacity={0.5} strokeWidth={1.6}>
          {lines}
        </G>
        <G stroke="#FFFFFF" strokeWidth={0.7}>
          {lines}
        </G>
        {position && (
          <Circle
            testID="target-place"
            {...{ cx: -position.x * RING.x, cy: position.y * RING.y, r: 5.5 }}
            {...{ fill: accent, stroke: '#000000', strokeWidth: 1 }}
          />
        )}
      </G>
    </Svg>
  );
}

interface Props {
  recorder: Recorder;
  /** The preview's. It is larger than the view, which shows its middle. */
  shape: Size;
  position: Position | undefined;
}

/** The rear camera's picture under the eye guides. */
export function Viewfinder({ recorder, shape, position }: Props): ReactNode {
  const { t } = useTranslation();
  const [room, onLayout] = useMeasured();
  const preview = room && covering(shape, room);
  return (
    <>
      <View style={styles.view} onLayout={onLayout}>
        {room && preview && (
          <View accessible role="img" aria-label={t('gaze.camera.guides')} style={styles.middle}>
            <CameraPreview recorder={recorder} style={{ width: preview.widthPx, height: preview.heightPx }} />
            <Guides room={room} band={bandIn(preview)} position={position} />
          </View>
        )}
        <View style={styles.elapsed}>
          <Elapsed recorder={recorder} />
        </View>
      </View>
      <SideLabels />
    </>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, overflow: 'hidden', backgroundColor: '#000000' },
  middle: { position: 'absolute', width: '100%', height: '100%', alignItems: 'center', justifyContent: 'center' },
  elapsed: { position: 'absolute', top: 8, end: 8 },
});
