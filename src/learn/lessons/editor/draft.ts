import type { ToolId } from '@/tools/entries';

import { DEFAULT_FACE } from '../../face/faces';
import { CONDITION_IDS } from '../../physiology/conditions';
import { CARD_IDS } from '../../technique/cards';
import { STEP_TOOLS, type ToolStep } from '../lesson';
import type { Slide } from '../slide';

type FieldsOf<Kind> = Omit<Extract<Slide<string>, { kind: Kind }>, 'kind'>;

/** A step that is being edited. It has the fields of every kind, so that trying another kind loses nothing. */
export interface Draft
  extends FieldsOf<'patient'>, FieldsOf<'sign'>, FieldsOf<'card'>, FieldsOf<'text'>, FieldsOf<'question'> {
  kind?: Slide['kind'];
  tool: ToolId;
  /** Null follows the tool's current set-up. */
  preset: ToolStep['preset'] | null;
  /** Undefined until the teacher chooses: a stimulus that would never end is then timed. */
  durationS?: number | null;
}

export const BLANK: Draft = {
  tool: STEP_TOOLS[0].id,
  preset: null,
  instruction: '',
  lesions: '',
  face: DEFAULT_FACE,
  test: 'sideways',
  side: 'R',
  ask: false,
  condition: CONDITION_IDS[0],
  card: CARD_IDS[0],
  heading: '',
  text: '',
  question: '',
  answer: '',
};

export interface Editing {
  draft: Draft;
  change: (changed: Partial<Draft>) => void;
  /** What is wrong with each field of words. */
  errors: Partial<Record<keyof Draft, string>>;
}
