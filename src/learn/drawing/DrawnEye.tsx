import type { ReactNode } from 'react';
import { View } from 'react-native';
import { interpolate, type SharedValue, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { DEGREE } from '@/optics/angles';

import { type Eye, type Pose, REACH_DEG } from '../physiology/old/pose';
import { litEye } from '../physiology/old/pupil';
import {
  COLLARETTE,
  collaretteRadiusMm,
  HIGHLIGHT,
  IRIS,
  PAINTED_COLLARETTE_MM,
  PAINTED_PUPIL_MM,
  PUPIL,
} from './globe';
import { Layer } from './Layer';
import { CORNERS_MM, CREASE, LOWER_LID, LOWERED, LOWERED_LASHES, SCLERA, UPPER_LID } from './lids';
import { BROW, RELIEF } from './surround';

/** From the centre that the eye turns about to its pupil. */
const ARM_MM = 9.8;
/** The cornea's centre of curvature lies nearer to that centre, so its reflection moves less than the pupil does. */
const HIGHLIGHT_ARM_MM = 4;
/** The room's lamp is up and to the viewer's left. */
const LAMP_MM = { x: -1.5, y: -1.7 };
const UP_LEVEL_DOWN = [-REACH_DEG, 0, REACH_DEG];

interface Props {
  eye: Eye;
  pose: SharedValue<Pose>;
  pxPerMm: number;
  /** Where the pupil lies in the view that holds it, when it looks straight ahead. */
  left: number;
  top: number;
}

/** One eye and its half of the face. The left eye is the right one mirrored. */
export function DrawnEye({ eye, pose, pxPerMm, left, top }: Props): ReactNode {
  const mirror = eye === 'right' ? 1 : -1;
  // Each style follows only the numbers that it needs, so a part that stands still costs nothing.
  const nasalRad = useDerivedValue(() => -mirror * pose.get().xDeg * DEGREE);
  const downDeg = useDerivedValue(() => pose.get().yDeg);
  const pupilMm = useDerivedValue(() => pose.get().pupilMm);
  const lit = useDerivedValue(() => {
    const { torch } = pose.get();
    return torch !== null && torch.on && torch.x !== null && litEye(torch.x) === eye;
  });
  const opening = useDerivedValue(() => interpolate(downDeg.get(), UP_LEVEL_DOWN, [1.55, 1, LOWERED], 'clamp'));

  const iris = useAnimatedStyle(() => {
    // Towards a corner the eye turns as far as its two angles say: tan θ on a flat field.
    const [x, y] = [Math.tan(nasalRad.get()), Math.tan(downDeg.get() * DEGREE)];
    const facing = 1 / Math.hypot(1, x, y);
    const turn = Math.atan2(y, x);
    return {
      transform: [
        { translateX: ARM_MM * x * facing * pxPerMm },
        { translateY: ARM_MM * y * facing * pxPerMm },
        { rotate: `${turn}rad` },
        { scaleX: facing },
        { rotate: `${-turn}rad` },
      ],
    };
  });
  const collarette = useAnimatedStyle(() => ({
    transform: [{ scale: collaretteRadiusMm(pupilMm.get()) / PAINTED_COLLARETTE_MM }],
  }));
  const pupil = useAnimatedStyle(() => ({ transform: [{ scale: pupilMm.get() / PAINTED_PUPIL_MM }] }));
  const highlight = useAnimatedStyle(() => {
    const lamp = lit.get() ? { x: 0, y: 2.2 } : LAMP_MM;
    return {
      transform: [
        { translateX: (mirror * lamp.x + HIGHLIGHT_ARM_MM * Math.sin(nasalRad.get())) * pxPerMm },
        { translateY: (lamp.y + HIGHLIGHT_ARM_MM * Math.sin(downDeg.get() * DEGREE)) * pxPerMm },
      ],
    };
  });
  const lowerLid = useAnimatedStyle(() => ({
    transform: [{ scaleY: interpolate(downDeg.get(), UP_LEVEL_DOWN, [0.64, 1, 1.6], 'clamp') }],
  }));
  const upperLid = useAnimatedStyle(() => ({ transform: [{ scaleY: opening.get() }] }));
  const loweredLashes = useAnimatedStyle(() => ({
    opacity: interpolate(opening.get(), [0.45, 0.75], [1, 0], 'clamp'),
    transform: [{ scaleY: opening.get() / LOWERED }],
  }));
  const crease = useAnimatedStyle(() => ({
    opacity: interpolate(downDeg.get(), UP_LEVEL_DOWN, [1, 1, 0.45], 'clamp'),
    transform: [{ scaleY: interpolate(downDeg.get(), UP_LEVEL_DOWN, [1.25, 1, 0.84], 'clamp') }],
  }));

  const corners = { top: Math.round(CORNERS_MM * pxPerMm) };
  return (
    <View style={{ position: 'absolute', left, top, width: 0, height: 0, transform: [{ scaleX: mirror }] }}>
      <Layer part={SCLERA} pxPerMm={pxPerMm} style={corners} />
      <Layer part={IRIS} pxPerMm={pxPerMm} style={iris}>
        <Layer part={COLLARETTE} pxPerMm={pxPerMm} style={collarette} />
        <Layer part={PUPIL} pxPerMm={pxPerMm} style={pupil} />
      </Layer>
      <Layer part={HIGHLIGHT} pxPerMm={pxPerMm} style={highlight} />
      <Layer part={LOWER_LID} pxPerMm={pxPerMm} style={[corners, lowerLid]} />
      <Layer part={UPPER_LID} pxPerMm={pxPerMm} style={[corners, upperLid]} />
      <Layer part={LOWERED_LASHES} pxPerMm={pxPerMm} style={[corners, loweredLashes]} />
      <Layer part={CREASE} pxPerMm={pxPerMm} style={[corners, crease]} />
      <Layer part={RELIEF} pxPerMm={pxPerMm} />
      <Layer part={BROW} pxPerMm={pxPerMm} />
    </View>
  );
}
