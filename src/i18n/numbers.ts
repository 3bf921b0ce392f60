import i18next from 'i18next';

/** The catalogues write 0 to 9. Systems differ in the digits that they give Arabic, and iOS ignores `-u-nu-latn`. */
export const toLatinDigits = (text: string): string =>
  text.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) & 15)).replace(/\u066b/g, '.');

const formats = new Map<string, Intl.NumberFormat>();

/** A number in the current language, with at most `decimals` decimals and at least `minDecimals`. */
export function formatNumber(value: number, decimals = 0, minDecimals = 0): string {
  const key = `${i18next.language} ${decimals} ${minDecimals}`;
  if (!formats.has(key)) {
    // No grouping: a number is shown as it would be typed.
    const options = { maximumFractionDigits: decimals, minimumFractionDigits: minDecimals, useGrouping: false };
    formats.set(key, new Intl.NumberFormat(i18next.language, options));
  }
  return toLatinDigits(formats.get(key)!.format(value));
}

/** Minutes and seconds, as in 1:05. */
export function formatDuration(seconds: number): string {
  const whole = Math.floor(Math.max(0, seconds));
  return `${formatNumber(Math.floor(whole / 60))}:${whole % 60 < 10 ? formatNumber(0) : ''}${formatNumber(whole % 60)}`;
}

/** Reads a number as people type it: a decimal comma, Arabic-Indic or full-width digits, stray spaces. */
export function parseNumber(typed: string): number | null {
  const plain = toLatinDigits(typed.normalize('NFKC'))
    .replace(/[\s\u200e\u200f\u061c\u066c\u2066-\u2069]/g, '')
    .replace(/[,\u060c\u3002]/g, '.')
    .replace('\u2212', '-');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : null;
}
