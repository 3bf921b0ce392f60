// The steps that run no tool. Each stays until the next click.
import * as v from 'valibot';

import { NameSchema } from '@/i18n/plainText';
import { type Eye, EYES } from '@/optics/eye';

import { FACE_IDS, type FaceId } from '../face/faces';
import { readSetUp } from '../patient/setUp';
import { CONDITION_IDS, type ConditionId, CONDITIONS, type Named } from '../physiology/conditions';
import { type TestId, TESTS } from '../physiology/tellingTests';
import { CARD_IDS, type CardId } from '../technique/cards';
import { InstructionSchema, TextSchema, type Words } from './words';

export interface PatientSlide<W extends Words = Words> {
  kind: 'patient';
  /** As a link writes them. */
  lesions: string;
  face: FaceId;
  test: TestId;
  /** The side that the test is aimed at. */
  side: Eye;
  /** The name and the findings wait for a click. */
  ask: boolean;
  instruction: W;
}

export type Slide<W extends Words = Words> =
  | PatientSlide<W>
  | { kind: 'sign'; condition: ConditionId; side: Eye }
  | { kind: 'card'; card: CardId }
  | { kind: 'text'; heading: W; text: W }
  | { kind: 'question'; question: W; answer: W };

export const SLIDE_KINDS = ['patient', 'sign', 'card', 'text', 'question'] as const;

export const TEST_IDS = Object.keys(TESTS) as TestId[];

/** Every site on both sides takes less. */
const MAX_LESIONS_CHARS = 3000;

const Side = v.picklist(EYES);

export const SlideSchema = v.variant('kind', [
  v.object({
    kind: v.literal('patient'),
    lesions: v.pipe(
      v.string(),
      v.maxLength(MAX_LESIONS_CHARS),
      v.check((lesions) => readSetUp({ lesions }).refused.length === 0),
    ),
    face: v.picklist(FACE_IDS),
    test: v.picklist(TEST_IDS),
    side: Side,
    ask: v.boolean(),
    instruction: InstructionSchema,
  }),
  v.object({ kind: v.literal('sign'), condition: v.picklist(CONDITION_IDS), side: Side }),
  v.object({ kind: v.literal('card'), card: v.picklist(CARD_IDS) }),
  v.object({ kind: v.literal('text'), heading: NameSchema, text: TextSchema }),
  v.object({
    kind: v.literal('question'),
    question: v.pipe(InstructionSchema, v.nonEmpty()),
    answer: v.pipe(TextSchema, v.nonEmpty()),
  }),
]);

/** Whether it keeps something back for a second click. */
export const hasAnswer = (slide: Slide): boolean =>
  slide.kind === 'question' || (slide.kind === 'patient' && slide.ask);

/** The test that brings a condition out. */
export const aimedAt = ({ id, side }: Pick<Named, 'id' | 'side'>): Pick<PatientSlide, 'test' | 'side'> => ({
  test: CONDITIONS[id].test,
  side: CONDITIONS[id].symmetric ? 'R' : side,
});
