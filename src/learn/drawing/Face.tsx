import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { Direction } from '@/ui/Direction';

import type { Pose } from '../physiology/old/pose';
import { DrawnEye } from './DrawnEye';
import { Layer } from './Layer';
import { SKIN } from './lids';
import { BEAM, FACE_MM, GLOOM, NOSE, TORCH } from './surround';

export const FACE_ASPECT = FACE_MM.width / (FACE_MM.above + FACE_MM.below);

export interface FaceProps {
  pose: SharedValue<Pose>;
  widthPx: number;
}

/** How far each pupil lies from the middle of a face this wide. */
export const eyeOffsetPx = (widthPx: number): number =>
  Math.round((widthPx * FACE_MM.betweenPupils) / FACE_MM.width / 2);

function Torchlight({ pose, widthPx }: FaceProps): ReactNode {
  const pxPerMm = widthPx / FACE_MM.width;
  const reachPx = eyeOffsetPx(widthPx);
  const xPx = useDerivedValue(() => -(pose.get().torch?.x ?? 0) * reachPx);
  const on = useDerivedValue(() => pose.get().torch?.on);
  const held = useDerivedValue(() => typeof pose.get().torch?.x === 'number');
  const gloom = useAnimatedStyle(() => ({ opacity: on.get() === false ? 1 : 0 }));
  const beam = useAnimatedStyle(() => ({
    opacity: on.get() && held.get() ? 1 : 0,
    transform: [{ translateX: xPx.get() }],
  }));
  const torch = useAnimatedStyle(() => ({
    opacity: held.get() ? 1 : 0,
    transform: [{ translateX: xPx.get() }],
  }));
  const middle = { left: Math.round(widthPx / 2), top: Math.round(FACE_MM.above * pxPerMm) };
  return (
    <>
      <Layer part={BEAM} pxPerMm={pxPerMm} style={[middle, beam]} />
      <Layer part={TORCH} pxPerMm={pxPerMm} style={[middle, torch]} />
      <Animated.View style={[StyleSheet.absoluteFill, styles.gloom, gloom]} />
    </>
  );
}

/** Both eyes, facing the viewer: their right eye is on the left, in every language. */
export function Face({ pose, widthPx }: FaceProps): ReactNode {
  const { t } = useTranslation();
  const pxPerMm = widthPx / FACE_MM.width;
  const middlePx = Math.round(widthPx / 2);
  const shared = { pose, pxPerMm, top: Math.round(FACE_MM.above * pxPerMm) };
  return (
    <Direction
      ltr
      accessible
      role="img"
      aria-label={t('model.picture')}
      testID="face"
      style={[styles.face, { width: widthPx, height: Math.floor(widthPx / FACE_ASPECT) }]}
    >
      <View style={styles.parts}>
        <DrawnEye eye="right" left={middlePx - eyeOffsetPx(widthPx)} {...shared} />
        <DrawnEye eye="left" left={middlePx + eyeOffsetPx(widthPx)} {...shared} />
        <Layer part={NOSE} pxPerMm={pxPerMm} style={{ left: middlePx, top: shared.top }} />
        <Torchlight pose={pose} widthPx={widthPx} />
      </View>
    </Direction>
  );
}

const styles = StyleSheet.create({
  face: { overflow: 'hidden', backgroundColor: SKIN },
  parts: { flex: 1, pointerEvents: 'none' },
  gloom: { backgroundColor: GLOOM },
});
