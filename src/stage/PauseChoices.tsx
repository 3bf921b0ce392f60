import { type ReactNode, use } from 'react';

import { Control } from '@/presets/Control';

import { PanelRoom } from './ControlPanel';
import type { Run } from './useRun';

/** The settings that a pause offers, as glyphs where the panel has no room for words. */
export function PauseChoices({ run: { choices } }: { run: Run }): ReactNode {
  const narrow = use(PanelRoom) === 'icons';
  return Object.entries(choices.offered).map(([name, glyphs]) => (
    <Control key={name} form={choices.form} name={name} glyphs={narrow ? glyphs : undefined} hideLabel />
  ));
}
