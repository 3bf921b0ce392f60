import { areAlike, isSaturatedRed } from '@/optics/colour';
import type { Stimulus } from '@/stimulus/scene';
import { targetDrawing } from '@/stimulus/targetDrawing';

import { gazeFigures } from './figures';
import { GazeControls } from './GazeControls';
import { gazePositionAt, planTour, POSITIONS, reachMm, tourCues, tourEndS } from './positions';
import { type GazePreset, gazeRules } from './preset';

export const gazeStimulus: Stimulus<GazePreset> = {
  id: 'gaze',
  name: 'gaze.name',
  ...gazeRules,
  figures: gazeFigures,
  Controls: GazeControls,
  previewAs: { auto: true },

  scene(sceneInput) {
    const { preset, geometry } = sceneInput;
    const tour = planTour(sceneInput);
    const reach = reachMm(preset, geometry);
    const targetPx = preset.sizeMm * geometry.pxPerMm;
    return {
      background: preset.bg,
      drawing: () => targetDrawing(preset, geometry.pxPerMm),
      positionAt: (seconds) => {
        'worklet';
        return gazePositionAt(tour, seconds);
      },
      extent: { widthPx: 2 * tour.reachPx.x + targetPx, heightPx: 2 * tour.reachPx.y + targetPx },
      target: {
        sizePx: targetPx,
        stops: POSITIONS.map(({ x, y }) => ({ x: x * tour.reachPx.x, y: y * tour.reachPx.y })),
      },
      cues: tourCues(tour, preset.moveDevice),
      writesCues: preset.moveDevice,
      endS: tourEndS(tour),
      steering: 'step',
      tapSteps: !preset.auto,
      photosensitiveRisk: [preset.color, preset.bg].some(isSaturatedRed),
      blank: areAlike(preset.color, preset.bg),
      fits: reach.x >= 0 && reach.y >= 0,
    };
  },
};
