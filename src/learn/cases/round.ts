// A seed, a topic and a level give the same ten patients on every device.
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { EYES } from '@/optics/eye';

import { FACE_IDS, type FaceId } from '../face/faces';
import {
  type ConditionId,
  CONDITIONS,
  type Grade,
  GRADES,
  hasGrades,
  lesionsOf,
  type Named,
} from '../physiology/conditions';
import { HEALTHY, type Lesion } from '../physiology/lesions';
import { type Differential, PRESENTATIONS, type Topic, TOPIC_IDS, TOPICS } from './differentials';

export const LEVELS = ['obvious', 'mixed', 'subtle'] as const;

export type Level = (typeof LEVELS)[number];

export interface Round {
  seed: number;
  topic: Topic;
  level: Level;
}

export interface Case {
  /** Null for a healthy patient. */
  truth: Named | null;
  face: FaceId;
  among: Differential;
}

const CASES_IN_ROUND = 10;
/** How many are healthy varies, so that counting them tells nothing. */
const HEALTHY_COUNTS = [0, 1, 1, 1, 2, 2];
const USUAL = { topic: 'common', level: 'obvious' } as const;

function createChance(seed: number) {
  const generator = xoroshiro128plus(seed);
  // Neighbouring seeds start alike until then.
  generator.jump();
  const indexIn = (list: readonly unknown[]) => uniformInt(generator, 0, list.length - 1);
  return {
    pick: <T>(list: readonly T[]): T => list[indexIn(list)],
    shuffle<T>(list: readonly T[]): T[] {
      const left = [...list];
      return list.map(() => left.splice(indexIn(left), 1)[0]);
    },
  };
}

/** The grades at which a condition is set, mildest first. */
export const gradesOf = (id: ConditionId): Grade[] =>
  GRADES.slice(GRADES.indexOf(hasGrades(id) ? (PRESENTATIONS[id].from ?? 'mild') : 'complete'));

/** Half a millimetre of pupil cannot be seen against a nearly black iris in a dim room. */
const facesFor = (among: Differential): FaceId[] =>
  FACE_IDS.filter((face) => face !== 'black' || among.every((id) => CONDITIONS[id].test !== 'lightAndDark'));

export function casesOf({ seed, topic, level }: Round): Case[] {
  const { pick, shuffle } = createChance(seed);
  const sets: Differential[] = TOPICS[topic];
  const conditions = [...new Set(sets.flat())];
  const healthy = Array<null>(pick(HEALTHY_COUNTS)).fill(null);
  // A condition comes again only when the topic has run out of others.
  const ids = [...healthy, ...shuffle(conditions), ...shuffle(conditions)].slice(0, CASES_IN_ROUND);
  return shuffle(ids).map((id) => {
    const among = pick(sets.filter((set) => !id || set.includes(id)));
    const face = pick(facesFor(among));
    if (!id) return { truth: null, face, among };
    const grades = gradesOf(id);
    const grade = { obvious: grades[grades.length - 1], mixed: pick(grades), subtle: grades[0] }[level];
    return { truth: { id, side: pick(EYES), grade }, face, among };
  });
}

/** The same conditions in another order, with new faces and either side, so that they must be examined again. */
export function retryOf(misses: readonly Case[], seed: number): Case[] {
  const { pick, shuffle } = createChance(seed);
  return shuffle(misses).map(({ truth, face, among }) => ({
    truth: truth && { ...truth, side: pick(EYES) },
    face: pick(facesFor(among).filter((other) => other !== face)),
    among,
  }));
}

export const lesionsIn = ({ truth }: Case): readonly Lesion[] =>
  truth ? lesionsOf(truth.id, truth.side, truth.grade) : HEALTHY;

/** Four digits, which can be read out to a room, and never the last ones again. */
export const newSeed = (last = 0): number => 1000 + ((last + 8001 + Math.floor(8999 * Math.random())) % 9000);

type RoundParams = Partial<Record<keyof Round, string>>;

/** A link leaves out the usual topic and level. */
export function writeRound({ seed, topic, level }: Round): Record<string, string> {
  return { seed: String(seed), ...(topic !== USUAL.topic && { topic }), ...(level !== USUAL.level && { level }) };
}

/** A link's choices, and those that could not be read. Its seed is null if it has none. */
export function readRound(params: RoundParams): Omit<Round, 'seed'> & { seed: number | null; refused: string[] } {
  const oneOf = <T extends string>(list: readonly T[], text: string) => list.find((id) => id === text.toLowerCase());
  const read = {
    seed: params.seed === undefined ? null : /^\d{1,9}$/.test(params.seed) ? Number(params.seed) : undefined,
    topic: oneOf(TOPIC_IDS, params.topic ?? USUAL.topic),
    level: oneOf(LEVELS, params.level ?? USUAL.level),
  };
  const refused = (['seed', 'topic', 'level'] as const).filter((name) => read[name] === undefined);
  return {
    seed: read.seed ?? null,
    topic: read.topic ?? USUAL.topic,
    level: read.level ?? USUAL.level,
    refused: refused.map((name) => `${name}=${params[name]}`),
  };
}
