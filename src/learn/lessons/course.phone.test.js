import AsyncStorage from '@react-native-async-storage/async-storage';
import { camera } from 'expo-camera';
import i18next from 'i18next';
import { encode } from 'uqr';
import * as v from 'valibot';

import { addressOf, routesOfLink } from '@/routes/addresses';
import { LANGUAGES } from '@/storage/settings';
import { CALIBRATED, launch, press, restart, screen, type, wait } from '@test/phone';
import { FIELDS } from '@test/screens';

import { BUILT_IN } from './builtIn';
import { inOwnWords, StepSchema } from './lesson';
import { lessonFromCode, lessonToCode, seal } from './lessonLink';
import { linkOf } from './ShareLesson';
import { textOf } from './words';

const [geometry] = FIELDS;
const codeOf = (...rows) => seal(['Class', 'en', rows]);
const open = (code, settings) => launch({ settings: { ...CALIBRATED, ...settings }, link: `learn#lesson=${code}` });
const storedLessons = () =>
  [...AsyncStorage.rows].flatMap(([key, text]) => (key.startsWith('eyekit/lesson/') ? JSON.parse(text).data : []));

const QUESTION = { kind: 'question', question: 'Which nerve?', answer: 'The sixth.' };
const PATIENT = {
  kind: 'patient',
  lesions: 'nerve6.L.1',
  face: 'hazel',
  test: 'sideways',
  side: 'L',
  ask: true,
  instruction: '',
};

describe('sharing', () => {
  test('in every language, any eight built-in steps in a row are a valid copy, whose code has at most 125 modules a side', async () => {
    await launch({ settings: CALIBRATED, link: 'learn' });
    const sides = {};
    for (const language of LANGUAGES) {
      i18next.addResourceBundle(language, 'translation', require(`@/i18n/locales/${language}.json`));
      const inLanguage = jest.replaceProperty(i18next.translator, 'language', language);
      sides[language] = 0;
      for (const { name, steps } of BUILT_IN) {
        const own = steps.map(inOwnWords);
        for (const step of own) expect(v.parse(StepSchema, step)).toEqual(step);
        const codes = own.map((_, at) =>
          lessonToCode({ name: textOf(name), language, steps: own.slice(at, at + 8) }, geometry),
        );
        const longest = codes.reduce((a, b) => (b.length > a.length ? b : a));
        const link = `https://medicine.some-university.example/teaching/eye-kit/learn#lesson=${longest}`;
        sides[language] = Math.max(sides[language], encode(link, { ecc: 'L', border: 0 }).size);
      }
      inLanguage.restore();
    }
    expect(Math.max(...Object.values(sides))).toBeLessThanOrEqual(125);
    expect(sides.ru).toBeGreaterThan(sides.en);
  });

  test("a teacher's words are only ever in the fragment, and a built-in lesson's link is short", () => {
    const link = linkOf({ name: 'Class', language: 'en', steps: [QUESTION] }, geometry);
    expect(link).toMatch(/^eyekit:\/\/learn#lesson=2\.[\w.-]+$/);
    expect(addressOf(routesOfLink('learn?lesson=1.2.a.b').at(-1))).toBe('learn#lesson=1.2.a.b');
    expect(linkOf(BUILT_IN[0], geometry)).toBe('eyekit://lesson?id=class');
  });

  test.each([
    [
      '1',
      '1.199.1m1o72h.WyJTdHJpcGVzIiwiZW4iLFtbIm9wdG9raW5ldGljIiwxMCwiQ291bnQgdGhlIHN0cmlwZXMuIix7ImRpcmVjdGlvbiI6IkwiLCJzcGVlZERlZ1MiOjIwfV0sWyJvcHRva2luZXRpYyIsMTAsIk5vdyB0aGUgb3RoZXIgd2F5LiIseyJkaXJlY3Rpb24iOiJSIn1dXV0',
    ],
    ['2', '2.80.1v9wq0m.i1YKBtsHcmRqnpJONBYfOeeX5pUolGSkKkDcVqwHzgK4vWSEI2j88svBxuSXZKQWKZQnVmIYFKQEchQA'],
  ])('a link of version %s, as it was shared, still opens', (_, code) => {
    expect(lessonFromCode(code, geometry).steps).toEqual([
      {
        tool: 'optokinetic',
        durationS: 10,
        instruction: 'Count the stripes.',
        preset: { direction: 'L', speedDegS: 20 },
      },
      {
        tool: 'optokinetic',
        durationS: 10,
        instruction: 'Now the other way.',
        preset: { direction: 'R', speedDegS: 20 },
      },
    ]);
  });

  test.each([
    [seal('x'.repeat(5_000_000)), { reason: 'tooLong' }],
    [codeOf({ kind: 'video' }), { reason: 'step', step: 1, part: 'kind' }],
    [codeOf(QUESTION, { ...PATIENT, lesions: 'nerve9.L' }), { reason: 'step', step: 2, part: 'lesions' }],
    [codeOf({ ...QUESTION, answer: ' ' }), { reason: 'step', step: 1, part: 'answer' }],
    [codeOf({ kind: 'sign', condition: 'toString', side: 'R' }), { reason: 'step', step: 1, part: 'condition' }],
  ])('a bad link names its reason, case %#', (code, refusal) =>
    expect(lessonFromCode(code, geometry)).toEqual(refusal),
  );

  test('keeping a lesson again opens its copy, until that has been changed', async () => {
    const code = codeOf(QUESTION, ['gaze', null, 'Look.', {}], PATIENT);
    const keepAgain = async () => {
      await restart({ link: `learn#lesson=${code}` });
      await press('Keep a copy');
    };
    await open(code);
    expect(screen.queryByText(/clinician has reviewed it/)).toBeNull();
    await press('Keep a copy');
    await keepAgain();
    expect(storedLessons()).toHaveLength(1);
    await press('Move step 2 up');
    await keepAgain();
    await keepAgain();
    expect(storedLessons().map(({ steps }) => steps[0].kind)).toEqual([undefined, 'question']);
  });
});

test('an answer, and the name of an unknown patient, are nowhere until they are asked for', async () => {
  await open(codeOf(QUESTION, PATIENT));
  const givenAway = () => screen.queryAllByText(/sixth/i).length + screen.queryAllByLabelText(/sixth/i).length;
  expect(givenAway()).toBe(0);
  await press('Start');
  for (const answer of ['The sixth.', 'Sixth nerve palsy · Left · Complete']) {
    expect([givenAway(), screen.queryByTestId('caption'), screen.queryByText(/clinician/)]).toEqual([0, null, null]);
    await press('Show the answer');
    expect(screen.getByText(answer)).toBeOnTheScreen();
    await press('Next step');
  }
  expect(screen.getByText('Lesson finished')).toBeOnTheScreen();
});

test.each([false, true])(
  'with Projector %s, the page of a kept lesson lists its answers or hides them',
  async (projector) => {
    await open(codeOf(QUESTION, PATIENT), { projector });
    await press('Keep a copy');
    expect(screen.queryAllByText(/sixth/i)).toHaveLength(projector ? 0 : 2);
  },
);

test('a teacher makes a step of every kind, and trying another kind loses no words', async () => {
  await open(codeOf(QUESTION));
  await press('Keep a copy');
  const add = async (kind) => {
    await press('Add a step');
    await press(kind, 'radio');
  };

  await add('Model patient');
  await press('Choose a condition');
  await press('Horner syndrome', 'radio');
  await press('Done');
  await press('Ask the room first', 'switch');
  expect(screen.getByText('Test: Pupils in light and dark')).toBeOnTheScreen();
  await press('Save');

  await add('Sign');
  await press('Adie pupil', 'radio');
  await press('Left', 'radio');
  await press('Save');

  await add('Technique card');
  await press('Nine Gaze', 'radio');
  await press('Save');

  await add('Text');
  await type('Words on the screen', 'One\r\n\n Two');
  await press('Question', 'radio');
  await type('Answer', 'x'.repeat(301));
  expect(screen.getByText('Shorten this to 300 characters or fewer.')).toBeOnTheScreen();
  await press('Text', 'radio');
  await press('Save');
  expect(screen.getByText('Fill this in.')).toBeOnTheScreen();
  await type('Heading', 'Aims');
  await press('Save');

  await press('Edit step 1');
  await type('Answer', 'Abducens.');
  await press('Save');

  expect(storedLessons()[0].steps.map(({ id: _, ...step }) => step)).toEqual([
    { ...QUESTION, answer: 'Abducens.' },
    { ...PATIENT, lesions: 'sympathetic.R.1', face: 'blue', test: 'lightAndDark', side: 'R' },
    { kind: 'sign', condition: 'adie', side: 'L' },
    { kind: 'card', card: 'gaze' },
    { kind: 'text', heading: 'Aims', text: 'One\nTwo' },
  ]);
});

test("with Projector on, a light step shows the model's pupils and lights nothing", async () => {
  await open(codeOf(['reflex', null, '', { type: 'direct', eye: 'L', cycles: 1 }]), { projector: true });
  expect(screen.queryByText(/of light in all/)).toBeNull();
  await press('Start');
  await press('Begin now');
  await wait(2500);
  expect(screen.getByText('Light on the left eye')).toBeOnTheScreen();
  await wait(8000);
  expect(screen.getByText('Lesson finished')).toBeOnTheScreen();
  expect(camera.torch).toEqual([]);
});
