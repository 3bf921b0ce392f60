import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { camera } from 'expo-camera';
import { engine } from 'expo-speech';
import fc from 'fast-check';
import * as v from 'valibot';

import { lessons } from '@/storage/lessons';
import { linkTo, parseLink } from '@/ui/links';
import { anyPreset, SEEDED } from '@test/arbitraries';
import { CALIBRATED, launch, press, restart, screen, setAppState, store, stored, type, wait } from '@test/phone';
import { FIELDS } from '@test/screens';

import { BUILT_IN } from './builtIn';
import { isToolStep, presetOn, rulesOf, sceneOn, STEP_TOOLS, StepSchema } from './lesson';
import { lessonFromCode, lessonToCode, MAX_CODE_CHARS, seal } from './lessonLink';
import { SlideSchema, TEST_IDS } from './slide';
import { briefingS, InstructionSchema, textOf } from './words';

const [geometry] = FIELDS;
const read = (code) => lessonFromCode(code, geometry);
const row = (tool, preset = {}, durationS = 5, instruction = '') => [tool, durationS, instruction, preset];
const codeOf = (...rows) => seal(['Class', 'en', rows]);
const open = (code, options) => launch({ settings: CALIBRATED, link: `learn?lesson=${code}`, ...options });
const said = () => engine.spoken.map(({ text }) => text);
const storedLessons = () =>
  [...AsyncStorage.rows].flatMap(([key, text]) => (key.startsWith('eyekit/lesson/') ? JSON.parse(text).data : []));

/** Each timer that a render sets needs an `act` of its own. */
async function pass(seconds) {
  for (let i = 0; i < seconds; i++) await wait(1000);
}

describe('the link', () => {
  const anyText = (maxLength) =>
    fc.string({ unit: 'binary', maxLength: maxLength / 2 }).map((text) => v.parse(InstructionSchema, text));
  const anyStep = fc.constantFrom(...STEP_TOOLS).chain(({ id: tool }) =>
    fc.record({
      tool: fc.constant(tool),
      preset: anyPreset(rulesOf(tool)).map((preset) => presetOn({ tool, preset }, geometry)),
      durationS: fc.option(fc.integer({ min: 5, max: 600 })),
      instruction: anyText(200),
    }),
  );
  const anySlide = fc
    .record({
      kind: fc.constantFrom('patient', 'sign', 'card', 'text', 'question'),
      test: fc.constantFrom(...TEST_IDS),
      side: fc.constantFrom('R', 'L'),
      ask: fc.boolean(),
      ...Object.fromEntries(
        ['instruction', 'heading', 'text', 'question', 'answer'].map((name) => [name, anyText(60).filter(Boolean)]),
      ),
    })
    .map((fields) =>
      v.parse(SlideSchema, { ...fields, lesions: 'mlf.L.0.5', face: 'hazel', condition: 'ino', card: 'cover' }),
    );
  const anyLesson = fc.record({
    name: anyText(60).filter(Boolean),
    language: fc.constantFrom('en', 'ar', 'zh'),
    steps: fc.array(fc.oneof(anyStep, anySlide), { minLength: 1, maxLength: 8 }),
  });
  const anyCode = anyLesson.map((lesson) => lessonToCode(lesson, geometry));
  const RUNS = { ...SEEDED, numRuns: 150 };

  test('carries any lesson unchanged', () => {
    fc.assert(
      fc.property(anyLesson, (lesson) => {
        const link = linkTo('learn', { lesson: lessonToCode(lesson, geometry) }, '#');
        expect(read(parseLink(link).params.lesson)).toEqual(lesson);
      }),
      RUNS,
    );
  });

  test('has room for the largest lesson', () => {
    const codes = fc.sample(fc.noBias(fc.integer({ min: 0x4e00, max: 0x9fff })), { ...SEEDED, numRuns: 50 * 500 });
    const words = (count) => String.fromCharCode(...codes.splice(0, count));
    const steps = Array.from({ length: 50 }, () => ({ kind: 'question', question: words(200), answer: words(300) }));
    const lesson = { name: '瞳'.repeat(60), language: 'zh', steps };
    expect(read(lessonToCode(lesson, geometry))).toEqual(lesson);
  });

  test('cut anywhere is refused as cut short, and with any character changed is refused', () => {
    fc.assert(
      fc.property(anyCode, fc.nat(), fc.constantFrom(...'aZ09-_.% '), (code, n, char) => {
        const at = n % code.length;
        expect(read(code.slice(0, at))).toEqual({ reason: 'cutShort' });
        if (code[at] !== char) expect(read(code.slice(0, at) + char + code.slice(at + 1))).toHaveProperty('reason');
      }),
      RUNS,
    );
  });

  test('with a good checksum over anything at all, gives a reason or a lesson that can run', () => {
    const junk = fc.jsonValue({ maxDepth: 2 });
    const spoil = ([tool, durationS, instruction, preset], at, value) => {
      const settings = [...Object.keys(preset), '__proto__', 'toString'];
      const spoilt = { ...preset, [settings[at % settings.length]]: value };
      return at % 8 < 4 ? [tool, durationS, instruction, preset].with(at % 8, value) : row(tool, spoilt);
    };
    const nearlyRight = fc
      .tuple(anyStep, fc.nat(), junk)
      .map(([step, at, value]) => codeOf(spoil(row(step.tool, step.preset), at, value)));
    const outcomes = new Set();
    fc.assert(
      fc.property(fc.oneof(fc.string(), junk.map(seal), nearlyRight, nearlyRight), (code) => {
        const lesson = read(code);
        outcomes.add(lesson.reason ?? 'lesson');
        for (const step of lesson.steps ?? []) {
          expect(v.is(StepSchema, { ...step, preset: presetOn(step, geometry) })).toBe(true);
          expect(sceneOn(step, geometry)?.positionAt(1).x ?? 0).not.toBeNaN();
        }
      }),
      { ...SEEDED, numRuns: 1000 },
    );
    expect([...outcomes]).toEqual(expect.arrayContaining(['lesson', 'step', 'damaged']));
  });

  test.each([
    ['x'.repeat(MAX_CODE_CHARS + 1), { reason: 'tooLong' }],
    [`3${codeOf(row('gaze')).slice(1)}`, { reason: 'newer' }],
    [codeOf(), { reason: 'noSteps' }],
    [codeOf(...Array(51).fill(row('gaze'))), { reason: 'tooManySteps' }],
    [seal([' ', 'en', [row('gaze')]]), { reason: 'name' }],
    [codeOf(row('gaze'), row('laser')), { reason: 'step', step: 2, part: 'tool' }],
    [codeOf(row('gaze', {}, 601)), { reason: 'step', step: 1, part: 'durationS' }],
    [codeOf(row('gaze', {}, 5, 'x'.repeat(201))), { reason: 'step', step: 1, part: 'instruction' }],
    [codeOf(row('gaze', { dwellS: 0.1 })), { reason: 'step', step: 1, part: 'dwellS' }],
    [codeOf(row('gaze', { dwell: 3 })), { reason: 'step', step: 1, part: 'dwell' }],
    [codeOf(row('reflex', { onMs: 10_000, cycles: 10 })), { reason: 'step', step: 1, part: 'cycles' }],
  ])('names the reason, case %#', (code, refusal) => expect(read(code)).toEqual(refusal));
});

test('every built-in step fits every screen', () => {
  for (const step of BUILT_IN.flatMap(({ steps }) => steps).filter(isToolStep)) {
    for (const each of FIELDS) expect(sceneOn(step, each)?.fits).not.toBe(false);
  }
});

test('"Eye movements in three minutes" takes three minutes', () => {
  const lengthS = (step) => briefingS(textOf(step.instruction)) + (step.durationS ?? sceneOn(step, geometry).endS);
  const totalS = BUILT_IN.find(({ id }) => id === 'movements').steps.reduce((sum, step) => sum + lengthS(step), 0);
  expect(Math.abs(totalS - 180)).toBeLessThanOrEqual(10);
});

test('a link opens its page; a step is read out as plain text, shown for its time, and paused in the background', async () => {
  const words = '<b>$t(app.name) {{count}}</b>';
  await open(codeOf(row('target', {}, 5, words), row('gauge', {}, null)));
  await pass(6);
  expect(screen.queryByTestId('stimulus')).toBeNull();
  expect(storedLessons()).toEqual([]);

  await press('Start');
  expect(said()).toEqual([words]);
  expect(screen.getByText(words)).toBeOnTheScreen();
  await pass(4 + 4);
  await setAppState('background');
  await pass(3);
  await setAppState('active');
  expect(screen.getByTestId('stimulus')).toBeOnTheScreen();
  await press('Resume');
  await pass(1);
  expect(screen.getByText('Step 2 of 2: Pupil Gauge')).toBeOnTheScreen();
});

test('a flickering step waits to be asked, and one that does not fit says so', async () => {
  const code = codeOf(row('optokinetic', { stripeWidthMm: 5 }), row('target', { sizeMm: 20 }));
  await open(code, { settings: { ...CALIBRATED, pxPerMm: 25 } });
  await press('Start');
  await pass(6);
  expect(screen.getByText(/starts paused/)).toBeOnTheScreen();
  expect(screen.queryByTestId('stimulus')).toBeNull();
  await press('Begin now');
  expect(screen.getByTestId('stimulus')).toBeOnTheScreen();

  await press('Next step');
  await pass(6);
  expect(screen.getByText('This step does not fit this screen.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Begin now' })).toBeDisabled();
});

test.each(['Pause', 'Next step', 'Exit', 'background'])('%s puts the torch out', async (way) => {
  await open(codeOf(row('reflex', { type: 'alternating' }, null)));
  await press('Start');
  await press('Begin now');
  await pass(5);
  expect(camera.torch.map(({ on }) => on)).toEqual([true]);
  await (way === 'background' ? setAppState(way) : press(way));
  await pass(1);
  expect(camera.torch.map(({ on }) => on)).toEqual([true, false]);
});

test('the light of all steps is added up, and the step that would pass 30 s of it waits', async () => {
  const lit = (cycles) => row('reflex', { type: 'lightDark', onMs: 10_000, cycles }, null);
  await open(codeOf(lit(2), lit(1), lit(1), lit(2)));
  expect(screen.getByText('This lesson gives up to 60 s of light in all.')).toBeOnTheScreen();
  expect(screen.getAllByText(/past 30 s/)).toHaveLength(1);
  await press('Start');
  await press('Next step');
  await pass(4 + 3 + 13 + 12);
  expect(screen.getByText('Step 3 of 4: Pupil Reflex')).toBeOnTheScreen();
  expect(camera.torch.map(({ on }) => on)).toEqual([true, false]);
  await press('Begin now');
  await pass(5);
  expect(camera.torch.at(-1).on).toBe(true);
});

test('a teacher builds a lesson from current set-ups; nothing is lost to a failed save, Back or a restart', async () => {
  store('preset/optokinetic', { id: 'a', preset: { direction: 'U', stripeWidthMm: 33 } });
  await launch({ settings: CALIBRATED, link: 'lessons' });
  await press('New lesson');
  await press('Save');
  expect(screen.getByText(/Enter a name/)).toBeOnTheScreen();
  await type('Lesson name', 'Monday');
  await press('Save');

  await press('Add a step');
  await type('Instruction, shown and spoken', 'Count the stripes');
  await press('Back');
  expect(screen.getByText('This step is not saved')).toBeOnTheScreen();
  await press('Cancel');
  AsyncStorage.fault = () => {
    throw new Error('full');
  };
  await press('Save');
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  AsyncStorage.fault = null;
  await press('Save');

  await press('Add a step');
  await press('Pupil Gauge', 'radio');
  await press('Save');
  await press('Move step 2 up');

  await restart({ link: 'lessons' });
  await press('Monday');
  expect(screen.getByText('Bars · Up · 20 s')).toBeOnTheScreen();
  expect(storedLessons()[0].steps).toMatchObject([
    { tool: 'gauge', durationS: null },
    { tool: 'optokinetic', instruction: 'Count the stripes', preset: { direction: 'U', stripeWidthMm: 33 } },
  ]);

  await press('Edit step 1');
  await press('Delete this step');
  await press('Delete');
  expect(storedLessons()[0].steps).toMatchObject([{ tool: 'optokinetic' }]);
  await press('Delete lesson');
  await press('Delete');
  expect(storedLessons()).toEqual([]);
  expect(screen.getByRole('button', { name: 'New lesson' })).toBeOnTheScreen();
});

describe('the editor', () => {
  const stepOf = () => storedLessons()[0].steps[0];
  async function edit(step) {
    await open(codeOf(step));
    await press('Keep a copy');
    await press('Edit step 1');
  }

  // Each goes back to the tool's own last-used value.
  test.each([
    ['optokinetic', { pattern: 'sine' }, ['Bars', 'radio'], { pattern: 'bars' }],
    ['target', { path: 'v' }, ['Horizontal', 'radio'], { path: 'h' }],
    ['gaze', { auto: false }, ['Automatic', 'radio'], { auto: true }],
    ['reflex', { type: 'lightDark' }, ['Direct', 'radio'], { type: 'direct' }],
    ['gauge', { dark: false }, [/^Dark/, 'switch'], { dark: true }],
    ['amsler', { eye: 'L' }, ['Right eye', 'radio'], { eye: 'R' }],
  ])(
    "keeps a change to a saved %s step, and leaves the tool's set-up alone",
    async (tool, preset, control, changed) => {
      await edit(row(tool, preset));
      await press('Change the set-up');
      await press(...control);
      await press('Back');
      await press('Save');
      expect(stepOf().preset).toMatchObject(changed);
      expect(stored(`preset/${tool}`)).toBeUndefined();
    },
  );

  test('a discarded change reaches neither the step nor the tool', async () => {
    await edit(row('optokinetic', { pattern: 'sine' }));
    await press('Change the set-up');
    await press('Checker', 'radio');
    for (const name of ['Done', 'Back', 'Discard']) await press(name);
    expect([stepOf().preset.pattern, stored('preset/optokinetic')]).toEqual(['sine', undefined]);
  });

  test('keeps a step that was removed elsewhere while it was being changed', async () => {
    await edit(row('gauge', {}, 20));
    const [{ id }] = lessons.use.getState().items;
    await act(() => lessons.update(id, { steps: [] }));
    await type('Duration', '90');
    await press('Save');
    expect(stepOf().durationS).toBe(90);
  });

  test('does not save past a refused time', async () => {
    await edit(row('gauge', {}, 20));
    await type('Duration', '900');
    await press('Save');
    expect(screen.getAllByText('Enter a whole number from 5 s to 600 s.')).toHaveLength(2);
    await type('Duration', '90');
    await press('Save');
    expect(stepOf().durationS).toBe(90);
  });
});

test('skipping keeps a pause, from an instruction, a stimulus and a chart, which names its eye', async () => {
  await open(codeOf(row('gauge'), row('target'), row('amsler', { eye: 'L' }), row('gauge')));
  await press('Start');
  for (const step of [2, 3, 4]) {
    if (step > 2) await press('Begin now');
    if (step === 4) expect(screen.getByText('Left eye')).toBeOnTheScreen();
    await press('Pause');
    await press('Next step');
    await pass(5);
    expect(screen.getByText(new RegExp(`^Step ${step} of 4`))).toBeOnTheScreen();
    expect(screen.getByText('Paused')).toBeOnTheScreen();
  }
});

test.each([
  ['cm', '40 centimetres', '30 centimetres', '40 cm'],
  ['in', '16 inches', '12 inches', '16 in'],
])('in %s, lessons write and say the distance that the card gives', async (distanceUnit, gaze, grid, card) => {
  await launch({ settings: { ...CALIBRATED, distanceUnit }, link: 'guide?tool=gaze' });
  expect(screen.getByText(card)).toBeOnTheScreen();
  await restart({ link: 'lesson?id=whole' });
  expect(screen.getByText(new RegExp(`^Hold the screen ${gaze}`))).toBeOnTheScreen();
  await press('Start');
  expect(said()).toEqual([expect.stringContaining(grid)]);
});

test('every exercise takes an answer and explains it, and nothing is stored', async () => {
  await launch({ settings: CALIBRATED, link: 'cases' });
  const before = [...AsyncStorage.rows];

  await press('Size a pupil');
  await press('9 mm', 'radio');
  await press('Check');
  expect(screen.getByText(/too large/)).toBeOnTheScreen();
  await press('Back');

  await press('Name the beat');
  await press('Up-beating');
  expect(screen.getByText(/The flick gives the name/)).toBeOnTheScreen();
  await press('Back');

  await press('Name the muscles');
  await press('Medial rectus');
  expect(screen.getByText(/of 1 correct/)).toBeOnTheScreen();
  await press('Back');

  await press('Swing the light');
  await press('Start');
  for (let i = 0; i < 6; i++) {
    await wait(i === 0 ? 3000 : 3500);
    await press(i < 5 ? /Swing to the/ : 'Light off');
  }
  expect(screen.getByText('A steady rhythm')).toBeOnTheScreen();
  expect([...AsyncStorage.rows]).toEqual(before);
});
