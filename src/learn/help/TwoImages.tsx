import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { DerivedValue } from 'react-native-reanimated';

import { LivePainting } from '@/device/drawing/LivePainting';
import type { Painter } from '@/device/drawing/painter';
import { DEGREE } from '@/optics/angles';
import { type Eye, EYES, OTHER_EYE } from '@/optics/eye';
import { clamp, type Size } from '@/optics/geometry';
import { useColours } from '@/ui/theme';

import { OUTWARD, type Pose } from '../physiology/pose';
import { Panel, pensOf, pictureIn, zoomOf } from './Panel';

/** The picture's height takes in this angle. */
const HEIGHT_DEG = 36;
const ARM_DEG = { across: 11, up: 6 };

/** Where an eye's image lies from the middle of the pair, and its tilt to the right from the fixing eye's. */
export function imageIn(pose: Pose, eye: Eye): { rightDeg: number; upDeg: number; tiltDeg: number } | null {
  'worklet';
  const own = pose.images[eye];
  if (!own) return null;
  const other = pose.images[OTHER_EYE[eye]] ?? own;
  // An image tilts against the roll of the eye that sees it.
  const tiltOf = (each: Eye) => OUTWARD[each] * pose[each].intorsionDeg;
  const fused = Math.hypot(own.rightDeg - other.rightDeg, own.upDeg - other.upDeg) < 0.5;
  return {
    rightDeg: (own.rightDeg - other.rightDeg) / 2,
    upDeg: (own.upDeg - other.upDeg) / 2,
    tiltDeg: fused || !pose.fixing ? 0 : tiltOf(eye) - tiltOf(pose.fixing),
  };
}

/** The target as the patient sees it, unmirrored: one cross from each eye. */
export function TwoImages({ pose, ...size }: Size & { pose: DerivedValue<Pose> }): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const { widthPx, heightPx } = pictureIn(size);
  const zoom = zoomOf(size);
  const paint = useMemo(() => {
    const pens = pensOf(colours, zoom);
    const pxPerDeg = heightPx / HEIGHT_DEG;
    const [acrossPx, upPx] = [ARM_DEG.across * pxPerDeg, ARM_DEG.up * pxPerDeg];
    const cross = `M${-acrossPx} 0H${acrossPx}M0 ${-upPx}V${upPx}`;
    return (painter: Painter, now: Pose) => {
      'worklet';
      for (const eye of EYES) {
        const image = imageIn(now, eye);
        if (!image) continue;
        painter.save();
        painter.translate(
          clamp(widthPx / 2 + image.rightDeg * pxPerDeg, acrossPx, widthPx - acrossPx),
          clamp(heightPx / 2 - image.upDeg * pxPerDeg, upPx, heightPx - upPx),
        );
        painter.rotate(image.tiltDeg * DEGREE);
        painter.stroke(cross, pens[eye].colour, pens[eye].widthPx);
        painter.restore();
      }
    };
  }, [colours, zoom, widthPx, heightPx]);
  return (
    <Panel size={size} label={t('help.images')}>
      <LivePainting value={pose} {...{ paint, widthPx, heightPx }} />
    </Panel>
  );
}
