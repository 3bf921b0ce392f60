import { choiceSpec, colourSpec, numberSpec, type PresetOf, toggleSpec } from './specs';

/** The settings of a small target, which more than one tool has. */
export const targetLookSpecs = {
  sizeMm: numberSpec('setUp.targetSize', { unit: 'length', min: 2, max: 20, step: 0.5 }, 6),
  shape: choiceSpec(
    'setUp.shape',
    { dot: 'shape.dot', star: 'shape.star', face: 'shape.face', ladybird: 'shape.ladybird', flower: 'shape.flower' },
    'dot',
  ),
  color: colourSpec('setUp.targetColour', '#FFD23F'),
  bg: colourSpec('setUp.backgroundColour', '#000000'),
};

export type TargetLook = PresetOf<typeof targetLookSpecs>;

/** What helps with an infant, who cannot be asked to look, or not to touch. */
export const infantSpecs = { chime: toggleSpec('setUp.chime', false), guard: toggleSpec('setUp.guard', false) };

export type ForInfants = PresetOf<typeof infantSpecs>;
