import * as v from 'valibot';

import type { FeatureModule } from '@/feature/featureModule';
import { completePreset, partialSchema } from '@/presets/presets';
import type { Preset } from '@/presets/specs';
import type { SceneInput } from '@/stimulus/scene';

import type { ReplayState } from './replayStates';

/** A logged scene input with its settings checked. Null if this version of the tool does not understand them. */
export function checkSceneInput(
  { setUp }: FeatureModule,
  sceneInput: ReplayState['sceneInput'],
): SceneInput<Preset> | null {
  if (!setUp || !sceneInput) return null;
  const { success, output } = v.safeParse(partialSchema(setUp.rules), sceneInput.preset);
  // Only settings that did not exist then take a default. The rest are drawn exactly as they were.
  const defaults = completePreset(setUp.rules, {}, sceneInput.geometry);
  return success ? { ...sceneInput, preset: { ...defaults, ...(output as Preset) } } : null;
}
