import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import Circle from 'lucide-react-native/icons/circle';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import Spline from 'lucide-react-native/icons/spline';

import { stimulusModule } from '@/feature/stimulusModule';
import { spanMm } from '@/optics/angles';
import { areAlike, isSaturatedRed } from '@/optics/colour';
import { targetDrawing } from '@/stimulus/targetDrawing';

import { targetFigures } from './figures';
import { planMotion, targetPositionAt } from './motion';
import { type TargetPreset, targetRules } from './preset';
import { MoreTargetControls, TargetControls } from './TargetControls';

export const target = stimulusModule<TargetPreset>({
  id: 'target',
  name: 'target.name',
  ...targetRules,
  figures: targetFigures,
  Controls: TargetControls,
  MoreControls: MoreTargetControls,
  changeOnPause: {
    mode: { pursuit: Spline, saccade: ChevronsRight },
    path: { h: MoveHorizontal, v: MoveVertical, circle: Circle },
  },

  scene({ preset, geometry, seed }) {
    const motion = planMotion(preset, geometry, seed);
    const targetPx = preset.sizeMm * geometry.pxPerMm;
    const travelPx = spanMm(motion.amplitudeDeg, preset.distanceCm) * geometry.pxPerMm;
    return {
      background: preset.bg,
      drawing: () => targetDrawing(preset, geometry.pxPerMm),
      positionAt: (seconds) => {
        'worklet';
        return targetPositionAt(motion, seconds);
      },
      extent: {
        widthPx: targetPx + (preset.path === 'v' ? 0 : travelPx),
        heightPx: targetPx + (preset.path === 'h' ? 0 : travelPx),
      },
      target: { sizePx: targetPx },
      cues: [],
      endS: null,
      steering: null,
      tapSteps: false,
      chime: preset.chime,
      guard: preset.guard,
      photosensitiveRisk: [preset.color, preset.bg].some(isSaturatedRed),
      blank: areAlike(preset.color, preset.bg),
      fits: motion.amplitudeDeg > 0,
    };
  },
});
