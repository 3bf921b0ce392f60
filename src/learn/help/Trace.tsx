import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type DerivedValue, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { LivePainting } from '@/device/drawing/LivePainting';
import type { Box, Painter } from '@/device/drawing/painter';
import { EYES } from '@/optics/eye';
import type { Size } from '@/optics/geometry';
import { Text } from '@/ui/Text';
import { useColours } from '@/ui/theme';

import type { Inputs } from '../physiology/inputs';
import type { Pose } from '../physiology/pose';
import { Panel, pensOf, pictureIn, zoomOf } from './Panel';

/** A lane's scale fits what it shows, but never spans less than `least`. It has a rule at every `step`. */
const CHARTS = {
  movement: {
    spanS: 4,
    lanes: [
      { name: 'help.horizontal', field: 'rightDeg', least: 10, step: 10 },
      { name: 'help.vertical', field: 'upDeg', least: 10, step: 10 },
    ],
  },
  pupils: { spanS: 12, lanes: [{ name: 'model.pupils', field: 'pupilMm', least: 2.5, step: 1 }] },
} as const;
const MOST_POINTS = 280;

type Chart = keyof typeof CHARTS;
type Lane = (typeof CHARTS)[Chart]['lanes'][number];

/** The torch is off for a moment as it swings, so the pupils' chart stays until the gaze is tested again. */
function chartFor({ inputs, movement }: Pose, before: Inputs, shown: Chart): Chart {
  'worklet';
  if (inputs.torch || inputs.room !== before.room || inputs.drops !== before.drops) return 'pupils';
  const moved = inputs.cover !== before.cover || inputs.turnDeg !== before.turnDeg || inputs.tiltDeg !== before.tiltDeg;
  return moved || inputs.drum || movement === 'saccade' || movement === 'pursuit' ? 'movement' : shown;
}

function paintLane(
  painter: Painter,
  poses: Pose[],
  { field, least, step }: Lane,
  spanS: number,
  box: Box,
  look: { pens: ReturnType<typeof pensOf>; rule: string },
): void {
  'worklet';
  let [low, high] = [Infinity, -Infinity];
  for (const { R, L } of poses) {
    low = Math.min(low, R[field], L[field]);
    high = Math.max(high, R[field], L[field]);
  }
  const span = 1.25 * Math.max(least, high - low);
  const top = (low + high + span) / 2;
  const yOf = (value: number) => box.y + ((top - value) / span) * box.height;
  for (let value = step * Math.ceil((top - span) / step); value < top; value += step) {
    painter.fill({ x: box.x, y: yOf(value), width: box.width, height: 1 }, look.rule);
  }
  const lastS = poses[poses.length - 1].seconds;
  for (const eye of EYES) {
    const { colour, widthPx } = look.pens[eye];
    painter.stroke(
      (pen) =>
        poses.forEach((pose, index) => {
          const x = box.x + box.width * (1 - (lastS - pose.seconds) / spanS);
          if (index === 0) pen.moveTo(x, yOf(pose[eye][field]));
          else pen.lineTo(x, yOf(pose[eye][field]));
        }),
      colour,
      widthPx,
    );
  }
}

/** The model's record of each eye, with their right and up at the top. It shows the pupils while they are examined. */
export function Trace({ pose, ...size }: Size & { pose: DerivedValue<Pose> }): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const [chart, setChart] = useState<Chart>('movement');
  const { spanS, lanes } = CHARTS[chart];
  const picture = pictureIn(size);
  const { widthPx } = picture;
  const lanePx = picture.heightPx / lanes.length;
  const zoom = zoomOf(size);

  const poses = useSharedValue<Pose[]>([]);
  useAnimatedReaction(
    () => pose.get(),
    (now, before) => {
      const wanted = chartFor(now, (before ?? now).inputs, chart);
      if (wanted !== chart) scheduleOnRN(setChart, wanted);
      const kept = poses.get().filter(({ seconds }) => seconds > now.seconds - spanS && seconds <= now.seconds);
      if (kept.length === 0 || now.seconds - kept[kept.length - 1].seconds >= spanS / MOST_POINTS)
        poses.set([...kept, now]);
    },
  );

  const paint = useMemo(() => {
    const look = { pens: pensOf(colours, zoom), rule: colours.rule, edge: colours.edge };
    return (painter: Painter, shown: Pose[]) => {
      'worklet';
      if (shown.length === 0) return;
      lanes.forEach((lane, index) => {
        painter.fill({ x: 0, y: (index + 1) * lanePx - 1, width: widthPx, height: 1 }, look.edge);
        paintLane(painter, shown, lane, spanS, { x: 0, y: index * lanePx, width: widthPx - 4, height: lanePx }, look);
      });
    };
  }, [colours, zoom, lanes, spanS, lanePx, widthPx]);

  return (
    <Panel size={size} label={t('help.trace')}>
      <LivePainting value={poses} paint={paint} {...picture} />
      {lanes.map(({ name }, index) => (
        <Text
          key={name}
          variant="caption"
          tone="muted"
          zoom={0.85 * zoom}
          style={[styles.lane, { top: index * lanePx + 1, backgroundColor: colours.card }]}
        >
          {t(name)}
        </Text>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({ lane: { position: 'absolute', left: 2, paddingHorizontal: 2 } });
