import type { ScreenGeometry } from '@/optics/geometry';
import { MAX_LIT_S } from '@/tools/reflex/preset';

import { isToolStep, presetOn, rulesOf, type Step } from './lesson';

/**
 * Adds up a lesson's light. Steps follow one another unasked, so together they keep to the limit of one run: the step
 * that would pass it waits for the examiner, and the count starts again there. A projector lights nobody: it shows the model's pupils.
 */
export function lightOf(
  steps: Step[],
  geometry: ScreenGeometry,
  projector: boolean,
): { totalS: number; restsBefore: boolean[] } {
  let [totalS, sinceRestS] = [0, 0];
  const restsBefore = steps.map((step) => {
    const litS = isToolStep(step) && !projector ? (rulesOf(step.tool).litS?.(presetOn(step, geometry)) ?? 0) : 0;
    const rests = sinceRestS + litS > MAX_LIT_S + 1e-9;
    totalS += litS;
    sinceRestS = (rests ? 0 : sinceRestS) + litS;
    return rests;
  });
  return { totalS, restsBefore };
}
