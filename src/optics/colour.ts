/** A colour as people type it (`#f00`, `FF0000`) in the stored form `#FF0000`, or null. */
export function parseColour(typed: string): string | null {
  const digits = /^#?([\da-f]{3}|[\da-f]{6})$/i.exec(typed.normalize('NFKC').trim())?.[1].toUpperCase();
  if (!digits) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

const channelsOf = (colour: string) => [1, 3, 5].map((at) => parseInt(colour.slice(at, at + 2), 16) / 255);

/** A share from 0 to 1 as a colour's two digits. */
const hexByte = (share: number): string =>
  Math.round(255 * share)
    .toString(16)
    .padStart(2, '0')
    .toUpperCase();

const toLight = (channel: number) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
const fromLight = (light: number) => (light <= 0.0031308 ? light * 12.92 : 1.055 * light ** (1 / 2.4) - 0.055);

/** Red that counts separately in WCAG's flash threshold. */
export function isSaturatedRed(colour: string): boolean {
  const [red, green, blue] = channelsOf(colour).map(toLight);
  return red > 0 && red / (red + green + blue) >= 0.8;
}

/** Too close to tell apart. Contrast would not do, since a red and a green of equal luminance are plain to see. */
export function areAlike(a: string, b: string): boolean {
  const other = channelsOf(b);
  return channelsOf(a).every((channel, i) => Math.abs(channel - other[i]) < 0.02);
}

/** WCAG's contrast ratio, from 1 to 21. */
export function contrast(a: string, b: string): number {
  const [first, second] = [a, b].map((colour) => {
    const [red, green, blue] = channelsOf(colour).map(toLight);
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
  });
  return Math.max(first, second) / Math.min(first, second);
}

/** Mixes two colours as light mixes, so that a sine grating is sinusoidal in luminance. */
export function mixLight(a: string, b: string, shareOfB: number): string {
  const to = channelsOf(b);
  const mixed = channelsOf(a).map((from, i) => fromLight(toLight(from) * (1 - shareOfB) + toLight(to[i]) * shareOfB));
  return `#${mixed.map(hexByte).join('')}`;
}
