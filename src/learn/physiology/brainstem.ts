// What the lesions above the nerves leave of each kind of gaze, and the path from a command to one eye's muscles.
import type { Eye } from '@/optics/eye';
import { clamp } from '@/optics/geometry';

import type { Direction } from './inputs';
import type { Harm } from './lesions';
import { innervate, type Pulls, RANGE_DEG } from './orbit';
import { OUTWARD } from './pose';

/** The hardest that the brain can try, as the turn that it would give a healthy eye. */
const MAX_COMMAND_DEG = 70;
const MAX_UP_COMMAND_DEG = 50;
const SQUINT_DEG = 21.8;
const LATENT_CONVERGENCE_DEG = 8;
const LATENT_DIVERGENCE_DEG = 10;
const SKEW_DEG = 5.6;
const OTOLITH_ROLL_DEG = 7;

/** Both eyes' gaze in one direction. */
export interface Way {
  maxCommandDeg: number;
  /** How far the gaze goes at all, and how far a saccade can take it. */
  rangeDeg: number;
  saccadeRangeDeg: number;
  /** How many times longer than normal a saccade lasts. */
  slowness: number;
  /** The share that is left of a quick phase's size, and of the gain of pursuit. */
  quickPhase: number;
  pursuit: number;
}

export interface Brainstem {
  ways: Record<Direction, Way>;
  /** The share of a conjugate command that the MLF brings to each medial rectus. */
  adduction: Record<Eye, number>;
  /** Tone that is out of balance turns an eye by the same angle in every gaze. */
  biasOutDeg: Record<Eye, number>;
  biasUpDeg: Record<Eye, number>;
  /** The part of the horizontal bias, both eyes' together, that fusion has grown used to. */
  latentOutDeg: number;
  /** The otoliths' imbalance, from -1 to 1. Above 0, the eyes' upper poles and the head lean to the right. */
  lean: number;
  rollDeg: number;
}

/** Burst neurons first slow a saccade, and only when few are left cut it short. */
function wayOf(rangeDeg: number, maxCommandDeg: number, burst: number, lost: number, pursuit: number): Way {
  'worklet';
  const reach = clamp((1 - burst) / 0.4, 0, 1) * (1 - lost);
  return {
    maxCommandDeg,
    rangeDeg: Math.min(rangeDeg, maxCommandDeg),
    saccadeRangeDeg: Math.min(rangeDeg * reach, maxCommandDeg),
    slowness: 1 + 5 * burst + 2 * lost,
    quickPhase: reach,
    pursuit,
  };
}

export function createBrainstem(harm: Harm): Brainstem {
  'worklet';
  const { R, L } = harm;
  const pursuit = 1 - 0.75 * R.pursuit;
  const sideways = (eye: Eye): Way => {
    const { nucleus6, horizontalBurst, parietal } = harm[eye];
    const maxCommandDeg = MAX_COMMAND_DEG * (1 - nucleus6) ** 2;
    const way = wayOf(RANGE_DEG.in, maxCommandDeg, horizontalBurst, 0, pursuit * (1 - 0.8 * parietal));
    return { ...way, slowness: way.slowness + 2 * nucleus6, quickPhase: way.quickPhase * (1 - nucleus6) };
  };
  const commissure = R.posteriorCommissure;
  const latentOutDeg = (eye: Eye) =>
    LATENT_DIVERGENCE_DEG * harm[eye].latentDivergence - LATENT_CONVERGENCE_DEG * harm[eye].latentConvergence;
  const biasOutDeg = (eye: Eye) =>
    SQUINT_DEG * (harm[eye].divergentTone - harm[eye].convergentTone) + latentOutDeg(eye);
  // The otoliths' pathway crosses in the pons, so a lesion above that has the opposite effect.
  const skew = (eye: Eye) => harm[eye].otolithMidbrain - harm[eye].otolithMedulla;
  const lean = clamp(skew('L') - skew('R'), -1, 1);
  return {
    ways: {
      R: sideways('R'),
      L: sideways('L'),
      U: wayOf(RANGE_DEG.up, MAX_UP_COMMAND_DEG, R.verticalBurst, commissure, pursuit * (1 - 0.5 * commissure)),
      D: wayOf(RANGE_DEG.down, MAX_COMMAND_DEG, R.verticalBurst, 0, pursuit),
    },
    // A held gaze needs fewer of the MLF's fibres than a saccade does.
    adduction: { R: 1 - R.mlf * R.mlf, L: 1 - L.mlf * L.mlf },
    biasOutDeg: { R: biasOutDeg('R'), L: biasOutDeg('L') },
    biasUpDeg: { R: SKEW_DEG * skew('R'), L: SKEW_DEG * skew('L') },
    latentOutDeg: latentOutDeg('R') + latentOutDeg('L'),
    lean,
    rollDeg: OTOLITH_ROLL_DEG * lean,
  };
}

/** What both eyes are told beside where to look: how far each converges, and how far their tops roll to the right. */
export interface Setting {
  convergenceDeg: number;
  rollDeg: number;
}

/** One eye's share of a conjugate command. Convergence reaches the medial rectus without the MLF. */
export function pullsOf(brainstem: Brainstem, eye: Eye, rightDeg: number, upDeg: number, setting: Setting): Pulls {
  'worklet';
  const outDeg = OUTWARD[eye] * rightDeg;
  return innervate(
    (outDeg < 0 ? outDeg * brainstem.adduction[eye] : outDeg) - setting.convergenceDeg + brainstem.biasOutDeg[eye],
    upDeg + brainstem.biasUpDeg[eye],
    -OUTWARD[eye] * setting.rollDeg,
  );
}
