// The built-in class, and its revision.
import type { Key } from '@/i18n/language';
import type english from '@/i18n/locales/en.json';
import type { Eye } from '@/optics/eye';

import { DEFAULT_FACE, type FaceId } from '../face/faces';
import { type ConditionId, type Grade, lesionsOf } from '../physiology/conditions';
import { writeLesions } from '../physiology/lesions';
import type { TestId } from '../physiology/tellingTests';
import type { CardId } from '../technique/cards';
import type { Step, ToolStep } from './lesson';
import { aimedAt } from './slide';

const text = (heading: Key, key: Key): Step => ({ kind: 'text', heading: { key: heading }, text: { key } });

const card = (id: CardId): Step => ({ kind: 'card', card: id });

const question = (id: keyof typeof english.lessons.quiz): Step => ({
  kind: 'question',
  question: { key: `lessons.quiz.${id}.question` },
  answer: { key: `lessons.quiz.${id}.answer` },
});

const inPairs = (key: Key, preset: ToolStep['preset']): Step => ({
  tool: 'target',
  preset,
  durationS: null,
  instruction: { key },
});

const healthy = (test: TestId, key: Key): Step => ({
  kind: 'patient',
  lesions: '',
  face: DEFAULT_FACE,
  test,
  side: 'R',
  ask: false,
  instruction: { key },
});

const unknown = (id: ConditionId, side: Eye, face: FaceId, grade: Grade = 'complete'): Step => ({
  kind: 'patient',
  lesions: writeLesions(lesionsOf(id, side, grade)),
  face,
  ...aimedAt({ id, side }),
  ask: true,
  instruction: '',
});

/** The room looks first, and is then told. A question comes before the sign, which would answer it. */
const taught = (id: ConditionId, side: Eye, face: FaceId, ...questions: Step[]): Step[] => [
  unknown(id, side, face),
  ...questions,
  { kind: 'sign', condition: id, side },
];

// Pupils are shown in pale irises, where the back row can see them.
export const CLASS: Step[] = [
  text('lessons.class.title', 'lessons.class.plan'),
  card('gaze'),
  healthy('sideways', 'lessons.class.healthy'),
  question('nerves'),
  card('target'),
  inPairs('lessons.class.pursuit', { mode: 'pursuit', path: 'h' }),
  inPairs('lessons.class.saccades', { mode: 'saccade', path: 'h', intervalMs: 1500 }),

  text('lessons.class.palsies', 'lessons.class.aboutPalsies'),
  ...taught('sixthNerve', 'R', 'darkBrown'),
  ...taught('thirdNerve', 'L', 'hazel', question('aneurysm')),
  ...taught('fourthNerve', 'R', 'blue'),
  ...taught('ino', 'L', 'black'),
  card('cover'),
  ...taught('esotropia', 'R', 'brown'),

  text('model.pupils', 'lessons.class.aboutPupils'),
  card('reflex'),
  healthy('swing', 'lessons.say.swinging'),
  ...taught('rapd', 'L', 'blue', question('afferent')),
  question('unequal'),
  card('lightAndDark'),
  ...taught('horner', 'R', 'blue'),
  ...taught('adie', 'L', 'blue'),

  text('lessons.class.yourTurn', 'lessons.class.aboutTurn'),
  unknown('ino', 'R', 'brown'),
  unknown('horner', 'L', 'blue'),
  unknown('sixthNerve', 'L', 'black', 'moderate'),
  text('lessons.class.urgent', 'lessons.class.aboutUrgent'),
];

export const REVISION: Step[] = [
  question('nerves'),
  unknown('fourthNerve', 'L', 'hazel'),
  unknown('rapd', 'R', 'blue'),
  unknown('thirdNerve', 'R', 'blue'),
  question('aneurysm'),
  unknown('ino', 'L', 'darkBrown'),
  unknown('horner', 'L', 'blue'),
  unknown('sixthNerve', 'R', 'brown', 'moderate'),
  unknown('adie', 'R', 'blue'),
  question('unequal'),
];
