import * as v from 'valibot';

import type { FeatureModule } from '@/feature/featureModule';
import { completePreset, partialSchema } from '@/presets/presets';
import type { Preset } from '@/presets/specs';
import type { SceneInput } from '@/stimulus/scene';
import { TOOL_MODULES } from '@/tools/modules';

import { toolOf } from '../sections';
import type { ReplayState } from './replayStates';

/** A tool, and what it was showing. */
export interface Run {
  feature: FeatureModule;
  sceneInput: SceneInput<Preset>;
}

function check({ tool, sceneInput }: ReplayState): Run | null {
  const id = toolOf({ tool });
  const feature = id && TOOL_MODULES[id];
  if (!feature?.setUp || !sceneInput) return null;
  const { rules } = feature.setUp;
  const { success, output } = v.safeParse(partialSchema(rules), sceneInput.preset);
  // Only settings that did not exist then take a default. The rest are drawn exactly as they were.
  const preset = { ...completePreset(rules, {}, sceneInput.geometry), ...(output as Preset) };
  return success ? { feature, sceneInput: { ...sceneInput, preset } } : null;
}

const runs = new WeakMap<object, Run | null>();

/** The same object until the picture changes. Null between runs, or if this version does not understand the settings. */
export function runOf(replayState: ReplayState): Run | null {
  const { sceneInput } = replayState;
  if (!sceneInput) return null;
  if (!runs.has(sceneInput)) runs.set(sceneInput, check(replayState));
  return runs.get(sceneInput)!;
}

/** It has a picture to replay. A light has none. */
export const isDrawn = (run: Run | null): run is Run => Boolean(run?.feature.stimulus ?? run?.feature.still);
