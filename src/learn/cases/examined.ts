// Which parts of a telling test a student has done.
import { EYES } from '@/optics/eye';
import type { Examiner } from '../patient/examiner';
import { actsOn, AT_EASE, type Inputs, type Step } from '../physiology/inputs';
import { degreesApart, directionOf } from '../physiology/pose';
import type { Technique, TellingTest } from '../physiology/tellingTests';

/** A technique, and the eye or the way for which it was done, where that matters. */
export type Deed = Technique | `${Technique} ${string}`;

/** A target must go this far to have tested anything. */
const FAR_DEG = 15;
const NEAR_CM = 33;
const HEAD_DEG = 10;
const HELD_S = 15;

function deedsOf(from: Inputs, to: Inputs, gliding: boolean): (Deed | false)[] {
  const { rightDeg, upDeg, tiltDeg, turnDeg, chinDeg, drum, drops } = to;
  const jumped = !gliding && degreesApart(from, to) >= FAR_DEG;
  const sideways = Math.abs(rightDeg - from.rightDeg) >= FAR_DEG;
  const vertically = Math.abs(upDeg - from.upDeg) >= FAR_DEG;
  return [
    Math.abs(rightDeg) >= FAR_DEG && `gaze ${directionOf(rightDeg, 0)}`,
    Math.abs(upDeg) >= FAR_DEG && `gaze ${directionOf(0, upDeg)}`,
    jumped && sideways && 'saccades sideways',
    jumped && vertically && 'saccades vertically',
    gliding && Math.abs(rightDeg) >= FAR_DEG && degreesApart(from, to) > 0 && 'pursuit',
    to.distanceCm <= NEAR_CM && 'near',
    Math.abs(tiltDeg) >= HEAD_DEG && `headTilt ${Math.sign(tiltDeg)}`,
    Math.abs(turnDeg) >= HEAD_DEG && 'headTurn sideways',
    Math.abs(chinDeg) >= HEAD_DEG && 'headTurn vertically',
    to.room === 'dim' && 'room',
    drum !== null && `drum ${drum}`,
    drops !== null && `drops ${drops}`,
    ...EYES.map((eye) => to.cover === eye && (`cover ${eye}` as const)),
    ...EYES.map((eye) => actsOn(to.torch, eye) && (`torch ${eye}` as const)),
  ];
}

/** All that these steps have done by `endS`. */
export function deedsIn(steps: readonly Step[], endS: number): Deed[] {
  const deeds = new Set<Deed | false>();
  let [inputs, raisedS] = [AT_EASE, Infinity];
  for (const { atS, overS = 0, ...changes } of [...steps.filter((step) => step.atS <= endS), { atS: endS }] as Step[]) {
    const next = { ...inputs, ...changes };
    for (const deed of deedsOf(inputs, next, overS > 0 || changes.smooth === true)) deeds.add(deed);
    deeds.add(atS - raisedS >= HELD_S && 'heldUpgaze');
    [inputs, raisedS] = [next, next.upDeg >= FAR_DEG ? Math.min(raisedS, atS) : Infinity];
  }
  return [...deeds].filter((deed) => deed !== false);
}

/** Notes what an examiner does from now on. Returns a way to ask for it. */
export function watch({ hands, clock }: Examiner): () => Deed[] {
  const steps: Step[] = [];
  hands.subscribe(({ inputs, glide }) => {
    const atS = clock.now();
    // A glide may be cut short, so what is left of it is noted afresh each time.
    while (steps.length > 0 && steps[steps.length - 1].atS > atS) steps.pop();
    const { rightDeg, upDeg, ...others } = inputs;
    const arrivals = (glide ?? []).map((step) => ({ ...step, atS: step.atS + (step.overS ?? 0) }));
    steps.push({ atS, ...others, ...(!glide && { rightDeg, upDeg }) }, ...arrivals.filter((step) => step.atS > atS));
  });
  return () => deedsIn(steps, clock.now());
}

/** The techniques of a test that were left out, or done for only one of the eyes or ways that it needs. */
export function notDone({ techniques, steps, durationS }: TellingTest, done: readonly Deed[]): Technique[] {
  const needed: Deed[] = ['amsler', ...deedsIn(steps, durationS)];
  const left = needed.filter((deed) => !done.includes(deed)).map((deed) => deed.split(' ')[0]);
  return techniques.filter((technique) => left.includes(technique));
}
