import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { DRAGGABLE } from '@/device/controls/look';
import { Slider } from '@/device/controls/Slider';
import { formatIn } from '@/i18n/units';
import type { Point, Size } from '@/optics/geometry';
import { useUnits } from '@/presets/useUnits';
import { Button } from '@/ui/Button';
import { Direction } from '@/ui/Direction';
import { Pressable } from '@/ui/Pressable';
import { Text } from '@/ui/Text';
import { RADIUS_PX, themedStyles, TOUCH_PX, useColours } from '@/ui/theme';
import { useMeasured } from '@/ui/useLayout';

import { DISTANCES_CM, type Examiner, H_PATTERN, NINE_POSITIONS, positionAt } from '../examiner';
import { Bead, gazeAt, pointOf } from '../field';
import type { Running } from '../useExamination';

/** A mouse that lets go after a drag clicks the position that it started on. */
const CLICK_MS = 100;

function Pad({ running: { examiner, pose }, size }: { running: Running; size: Size }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dragged = useRef(false);
  const positions = NINE_POSITIONS.map((position) => ({ ...position, ...pointOf(position.gaze, size) }));

  function jumpTo(point: Point) {
    const near = positions.find(({ x, y }) => Math.max(Math.abs(x - point.x), Math.abs(y - point.y)) <= TOUCH_PX / 2);
    examiner.moveTarget(near?.gaze ?? gazeAt(point, size), false);
  }
  const drag = usePanGesture({
    testID: 'target-pad',
    disableReanimated: true,
    minDistance: 3,
    onBegin: jumpTo,
    onUpdate(point) {
      dragged.current = true;
      examiner.moveTarget(gazeAt(point, size), true);
    },
    onFinalize: () => void setTimeout(() => (dragged.current = false), CLICK_MS),
  });

  const [corner, middle] = [pointOf(positionAt(1, 1), size), pointOf(positionAt(0, 0), size)];
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={[styles.fill, DRAGGABLE]}>
        <View style={[styles.uprights, { left: corner.x - 1, right: corner.x - 1, top: corner.y, bottom: corner.y }]} />
        <View style={[styles.crossbar, { left: corner.x, right: corner.x, top: middle.y - 1 }]} />
        {positions.map(({ name, gaze, x, y }) => (
          <Pressable
            key={name}
            repeats
            role="button"
            aria-label={t(`model.position.${name}`)}
            onPress={() => dragged.current || examiner.moveTarget(gaze, false)}
            style={[styles.position, { left: x - TOUCH_PX / 2, top: y - TOUCH_PX / 2 }]}
          >
            <View style={styles.mark} />
          </Pressable>
        ))}
        <Bead {...{ pose, size }} />
      </View>
    </GestureDetector>
  );
}

function Distance({ examiner }: { examiner: Examiner }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colours = useColours();
  // The patient's distances are true on any screen.
  const { distance } = useUnits({ pxPerMm: 1, calibrated: true });
  const distanceCm = useStore(examiner.hands, (state) => state.inputs.distanceCm);
  const index = DISTANCES_CM.indexOf(distanceCm);
  const valueText = index === 0 ? t('patient.far') : formatIn(distance, distanceCm);
  return (
    <View style={styles.distance}>
      <Text aria-hidden variant="caption" tone="muted" style={styles.distanceName}>
        {t('patient.distanceIs', { distance: valueText })}
      </Text>
      <Slider
        label={t('patient.bringNear')}
        {...{ valueText, value: index, min: 0, max: DISTANCES_CM.length - 1, step: 1 }}
        colour={colours.ink}
        trackColour={colours.edge}
        onChange={(chosen) => examiner.act({ distanceCm: DISTANCES_CM[chosen] })}
      />
    </View>
  );
}

/** The target on a pad of its own, so that the thumb hides neither eye. A drag is pursued, and a tap is jumped to. */
export function TargetControls({ running }: { running: Running }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [size, onLayout] = useMeasured();
  return (
    <>
      <Direction ltr role="group" aria-label={t('patient.pad')} testID="pad" onLayout={onLayout} style={styles.pad}>
        {size && <Pad {...{ running, size }} />}
      </Direction>
      <View style={styles.row}>
        <Button label={t('patient.traceH')} onPress={() => running.examiner.glide(H_PATTERN)} />
        <Distance examiner={running.examiner} />
      </View>
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  fill: { flex: 1 },
  pad: {
    flexGrow: 1,
    minHeight: 3 * TOUCH_PX,
    maxHeight: 340,
    borderRadius: RADIUS_PX,
    overflow: 'hidden',
    backgroundColor: colours.sunken,
  },
  uprights: { position: 'absolute', borderLeftWidth: 2, borderRightWidth: 2, borderColor: colours.edge },
  crossbar: { position: 'absolute', height: 2, backgroundColor: colours.edge },
  position: { position: 'absolute', width: TOUCH_PX, height: TOUCH_PX, alignItems: 'center', justifyContent: 'center' },
  mark: {
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 2,
    borderColor: colours.edge,
    backgroundColor: colours.sunken,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 16, paddingTop: 4 },
  distance: { flexGrow: 1, flexBasis: 130 },
  distanceName: { marginBottom: -6, pointerEvents: 'none' },
}));
