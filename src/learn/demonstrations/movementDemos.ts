import { t } from 'i18next';

import type { ScreenGeometry } from '@/optics/geometry';
import type { SceneInput } from '@/stimulus/scene';
import { gazePositionAt, planTour, POSITIONS, stepAt } from '@/tools/gaze/positions';
import type { GazePreset } from '@/tools/gaze/preset';
import { TOOL_MODULES } from '@/tools/modules';
import { directionAt, planDrift, planDrum } from '@/tools/optokinetic/drum';
import type { OknPreset } from '@/tools/optokinetic/preset';
import { planMotion, targetPositionAt } from '@/tools/target/motion';
import type { TargetPreset } from '@/tools/target/preset';

import { SACCADE_LATENCY_S } from '../physiology/dynamics';
import { AT_EASE } from '../physiology/inputs';
import { actingMuscles, NERVES } from '../physiology/muscles';
import type { Demo, Phase } from './demo';
import { targetAt, virtualScreen, virtualTargetMm } from './virtualScreen';

const SEED = 1;
/** The consensus limit for a pattern that drifts one way. With finer stripes, only the middle of the field shows. */
const MAX_PAIRS_IN_VIEW = 8;
const JUMP_PHASES: Phase[] = ['latency', 'saccade', 'undershoot', 'correction', 'fixation'];

const sceneInput = <P>(preset: P, geometry: ScreenGeometry): SceneInput<P> => ({
  preset,
  geometry,
  seed: SEED,
  inputs: [],
});

export function optokineticDemo(preset: OknPreset): Demo {
  const { distanceCm, stripeWidthMm } = preset;
  const whole = virtualScreen(distanceCm);
  const drift = planDrift(sceneInput(preset, whole));
  const drumDegS = planDrum(preset, whole).speedDegS;
  return {
    phases: ['slow', 'quick'],
    inputsAt: (seconds) => {
      'worklet';
      return { ...AT_EASE, distanceCm, drum: directionAt(drift, seconds), drumDegS };
    },
    momentOf: ({ movement, R, L }) => {
      'worklet';
      const beat = R.beat ?? L.beat;
      return { phase: movement, title: beat ? `model.beat.${beat}` : 'optokinetic.name' };
    },
    scene(sidePx) {
      const geometry = virtualScreen(distanceCm, sidePx);
      const pxPerMm = Math.max(geometry.pxPerMm, sidePx / (2 * MAX_PAIRS_IN_VIEW * stripeWidthMm));
      return TOOL_MODULES.optokinetic.stimulus!.scene(sceneInput(preset, { ...geometry, pxPerMm }));
    },
  };
}

export function targetDemo(settings: TargetPreset): Demo {
  const { distanceCm } = settings;
  const preset = { ...settings, sizeMm: virtualTargetMm(distanceCm) };
  const motion = planMotion(preset, virtualScreen(distanceCm), SEED);
  const smooth = motion.mode === 'pursuit';
  return {
    phases: smooth ? ['latency', 'pursuit', 'catchUp'] : JUMP_PHASES,
    inputsAt: (seconds) => {
      'worklet';
      return targetAt(targetPositionAt(motion, Math.max(0, seconds)), distanceCm, smooth);
    },
    momentOf: ({ movement }) => {
      'worklet';
      return { phase: movement, title: smooth ? 'target.pursuit' : 'target.saccade' };
    },
    scene: (sidePx) => TOOL_MODULES.target.stimulus!.scene(sceneInput(preset, virtualScreen(distanceCm, sidePx))),
  };
}

/** The tour starts again at its end. */
export function gazeDemo(settings: GazePreset): Demo {
  const { distanceCm, dwellS } = settings;
  const preset = { ...settings, auto: true, moveDevice: false, sizeMm: virtualTargetMm(distanceCm) };
  const tour = planTour(sceneInput(preset, virtualScreen(distanceCm)));
  const roundS = POSITIONS.length * dwellS;
  const inRound = (seconds: number) => {
    'worklet';
    return Math.max(0, seconds) % roundS;
  };
  const titles = POSITIONS.map(({ name }) => `model.position.${name}` as const);
  return {
    phases: JUMP_PHASES,
    stepS: dwellS,
    inputsAt: (seconds) => {
      'worklet';
      return targetAt(gazePositionAt(tour, inRound(seconds)), distanceCm, false);
    },
    // The title is the position that the eyes have set off for.
    momentOf: ({ movement, seconds }) => {
      'worklet';
      return { phase: movement, title: titles[stepAt(tour, inRound(seconds - SACCADE_LATENCY_S))] };
    },
    notes: (title, eye) =>
      POSITIONS.filter((_, step) => titles[step] === title)
        .flatMap((position) => actingMuscles(position, eye))
        .map((muscle) => t('model.muscle', { muscle: t(`muscle.${muscle}`), nerve: NERVES[muscle] })),
    scene(sidePx) {
      const scene = TOOL_MODULES.gaze.stimulus!.scene(sceneInput(preset, virtualScreen(distanceCm, sidePx)));
      const { positionAt } = scene;
      return {
        ...scene,
        positionAt: (seconds) => {
          'worklet';
          return positionAt(inRound(seconds));
        },
      };
    },
  };
}
