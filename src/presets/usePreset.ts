import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { shallow } from 'zustand/shallow';

import { newId } from '@/device/ids';
import type { ScreenGeometry } from '@/optics/geometry';
import { PRESET_PREFIX, presetRowSchema } from '@/storage/presetRows';
import { createRowStore, type RowStore } from '@/storage/rowStore';
import { type SetUpRoute, useNavigator, useParams } from '@/ui/navigation';

import { changePreset, completePreset, partialSchema, presetFromLink, type PresetRules } from './presets';
import type { Preset } from './specs';

/** A tool's last-used settings. Null means the defaults, which follow the screen. */
export type PresetStore<P> = RowStore<{ id: string | null; preset: Partial<P> | null }>;

export function createPresetStore<P>(toolId: string, rules: PresetRules<P>): PresetStore<P> {
  return createRowStore(PRESET_PREFIX + toolId, presetRowSchema(partialSchema(rules)), { id: null, preset: null });
}

/** A tool's settings, and those last used, from which a teacher makes a lesson's step. */
export interface ToolSetUp {
  rules: PresetRules<Preset>;
  lastUsed(): Partial<Preset>;
}

/** Callers reach a preset only through these same specs, so its own type can be forgotten. */
export function setUpOf<P extends Preset>(rules: PresetRules<P>, store: PresetStore<P>): ToolSetUp {
  return { rules: rules as unknown as PresetRules<Preset>, lastUsed: () => store.use.getState().preset ?? {} };
}

/** `held` stays, where it would otherwise follow what changed. */
type Change<P> = (changed: Partial<P>, held?: keyof P) => void;

/**
 * Changes a preset within its rules. Changes in a row to one setting all start from the same preset, or the "20" on
 * the way to "200" would leave its mark on the settings that depend on it.
 */
export function useChange<P>(
  rules: PresetRules<P>,
  preset: P,
  geometry: ScreenGeometry,
  keep: (next: P) => void,
): Change<P> {
  const series = useRef<{ names: string; from: P; last: P }>(null);
  return (changed, held) => {
    const names = Object.keys(changed).join();
    const from = series.current?.names === names && shallow(series.current.last, preset) ? series.current.from : preset;
    const last = changePreset(rules, from, held ? { ...changed, [held]: from[held] } : changed, geometry);
    series.current = { names, from, last };
    keep(last);
  };
}

interface Editable<P> {
  preset: P;
  change: Change<P>;
  reset(): void;
}

/** The settings of a set-up screen: those of the link that opened it, which become the last used, or else those. */
export function usePreset<P>(rules: PresetRules<P>, store: PresetStore<P>, geometry: ScreenGeometry): Editable<P> {
  const navigator = useNavigator();
  const params = useParams<SetUpRoute>();
  const { id, preset: stored } = store.use();
  const linked = useMemo(() => presetFromLink(rules, params, geometry), [rules, params, geometry]);
  const preset = useMemo(
    () => linked?.preset ?? completePreset(rules, stored ?? {}, geometry),
    [linked, rules, stored, geometry],
  );

  function keep(next: P | null) {
    void store.update({ id: id ?? newId(), preset: next });
    if (Object.keys(params).length > 0) navigator.replaceParams({});
  }

  // Someone who follows a link often goes Home to calibrate before they start.
  const keepLinked = useEffectEvent(() => linked && store.update({ id: id ?? newId(), preset: linked.given }));
  useEffect(() => void keepLinked(), [params]);

  return { preset, change: useChange(rules, preset, geometry, keep), reset: () => keep(null) };
}
