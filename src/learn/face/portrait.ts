import type { Box, Sprite } from '@/device/drawing/painter';
import { paintSprite } from '@/device/drawing/sprite';

import { createRandom, type FacePart } from './brush';
import { type FaceId, FACES, type Looks } from './faces';
import { CARUNCLE, COLLARETTE, IRIS } from './globe';
import { BROW, HALF_HEAD, NOSE } from './head';
import { LID } from './lids';

const PARTS = {
  halfHead: HALF_HEAD,
  nose: NOSE,
  brow: BROW,
  iris: IRIS,
  collarette: COLLARETTE,
  caruncle: CARUNCLE,
  lid: LID,
};

const SOFT_PIXELS_PER_MM = 5;

/** One face with its still parts painted, which is all that a frame needs besides the pose. */
export interface Portrait {
  looks: Looks;
  parts: Record<keyof typeof PARTS, { sprite: Sprite; box: Box }>;
}

function paintPart({ box, soft, paint }: FacePart, looks: Looks, pixelsPerMm: number) {
  const scale = soft ? Math.min(SOFT_PIXELS_PER_MM, pixelsPerMm) : pixelsPerMm;
  const [widthPx, heightPx] = [Math.ceil(box.width * scale), Math.ceil(box.height * scale)];
  const sprite = paintSprite({
    widthPx,
    heightPx,
    paint(painter) {
      painter.scale(scale, scale);
      painter.translate(-box.x, -box.y);
      paint(painter, looks, createRandom());
    },
  });
  return { sprite, box: { ...box, width: widthPx / scale, height: heightPx / scale } };
}

/** The last few, since one face is shown on Learn, in the examination and on a projector in turn. */
const recent = new Map<string, Portrait>();
const KEPT = 3;

/** A face for a surface with this many of the screen's own pixels to a mm. */
export function portraitOf(face: FaceId, pixelsPerMm: number): Portrait {
  // In steps, so that resizing a window seldom paints it again.
  const scale = Math.ceil(1.4 ** Math.ceil(Math.log(pixelsPerMm) / Math.log(1.4)));
  const key = `${face} ${scale}`;
  const looks = FACES[face];
  const portrait = recent.get(key) ?? {
    looks,
    parts: Object.fromEntries(
      Object.entries(PARTS).map(([name, part]) => [name, paintPart(part, looks, scale)]),
    ) as Portrait['parts'],
  };
  recent.delete(key);
  recent.set(key, portrait);
  if (recent.size > KEPT) recent.delete(recent.keys().next().value!);
  return portrait;
}
