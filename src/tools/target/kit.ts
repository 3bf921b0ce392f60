import { spanMm } from '@/optics/angles';
import { areAlike, isSaturatedRed } from '@/optics/colour';
import { stimulusKit } from '@/stimulus/stimulusKit';
import { targetDrawing } from '@/stimulus/targetDrawing';

import { targetFigures } from './figures';
import { planMotion, targetPositionAt } from './motion';
import { type TargetPreset, targetRules } from './preset';
import { MoreTargetControls, TargetControls } from './TargetControls';

export const target = stimulusKit<TargetPreset>({
  id: 'target',
  name: 'target.name',
  ...targetRules,
  figures: targetFigures,
  Controls: TargetControls,
  MoreControls: MoreTargetControls,

  scene({ preset, field, seed }) {
    const motion = planMotion(preset, field, seed);
    const targetPx = preset.sizeMm * field.pxPerMm;
    const travelPx = spanMm(motion.amplitudeDeg, preset.distanceCm) * field.pxPerMm;
    return {
      background: preset.bg,
      drawing: () => targetDrawing(preset, field.pxPerMm),
      positionAt: (seconds) => {
        'worklet';
        return targetPositionAt(motion, seconds);
      },
      extent: {
        widthPx: targetPx + (preset.path === 'v' ? 0 : travelPx),
        heightPx: targetPx + (preset.path === 'h' ? 0 : travelPx),
      },
      cues: [],
      endS: null,
      steering: null,
      tapSteps: false,
      harsh: [preset.color, preset.bg].some(isSaturatedRed),
      blank: areAlike(preset.color, preset.bg),
      fits: motion.amplitudeDeg > 0,
    };
  },
});
