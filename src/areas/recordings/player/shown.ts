import * as v from 'valibot';

import type { Kit } from '@/stimulus/kit';
import { completePreset, partialSchema } from '@/stimulus/presets';
import type { Showing } from '@/stimulus/scene';
import type { Preset } from '@/stimulus/specs';

import type { Moment } from './moments';

/** A logged showing with its settings checked. Null if this version of the tool does not understand them. */
export function checkShowing({ setUp }: Kit, showing: Moment['showing']): Showing<Preset> | null {
  if (!setUp || !showing) return null;
  const { success, output } = v.safeParse(partialSchema(setUp.rules), showing.preset);
  // Only settings that did not exist then take a default. The rest are drawn exactly as they were.
  const defaults = completePreset(setUp.rules, {}, showing.field);
  return success ? { ...showing, preset: { ...defaults, ...(output as Preset) } } : null;
}
