import type { Phrase } from '@/i18n/language';
import type { Eye } from '@/optics/eye';
import type { Timed } from '@/time/sequence';

export interface ReflexSequence {
  type: 'direct' | 'consensual' | 'alternating' | 'lightDark';
  onMs: number;
  offMs: number;
  cycles: number;
  /** With both, a cycle lights the left eye and then the right. Alternating starts at this eye; light/dark names none. */
  eye: Eye | 'both';
}

/** A stretch of a sequence in which nothing changes. Its cue is given as it begins. */
export interface Phase extends Timed {
  endS: number;
  on: boolean;
  /** Where the light falls. Null while it is off, or crossing the nose. */
  eye: Eye | 'both' | null;
  cue: Phrase | null;
}

type Stretch = Omit<Phase, 'atS' | 'endS'> & { ms: number };

const CROSSING_MS = 500;
/** Time for the last "light off" to be said, where a sequence has no dark phase. */
const TAIL_MS = 1000;

const dark = (ms: number): Stretch => ({ ms, on: false, eye: null, cue: { key: 'reflex.cue.off' } });

function swings({ onMs, offMs, cycles, eye: first }: ReflexSequence): Stretch[] {
  const pair: Eye[] = first === 'R' ? ['R', 'L'] : ['L', 'R'];
  const eyes = Array.from({ length: cycles }, () => pair).flat();
  const stretches = eyes.flatMap((eye, index): Stretch[] => {
    if (index === 0) return [{ ms: onMs, on: true, eye, cue: { key: `reflex.cue.direct.${eye}` } }];
    return [
      { ms: offMs || CROSSING_MS, on: offMs === 0, eye: null, cue: { key: `reflex.cue.swing.${eye}` } },
      { ms: onMs, on: true, eye, cue: null },
    ];
  });
  return [...stretches, dark(offMs || TAIL_MS)];
}

function cycleOf({ type, onMs, offMs, eye: chosen }: ReflexSequence): Stretch[] {
  if (type === 'lightDark') return [{ ms: onMs, on: true, eye: 'both', cue: { key: 'reflex.cue.on' } }, dark(offMs)];
  const eyes: Eye[] = chosen === 'both' ? ['L', 'R'] : [chosen];
  const kind = type === 'consensual' ? type : 'direct';
  return eyes.flatMap((eye) => [{ ms: onMs, on: true, eye, cue: { key: `reflex.cue.${kind}.${eye}` } }, dark(offMs)]);
}

/** A sequence's phases in order, from zero on the clock. The last is dark, and its end is the sequence's. */
export function phasesOf(sequence: ReflexSequence): Phase[] {
  const stretches =
    sequence.type === 'alternating'
      ? swings(sequence)
      : Array.from({ length: sequence.cycles }, () => cycleOf(sequence)).flat();
  let elapsedMs = 0;
  return stretches.map(({ ms, ...phase }) => ({ ...phase, atS: elapsedMs / 1000, endS: (elapsedMs += ms) / 1000 }));
}

/** How long the light is on in all. */
export const litS = (phases: readonly Phase[]): number =>
  phases.reduce((sum, { on, atS, endS }) => sum + (on ? endS - atS : 0), 0);
