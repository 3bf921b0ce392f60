import * as v from 'valibot';

import type { Unit } from '@/i18n/units';
import type { ScreenGeometry } from '@/optics/geometry';
import type { Schema } from '@/storage/format';
import type { LinkParams } from '@/ui/links';

import type { NumberSpec, Preset, Spec, Specs } from './specs';
import type { Units } from './useUnits';

/** A tool's settings, with the rules that tie one to another. */
export interface PresetRules<P> {
  specs: Specs<P>;
  /** Brings dependent settings into line after those in `changed` were set. */
  normalise?(preset: P, changed: Partial<P>, geometry: ScreenGeometry): P;
  /** Names the settings of a link that are within their own limits but not within those that the others set. */
  conflicts?(preset: P, given: Partial<P>, geometry: ScreenGeometry): (keyof P)[];
  /** The specs narrowed to what this preset allows, so that a control offers nothing that would be taken back. */
  narrowed?(preset: P): PresetRules<P>;
  /** For how long one run shines a light into the eyes. */
  litS?(preset: P): number;
}

const entriesOf = <P>(specs: Specs<P>) => Object.entries(specs) as [keyof P & string, Spec][];

/** The unit that a number is shown in. An angle's may be px, at the preset's viewing distance. */
export function unitOf({ unit }: NumberSpec, preset: Preset, units: Units): Unit {
  const chosen = typeof unit === 'string' ? units[unit] : unit;
  return typeof chosen === 'function' ? chosen(preset.distanceCm as number) : chosen;
}

/** Checks any subset of the settings, so that a preset stored before a setting existed still opens. */
export function partialSchema<P>({ specs }: PresetRules<P>): Schema<Partial<P>> {
  const entries = entriesOf(specs).map(([name, spec]) => [name, v.exactOptional(spec.schema)]);
  return v.object(Object.fromEntries(entries)) as Schema<Partial<P>>;
}

export function changePreset<P>(rules: PresetRules<P>, preset: P, changed: Partial<P>, geometry: ScreenGeometry): P {
  const next = { ...preset, ...changed };
  return rules.normalise?.(next, changed, geometry) ?? next;
}

/** The given settings, and this screen's defaults for the rest. */
export function completePreset<P>(rules: PresetRules<P>, given: Partial<P>, geometry: ScreenGeometry): P {
  const defaults = Object.fromEntries(entriesOf(rules.specs).map(([name, spec]) => [name, spec.initial(geometry)]));
  return changePreset(rules, defaults as P, given, geometry);
}

export function presetToLink<P extends Preset>(rules: PresetRules<P>, preset: P): LinkParams {
  const text = (value: Preset[string]) => String(typeof value === 'number' ? Number(value.toFixed(3)) : value);
  return Object.fromEntries(entriesOf(rules.specs).map(([name]) => [name, text(preset[name]).replace('#', '')]));
}

/** The setting that a link's parameter means, however its name is capitalised. */
export const settingNamed = <P>({ specs }: PresetRules<P>, parameter: string): string | undefined =>
  Object.keys(specs).find((name) => name.toLowerCase() === parameter.trim().toLowerCase());

/** Null when the link names no setting. A bad value gives way to the default, and its setting is in `refused`. */
export function presetFromLink<P>(
  rules: PresetRules<P>,
  params: LinkParams,
  geometry: ScreenGeometry,
): { preset: P; given: Partial<P>; refused: (keyof P)[] } | null {
  const texts = new Map(Object.entries(params).map(([name, text]) => [settingNamed(rules, name), String(text)]));
  const named = entriesOf(rules.specs).filter(([name]) => texts.has(name));
  if (named.length === 0) return null;

  const values = named.map(
    ([name, spec]) => [name, v.safeParse(spec.schema, spec.fromText(texts.get(name)!))] as const,
  );
  const without = (names: (keyof P)[]) =>
    Object.fromEntries(
      values.filter(([name]) => !names.includes(name)).map(([name, { output }]) => [name, output]),
    ) as Partial<P>;

  const invalid = values.flatMap(([name, { success }]) => (success ? [] : [name]));
  const valid = without(invalid);
  const refused = [...invalid, ...(rules.conflicts?.(completePreset(rules, valid, geometry), valid, geometry) ?? [])];
  const given = without(refused);
  return { preset: completePreset(rules, given, geometry), given, refused };
}
