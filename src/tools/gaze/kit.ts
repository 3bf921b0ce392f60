import { areAlike, isSaturatedRed } from '@/optics/colour';
import { stimulusKit } from '@/stimulus/stimulusKit';
import { targetDrawing } from '@/stimulus/targetDrawing';

import { gazeFigures } from './figures';
import { GazeControls } from './GazeControls';
import { gazePositionAt, planTour, reachMm, tourCues, tourEndS } from './positions';
import { type GazePreset, gazeRules } from './preset';

export const gaze = stimulusKit<GazePreset>({
  id: 'gaze',
  name: 'gaze.name',
  ...gazeRules,
  figures: gazeFigures,
  Controls: GazeControls,
  previewAs: { auto: true },

  scene(showing) {
    const { preset, field } = showing;
    const tour = planTour(showing);
    const reach = reachMm(preset, field);
    const targetPx = preset.sizeMm * field.pxPerMm;
    return {
      background: preset.bg,
      drawing: () => targetDrawing(preset, field.pxPerMm),
      positionAt: (seconds) => {
        'worklet';
        return gazePositionAt(tour, seconds);
      },
      extent: { widthPx: 2 * tour.reachPx.x + targetPx, heightPx: 2 * tour.reachPx.y + targetPx },
      cues: tourCues(tour, preset.moveDevice),
      endS: tourEndS(tour),
      steering: 'step',
      tapSteps: !preset.auto,
      harsh: [preset.color, preset.bg].some(isSaturatedRed),
      blank: areAlike(preset.color, preset.bg),
      fits: reach.x >= 0 && reach.y >= 0,
    };
  },
});
