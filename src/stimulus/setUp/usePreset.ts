import { useMemo } from 'react';
import * as v from 'valibot';

import { newId } from '@/device/ids';
import type { Field } from '@/optics/geometry';
import { createRowStore, type RowStore } from '@/storage/rowStore';
import type { LinkParams } from '@/ui/links';
import { useNavigator, useParams } from '@/ui/navigation';

import { changePreset, completePreset, partialSchema, presetFromLink, type PresetRules } from '../presets';

/** A tool's last-used settings. Null means the defaults, which follow the screen. */
export type PresetStore<P> = RowStore<{ id: string | null; preset: Partial<P> | null }>;

export function createPresetStore<P>(toolId: string, rules: PresetRules<P>): PresetStore<P> {
  const schema = v.object({ id: v.nullable(v.string()), preset: v.nullable(partialSchema(rules)) });
  return createRowStore(`preset/${toolId}`, schema, { id: null, preset: null });
}

interface Editable<P> {
  preset: P;
  /** The settings that the link had a bad value for. */
  refused: (keyof P)[];
  /** Also keeps a link's settings as the last used. */
  change(changed: Partial<P>): void;
  reset(): void;
}

/** The settings of a set-up screen: those of the link that opened it, until one is changed, or else the last used. */
export function usePreset<P>(rules: PresetRules<P>, store: PresetStore<P>, field: Field): Editable<P> {
  const navigator = useNavigator();
  const params = useParams<LinkParams>();
  const { id, preset: stored } = store.use();
  const linked = useMemo(() => presetFromLink(rules, params, field), [rules, params, field]);
  const preset = useMemo(
    () => linked?.preset ?? completePreset(rules, stored ?? {}, field),
    [linked, rules, stored, field],
  );

  function keep(next: P | null) {
    void store.update({ id: id ?? newId(), preset: next });
    if (linked) navigator.replaceParams({});
  }

  return {
    preset,
    refused: linked?.refused ?? [],
    change: (changed) => keep(changePreset(rules, preset, changed, field)),
    reset: () => keep(null),
  };
}
