import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';

import { LivePainting, type LivePaintingProps } from '@/device/drawing/LivePainting';
import { Direction } from '@/ui/Direction';
import { Text } from '@/ui/Text';

import type { Pose } from '../physiology/pose';
import { DEFAULT_FACE, EYE_OFFSET_MM, type FaceId } from './faces';
import { BAND_MM, framing, type Held, paintEyes, paintSkin } from './paintFace';
import { portraitOf } from './portrait';

/** The shape of a picture that shows the eyes and brows alone. */
export const FACE_ASPECT = BAND_MM.width / BAND_MM.height;

interface Props {
  pose: DerivedValue<Pose>;
  widthPx: number;
  /** A taller picture shows more of the face, and a flatter one more of its sides. */
  heightPx?: number;
  face?: FaceId;
  held?: DerivedValue<Held>;
}

interface Moment {
  pose: Pose;
  held?: Held;
}

/** A hundredth of a degree or a mm is too little to see. */
const keyFor = (...shown: unknown[]) =>
  JSON.stringify(shown, (_, part) => (typeof part === 'number' ? Math.round(100 * part) : part));

const bandHeightPx = (widthPx: number) => Math.ceil(widthPx / FACE_ASPECT);

/** How far each pupil lies from the middle of a picture of this size. */
export const eyeOffsetPx = (widthPx: number, heightPx = bandHeightPx(widthPx)): number =>
  EYE_OFFSET_MM * framing({ widthPx, heightPx }).pxPerMm;

/** The patient on one surface, facing the viewer: their right eye is on the left, in every language. */
export function Face({ pose, widthPx, heightPx = bandHeightPx(widthPx), face = DEFAULT_FACE, held }: Props): ReactNode {
  const { t } = useTranslation();
  const { scale } = useWindowDimensions();
  const value = useDerivedValue<Moment>(() => ({ pose: pose.get(), held: held?.get() }));
  const layers = useMemo((): Pick<LivePaintingProps<Moment>, 'paint' | 'keyOf' | 'background'> => {
    const frame = framing({ widthPx, heightPx });
    const portrait = portraitOf(face, scale * frame.pxPerMm);
    return {
      background: {
        keyOf: ({ pose: { head } }) => keyFor(head.tiltDeg, head.turnDeg, head.chinDeg),
        paint: (painter, now) => {
          'worklet';
          paintSkin(painter, portrait, frame, now.pose.head);
        },
      },
      keyOf: ({ pose: { R, L, blink, head, inputs }, held: tools }) => keyFor(R, L, blink, head, inputs, tools),
      paint: (painter, now) => {
        'worklet';
        paintEyes(painter, portrait, frame, now.pose, now.held);
      },
    };
  }, [face, widthPx, heightPx, scale]);
  return (
    <Direction
      ltr
      accessible
      role="img"
      aria-label={t('model.picture')}
      testID="face"
      style={{ width: widthPx, height: heightPx }}
    >
      <LivePainting {...{ value, widthPx, heightPx }} {...layers} />
    </Direction>
  );
}

/** A face that does not move, with each eye named under it. */
export function StillFace({ pose, ...rest }: Omit<Props, 'pose' | 'held'> & { pose: Pose }): ReactNode {
  return (
    <>
      <Face pose={useDerivedValue(() => pose)} {...rest} />
      <EyeLabels widthPx={rest.widthPx} />
    </>
  );
}

interface LabelProps {
  widthPx: number;
  /** Enlarges the words for a projector. */
  zoom?: number;
  /** What stands between them. */
  children?: ReactNode;
}

/** Names each eye, under a face of this width. */
export function EyeLabels({ widthPx, zoom = 1, children }: LabelProps): ReactNode {
  const { t } = useTranslation();
  const [right, left] = (['right', 'left'] as const).map((side) => (
    <Text key={side} testID={`${side}-eye`} variant="caption" tone="muted" centred zoom={zoom} style={styles.label}>
      {t(`model.eye.${side}`)}
    </Text>
  ));
  return (
    <Direction ltr style={[styles.labels, { width: widthPx, columnGap: children ? 4 : 0.14 * widthPx }]}>
      {right}
      {children}
      {left}
    </Direction>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', paddingTop: 4 },
  label: { flex: 1 },
});
