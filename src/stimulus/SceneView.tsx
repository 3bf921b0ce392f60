import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Painting } from '@/device/drawing/Painting';
import type { Size } from '@/optics/geometry';
import type { Clock } from '@/time/clock';
import { MovingView } from '@/time/MovingView';
import { Direction } from '@/ui/Direction';

import type { Scene } from './scene';

interface Props {
  scene: Scene;
  clock: Clock;
  size: Size;
  /** Below 1, a miniature. */
  scale?: number;
  /** Shows it as the examiner would see it through the back of the device. */
  mirrored?: boolean;
}

/** Paints a scene once and moves it with a transform. Nothing renders or repaints while it moves. */
export function SceneView({ scene, clock, size, scale = 1, mirrored }: Props): ReactNode {
  const drawing = scene.drawing({ widthPx: size.widthPx / scale, heightPx: size.heightPx / scale });
  const corner = {
    left: -drawing.widthPx / 2,
    top: -drawing.heightPx / 2,
    width: drawing.widthPx,
    height: drawing.heightPx,
  };
  return (
    <Direction
      ltr
      style={[styles.view, { width: size.widthPx, height: size.heightPx, backgroundColor: scene.background }]}
    >
      <View style={[styles.centre, { transform: [{ scaleX: mirrored ? -scale : scale }, { scaleY: scale }] }]}>
        <MovingView testID="stimulus" clock={clock} positionAt={scene.positionAt} style={[styles.picture, corner]}>
          <Painting drawing={drawing} />
        </MovingView>
      </View>
    </Direction>
  );
}

/** The scale at which all of a scene's motion fits a view. */
export function scaleToFit({ extent }: Scene, { widthPx, heightPx }: Size): number {
  return extent ? Math.min(1, widthPx / extent.widthPx, heightPx / extent.heightPx) : 1;
}

const styles = StyleSheet.create({
  view: { overflow: 'hidden', pointerEvents: 'none' },
  centre: { position: 'absolute', left: '50%', top: '50%', width: 0, height: 0 },
  picture: { position: 'absolute' },
});
