import * as v from 'valibot';

import type { Key } from '@/i18n/language';
import { parseNumber } from '@/i18n/numbers';
import type { Unit } from '@/i18n/units';
import { parseColour } from '@/optics/colour';
import type { ScreenGeometry } from '@/optics/geometry';
import type { Schema } from '@/storage/format';

import type { Quantity } from './useUnits';

/** One setting: its limits and default, written once for its control, its link and its stored form. */
interface Base<T> {
  label: Key;
  schema: Schema<T>;
  /** The default, which may depend on the screen. */
  initial(geometry: ScreenGeometry): T;
  /** Reads a link's text. The result is then checked against the schema. */
  fromText(text: string): unknown;
}

interface Limits {
  /** How it is shown and typed: a fixed unit, or a quantity whose unit follows the screen and Settings. */
  unit: Unit | Quantity;
  min: number;
  max: number;
  step: number;
  whole?: boolean;
  orZero?: boolean;
}

export type NumberSpec = Base<number> & Limits & { kind: 'number' };
export type ChoiceSpec<T extends string = string> = Base<T> & { kind: 'choice'; options: Record<T, Key> };
export type Spec = NumberSpec | ChoiceSpec | (Base<string> & { kind: 'colour' }) | (Base<boolean> & { kind: 'toggle' });

export type Preset = Record<string, string | number | boolean>;
export type Specs<P> = { [K in keyof P]: Spec & Base<P[K]> };
export type PresetOf<S extends Record<string, Spec>> = { [K in keyof S]: ReturnType<S[K]['initial']> };

export function numberSpec(
  label: Key,
  limits: Limits,
  initial: number | ((geometry: ScreenGeometry) => number),
): NumberSpec {
  return {
    kind: 'number',
    label,
    ...limits,
    schema: v.pipe(
      v.number(),
      v.minValue(limits.min),
      v.maxValue(limits.max),
      v.check((value) => !limits.whole || Number.isInteger(value)),
    ),
    initial: typeof initial === 'number' ? () => initial : initial,
    fromText: parseNumber,
  };
}

export function choiceSpec<T extends string>(label: Key, options: Record<T, Key>, initial: NoInfer<T>): ChoiceSpec<T> {
  const values = Object.keys(options) as T[];
  return {
    kind: 'choice',
    label,
    options,
    schema: v.picklist(values),
    initial: () => initial,
    fromText: (text) => values.find((value) => value.toLowerCase() === text.trim().toLowerCase()),
  };
}

export function colourSpec(label: Key, initial: string): Spec & { kind: 'colour' } {
  const schema = v.pipe(v.string(), v.regex(/^#[\dA-F]{6}$/));
  return { kind: 'colour', label, schema, initial: () => initial, fromText: parseColour };
}

const BOOLEANS = new Map(Object.entries({ true: true, 1: true, false: false, 0: false }));

export function toggleSpec(label: Key, initial: boolean): Spec & { kind: 'toggle' } {
  const fromText = (text: string) => BOOLEANS.get(text.trim().toLowerCase());
  return { kind: 'toggle', label, schema: v.boolean(), initial: () => initial, fromText };
}

export const distanceSpec = numberSpec('setUp.distance', { unit: 'distance', min: 20, max: 200, step: 1 }, 40);
