import { type Box, type Painter, wholeOf } from '@/device/drawing/painter';
import { paintSprite } from '@/device/drawing/sprite';
import { fitted } from '@/optics/crop';

import { isDrawn, type Run, runOf } from '../player/replayRuns';
import { inLeadIn, type ReplayState, stimulusSeconds } from '../player/replayStates';

type PaintAt = (painter: Painter, seconds: number) => void;

/** As on the stage, the picture is painted once and then only moved. It is painted round the origin. */
function prepare({ feature, sceneInput }: Run, box: Box): PaintAt {
  const { geometry } = sceneInput;
  const size = fitted(geometry, { widthPx: box.width, heightPx: box.height });
  const centred = (whole: Box) => ({ ...whole, x: -whole.width / 2, y: -whole.height / 2 });
  const screen = centred(wholeOf(size));
  if (!feature.stimulus) {
    const still = paintSprite(feature.still!(sceneInput, size));
    return (painter) => painter.sprite(still, screen);
  }
  const scene = feature.stimulus.scene(sceneInput);
  const scale = size.widthPx / geometry.widthPx;
  const picture = paintSprite(scene.drawing(geometry), 2 * scale);
  return (painter, seconds) => {
    const { x, y } = scene.positionAt(Math.max(0, seconds));
    painter.clip(screen);
    painter.fill(screen, scene.background);
    painter.scale(scale, scale);
    painter.translate(x, y);
    painter.sprite(picture, centred(wholeOf(picture)));
  };
}

/** Paints what the player's replay shows: the person's screen in miniature, from the examiner's side. */
export function createReplayPainter(box: Box): (painter: Painter, replayState: ReplayState, videoS: number) => void {
  let prepared: { run: Run; paintAt: PaintAt } | undefined;
  return (painter, replayState, videoS) => {
    const run = runOf(replayState);
    if (!isDrawn(run) || inLeadIn(replayState)) return;
    if (prepared?.run !== run) prepared = { run, paintAt: prepare(run, box) };
    painter.translate(box.x + box.width / 2, box.y + box.height / 2);
    painter.scale(-1, 1);
    prepared.paintAt(painter, stimulusSeconds(replayState, videoS));
  };
}
