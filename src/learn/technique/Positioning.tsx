import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { formatIn, formatRange } from '@/i18n/units';
import { useUnits } from '@/presets/useUnits';
import { useScreenGeometry } from '@/stimulus/useScreenGeometry';
import type { ToolId } from '@/tools/entries';
import { Direction } from '@/ui/Direction';
import { Text } from '@/ui/Text';
import { type Colours, useColours } from '@/ui/theme';

import { CARDS } from './cards';

const PROFILE =
  'M34 132c2-10 3-18 0-27C22 94 14 80 15 60 16 32 36 16 60 16c21 0 34 12 36 31 1 6-2 9-1 13 1 5 7 13 9 19 1 3-4 4-7 5' +
  ' 0 3 2 5 2 7l-4 2 3 3c0 2-3 3-3 6 1 6-2 10-9 10l-13-2c-3 5-3 14-1 22';
const HAIR = 'M90 31c-9 0-16 4-19 12s-6 14-10 20M50 74c-3 8-8 14-17 19';
const EAR = 'M60 66c-1-7-11-7-11 2 0 6 5 13 9 12';
const SIGHT = { strokeDasharray: '1 5' };

/** A person from the side, with their eye at (88, 60). */
const person = (
  <>
    <Path d={PROFILE} />
    <Path d={`${HAIR}${EAR}M79 51q8-4 15-1`} />
    <Path d="M89 56l-9 4 9 3q2-3.5 0-7z" />
  </>
);

/** The line that the distance is written under. */
const span = (to: number) => <Path d={`M90 128v8M90 132H${to}M${to} 128v8`} strokeWidth={1} />;

const device = (x: number, y: number, width: number, height: number, { card }: Colours) => (
  <Rect x={x} y={y} width={width} height={height} rx={5} fill={card} />
);

const NINE = [26, 60, 94].flatMap((y) => [222, 256, 290].map((x) => [x, y]));

const SCENES: Record<ToolId, (colours: Colours) => ReactNode> = {
  optokinetic: (colours) => (
    <>
      {person}
      <Path d="M98 61l112 24" {...SIGHT} />
      {device(216, 66, 84, 44, colours)}
      <Path d="M224 71h9v34h-9zM244 71h9v34h-9zM264 71h9v34h-9zM284 71h9v34h-9z" fill={colours.ink} stroke="none" />
      <Path d="M280 54h-44l6-5m-6 5l6 5" stroke={colours.accent} />
      {span(258)}
    </>
  ),
  target: (colours) => (
    <>
      {person}
      <Path d="M100 60h110" {...SIGHT} />
      {device(216, 38, 84, 44, colours)}
      <Path d="M246 60h-21l5-4m-5 4l5 4M270 60h21l-5-4m5 4l-5 4" />
      <Circle cx={258} cy={60} r={5} fill={colours.accent} stroke="none" />
      {span(258)}
    </>
  ),
  gaze: (colours) => (
    <>
      {person}
      <Path d="M100 58l112-29M100 60h112M102 62l110 29" {...SIGHT} />
      {device(245, 40, 22, 40, colours)}
      {NINE.map(([x, y]) => (
        <Circle key={`${x} ${y}`} cx={x} cy={y} r={3} />
      ))}
      <Circle cx={256} cy={60} r={5} fill={colours.accent} stroke="none" />
      {span(256)}
    </>
  ),
  reflex: (colours) => (
    <>
      <Path d="M138 82L90 54v13z" fill={colours.accent} stroke="none" opacity={0.3} />
      {person}
      <Path d="M100 59l186-6" {...SIGHT} />
      <Path d="M304 14v104M304 24l8-8M304 48l8-8M304 72l8-8M304 96l8-8M292 49l8 8m0-8l-8 8" />
      {device(132, 73, 26, 48, colours)}
      <Circle cx={139} cy={82} r={3.5} fill={colours.accent} stroke="none" />
      {span(139)}
    </>
  ),
  gauge: (colours) => (
    <>
      <Path d="M60 34q50-26 104-2M66 72c24-32 72-34 100 2-30 22-74 22-100-2zM72 56c24-20 62-22 86 0" />
      <Circle cx={116} cy={69} r={19} />
      <Circle cx={116} cy={69} r={8} fill={colours.ink} />
      {device(180, 10, 70, 124, colours)}
      {[
        [22, 4],
        [43, 6],
        [99, 10],
      ].map(([y, radius]) => (
        <Circle key={y} cx={198} cy={y} r={radius} fill={colours.ink} stroke="none" />
      ))}
      <Circle cx={198} cy={69} r={8.5} fill={colours.accent} stroke="none" />
      <Path d="M128 69h58" {...SIGHT} />
    </>
  ),
  amsler: (colours) => (
    <>
      {person}
      <Path d="M104 60h88" {...SIGHT} />
      {device(198, 18, 60, 84, colours)}
      <Path
        d="M204 36h48M204 48h48M204 60h48M204 72h48M204 84h48M204 36v48M216 36v48M228 36v48M240 36v48M252 36v48"
        strokeWidth={0.8}
      />
      <Circle cx={228} cy={60} r={3.5} fill={colours.accent} stroke="none" />
      {span(228)}
    </>
  ),
};

/** Where the person and the device stand, and how far apart. */
export function Positioning({ tool, zoom = 1 }: { tool: ToolId; zoom?: number }): ReactNode {
  const colours = useColours();
  const { distance } = useUnits(useScreenGeometry('setUp'));
  const inWholes = { ...distance, decimals: 0 };
  const [fromCm, toCm] = CARDS[tool].distanceCm;
  const written = toCm ? formatRange(distance, fromCm, toCm) : fromCm && formatIn(inWholes, fromCm);
  return (
    <Direction ltr style={[styles.figure, { maxWidth: 400 * zoom }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox="0 8 320 130">
          <G fill="none" stroke={colours.ink} strokeWidth={1.5} strokeLinecap="round" strokeLinejoin="round">
            {SCENES[tool](colours)}
          </G>
        </Svg>
      </View>
      {written ? (
        <Text variant="heading" centred zoom={zoom} style={tool === 'reflex' ? styles.near : styles.far}>
          {written}
        </Text>
      ) : null}
    </Direction>
  );
}

const styles = StyleSheet.create({
  figure: { width: '100%', alignSelf: 'center', marginVertical: 12 },
  drawing: { width: '100%', aspectRatio: 320 / 130 },
  // Under the middle of the line that it measures.
  near: { paddingRight: '28%' },
  far: { paddingLeft: '6%' },
});
