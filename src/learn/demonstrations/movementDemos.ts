import { t } from 'i18next';

import type { ScreenGeometry } from '@/optics/geometry';
import type { SceneInput } from '@/stimulus/scene';
import { planTour, POSITIONS } from '@/tools/gaze/positions';
import type { GazePreset } from '@/tools/gaze/preset';
import { TOOL_MODULES } from '@/tools/modules';
import { planDrift, planDrum } from '@/tools/optokinetic/drum';
import type { OknPreset } from '@/tools/optokinetic/preset';
import { planMotion } from '@/tools/target/motion';
import type { TargetPreset } from '@/tools/target/preset';

import { virtualScreen, virtualTargetMm } from '../physiology/old/field';
import { roundAt, saccadesAt, secondsInRound } from '../physiology/old/jumps';
import { actingMuscles, NERVES } from '../physiology/old/muscles';
import { beatsAt, planBeats } from '../physiology/old/optokinetic';
import { AT_REST } from '../physiology/old/pose';
import { followingAt, planFollowing } from '../physiology/old/pursuit';
import type { Demo, Phase } from './demo';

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
  const beats = planBeats(planDrift(sceneInput(preset, whole)), planDrum(preset, whole).speedDegS);
  return {
    phases: ['slow', 'quick'],
    momentAt: (seconds) => {
      'worklet';
      const response = beatsAt(beats, seconds);
      return { ...AT_REST, ...response, title: `model.beat.${response.beat}` };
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
  const scene = (sidePx: number) =>
    TOOL_MODULES.target.stimulus!.scene(sceneInput(preset, virtualScreen(distanceCm, sidePx)));
  if (motion.mode === 'saccade') {
    return {
      phases: JUMP_PHASES,
      momentAt: (seconds) => {
        'worklet';
        return { ...AT_REST, ...saccadesAt(motion, seconds), title: 'target.saccade' };
      },
      scene,
    };
  }
  const following = planFollowing(motion);
  return {
    phases: ['latency', 'pursuit', 'catchUp'],
    momentAt: (seconds) => {
      'worklet';
      return { ...AT_REST, ...followingAt(following, seconds), title: 'target.pursuit' };
    },
    scene,
  };
}

export function gazeDemo(settings: GazePreset): Demo {
  const { distanceCm, dwellS } = settings;
  const preset = { ...settings, auto: true, moveDevice: false, sizeMm: virtualTargetMm(distanceCm) };
  const round = { tour: planTour(sceneInput(preset, virtualScreen(distanceCm))), dwellS, distanceCm };
  const titles = POSITIONS.map(({ name }) => `model.position.${name}` as const);
  return {
    phases: JUMP_PHASES,
    stepS: dwellS,
    momentAt: (seconds) => {
      'worklet';
      const response = roundAt(round, seconds);
      return { ...AT_REST, ...response, title: titles[response.step] };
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
          return positionAt(secondsInRound(round, seconds));
        },
      };
    },
  };
}
