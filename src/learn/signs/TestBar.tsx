import type { TFunction } from 'i18next';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOVING } from '@/device/controls/look';
import { IconButton } from '@/ui/Button';
import { Direction } from '@/ui/Direction';
import { Text, TYPE } from '@/ui/Text';
import { themedStyles } from '@/ui/theme';
import { useLayout } from '@/ui/useLayout';

import { SIDE_WORDS } from '../demonstrations/demo';
import { NINE_POSITIONS } from '../patient/examiner';
import { pointOf } from '../patient/field';
import { AT_EASE, scripted, type Step } from '../physiology/inputs';
import type { TestRun } from './useTestRun';

const PAD = { widthPx: 46, heightPx: 36 };
const DOT_PX = 8;

/** What the examiner is doing once this step of a test is complete. */
function describeStep(t: TFunction, steps: readonly Step[], index: number): string {
  const now = scripted(steps.slice(0, index + 1))(Infinity);
  const way = (deg: number) => (deg > 0 ? 'plus' : 'minus');
  const { name: position } = NINE_POSITIONS.find(
    ({ gaze }) =>
      Math.sign(gaze.rightDeg) === Math.sign(now.rightDeg) && Math.sign(gaze.upDeg) === Math.sign(now.upDeg),
  )!;
  const doings = [
    now.drum ? t(`patient.drum.${now.drum}`) : position !== 'centre' && t(`model.position.${position}`),
    now.distanceCm < AT_EASE.distanceCm && t('replay.near'),
    now.cover && now.cover !== 'both' && t(`replay.cover.${now.cover}`),
    now.torch && t(`model.lit.${now.torch === 'both' ? 'both' : SIDE_WORDS[now.torch]}`),
    now.tiltDeg && t(`patient.head.tilt.${way(now.tiltDeg)}`),
    now.turnDeg && t(`patient.head.turn.${way(now.turnDeg)}`),
    now.chinDeg && t(`patient.head.chin.${way(now.chinDeg)}`),
    now.drops && t(`patient.drops.${now.drops}`),
  ].filter(Boolean);
  if (doings.length > 0) return doings.join(' · ');
  if (now.lift) return t('replay.lift');
  return steps.some(({ room }) => room) ? t(`replay.${now.room}`) : t('model.position.centre');
}

/** Where the target is, from the examiner's side. It grows as it nears the patient. */
function Pad({ run: { inputsAt, seconds }, zoom }: { run: TestRun; zoom: number }): ReactNode {
  const styles = useStyles();
  const place = useAnimatedStyle(() => {
    const inputs = inputsAt(seconds.get());
    const { x, y } = pointOf(inputs, { widthPx: PAD.widthPx * zoom, heightPx: PAD.heightPx * zoom });
    const scale = zoom * (1 + 4 / Math.sqrt(inputs.distanceCm));
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return (
    <Direction ltr aria-hidden style={[styles.pad, { width: PAD.widthPx * zoom, height: PAD.heightPx * zoom }]}>
      <Animated.View testID="test-target" style={[styles.dot, MOVING, place]} />
    </Direction>
  );
}

interface Props {
  run: TestRun;
  zoom?: number;
  buttons?: boolean;
}

/** Says what the examiner is doing, under a patient who undergoes a test. */
export function TestBar({ run, zoom = 1, buttons = true }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { cramped } = useLayout();
  const { seconds, playing } = run;
  const { steps, durationS } = run.test;

  const [index, setIndex] = useState(-1);
  useAnimatedReaction(
    () => steps.filter(({ atS }) => atS <= seconds.get()).length - 1,
    (now, before) => {
      if (now !== before) scheduleOnRN(setIndex, now);
    },
  );
  const progress = useAnimatedStyle(() => ({ transform: [{ scaleX: Math.min(1, seconds.get() / durationS) }] }));
  if (run.ofFields) return null;

  const targetMoves = steps.some(({ rightDeg, upDeg, distanceCm }) => rightDeg || upDeg || distanceCm);
  // Room for the longest words, so that the page under them stays still.
  const minHeight = (cramped ? 3 : 2) * TYPE.label.lineHeight * zoom;
  return (
    <View>
      <View style={[styles.bar, { columnGap: 10 * zoom }]}>
        {targetMoves && <Pad {...{ run, zoom }} />}
        <View style={[styles.words, cramped && styles.ownLine, { minHeight }]}>
          <Text testID="test-step" variant="label" zoom={zoom}>
            {describeStep(t, steps, index)}
          </Text>
        </View>
        {buttons && (
          <View style={styles.buttons}>
            <IconButton glyph={RotateCcw} label={t('replay.again')} onPress={run.replay} />
            <IconButton
              glyph={playing ? Pause : Play}
              label={t(playing ? 'stage.pause' : 'model.play')}
              onPress={run.toggle}
            />
          </View>
        )}
      </View>
      <Direction ltr aria-hidden style={styles.track}>
        <Animated.View style={[styles.progress, { height: 2 * zoom }, MOVING, progress]} />
      </Direction>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingVertical: 2 },
  words: { flex: 1, justifyContent: 'center' },
  ownLine: { flexBasis: '100%' },
  buttons: { flexDirection: 'row' },
  pad: { borderWidth: 1, borderColor: colours.edge, borderRadius: 4, overflow: 'hidden' },
  dot: {
    position: 'absolute',
    left: -DOT_PX / 2 - 1,
    top: -DOT_PX / 2 - 1,
    width: DOT_PX,
    height: DOT_PX,
    borderRadius: DOT_PX / 2,
    backgroundColor: colours.accent,
  },
  track: { backgroundColor: colours.rule },
  progress: { backgroundColor: colours.muted, transformOrigin: 'left' },
}));
