import { stimulusModule } from '@/feature/stimulusModule';
import { areAlike, isSaturatedRed } from '@/optics/colour';

import { CAUTION_PAIRS_S, drumPositionAt, planDrift, planDrum } from './drum';
import { DrumControls, MoreDrumControls } from './DrumControls';
import { drumDrawing } from './drumDrawing';
import { directionFigure, drumFigures } from './figures';
import { type OknPreset, oknRules } from './preset';

export const optokinetic = stimulusModule<OknPreset>({
  id: 'optokinetic',
  name: 'optokinetic.name',
  ...oknRules,
  figures: drumFigures,
  figuresAt: (sceneInput, seconds) => [directionFigure(sceneInput, seconds)],
  Controls: DrumControls,
  MoreControls: MoreDrumControls,

  scene(sceneInput) {
    const { preset, geometry } = sceneInput;
    const drift = planDrift(sceneInput);
    return {
      background: preset.colorB,
      drawing: (view) => drumDrawing(preset, drift, view),
      positionAt: (seconds) => {
        'worklet';
        return drumPositionAt(drift, seconds);
      },
      extent: null,
      reverses: drift.reverseEveryS === null ? undefined : { sinceS: drift.sinceS, everyS: drift.reverseEveryS },
      cues: [],
      endS: null,
      steering: 'turn',
      tapSteps: false,
      chime: preset.chime,
      guard: preset.guard,
      photosensitiveRisk:
        planDrum(preset, geometry).pairsS > CAUTION_PAIRS_S || [preset.colorA, preset.colorB].some(isSaturatedRed),
      blank: areAlike(preset.colorA, preset.colorB),
      fits: true,
    };
  },
});
