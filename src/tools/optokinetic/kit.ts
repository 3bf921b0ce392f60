import { areAlike, isSaturatedRed } from '@/optics/colour';
import { stimulusKit } from '@/stimulus/stimulusKit';

import { CAUTION_PAIRS_S, drumPositionAt, planDrift, planDrum } from './drum';
import { DrumControls, MoreDrumControls } from './DrumControls';
import { drumDrawing } from './drumDrawing';
import { drumFigures } from './figures';
import { type OknPreset, oknRules } from './preset';

export const optokinetic = stimulusKit<OknPreset>({
  id: 'optokinetic',
  name: 'optokinetic.name',
  ...oknRules,
  figures: drumFigures,
  Controls: DrumControls,
  MoreControls: MoreDrumControls,

  scene(showing) {
    const { preset, field } = showing;
    const drift = planDrift(showing);
    return {
      background: preset.colorB,
      drawing: (view) => drumDrawing(preset, drift, view),
      positionAt: (seconds) => {
        'worklet';
        return drumPositionAt(drift, seconds);
      },
      extent: null,
      cues: [],
      endS: null,
      steering: 'turn',
      tapSteps: false,
      harsh: planDrum(preset, field).pairsS > CAUTION_PAIRS_S || [preset.colorA, preset.colorB].some(isSaturatedRed),
      blank: areAlike(preset.colorA, preset.colorB),
      fits: true,
    };
  },
});
