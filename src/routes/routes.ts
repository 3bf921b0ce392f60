// Every screen, with its address and its parameters. The site's build reads this too, so it imports only types from the app.
import * as v from 'valibot';

import type { Lesson } from '@/learn/lessons/lesson';
import type { Preset } from '@/presets/specs';
import type { KindName } from '@/storage/items';
import type { AmslerPreset } from '@/tools/amsler/preset';
import type { LinkParams } from '@/ui/links';

export interface Route<Params = unknown> {
  /** The last part of its address. A stage has none, so no link, reload or Forward starts a stimulus. */
  address: string | null;
  /** The page that Back leads to after a link. Home lies under them all. */
  parent?: string;
  /** Reads the parameters in an address. It drops any other, so they never reach the address bar either. */
  query: v.GenericSchema<unknown, Params>;
  /** Puts them in the fragment, for those that hold a user's words. */
  mark?: '#';
}

const NO_QUERY: v.GenericSchema = v.pipe(
  v.unknown(),
  v.transform(() => undefined),
);

const page = <Params = undefined, const Parent extends string = never>(
  address: string,
  options: { parent?: Parent; query?: v.GenericSchema<unknown, Params>; mark?: '#' } = {},
) => ({ address, query: NO_QUERY as v.GenericSchema<unknown, Params>, ...options });

/** Covers the whole screen, and has no back swipe. */
const stage = <Params>() => ({ address: null, query: v.never() as v.GenericSchema<unknown, Params> });

/** A tool checks its link's settings itself, so that it can name a bad one. */
const setUp = (address: string) => page<LinkParams>(address, { query: v.record(v.string(), v.string()) });

const optionalText = v.optional(v.string());
const itemPage = (address: string) => page(address, { parent: 'recordings', query: v.object({ id: v.string() }) });
const stimulusStage = stage<{ preset: Preset; record: boolean }>();

const SET_UPS = {
  optokinetic: setUp('optokinetic'),
  target: setUp('target'),
  gaze: setUp('gaze'),
  reflex: setUp('reflex'),
  gauge: setUp('gauge'),
  amsler: setUp('amsler'),
};

const Card = v.picklist([...(Object.keys(SET_UPS) as (keyof typeof SET_UPS)[]), 'cover', 'near', 'lightAndDark']);
const Exam = v.picklist(['movements', 'pupils', 'cover', 'optokinetic', 'amsler']);
const Demonstration = v.picklist(['optokinetic', 'pursuit', 'saccade', 'gaze', 'pupils']);
const PatientSetUp = v.object({ lesions: optionalText, face: optionalText });
const Exercise = v.picklist(['size', 'beat', 'muscles', 'rhythm']);
const IdList = v.pipe(
  v.string(),
  v.transform((ids) => ids.split(',')),
  v.length(2),
);

/** The routes, by the download that holds their screens. */
export const ROUTE_GROUPS = {
  start: {
    home: page(''),
    settings: page('settings'),
    notice: page('notice', { parent: 'settings' }),
    calibration: page('calibration'),
  },
  tools: {
    ...SET_UPS,
    optokineticStage: stimulusStage,
    targetStage: stimulusStage,
    gazeStage: stimulusStage,
    gazeCamera: page('gaze-camera', { parent: 'gaze' }),
    reflexEstimate: page('estimate', { parent: 'reflex' }),
    amslerStage: stage<{ preset: AmslerPreset }>(),
    amslerChart: itemPage('chart'),
    amslerCompare: page('compare', { parent: 'recordings', query: v.object({ ids: IdList }) }),
  },
  recordings: {
    recordings: page('recordings', { query: v.object({ section: optionalText, compare: optionalText }) }),
    recordingPlayer: itemPage('recording'),
    recordingEdit: itemPage('crop'),
    recordingExport: itemPage('export'),
    recordingStage: stage<{ section: string; id: string }>(),
    gazeSheet: itemPage('gaze-sheet'),
    legacyRecord: itemPage('legacy'),
  },
  backup: {
    backup: page('backup', { parent: 'settings' }),
    restore: page('restore', { parent: 'settings' }),
    handOn: page('hand-on', { parent: 'settings' }),
    // A selection is only in memory.
    send: page<{ kind: KindName; ids: string[] }>('send', { query: v.never() }),
  },
  learn: {
    learn: page('learn', { query: v.object({ lesson: optionalText }), mark: '#' }),
    patient: page('patient', { parent: 'learn', query: PatientSetUp }),
    patientSheet: page('positions', { parent: 'patient', query: PatientSetUp }),
    patientStage: stage<undefined>(),
    signs: page('signs', { parent: 'learn' }),
    sign: page('sign', { parent: 'signs', query: v.object({ id: v.string() }) }),
    technique: page('technique', { parent: 'learn' }),
    guide: page('guide', { parent: 'technique', query: v.object({ tool: Card }) }),
    checklist: page('checklist', { parent: 'technique', query: v.object({ exam: Exam }) }),
    model: page('model', {
      parent: 'technique',
      query: v.object({ id: v.optional(Demonstration), ...PatientSetUp.entries }),
    }),
    modelStage: stage<{ id: v.InferOutput<typeof Demonstration>; rate: number } & v.InferOutput<typeof PatientSetUp>>(),
    lessons: page('lessons', { parent: 'learn' }),
    lesson: page<{ id: string } | { linked: Lesson }, 'lessons'>('lesson', {
      parent: 'lessons',
      query: v.object({ id: v.string() }),
    }),
    lessonStep: page('step', { parent: 'lesson', query: v.object({ id: v.string(), stepId: optionalText }) }),
    lessonStage: stage<{ lesson: Lesson; record?: boolean }>(),
    cases: page('cases', {
      parent: 'learn',
      query: v.object({ seed: optionalText, topic: optionalText, level: optionalText }),
    }),
    practice: page('practice', { parent: 'cases', query: v.object({ exercise: Exercise }) }),
  },
};

type Groups = typeof ROUTE_GROUPS;
export type RouteGroup = keyof Groups;
type Name = { [G in RouteGroup]: keyof Groups[G] }[RouteGroup];
type RouteNamed<N> = { [G in RouteGroup]: N extends keyof Groups[G] ? Groups[G][N] : never }[RouteGroup];
type ParamsOf<R> = R extends Route<infer P> ? (Record<never, never> extends P ? P | undefined : P) : never;
type AllParams = { [N in Name]: ParamsOf<RouteNamed<N>> };

export const ROUTES: Record<Name, Route & { parent?: Name }> = Object.assign(
  {},
  ...Object.values(ROUTE_GROUPS satisfies Record<string, Record<string, { address: unknown; parent?: Name }>>),
);

declare module '@/ui/navigation' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- hands these types to the layers below
  interface RouteParams extends AllParams {}
}
