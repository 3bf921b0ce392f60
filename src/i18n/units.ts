import i18next from 'i18next';

import type english from './locales/en.json';
import { formatNumber } from './numbers';

/** How a stored value is shown and typed. Both conversions must be increasing. */
export interface Unit {
  name: keyof typeof english.unit;
  decimals: number;
  toShown(value: number): number;
  fromShown(shown: number): number;
}

/** A unit that is `factor` times the stored value. */
export function unit(name: Unit['name'], decimals = 0, factor = 1): Unit {
  return { name, decimals, toShown: (value) => value * factor, fromShown: (shown) => shown / factor };
}

export const COUNT = unit('count');
export const PX = unit('px');
export const MM = unit('mm', 1);
/** From cm, by the choice in Settings. */
export const DISTANCES = { cm: unit('cm', 1), in: unit('in', 1, 1 / 2.54) };
export const DEGREES = unit('deg', 1);
export const DEGREES_A_SECOND = unit('degS', 1);
export const PX_A_SECOND = unit('pxS');
export const SECONDS = unit('s', 1);
export const MILLISECONDS = unit('ms');
export const MS_AS_SECONDS = unit('s', 2, 0.001);

/** A value with its unit, as in "20 mm". */
export function formatIn({ name, decimals, toShown }: Unit, value: number): string {
  return i18next.t(`unit.${name}`, { value: formatNumber(toShown(value), decimals) });
}

export const symbolOf = ({ name }: Unit): string => i18next.t(`unit.${name}`, { value: '' }).trim();

/** A range in whole units, as in "28–30 cm". */
export function formatRange(shownIn: Unit, from: number, to: number): string {
  const ends = { from: formatNumber(shownIn.toShown(from)), to: formatNumber(shownIn.toShown(to)) };
  return i18next.t(`unit.${shownIn.name}`, { value: i18next.t('common.fromTo', ends) });
}
