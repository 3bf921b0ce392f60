import type { Phrase } from '@/i18n/language';
import type english from '@/i18n/locales/en.json';

import { CLASS, REVISION } from './course';
import type { Lesson, Step, ToolStep } from './lesson';

type Say = keyof typeof english.lessons.say;

const step = (say: Say, tool: ToolStep['tool'], preset: ToolStep['preset'], durationS: number | null = null): Step => ({
  tool,
  preset,
  durationS,
  instruction: {
    key: `lessons.say.${say}`,
    inInches: say === 'gaze' || say === 'gridRight' ? `lessons.sayInches.${say}` : undefined,
  },
});

const MOVEMENTS = [
  step('gaze', 'gaze', { auto: true, dwellS: 3 }),
  step('pursuitAcross', 'target', { mode: 'pursuit', path: 'h' }, 15),
  step('pursuitUpDown', 'target', { mode: 'pursuit', path: 'v' }, 15),
  step('saccadesAcross', 'target', { mode: 'saccade', path: 'h', intervalMs: 1500 }, 15),
  step('saccadesUpDown', 'target', { mode: 'saccade', path: 'v', intervalMs: 1500 }, 15),
  step('stripesLeft', 'optokinetic', { direction: 'L' }, 10),
  step('stripesRight', 'optokinetic', { direction: 'R' }, 10),
  step('stripesUp', 'optokinetic', { direction: 'U' }, 10),
];

// The three light steps together stay within the light that one run of the tool allows.
const PUPILS = [
  step('gauge', 'gauge', { dark: true }, 20),
  step('direct', 'reflex', { type: 'direct', eye: 'both', cycles: 1 }),
  step('consensual', 'reflex', { type: 'consensual', eye: 'both', cycles: 1 }),
  step('swinging', 'reflex', { type: 'alternating', eye: 'L', cycles: 2 }),
];

const GRID = [step('gridRight', 'amsler', { eye: 'R' }, 20), step('gridLeft', 'amsler', { eye: 'L' }, 20)];

// All that faces the person comes first, so the device is turned round only once.
const BEDSIDE = [
  ...GRID.map((grid) => ({ ...grid, durationS: 15 })),
  step('gaze', 'gaze', { auto: true, dwellS: 2 }),
  step('pursuitAcross', 'target', { mode: 'pursuit', path: 'h' }, 10),
  step('saccadesAcross', 'target', { mode: 'saccade', path: 'h', intervalMs: 1500 }, 10),
  step('stripesLeft', 'optokinetic', { direction: 'L' }, 10),
  step('stripesRight', 'optokinetic', { direction: 'R' }, 10),
  step('swinging', 'reflex', { type: 'alternating', eye: 'L', cycles: 2 }),
];

const STEPS = {
  class: CLASS,
  revision: REVISION,
  bedside: BEDSIDE,
  movements: MOVEMENTS,
  pupils: PUPILS,
  // The grid comes first and the light last, since a lit eye sees an after-image for a while.
  whole: [...GRID, ...MOVEMENTS, ...PUPILS],
};

export const BUILT_IN: (Lesson & { id: string; summary: Phrase })[] = (
  Object.keys(STEPS) as (keyof typeof STEPS)[]
).map((id) => ({
  id,
  name: { key: `lessons.${id}.name` },
  summary: { key: `lessons.${id}.summary` },
  steps: STEPS[id],
}));
